import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForMailedCode } from '../support/mail';

test('a worker signs in with a pasted code and an address typed in capitals', async ({
  server,
  dealer,
  openApp,
}) => {
  const page = await openApp(null);

  await fillField(page, 'E-mail', ` ${dealer.worker.email.toUpperCase()} `);
  await tapButton(page, 'Send code');
  const code = await waitForMailedCode(server, dealer.worker.email);
  await fillField(page, 'Code from your e-mail', `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
});

test('a removed member with a valid code is told that the account is not linked', async ({
  server,
  dealer,
  openApp,
}) => {
  await dealer.coordinator.api.send('DELETE', `/admin/members/${dealer.worker.id}`);
  const page = await openApp(null);

  await fillField(page, 'E-mail', dealer.worker.email);
  await tapButton(page, 'Send code');
  await fillField(
    page,
    'Code from your e-mail',
    await waitForMailedCode(server, dealer.worker.email),
  );

  await expect(page.getByText('Account not linked to a dealer')).toBeVisible();
});
