import type { Page } from '@playwright/test';

import { tapButton } from '../../support/controls';
import { defineScene, expect, type SceneContext } from '../support/scene';

const path = '/admin?section=templates';

async function openUsedCarTemplate({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('omar', { path });

  await tapButton(page, /^Used car/);
  await expect(page.getByText('Arrival inspection')).toBeVisible();
  return page;
}

defineScene('list', async ({ openApp }) => {
  const page = await openApp('omar', { path });

  await expect(page.getByText('Used car')).toBeVisible();
  return page;
});

defineScene('empty', async ({ openApp }) => {
  const page = await openApp('nina', { path });

  await expect(page.getByText('No templates yet')).toBeVisible();
  return page;
});

defineScene('template', openUsedCarTemplate);

defineScene('step', async (context) => {
  const page = await openUsedCarTemplate(context);

  await tapButton(page, /^Edit step 2/);
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('field errors', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/templates/new' });

  await tapButton(page, 'Save template');
  await expect(page.getByRole('alert')).toHaveCount(2);
  return page;
});

defineScene('longest text, saved offline', async ({ openApp, createLongTextDealer }) => {
  const { coordinator, template } = await createLongTextDealer();
  const page = await openApp(coordinator, { path: `/templates/${template.id}` });

  await tapButton(page, 'Move step 1 down');
  await page.context().setOffline(true);
  await tapButton(page, 'Save template');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('no stations', async ({ openApp }) => {
  const page = await openApp('nina', { path: '/templates/new' });

  await expect(page.getByText('Add a station first')).toBeVisible();
  return page;
});
