import type { Insights } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  insertStation,
  insertVehicle,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import { bookOrder, createOrder } from '../../../../testing/orderFixture';
import { editOrder, insertOrderBefore } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { recordWork, runSchedule, setTimeOfDay } from '../../../../testing/workHistory';
import { promoteDueOrders } from '../../../jobs/promoteDueOrders';

const server = await startSuiteServer();

let fixture: DealerFixture;

// Each test's first vehicle arrives on Wednesday 4 March at 08:00.
beforeEach(async () => {
  server.clock.setTime('2026-03-04T08:00:00Z');
  fixture = await createDealerFixture(server);
});

function getInsights(query = 'days=7'): Promise<Insights> {
  return fixture.coordinator.api.send('GET', `/insights?${query}`);
}

/** A new vehicle arrives at 08:00, and its only order runs from 09:00 to `finishTime`. */
async function finishVehicle(finishTime: string, dueAt?: string): Promise<void> {
  setTimeOfDay(server, '08:00');
  const { id: vehicleId } = await insertVehicle(server, fixture.facility);

  await fixture.coordinator.api.send('PATCH', `/vehicles/${vehicleId}`, { dueAt });
  await recordWork(server, fixture, { '09:00': 'start', [finishTime]: 'finish' }, { vehicleId });
}

test('a period without finished work has no figures', async () => {
  await createOrder(fixture, { status: 'in_progress' });

  expect(await getInsights()).toEqual({
    finishedCount: 0,
    leadTimeHours: null,
    previousLeadTimeHours: null,
    onTimeShare: null,
    queueShare: null,
    weeks: [
      { startsAt: '2026-02-23T00:00:00.000Z', finishedCount: 0, leadTimeHours: null },
      { startsAt: '2026-03-02T00:00:00.000Z', finishedCount: 0, leadTimeHours: null },
    ],
    stations: [],
  });
});

test('a pause is neither work nor queue', async () => {
  await recordWork(server, fixture, {
    '09:00': 'start',
    '09:20': 'pause',
    '09:50': 'resume',
    '10:40': 'finish',
  });

  expect(await getInsights()).toMatchObject({
    queueShare: 60 / 130,
    stations: [{ stationName: 'Workshop', orderCount: 1, queueMinutes: 60, workedMinutes: 70 }],
  });
});

test('waiting for a dependency is not queue time', async () => {
  const repair = await createOrder(fixture);
  const wash = await createOrder(fixture, {
    stationId: fixture.detailing.id,
    dependsOnId: repair.id,
  });

  await runSchedule(server, fixture, repair, { '09:00': 'start', '10:00': 'finish' });
  await runSchedule(server, fixture, wash, { '10:15': 'start', '11:00': 'finish' });

  expect((await getInsights()).stations).toMatchObject([
    { stationName: 'Workshop', queueMinutes: 60, workedMinutes: 60 },
    { stationName: 'Detailing', queueMinutes: 15, workedMinutes: 45 },
  ]);
});

test('a booked order does not queue while it waits for a step inserted before it', async () => {
  const start = new Date('2026-03-04T09:00:00Z');
  const repair = await bookOrder(fixture.worker, await createOrder(fixture), start);
  const wash = await insertOrderBefore(fixture.coordinator, repair, {
    stationId: fixture.detailing.id,
  });

  await runSchedule(server, fixture, wash, { '09:00': 'start', '12:00': 'finish' });
  await runSchedule(server, fixture, repair, { '12:15': 'start', '13:00': 'finish' });

  expect((await getInsights()).stations).toMatchObject([
    { stationName: 'Detailing', queueMinutes: 60 },
    { stationName: 'Workshop', queueMinutes: 15 },
  ]);
});

test("a station's queue time starts when an order is moved to it", async () => {
  const order = await createOrder(fixture);
  setTimeOfDay(server, '11:00');
  await editOrder(fixture.coordinator, order, { stationId: fixture.detailing.id });

  await runSchedule(server, fixture, order, { '11:15': 'start', '12:00': 'finish' });

  expect((await getInsights()).stations).toMatchObject([
    { stationName: 'Detailing', queueMinutes: 15, workedMinutes: 45 },
  ]);
});

test('a cancelled step ends the preparation and counts for no station', async () => {
  const wash = await createOrder(fixture, { stationId: fixture.detailing.id });
  await recordWork(server, fixture, { '09:00': 'start', '10:00': 'finish' });

  await runSchedule(server, fixture, wash, { '10:30': 'start', '11:00': 'cancel' });

  expect(await getInsights()).toMatchObject({
    finishedCount: 1,
    leadTimeHours: 3,
    stations: [{ stationName: 'Workshop' }],
  });
});

