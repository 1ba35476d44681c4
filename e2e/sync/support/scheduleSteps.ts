import { getNextStatus, type Order, type OrderStatus } from '@prepline/contract';
import type { TestUser } from '@prepline/server/testing/dealerFixture';
import { getOrderDetail } from '@prepline/server/testing/orderFixture';
import type { TestServer } from '@prepline/server/testing/testServer';
import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';

import type { Fault } from './faultProxy';
import type { TestPhone } from './testPhone';

export interface RecordedStatusChange {
  itemId: string;
  orderId: string;
  status: OrderStatus;
  wasOffline: boolean;
}

/** The state of one schedule, and everything that its user has recorded. */
export interface ScheduleRun {
  server: TestServer;
  phone: TestPhone;
  colleague: TestUser;
  orders: [Order, Order];
  noteIds: string[];
  photoIds: string[];
  statusChanges: RecordedStatusChange[];
}

export type ScheduleStep =
  | { type: 'change_status'; orderIndex: 0 | 1; isFinishPreferred: boolean }
  | { type: 'add_note'; orderIndex: 0 | 1; photoCount: number }
  | { type: 'add_photo' | 'change_as_colleague'; orderIndex: 0 | 1 }
  | { type: 'inject_fault'; route: RegExp; fault: Fault; count: number }
  | { type: 'set_connected'; isConnected: boolean }
  /** Lets background work advance, so that the next step meets it at a different point. */
  | { type: 'run_event_loop'; turnCount: number }
  | { type: 'restart' | 'expire_token' | 'flush' | 'sync' };

const orderIndex = fc.constantFrom(0 as const, 1 as const);

function weighStep(
  weight: number,
  arbitrary: fc.Arbitrary<ScheduleStep>,
): fc.WeightedArbitrary<ScheduleStep> {
  return { weight, arbitrary };
}

export const scheduleStepArbitrary = fc.oneof(
  weighStep(
    5,
    fc.record({
      type: fc.constant('change_status'),
      orderIndex,
      isFinishPreferred: fc.constantFrom(false, false, false, true),
    }),
  ),
  weighStep(3, fc.record({ type: fc.constant('add_note'), orderIndex, photoCount: fc.nat(2) })),
  weighStep(
    2,
    fc.record({ type: fc.constantFrom('add_photo', 'change_as_colleague'), orderIndex }),
  ),
  weighStep(
    4,
    fc.record({
      type: fc.constant('inject_fault'),
      route: fc.constantFrom(/./, /^PATCH/, /notes$/, /photos$/, /refresh$/, /^GET/),
      fault: fc.constantFrom<Fault>(
        'lost_request',
        'lost_response',
        { status: 500 },
        { status: 503 },
      ),
      count: fc.integer({ min: 1, max: 6 }),
    }),
  ),
  weighStep(2, fc.record({ type: fc.constant('set_connected'), isConnected: fc.boolean() })),
  weighStep(3, fc.record({ type: fc.constant('run_event_loop'), turnCount: fc.nat(200) })),
  weighStep(6, fc.record({ type: fc.constantFrom('restart', 'expire_token', 'flush', 'sync') })),
);

async function changeStatus(
  run: ScheduleRun,
  order: Order,
  isFinishPreferred: boolean,
): Promise<void> {
  const { phone } = run;
  const shownOrder = phone.getOrder(order);
  const action = (['start', 'resume', isFinishPreferred ? 'finish' : 'pause'] as const).find(
    (candidate) => getNextStatus(shownOrder, candidate),
  );
  const status = action && getNextStatus(shownOrder, action);
  if (!action || !status) return;

  const knownIds = phone.services.outboxStore.getState().items.map(({ id }) => id);
  await phone.services.orderCommands.changeStatus(shownOrder, action);

  const item = phone.getUnsentItems().find(({ id }) => !knownIds.includes(id));
  const wasOffline = !phone.device.isConnected.value;
  if (item) run.statusChanges.push({ itemId: item.id, orderId: order.id, status, wasOffline });
}

async function changeAsColleague({ colleague }: ScheduleRun, { id }: Order): Promise<void> {
  const { order } = await getOrderDetail(colleague, { id });
  const action = (['start', 'pause', 'resume'] as const).find((candidate) =>
    getNextStatus(order, candidate),
  );

  // The phone may win the race, so a conflict is a valid outcome here.
  if (action)
    await colleague.api.request('PATCH', `/orders/${id}`, { action, version: order.version });
}

export async function runStep(run: ScheduleRun, step: ScheduleStep): Promise<void> {
  const { phone, orders } = run;

  switch (step.type) {
    case 'change_status':
      return changeStatus(run, orders[step.orderIndex], step.isFinishPreferred);
    case 'change_as_colleague':
      return changeAsColleague(run, orders[step.orderIndex]);
    case 'add_note': {
      const note = await phone.addNote(orders[step.orderIndex], 'Dent', step.photoCount);
      run.noteIds.push(note.id);
      run.photoIds.push(...note.photoIds);
      return;
    }
    case 'add_photo':
      run.photoIds.push(await phone.addPhoto(orders[step.orderIndex]));
      return;
    case 'inject_fault':
      return phone.proxy.injectFault(step.route, step.fault, step.count);
    case 'set_connected':
      return phone.setConnected(step.isConnected);
    case 'run_event_loop':
      for (let turn = 0; turn < step.turnCount; turn += 1) await setImmediate();
      return;
    case 'restart':
      return phone.restartApp();
    case 'expire_token':
      return run.server.clock.advanceTime({ minutes: 16 });
    case 'flush':
      return phone.services.outbox.flush();
    case 'sync':
      return phone.services.syncOrders();
  }
}
