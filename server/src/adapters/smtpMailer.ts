import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';
import { MailRejectedError } from './mailRejectedError';

const TIMEOUT_MS = 15_000;
// RFC 3463: 5.1.x reports a bad address. Other permanent replies, such as "relay denied", can
// come from a wrong setting, and the mail should go out once the operator has corrected it.
const BAD_ADDRESS_REPLY = /^5\d\d[ -]5\.1\./;

interface SmtpError extends Error {
  command?: string;
  response?: string;
}

function classifyError(error: SmtpError): Error {
  const isBadAddress = error.command === 'RCPT TO' && BAD_ADDRESS_REPLY.test(error.response ?? '');
  return isBadAddress ? new MailRejectedError(error.message) : error;
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      await transport.sendMail({ from: mailFrom, ...message }).catch((error: SmtpError) => {
        throw classifyError(error);
      });
    },
  };
}
