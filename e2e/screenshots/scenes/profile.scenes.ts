import { failRequests, holdRequests } from '../../support/requests';
import { LONG_TEXT } from '../support/longTextDealer';
import { defineScene, expect } from '../support/scene';

const path = '/profile';

defineScene('worker', async ({ openApp }) => {
  const page = await openApp('sara', { path });

  await expect(page.getByRole('switch', { checked: true })).toBeVisible();
  return page;
});

defineScene('coordinator with notifications denied', async ({ openApp }) => {
  const page = await openApp('nina', { path, query: { push: 'denied' } });

  await expect(page.getByText('Off in system settings')).toBeVisible();
  return page;
});

defineScene('longest text', async ({ openApp, createLongTextDealer }) => {
  const page = await openApp((await createLongTextDealer()).worker, { path });

  await expect(page.getByText(LONG_TEXT.name)).toBeVisible();
  return page;
});

defineScene('name offline', async ({ openApp }) => {
  const page = await openApp('sara', { path });

  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_TEXT.name);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('sign-out', async ({ openApp }) => {
  const page = await openApp('sara', { path });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('wrong current password', async ({ openApp }) => {
  const page = await openApp('sara', { path: '/password' });

  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('torque wrench 120');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('saving a first password', async ({ openApp, createLongTextDealer }) => {
  const page = await openApp((await createLongTextDealer()).worker, { path: '/password' });

  await holdRequests(page, 'PUT /me/password');
  await page.getByLabel('New password').fill('torque wrench 120');
  await page.getByRole('button', { name: 'Save password' }).click();
  return page;
});

defineScene('first password needs a code', async ({ openApp, createLongTextDealer }) => {
  const page = await openApp((await createLongTextDealer()).worker, { path: '/password' });

  await failRequests(page, 'PUT /me/password', 'reauthentication_required');
  await page.getByLabel('New password').fill('torque wrench 120');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Confirm that it is you')).toBeVisible();
  return page;
});
