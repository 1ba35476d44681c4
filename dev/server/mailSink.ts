import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSink {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It accepts every message and delivers none. */
export async function startMailSink(onMail: (mail: ReceivedMail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,

    onData(stream, session, finish) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '' });
        }
        finish();
      }, finish);
    },
  });

  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
