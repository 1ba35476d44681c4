import type {
  EditOrderInput,
  EventType,
  InsertOrderInput,
  Notice,
  NoticePage,
  Order,
  OrderSync,
  TimelineEvent,
} from '@prepline/contract';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';
import type { TestUser } from './dealerFixture';
import { getOrderDetail } from './orderFixture';

export async function reloadOrder(user: TestUser, order: { id: string }): Promise<Order> {
  return (await getOrderDetail(user, order)).order;
}

/** Resolves to the order's timeline events of one type, newest first. */
export async function listEvents(
  user: TestUser,
  order: { id: string },
  type: EventType,
): Promise<TimelineEvent[]> {
  const { timeline } = await getOrderDetail(user, order);
  return timeline.filter((event) => event.type === type);
}

export function syncOrders(user: TestUser, since?: string): Promise<OrderSync> {
  const query = since === undefined ? '' : `?since=${encodeURIComponent(since)}`;
  return user.api.send('GET', `/orders${query}`);
}

export function editOrder(
  user: TestUser,
  order: Order,
  changes: Omit<EditOrderInput, 'version'>,
): Promise<Order> {
  return user.api.send('POST', `/orders/${order.id}/edit`, { ...changes, version: order.version });
}

/** Resolves to the new order. */
export function insertOrderBefore(
  user: TestUser,
  order: Order,
  step: Partial<InsertOrderInput> = {},
): Promise<Order> {
  return user.api.send('POST', `/orders/${order.id}/insert-before`, {
    stationId: order.stationId,
    description: 'Replace the windscreen',
    version: order.version,
    ...step,
  });
}

export async function listNotices(user: TestUser): Promise<Notice[]> {
  return (await user.api.send<NoticePage>('GET', '/notices')).notices;
}

/** Resolves to the registered token. */
export async function registerPushToken(
  session: ApiClient,
  token: string = randomUUID(),
): Promise<string> {
  await session.send('PUT', '/me/push-token', { token, platform: 'android' });
  return token;
}
