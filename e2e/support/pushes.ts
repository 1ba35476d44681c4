import { expect, type Locator, type Page } from '@playwright/test';
import type { PushMessage } from '@prepline/server/adapters/pushSender';
import { sessions } from '@prepline/server/models/sessions';
import { eq } from 'drizzle-orm';

import type { PreviewServer } from './previewServer';

async function getPushTokens(server: PreviewServer, userId: string): Promise<string[]> {
  const rows = await server.context.database
    .select({ pushToken: sessions.pushToken })
    .from(sessions)
    .where(eq(sessions.userId, userId));

  return rows.flatMap(({ pushToken }) => pushToken ?? []);
}

/** The app registers its token after it opens, and a push before that reaches nobody. */
export async function waitForPushToken(server: PreviewServer, user: { id: string }): Promise<void> {
  await expect.poll(() => getPushTokens(server, user.id), 'push tokens').not.toEqual([]);
}

/** Returns what the server has sent so far to the tokens that `user` has now. */
export async function getSentPushes(
  server: PreviewServer,
  user: { id: string },
): Promise<PushMessage[]> {
  const tokens = await getPushTokens(server, user.id);
  return server.sentPushes.filter((push) => tokens.includes(push.token));
}

/** The banner of the latest push. Open the app with the query `banners: 'persistent'`. */
export function getPushBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Push: / });
}
