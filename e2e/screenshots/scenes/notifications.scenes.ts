import { failRequests, holdRequests } from '../../support/requests';
import { defineScene, expect } from '../support/scene';

const path = '/notifications';
const NOTICE_NAME = /can be booked|is ready to start/;

defineScene('list', async ({ openApp }) => {
  const page = await openApp('sara', { path });

  await expect(page.getByRole('button', { name: NOTICE_NAME }).first()).toBeVisible();
  return page;
});

defineScene('longest text', async ({ openApp, createLongTextDealer }) => {
  const { worker } = await createLongTextDealer();
  const page = await openApp(worker, { path, query: { clock: '12' } });

  await expect(page.getByRole('button', { name: NOTICE_NAME }).first()).toBeVisible();
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('sara', {
    path,
    beforeLoad: (page) => holdRequests(page, 'GET /notices'),
  });

  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});

defineScene('empty', async ({ openApp }) => {
  const page = await openApp('nina', { path });

  await expect(page.getByText('No notifications yet')).toBeVisible();
  return page;
});

defineScene('error', async ({ openApp }) => {
  const page = await openApp('sara', {
    path,
    beforeLoad: (page) => failRequests(page, 'GET /notices'),
  });

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  return page;
});

defineScene('offline', async ({ openApp }) => {
  const page = await openApp('sara', { path });

  await expect(page.getByRole('button', { name: NOTICE_NAME }).first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/No connection/)).toBeVisible();
  return page;
});

defineScene('permission prompt', async ({ openApp }) => {
  const page = await openApp('sara', { query: { push: 'ask' } });

  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
  return page;
});
