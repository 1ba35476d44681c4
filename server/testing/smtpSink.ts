import { simpleParser, type ParsedMail } from 'mailparser';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export interface SmtpSink {
  url: string;
  messages: ParsedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port, for the duration of the current test. */
export async function startSmtpSink(options: SMTPServerOptions = {}): Promise<SmtpSink> {
  const messages: ParsedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
    ...options,
  });
  const stop = (): Promise<void> => new Promise((resolve) => server.close(() => resolve()));

  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(stop);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    stop,
  };
}
