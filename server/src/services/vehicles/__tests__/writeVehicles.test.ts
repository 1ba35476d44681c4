import type { OrderSync, Vehicle } from '@prepline/contract';
import { describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  insertVehicle,
} from '../../../../testing/dealerFixture';
import { createOrder } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { createVehicleInput, getVehicleDetail } from '../../../../testing/vehicleFixture';

const server = await startSuiteServer();

const VIN = '1N6AA0ED4AN318993';
const DUE_AT = '2030-03-01T22:59:59.999Z';

describe('creating a vehicle', () => {
  test.each([
    [{ regNo: ' abc-124 ' }, { regNo: 'ABC124' }],
    [{ regNo: 'åsa 1' }, { regNo: 'ÅSA1' }],
    [{ vin: '1n6aa0ed4-an318993' }, { vin: VIN }],
    [{ vin: ' ' }, { vin: null }],
  ])('stores %o as %o', async (typed, expected) => {
    const fixture = await createDealerFixture(server);
    const input = createVehicleInput(fixture, typed);

    expect(await fixture.coordinator.api.send('POST', '/vehicles', input)).toMatchObject(expected);
  });

  test('starts its first preparation with the due date', async () => {
    const fixture = await createDealerFixture(server);
    const input = createVehicleInput(fixture, { dueAt: DUE_AT });

    const vehicle = await fixture.coordinator.api.send<Vehicle>('POST', '/vehicles', input);

    const { preparations } = await getVehicleDetail(fixture, vehicle);
    expect(preparations).toMatchObject([{ dueAt: DUE_AT, finishedAt: null }]);
  });

  test('a registration number in use is refused with the ID of its vehicle', async () => {
    const fixture = await createDealerFixture(server);
    const input = createVehicleInput(fixture, { regNo: 'abc 123' });

    expect(await fixture.coordinator.api.request('POST', '/vehicles', input)).toMatchObject({
      status: 409,
      body: { code: 'duplicate', details: { vehicleId: fixture.vehicle.id } },
    });
  });

  test("another dealer's registration number is free", async () => {
    const other = await createDealerFixture(server);
    await insertVehicle(server, other.facility, { regNo: 'XYZ789' });
    const fixture = await createDealerFixture(server);

    const input = createVehicleInput(fixture, { regNo: 'XYZ789' });

    expect((await fixture.coordinator.api.request('POST', '/vehicles', input)).status).toBe(200);
  });

  test('a repeated Idempotency-Key returns the first vehicle', async () => {
    const fixture = await createDealerFixture(server);
    const sendRequest = () =>
      fixture.coordinator.api.send('POST', '/vehicles', createVehicleInput(fixture), {
        'idempotency-key': 'key',
      });

    expect(await sendRequest()).toEqual(await sendRequest());
  });
});

describe('editing a vehicle', () => {
  test('logs the facts before and after', async () => {
    const fixture = await createDealerFixture(server);

    await fixture.coordinator.api.send('PATCH', `/vehicles/${fixture.vehicle.id}`, {
      model: 'V60',
      vin: VIN,
    });

    expect((await getVehicleDetail(fixture)).timeline).toMatchObject([
      {
        type: 'vehicle_changed',
        fromValue: 'ABC123 Volvo XC60',
        toValue: `ABC123 Volvo V60 ${VIN}`,
      },
    ]);
  });

  test('logs nothing when no value differs', async () => {
    const fixture = await createDealerFixture(server);
    const input = { regNo: 'abc123', vin: '', dueAt: null };

    await fixture.coordinator.api.send('PATCH', `/vehicles/${fixture.vehicle.id}`, input);

    expect((await getVehicleDetail(fixture)).timeline).toEqual([]);
  });

  test.each([
    [{}, VIN],
    [{ vin: null }, null],
    [{ vin: '' }, null],
  ])('%o leaves the VIN as %s', async (input, expectedVin) => {
    const { coordinator, facility } = await createDealerFixture(server);
    const { id } = await insertVehicle(server, facility, { vin: VIN });

    const vehicle = await coordinator.api.send<Vehicle>('PATCH', `/vehicles/${id}`, input);

    expect(vehicle.vin).toBe(expectedVin);
  });

  test("another vehicle's registration number is refused", async () => {
    const { coordinator, facility, vehicle } = await createDealerFixture(server);
    const { id } = await insertVehicle(server, facility);

    const response = await coordinator.api.request('PATCH', `/vehicles/${id}`, { regNo: 'ABC123' });

    expect(response).toMatchObject({ status: 409, body: { details: { vehicleId: vehicle.id } } });
  });

  test("a new due date reaches the workers' orders in their next sync", async () => {
    const fixture = await createDealerFixture(server);
    const { coordinator, worker, vehicle } = fixture;
    await createOrder(fixture);
    const { cursor } = await worker.api.send<OrderSync>('GET', '/orders');

    await coordinator.api.send('PATCH', `/vehicles/${vehicle.id}`, { dueAt: DUE_AT });

    const sync = await worker.api.send<OrderSync>('GET', `/orders?since=${cursor}`);
    expect(sync.orders).toMatchObject([{ dueAt: DUE_AT }]);
  });
});

describe('moving a vehicle', () => {
  test('a worker with an order on it logs a location event', async () => {
    const fixture = await createDealerFixture(server);
    const { worker, vehicle, facility } = fixture;
    await createOrder(fixture);

    const location = { facilityId: facility.id, locationText: 'Lift 2' };
    await worker.api.send('POST', `/vehicles/${vehicle.id}/move`, location);

    expect((await getVehicleDetail(fixture)).timeline[0]).toMatchObject({
      type: 'location',
      fromValue: 'Lot A',
      toValue: 'Lift 2',
      authorName: 'Sara Lind',
    });
  });

  test('a worker without an order on it is refused', async () => {
    const { worker, vehicle, facility } = await createDealerFixture(server);
    const location = { facilityId: facility.id, locationText: 'Lift 2' };

    const response = await worker.api.request('POST', `/vehicles/${vehicle.id}/move`, location);

    expect(response.status).toBe(403);
  });

  test('a move to another facility logs both names', async () => {
    const fixture = await createDealerFixture(server);
    const southSite = await insertFacility(server, fixture.dealerId, 'South site');

    const location = { facilityId: southSite.id, locationText: 'Lot A' };
    await fixture.coordinator.api.send('POST', `/vehicles/${fixture.vehicle.id}/move`, location);

    expect(await getVehicleDetail(fixture)).toMatchObject({
      vehicle: location,
      timeline: [{ type: 'facility', fromValue: 'North site', toValue: 'South site' }],
    });
  });

  test("syncs the vehicle's orders without changing their version", async () => {
    const fixture = await createDealerFixture(server);
    const { worker, vehicle, facility } = fixture;
    const { version } = await createOrder(fixture);
    const { cursor } = await worker.api.send<OrderSync>('GET', '/orders');

    const location = { facilityId: facility.id, locationText: 'Lift 2' };
    await worker.api.send('POST', `/vehicles/${vehicle.id}/move`, location);

    const sync = await worker.api.send<OrderSync>('GET', `/orders?since=${cursor}`);
    expect(sync.orders).toMatchObject([{ version, vehicle: location }]);
  });
});
