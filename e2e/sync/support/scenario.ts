import type { Order, OrderDetail } from '@prepline/contract';
import {
  createDealerFixture,
  type DealerFixture,
  type TestUser,
} from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';
import type { TestServer } from '@prepline/server/testing/testServer';

import { startPhone, type PhoneOptions, type TestPhone } from './testPhone';

type OrderOptions = Parameters<typeof createOrder>[1];

export interface Scenario extends DealerFixture {
  fixture: DealerFixture;
  order: Order;
  /** The worker's phone. */
  phone: TestPhone;
}

/** Creates a dealer with one order at the workshop, and signs its worker in on a phone. */
export async function startScenario(
  server: TestServer,
  orderOptions: OrderOptions = { status: 'in_progress' },
  phoneOptions?: PhoneOptions,
): Promise<Scenario> {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, orderOptions);
  const phone = await startPhone(server, fixture.worker, phoneOptions);

  return { ...fixture, fixture, order, phone };
}

export async function setMemberships(
  { coordinator }: DealerFixture,
  member: TestUser,
  stationIds: string[],
): Promise<void> {
  await coordinator.api.send('PATCH', `/admin/members/${member.id}`, { stationIds });
}

/** Returns the statuses that `author` has set, oldest first. */
export function getStatusHistory(detail: OrderDetail, author: TestUser): (string | null)[] {
  return detail.timeline
    .filter((event) => event.type === 'status' && event.authorId === author.id)
    .map((event) => event.toValue)
    .reverse();
}
