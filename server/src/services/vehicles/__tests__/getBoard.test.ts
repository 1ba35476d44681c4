import type { Board, BoardEntry } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  insertVehicle,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import { bookOrder, changeStatus, createOrder } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

beforeEach(() => server.clock.setTime('2026-03-02T08:00:00Z'));

async function getEntries({ coordinator }: DealerFixture, query = ''): Promise<BoardEntry[]> {
  return (await coordinator.api.send<Board>('GET', `/vehicles/board${query}`)).entries;
}

function setDueDate({ coordinator }: DealerFixture, vehicleId: string, dueAt: string) {
  return coordinator.api.send('PATCH', `/vehicles/${vehicleId}`, { dueAt });
}

test('a vehicle without orders is listed without a current step', async () => {
  const fixture = await createDealerFixture(server);

  expect(await getEntries(fixture)).toMatchObject([
    { vehicle: { regNo: 'ABC123' }, stepStatuses: [], currentStep: null, attentionReasons: [] },
  ]);
});

test('a finished vehicle is not listed', async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { status: 'done' });

  expect(await getEntries(fixture)).toEqual([]);
});

test('progress lists the uncancelled steps in sequence order', async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { sequence: 3 });
  await createOrder(fixture, { sequence: 2, status: 'cancelled' });
  await createOrder(fixture, { sequence: 1, status: 'done' });

  expect(await getEntries(fixture)).toMatchObject([{ stepStatuses: ['done', 'bookable'] }]);
});

test('the facility filter keeps the vehicles that are there', async () => {
  const fixture = await createDealerFixture(server);
  const southSite = await insertFacility(server, fixture.dealerId, 'South site');
  const { id } = await insertVehicle(server, southSite);

  const entries = await getEntries(fixture, `?facilityId=${southSite.id}`);

  expect(entries).toMatchObject([{ vehicle: { id } }]);
});

describe('the current step', () => {
  test.each(['in_progress', 'paused'] as const)('is a later order that is %s', async (status) => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { sequence: 1 });
    const { id } = await createOrder(fixture, { sequence: 2, status });

    expect(await getEntries(fixture)).toMatchObject([{ currentStep: { id } }]);
  });

  test('is otherwise the first open order that no other blocks', async () => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { sequence: 4 });
    const { id } = await createOrder(fixture, { sequence: 3 });
    await createOrder(fixture, { sequence: 2, dependsOnId: id });
    await createOrder(fixture, { sequence: 1, status: 'done' });

    expect(await getEntries(fixture)).toMatchObject([{ currentStep: { id } }]);
  });
});

describe('attention', () => {
  test.each([
    ['2026-03-02T12:00:00Z', []],
    ['2026-03-02T12:00:01Z', ['overdue']],
  ])('due at 12:00, at %s the reasons are %j', async (time, attentionReasons) => {
    const fixture = await createDealerFixture(server);
    await setDueDate(fixture, fixture.vehicle.id, '2026-03-02T12:00:00Z');

    server.clock.setTime(time);

    expect(await getEntries(fixture)).toMatchObject([{ attentionReasons }]);
  });

  test.each([
    ['2026-03-02T10:00:00Z', []],
    ['2026-03-02T10:00:01Z', ['missed_booking']],
  ])('booked 09:00 to 10:00, at %s the reasons are %j', async (time, attentionReasons) => {
    const fixture = await createDealerFixture(server);
    await bookOrder(fixture.worker, await createOrder(fixture), new Date('2026-03-02T09:00:00Z'));

    server.clock.setTime(time);

    expect(await getEntries(fixture)).toMatchObject([{ attentionReasons }]);
  });

  test('work that runs past its booked end has not missed the booking', async () => {
    const fixture = await createDealerFixture(server);
    const start = new Date('2026-03-02T09:00:00Z');
    const order = await bookOrder(fixture.worker, await createOrder(fixture), start);
    await changeStatus(fixture.worker, order, 'start');

    server.clock.setTime('2026-03-02T11:00:00Z');

    expect(await getEntries(fixture)).toMatchObject([{ attentionReasons: [] }]);
  });

  test.each([
    [{ hours: 48 }, []],
    [{ hours: 48, seconds: 1 }, ['idle']],
  ])('after %o in one status the reasons are %j', async (duration, attentionReasons) => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture);

    server.clock.advanceTime(duration);

    expect(await getEntries(fixture)).toMatchObject([{ attentionReasons }]);
  });

  test("the idle threshold is that of the current step's station", async () => {
    const fixture = await createDealerFixture(server);
    const path = `/admin/stations/${fixture.workshop.id}`;
    await fixture.coordinator.api.send('PATCH', path, { idleThresholdHours: 2 });
    await createOrder(fixture);

    server.clock.advanceTime({ hours: 3 });

    expect(await getEntries(fixture)).toMatchObject([{ attentionReasons: ['idle'] }]);
  });

  test('vehicles are listed by urgency, and then by due date', async () => {
    const fixture = await createDealerFixture(server);
    const dueLater = await insertVehicle(server, fixture.facility, { regNo: 'LATER' });
    const idle = await insertVehicle(server, fixture.facility, { regNo: 'IDLE' });
    const overdue = await insertVehicle(server, fixture.facility, { regNo: 'OVERDUE' });
    await setDueDate(fixture, dueLater.id, '2026-03-20T12:00:00Z');
    await createOrder(fixture, { vehicleId: idle.id });
    await setDueDate(fixture, overdue.id, '2026-03-03T12:00:00Z');

    server.clock.advanceTime({ days: 3 });

    const regNos = (await getEntries(fixture)).map((entry) => entry.vehicle.regNo);
    expect(regNos).toEqual(['OVERDUE', 'IDLE', 'LATER', 'ABC123']);
  });
});
