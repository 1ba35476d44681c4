import type { SignInResult } from '@prepline/contract';
import { vi } from 'vitest';

import type { MailMessage } from '../src/adapters/mailer';
import { sendPendingMail } from '../src/jobs/sendPendingMail';
import { pendingMail } from '../src/models/pendingMail';
import { ApiClient } from './apiClient';
import { insertDealer, insertUser, type TestUser } from './dealerFixture';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestSession extends SignInResult {
  api: ApiClient;
}

/** Inserts a worker at a new dealer. */
export async function insertWorker(server: TestServer): Promise<TestUser> {
  return insertUser(server, { dealerId: await insertDealer(server) });
}

/** Waits until no mail is pending, and resolves to all mail that `email` has received. */
export async function waitForMail(server: TestServer, email: string): Promise<MailMessage[]> {
  await vi.waitUntil(
    async () => {
      await sendPendingMail(server.context);
      return (await server.context.database.$count(pendingMail)) === 0;
    },
    { timeout: 10_000, interval: 10 },
  );
  return server.sentMail.filter(({ to }) => to === email);
}

export function readCode(message: MailMessage | undefined): string {
  const code = message?.text.match(/^\d{6}$/m)?.[0];

  if (!code) throw new Error(`Expected mail with a code; received ${JSON.stringify(message)}`);
  return code;
}

export async function requestCode(server: TestServer, email: string): Promise<string> {
  await new ApiClient(server).send('POST', '/auth/code/request', { email });
  return readCode((await waitForMail(server, email)).at(-1));
}

export async function signInByCode(server: TestServer, email: string): Promise<TestSession> {
  const code = await requestCode(server, email);
  const result = await new ApiClient(server).send<SignInResult>('POST', '/auth/code/verify', {
    email,
    code,
  });
  const sessionId = server.context.accessTokens.readSessionId(result.token) ?? undefined;

  return { ...result, api: new ApiClient(server, sessionId) };
}

export async function setTestPassword(server: TestServer, email: string): Promise<void> {
  const { api } = await signInByCode(server, email);
  await api.send('PUT', '/me/password', { password: TEST_PASSWORD });
}
