import type { Page } from '@playwright/test';

import { failRequests, holdRequests } from '../../support/requests';
import { defineScene, expect, type SceneContext } from '../support/scene';

const path = '/insights';

async function openPeriod({ openApp }: SceneContext, days: number): Promise<Page> {
  const page = await openApp('omar', { path });

  await page.getByRole('tab', { name: `${days} days` }).click();
  await expect(page.getByText('Where cars wait')).toBeVisible();
  return page;
}

for (const days of [7, 30, 90]) defineScene(`${days} days`, (context) => openPeriod(context, days));

defineScene('definitions', async (context) => {
  const page = await openPeriod(context, 30);

  await page.getByRole('button', { name: 'What the figures mean' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('offline', async (context) => {
  const page = await openPeriod(context, 30);

  await page.context().setOffline(true);
  await expect(page.getByText(/^No connection/)).toBeVisible();
  return page;
});

defineScene('empty', async ({ openApp }) => {
  const page = await openApp('nina', { path });

  await expect(page.getByText('No cars finished in this period')).toBeVisible();
  return page;
});

defineScene('no finished car, longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator } = await createLongTextDealer();
  const page = await openApp(coordinator, { path });

  await expect(page.getByText('Where cars wait')).toBeVisible();
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('omar', {
    path,
    beforeLoad: (newPage) => holdRequests(newPage, 'GET /insights'),
  });

  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});

defineScene('error', async ({ openApp }) => {
  const page = await openApp('omar', {
    path,
    beforeLoad: (newPage) => failRequests(newPage, 'GET /insights'),
  });

  await expect(page.getByText('Could not load this')).toBeVisible();
  return page;
});
