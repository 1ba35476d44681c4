import type { Order, OrderDetail } from '@prepline/contract';
import { buildDetail, buildNote, buildOrder, WORKER } from '@prepline/mobile/testing/builders';
import { buildOutboxItem, buildStatusItem } from '@prepline/mobile/testing/outboxBuilders';

import { buildDisplayedDetail } from '../detailOverlay';
import type { OutboxItem } from '../outboxItems';

const order = buildOrder({ status: 'in_progress', version: 3, revision: 10 });

function displayDetail(
  cachedDetail: OrderDetail | undefined,
  items: OutboxItem[],
  rows: Order[] = [order],
) {
  const orders = new Map(rows.map((row) => [row.id, row]));
  return buildDisplayedDetail({ orderId: order.id, cachedDetail, orders, items, author: WORKER });
}

function buildNoteItem(text: string): OutboxItem {
  const change = { orderId: order.id, text, photoIds: [], expectedNoteCount: 1 };
  return buildOutboxItem(order, { kind: 'note', ...change });
}

test('an order with neither a row nor a detail has nothing to show', () => {
  expect(displayDetail(undefined, [], [])).toBeNull();
});

test('a row without a detail shows its queued note', () => {
  expect(displayDetail(undefined, [buildNoteItem('Dent')])).toMatchObject({
    isPartial: true,
    notes: [{ text: 'Dent', delivery: 'pending' }],
  });
});

test('queued notes come before stored ones, newest first', () => {
  const detail = buildDetail(order, { notes: [buildNote(order, { text: 'Stored' })] });

  const notes = displayDetail(detail, [buildNoteItem('First'), buildNoteItem('Second')])?.notes;

  expect(notes?.map(({ text }) => text)).toEqual(['Second', 'First', 'Stored']);
});

test('a row that is newer than the detail gives the order', () => {
  const row = { ...order, status: 'paused' as const, revision: 11 };

  expect(displayDetail(buildDetail(order), [], [row])?.order).toBe(row);
});

test('queued status changes show in the timeline, newest first', () => {
  const items = [buildStatusItem(order, 'pause'), buildStatusItem(order, 'resume', { version: 4 })];

  expect(displayDetail(buildDetail(order), items)?.timeline).toMatchObject([
    { fromValue: 'paused', toValue: 'in_progress', authorName: WORKER.displayName },
    { fromValue: 'in_progress', toValue: 'paused' },
  ]);
});

test('a queued pause reason shows in the timeline', () => {
  const change = { kind: 'pause_reason', orderId: order.id, reason: 'parts', version: 4 } as const;
  const items = [buildStatusItem(order, 'pause'), buildOutboxItem(order, change)];

  const [latestEvent] = displayDetail(buildDetail(order), items)?.timeline ?? [];

  expect(latestEvent).toMatchObject({ type: 'pause_reason', toValue: 'parts' });
});

test("another step's queued status change shows in the flow", () => {
  const sibling = buildOrder({ vehicle: order.vehicle, status: 'paused' });
  const detail = buildDetail(order, { flow: [order, sibling] });

  const flow = displayDetail(detail, [buildStatusItem(sibling, 'resume')], [order, sibling])?.flow;

  expect(flow?.[1]?.status).toBe('in_progress');
});

test("another vehicle's queued photo is not in the gallery", () => {
  const item = buildOutboxItem(buildOrder(), {
    kind: 'photo',
    orderId: null,
    noteId: null,
    tag: null,
  });

  expect(displayDetail(buildDetail(order), [item])?.photos).toEqual([]);
});
