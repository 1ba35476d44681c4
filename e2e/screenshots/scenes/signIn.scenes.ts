import type { Page } from '@playwright/test';
import { TEST_LOGINS, TEST_PASSWORD } from '@prepline/dev/seed/testLogins';

import { waitForMailedCode } from '../../support/mail';
import { getOrderRow } from '../../support/orderScreens';
import { failRequests, holdRequests } from '../../support/requests';
import { LONG_TEXT } from '../support/longTextDealer';
import { defineScene, expect } from '../support/scene';

const { email } = TEST_LOGINS.sara;

async function requestCode(page: Page, address: string): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function submitPassword(page: Page, address: string, password: string): Promise<void> {
  await page.getByText('Password', { exact: true }).click();
  await page.getByLabel('E-mail', { exact: true }).fill(address);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

defineScene('empty', async ({ openApp }) => {
  const page = await openApp(null);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  return page;
});

defineScene('invalid address', async ({ openApp }) => {
  const page = await openApp(null);

  await requestCode(page, 'sara@northgate');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('code sent to a long address', async ({ openApp }) => {
  const page = await openApp(null);

  await requestCode(page, LONG_TEXT.email);
  await page.getByLabel('Code from your e-mail').fill('481');
  return page;
});

defineScene('wrong code', async ({ openApp, server }) => {
  const page = await openApp(null);

  await requestCode(page, email);
  const code = await waitForMailedCode(server, email);
  await page.getByLabel('Code from your e-mail').fill(code === '481516' ? '481517' : '481516');
  await expect(page.getByText(/wrong code/i)).toBeVisible();
  return page;
});

defineScene('signing in', async ({ openApp }) => {
  const page = await openApp(null);

  await holdRequests(page, 'POST /auth/password');
  await submitPassword(page, email, TEST_PASSWORD);
  return page;
});

defineScene('account not linked', async ({ openApp }) => {
  const page = await openApp(null);

  await submitPassword(page, TEST_LOGINS.erik.email, TEST_PASSWORD);
  await expect(page.getByText(/not linked to a dealer/i)).toBeVisible();
  return page;
});

defineScene('offline', async ({ openApp }) => {
  const page = await openApp(null);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await page.context().setOffline(true);
  await requestCode(page, email);
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('session ended', async ({ openApp }) => {
  const page = await openApp('sara');
  await expect(getOrderRow(page, 'ABC123')).toBeVisible();

  await failRequests(page, 'POST /auth/refresh', 'unauthorized');
  await page.reload();
  await expect(page.getByText(/signed out/)).toBeVisible();
  return page;
});
