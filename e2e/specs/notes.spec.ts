import { createOrder } from '@prepline/server/testing/orderFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const NOTE_TEXT = 'Rear pads down to 2 mm.';

test('check 7: note with photo offline', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer, { status: 'in_progress' });
  const authorPage = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  const colleaguePage = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });
  await expect(authorPage.getByText('No notes yet')).toBeVisible();
  await authorPage.context().setOffline(true);

  await tapButton(authorPage, 'Add note');
  await fillField(authorPage, 'Note', NOTE_TEXT);
  await tapButton(authorPage, 'Library');
  await expect(authorPage.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await tapButton(authorPage, 'Post note');

  await expect(authorPage.getByText('Pending', { exact: true })).toBeVisible();
  await expect(colleaguePage.getByText('No notes yet')).toBeVisible();

  await authorPage.context().setOffline(false);

  await expect(authorPage.getByText('Pending', { exact: true })).toBeHidden();
  await expect(colleaguePage.getByText(NOTE_TEXT)).toBeVisible();
  const image = colleaguePage.getByRole('button', { name: 'Photo by Sara Lind' }).locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test('a draft with a photo survives a restart', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}/note` });
  await fillField(page, 'Note', NOTE_TEXT);
  await tapButton(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE_TEXT);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
});

test("a deleted note leaves a colleague's screen", async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const note = { id: crypto.randomUUID(), text: NOTE_TEXT, photoIds: [] };
  await dealer.worker.api.send('POST', `/orders/${order.id}/notes`, note);
  const authorPage = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  const colleaguePage = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });
  await expect(colleaguePage.getByText(NOTE_TEXT)).toBeVisible();

  await tapButton(authorPage, /^Delete your note/);
  await tapButton(authorPage, 'Delete');

  await expect(colleaguePage.getByText('No notes yet')).toBeVisible();
});
