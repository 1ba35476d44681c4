import type { CreateOrderInput, Order, StatusAction } from '@prepline/contract';

import type { DealerFixture } from './dealerFixture';
import { bookOrder, changeStatus, createOrder, getOrderDetail } from './orderFixture';
import type { TestServer } from './testServer';

/** Each key is a UTC time on the clock's current day, such as "09:20". */
export type Schedule = Record<string, StatusAction>;

/** Moves the clock to `time`, given as HH:MM in UTC, on the day that it shows. */
export function setTimeOfDay({ clock }: TestServer, time: string): void {
  clock.setTime(`${clock.getTime().toISOString().slice(0, 10)}T${time}:00Z`);
}

/** Performs each action at its time. A Start first books the order for that time. */
export async function runSchedule(
  server: TestServer,
  { coordinator }: DealerFixture,
  { id }: Order,
  schedule: Schedule,
): Promise<void> {
  for (const [time, action] of Object.entries(schedule)) {
    setTimeOfDay(server, time);

    const { order } = await getOrderDetail(coordinator, { id });
    const isStart = action === 'start';
    const current = isStart ? await bookOrder(coordinator, order, server.clock.getTime()) : order;
    await changeStatus(coordinator, current, action);
  }
}

/** Creates an order now, and takes it through `schedule`. */
export async function recordWork(
  server: TestServer,
  fixture: DealerFixture,
  schedule: Schedule,
  input: Partial<CreateOrderInput> = {},
): Promise<void> {
  await runSchedule(server, fixture, await createOrder(fixture, input), schedule);
}