test('a vehicle whose orders were all cancelled is not a finished one', async () => {
  await recordWork(server, fixture, { '09:00': 'cancel' });

  expect(await getInsights()).toMatchObject({ finishedCount: 0, leadTimeHours: null });
});

test('two independent steps overlap in the lead time', async () => {
  const repair = await createOrder(fixture);
  const wash = await createOrder(fixture, { stationId: fixture.detailing.id });

  await runSchedule(server, fixture, repair, { '09:00': 'start' });
  await runSchedule(server, fixture, wash, { '10:00': 'start', '11:00': 'finish' });
  await runSchedule(server, fixture, repair, { '12:00': 'finish' });

  expect(await getInsights()).toMatchObject({
    finishedCount: 1,
    leadTimeHours: 4,
    stations: [
      { stationName: 'Detailing', queueMinutes: 120, workedMinutes: 60 },
      { stationName: 'Workshop', queueMinutes: 60, workedMinutes: 180 },
    ],
  });
});

test('a returning vehicle counts once per preparation, from each arrival', async () => {
  await recordWork(server, fixture, { '09:00': 'start', '10:00': 'finish' });
  server.clock.setTime('2026-03-20T08:00:00Z');
  await fixture.coordinator.api.send('POST', `/vehicles/${fixture.vehicle.id}/preparations`);

  await recordWork(server, fixture, { '09:00': 'start', '14:00': 'finish' });

  expect(await getInsights('days=30')).toMatchObject({ finishedCount: 2, leadTimeHours: 4 });
});

test('a Start queued offline counts from its own time, though the order became ready later', async () => {
  const start = new Date('2026-03-04T10:00:00Z');
  const order = await bookOrder(fixture.worker, await createOrder(fixture), start);
  setTimeOfDay(server, '09:50');
  await promoteDueOrders(server.context);

  await fixture.worker.api.send('PATCH', `/orders/${order.id}`, {
    action: 'start',
    version: order.version,
    occurredAt: '2026-03-04T09:00:00Z',
  });
  await runSchedule(server, fixture, order, { '10:30': 'finish' });

  expect((await getInsights()).stations).toMatchObject([{ queueMinutes: 60, workedMinutes: 90 }]);
});

test('the lead time is the median', async () => {
  for (const finishTime of ['10:00', '11:00', '21:00']) await finishVehicle(finishTime);

  expect((await getInsights()).leadTimeHours).toBe(3);
});

test('the share on time leaves out vehicles without a due date', async () => {
  await finishVehicle('10:00', '2026-03-04T10:00:00Z');
  await finishVehicle('11:00', '2026-03-04T10:00:00Z');
  await finishVehicle('12:00');

  expect((await getInsights()).onTimeShare).toBe(0.5);
});

test('a vehicle that finished before the period gives the previous lead time', async () => {
  await finishVehicle('10:00');
  server.clock.setTime('2026-03-12T08:00:00Z');

  expect(await getInsights()).toMatchObject({
    finishedCount: 0,
    previousLeadTimeHours: 2,
    stations: [],
  });
});

test('weeks start on Monday in the requested time zone, also across a DST change', async () => {
  server.clock.setTime('2026-03-29T08:00:00Z');
  await finishVehicle('22:30');

  expect((await getInsights('days=7&timeZone=Europe/Stockholm')).weeks).toEqual([
    { startsAt: '2026-03-22T23:00:00.000Z', finishedCount: 0, leadTimeHours: null },
    { startsAt: '2026-03-29T22:00:00.000Z', finishedCount: 1, leadTimeHours: 14.5 },
  ]);
});

test('the facility filter keeps the work done at that facility', async () => {
  const southSite = await insertFacility(server, fixture.dealerId, 'South site');
  const { id: stationId } = await insertStation(server, southSite, 'Body shop');
  await finishVehicle('10:00');
  setTimeOfDay(server, '08:00');
  await recordWork(server, fixture, { '09:00': 'start', '13:00': 'finish' }, { stationId });

  expect(await getInsights(`days=7&facilityId=${southSite.id}`)).toMatchObject({
    finishedCount: 1,
    leadTimeHours: 5,
    stations: [{ stationName: 'Body shop', facilityName: 'South site' }],
  });
});
