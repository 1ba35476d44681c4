import { expect, test } from 'vitest';

import { startSmtpSink } from '../../../testing/smtpSink';
import { MailRejectedError } from '../mailRejectedError';
import { createSmtpMailer } from '../smtpMailer';

const MAIL_FROM = 'Prepline <prepline@example.com>';
const MESSAGE = { to: 'asa@example.com', subject: 'Välkommen', text: 'Åsa', html: '<p>Åsa</p>' };

test('a message arrives with its sender, recipient, subject and both parts', async () => {
  const sink = await startSmtpSink();

  await createSmtpMailer(sink.url, MAIL_FROM).sendMail(MESSAGE);

  expect(sink.messages).toMatchObject([
    {
      ...MESSAGE,
      from: { value: [{ name: 'Prepline', address: 'prepline@example.com' }] },
      to: { text: MESSAGE.to },
    },
  ]);
});

test('a line break in the subject adds no header', async () => {
  const sink = await startSmtpSink();

  await createSmtpMailer(sink.url, MAIL_FROM).sendMail({ ...MESSAGE, subject: 'Hi\r\nX-Extra: 1' });

  expect(sink.messages[0]?.headers.has('x-extra')).toBe(false);
});

test('the credentials in the URL are decoded and used', async () => {
  const credentials: unknown[] = [];
  const sink = await startSmtpSink({
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      credentials.push({ username, password });
      callback(null, { user: username });
    },
  });
  const url = sink.url.replace('//', '//prepline:p%40ss@');

  await createSmtpMailer(url, MAIL_FROM).sendMail(MESSAGE);

  expect(credentials).toEqual([{ username: 'prepline', password: 'p@ss' }]);
});

test.each([
  { responseCode: 550, reply: '5.1.1 No such user', isPermanent: true },
  { responseCode: 554, reply: '5.7.1 Relay access denied', isPermanent: false },
  { responseCode: 451, reply: '4.7.1 Try again later', isPermanent: false },
])(
  'the reply "$reply" is permanent: $isPermanent',
  async ({ responseCode, reply, isPermanent }) => {
    const sink = await startSmtpSink({
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error(reply), { responseCode })),
    });

    const sending = createSmtpMailer(sink.url, MAIL_FROM).sendMail(MESSAGE);

    await expect(sending).rejects.toSatisfy(
      (error) => error instanceof MailRejectedError === isPermanent,
    );
  },
);

test('sending to a stopped server rejects', async () => {
  const sink = await startSmtpSink();
  await sink.stop();

  await expect(createSmtpMailer(sink.url, MAIL_FROM).sendMail(MESSAGE)).rejects.toThrow(
    'ECONNREFUSED',
  );
});
