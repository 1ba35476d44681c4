import type { Browser, BrowserContext, Page } from '@playwright/test';
import { REFRESH_TOKEN_KEY, type PreviewQuery } from '@prepline/dev/preview/settings';
import { signInUser } from '@prepline/dev/server/signInUser';

import type { PreviewServer } from './previewServer';
import { getPreviewOrigin } from './servePreview';

export interface OpenAppOptions {
  /** The route to open. Defaults to `/`. */
  path?: string;
  query?: PreviewQuery;
  /** Runs before the app loads, for example to hold its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app in a browser context of its own, as on one more phone. Null opens it signed out. */
export type OpenApp = (user: { email: string } | null, options?: OpenAppOptions) => Promise<Page>;

function getAppUrl(server: PreviewServer, { path = '/', query }: OpenAppOptions): string {
  const url = new URL(path, getPreviewOrigin());
  // A push banner would cover the header's buttons.
  const settings: PreviewQuery = { api: server.url, banners: 'off', ...query };

  for (const [name, value] of Object.entries(settings)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Runs `provideOpenApp`, closes every page that it opened, and rejects if one had an uncaught error. */
export async function runWithApp(
  browser: Browser,
  server: PreviewServer,
  provideOpenApp: (openApp: OpenApp) => Promise<void>,
): Promise<void> {
  const contexts: BrowserContext[] = [];
  const pageErrors: Error[] = [];

  async function createPage(user: { email: string } | null): Promise<Page> {
    const session = user && (await signInUser(server, user.email));
    const localStorage = session ? [{ name: REFRESH_TOKEN_KEY, value: session.refreshToken }] : [];
    const context = await browser.newContext({
      storageState: { cookies: [], origins: [{ origin: getPreviewOrigin(), localStorage }] },
    });

    contexts.push(context);
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    return context.newPage();
  }

  await provideOpenApp(async (user, options = {}) => {
    const page = await createPage(user);

    await options.beforeLoad?.(page);
    await page.goto(getAppUrl(server, options));
    return page;
  });

  for (const context of contexts) await context.close();
  if (pageErrors[0]) throw pageErrors[0];
}
