import type { Page } from '@playwright/test';
import type { StationName } from '@prepline/dev/seed/dealerLayout';

import { expect, type SceneContext } from './scene';

/** Opens a seeded order as Sara, and waits until its whole detail has loaded. */
export async function openOrder(
  { openApp, getOrder }: SceneContext,
  regNo: string,
  stationName: StationName = 'Workshop',
): Promise<Page> {
  const order = await getOrder(regNo, stationName);
  const page = await openApp('sara', { path: `/orders/${order.id}` });

  await expect(page.getByRole('button', { name: 'View all' })).toBeVisible();
  return page;
}

export async function openLongTextOrder(
  { openApp, createLongTextDealer }: SceneContext,
  status: 'bookable' | 'paused' | 'done',
): Promise<Page> {
  const { worker, orders } = await createLongTextDealer();
  const page = await openApp(worker, { path: `/orders/${orders[status].id}` });

  await expect(page.getByRole('button', { name: 'View all' })).toBeVisible();
  return page;
}
