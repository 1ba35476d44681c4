import { expect, type Page, type Request } from '@playwright/test';

const QUIET_PERIOD_MS = 150;
// A screen with a running animation never stops changing.
const MAX_WAIT_MS = 2_000;

const pendingPhotoRequests = new WeakMap<Page, Set<Request>>();

/** expo-image fetches a photo before it adds the element, so the document cannot show that one is due. */
export function trackPhotoRequests(page: Page): void {
  const requests = new Set<Request>();
  pendingPhotoRequests.set(page, requests);

  page.on('request', (request) => {
    if (request.url().includes('/photos/')) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
}

function waitForQuietDocument(page: Page): Promise<void> {
  return page.evaluate(
    ([quietPeriodMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        let quietTimer = setTimeout(finish, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(finish, quietPeriodMs);
        });

        function finish(): void {
          observer.disconnect();
          resolve();
        }

        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(finish, maxWaitMs);
      }),
    [QUIET_PERIOD_MS, MAX_WAIT_MS],
  );
}

/** Waits until the app has reacted to a new size or colour scheme and shows its photos. */
export async function waitForRendering(page: Page): Promise<void> {
  const countPendingPhotos = (): number => pendingPhotoRequests.get(page)?.size ?? 0;

  await waitForQuietDocument(page);
  if (countPendingPhotos() === 0) return;

  await expect.poll(countPendingPhotos, 'pending photo requests').toBe(0);
  await waitForQuietDocument(page);
}
