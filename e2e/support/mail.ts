import { expect } from '@playwright/test';
import { SIGN_IN_CODE_LENGTH } from '@prepline/contract';

import type { PreviewServer } from './previewServer';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}(?= )`);

/** Waits for a sign-in code to reach `email` over SMTP. `codeIndex` 1 is the second code mailed. */
export async function waitForMailedCode(
  server: PreviewServer,
  email: string,
  codeIndex = 0,
): Promise<string> {
  const findCode = (): string =>
    server.receivedMail
      .filter((mail) => mail.to === email)
      .flatMap((mail) => mail.subject.match(CODE_PATTERN) ?? [])[codeIndex] ?? '';

  await expect.poll(findCode, `code ${codeIndex} for ${email}`).not.toBe('');
  return findCode();
}
