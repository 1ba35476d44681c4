import type { FacilityList } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  insertStation,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import { checkOutOrder, createOrder } from '../../../../testing/orderFixture';
import { listEvents, syncOrders } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
});

async function getLastLocationText(stationId: string): Promise<string | null | undefined> {
  const { facilities } = await fixture.worker.api.send<FacilityList>('GET', '/facilities');
  const stations = facilities.flatMap((facility) => facility.stations);

  return stations.find(({ id }) => id === stationId)?.lastLocationText;
}

test("a check-out moves the vehicle on other stations' orders too", async () => {
  const order = await createOrder(fixture, { status: 'done' });
  await createOrder(fixture, { stationId: fixture.detailing.id });

  await checkOutOrder(fixture.worker, order, 'Wash bay 2');

  const { orders } = await syncOrders(fixture.detailer);
  expect(orders).toMatchObject([{ vehicle: { locationText: 'Wash bay 2' } }]);
});

test('a check-out logs a location event', async () => {
  const order = await createOrder(fixture, { status: 'done' });

  await checkOutOrder(fixture.worker, order, 'Wash bay 2');

  expect(await listEvents(fixture.worker, order, 'location')).toMatchObject([
    { fromValue: 'Lot A', toValue: 'Wash bay 2', authorName: 'Sara Lind' },
  ]);
});

test('a check-out that keeps the location logs no location event', async () => {
  const order = await createOrder(fixture, { status: 'done' });

  await checkOutOrder(fixture.worker, order, ' Lot  A ');

  expect(await listEvents(fixture.worker, order, 'location')).toEqual([]);
});

test("a check-out is remembered as the station's last location", async () => {
  await checkOutOrder(fixture.worker, await createOrder(fixture, { status: 'done' }), 'Lot B');

  expect(await getLastLocationText(fixture.workshop.id)).toBe('Lot B');
});

describe('at a station of another facility', () => {
  async function finishOrderAtSouthSite() {
    const facility = await insertFacility(server, fixture.dealerId, 'South site');
    const station = await insertStation(server, facility, 'Paint shop');
    return createOrder(fixture, { stationId: station.id, status: 'done' });
  }

  test('a check-out puts the vehicle at that facility', async () => {
    const order = await finishOrderAtSouthSite();

    const { vehicle } = await checkOutOrder(fixture.coordinator, order, 'Yard');

    expect(vehicle.facilityId).toBe(order.facilityId);
  });

  test("a check-out that keeps the location keeps the vehicle's facility", async () => {
    const order = await finishOrderAtSouthSite();

    const { vehicle } = await checkOutOrder(fixture.coordinator, order, 'Lot A');

    expect(vehicle.facilityId).toBe(fixture.facility.id);
  });

  test("a kept location does not become the station's last location", async () => {
    const order = await finishOrderAtSouthSite();

    await checkOutOrder(fixture.coordinator, order, 'Lot A');

    expect(await getLastLocationText(order.stationId)).toBeNull();
  });

  test("a check-out to that facility's location of the same name moves the vehicle", async () => {
    const order = await finishOrderAtSouthSite();
    const location = { facilityId: order.facilityId, label: 'Lot A' };
    await fixture.coordinator.api.send('POST', '/admin/locations', location);

    const { vehicle } = await checkOutOrder(fixture.coordinator, order, 'Lot A');

    expect(vehicle.facilityId).toBe(order.facilityId);
  });

  test("a check-out keeps the vehicle's facility once that one is deleted", async () => {
    const order = await finishOrderAtSouthSite();
    await fixture.coordinator.api.send('DELETE', `/admin/stations/${order.stationId}`);
    await fixture.coordinator.api.send('DELETE', `/admin/facilities/${order.facilityId}`);

    const { vehicle } = await checkOutOrder(fixture.coordinator, order, 'Yard');

    expect(vehicle.facilityId).toBe(fixture.facility.id);
  });
});
