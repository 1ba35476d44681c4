import { buildOrder, NOW, WORKER } from '@prepline/mobile/testing/builders';
import { buildOutboxItem, buildStatusItem } from '@prepline/mobile/testing/outboxBuilders';
import { addMinutes } from 'date-fns';

import { applyOutboxToOrder, createOrderListSelector } from '../orderOverlay';

const order = buildOrder({ status: 'in_progress', version: 3, revision: 10 });

describe('applyOutboxToOrder', () => {
  test('a queued change shows as pending, made by the user', () => {
    expect(applyOutboxToOrder(order, [buildStatusItem(order, 'pause')], WORKER)).toMatchObject({
      status: 'paused',
      version: 4,
      changedById: WORKER.id,
      statusDelivery: 'pending',
    });
  });

  test('a failed change stays in place, marked failed', () => {
    const item = buildStatusItem(order, 'finish', { state: 'failed' });

    expect(applyOutboxToOrder(order, [item], WORKER)).toMatchObject({
      status: 'done',
      statusDelivery: 'failed',
    });
  });

  test('a change that was not applied has no effect', () => {
    const item = buildStatusItem(order, 'finish', { state: 'not_applied' });

    expect(applyOutboxToOrder(order, [item], WORKER)).toBe(order);
  });

  test('a change made on an earlier version does not change the status', () => {
    const item = buildStatusItem(order, 'pause', { version: 1 });

    expect(applyOutboxToOrder(order, [item], WORKER).status).toBe('in_progress');
  });

  test('worked time excludes a queued pause', () => {
    const getTime = (minutes: number) => addMinutes(NOW, minutes).toISOString();
    const items = [
      buildStatusItem(order, 'pause', { occurredAt: getTime(10) }),
      buildStatusItem(order, 'resume', { occurredAt: getTime(30), version: 4 }),
      buildStatusItem(order, 'finish', { occurredAt: getTime(35), version: 5 }),
    ];

    expect(applyOutboxToOrder(order, items, WORKER)).toMatchObject({
      workedSeconds: 15 * 60,
      closedAt: getTime(35),
    });
  });

  describe('a checklist tick', () => {
    const entry = { id: 'oil', label: 'Oil', completedAt: null, completedByName: null };
    const checklistOrder = { ...order, checklist: [entry] };
    const change = {
      kind: 'checklist',
      checklistItemId: 'oil',
      label: 'Oil',
      isCompleted: true,
    } as const;

    test('shows who ticked and when', () => {
      const item = buildOutboxItem(order, { ...change, orderId: order.id });

      expect(applyOutboxToOrder(checklistOrder, [item], WORKER).checklist).toEqual([
        { ...entry, completedAt: item.occurredAt, completedByName: WORKER.displayName },
      ]);
    });

    test("does not hide a colleague's later change once it has been sent", () => {
      const delivery = { state: 'sent', sentRevision: 9 } as const;
      const item = buildOutboxItem(order, { ...change, orderId: order.id }, delivery);

      expect(applyOutboxToOrder(checklistOrder, [item], WORKER)).toBe(checklistOrder);
    });
  });
});

describe('createOrderListSelector', () => {
  test("an order keeps its identity when another order's item is queued", () => {
    const otherOrder = buildOrder({ status: 'paused' });
    const orders = new Map([order, otherOrder].map((entry) => [entry.id, entry]));
    const item = buildStatusItem(order, 'pause');
    const selectOrders = createOrderListSelector();
    const [shownOrder] = selectOrders(orders, [item], WORKER);

    const [nextOrder] = selectOrders(orders, [item, buildStatusItem(otherOrder, 'resume')], WORKER);

    expect(nextOrder).toBe(shownOrder);
  });

  test('an order follows the state of its own item', () => {
    const orders = new Map([[order.id, order]]);
    const item = buildStatusItem(order, 'pause');
    const selectOrders = createOrderListSelector();
    selectOrders(orders, [item], WORKER);

    const [nextOrder] = selectOrders(orders, [{ ...item, state: 'failed' }], WORKER);

    expect(nextOrder?.statusDelivery).toBe('failed');
  });
});
