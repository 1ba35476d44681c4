import { randomUUID } from 'node:crypto';

import type { Order, StatusAction } from '@prepline/contract';

import type { Change, DeliveryStatus, OutboxItem } from '@/lib/outboxItems';

import { NOW } from './builders';

type ItemOverrides = Partial<DeliveryStatus & { occurredAt: string; version: number }>;

export function buildOutboxItem(
  order: Order,
  change: Change,
  overrides: ItemOverrides = {},
): OutboxItem {
  return {
    id: randomUUID(),
    vehicleId: order.vehicleId,
    regNo: order.vehicle.regNo,
    description: order.description,
    sequence: 1,
    occurredAt: NOW.toISOString(),
    state: 'pending',
    attemptCount: 0,
    failureCode: null,
    wasOffline: false,
    sentRevision: null,
    ...change,
    ...overrides,
  };
}

export function buildStatusItem(
  order: Order,
  action: StatusAction,
  overrides?: ItemOverrides,
): OutboxItem {
  const change = { kind: 'status', orderId: order.id, action, version: order.version } as const;
  return buildOutboxItem(order, change, overrides);
}
