import type { Vehicle, VehiclePage } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import {
  createTemplate,
  createVehicleInput,
  getVehicleDetail,
} from '../../../../testing/vehicleFixture';
import { stations } from '../../../models/facilities';

const server = await startSuiteServer();

async function applyTemplate(fixture: DealerFixture): Promise<void> {
  const { id: templateId } = await createTemplate(fixture);
  const path = `/vehicles/${fixture.vehicle.id}/apply-template`;

  await fixture.coordinator.api.send('POST', path, { templateId });
}

describe('a template on a new vehicle', () => {
  test('creates a chain in which each step depends on the one before', async () => {
    const fixture = await createDealerFixture(server);
    const input = createVehicleInput(fixture, { templateId: (await createTemplate(fixture)).id });

    const vehicle = await fixture.coordinator.api.send<Vehicle>('POST', '/vehicles', input);

    const { flow } = await getVehicleDetail(fixture, vehicle);
    expect(flow).toMatchObject([
      { sequence: 1, description: 'Service', status: 'bookable', dependsOnId: null },
      { sequence: 2, description: 'Wash', status: 'waiting', dependsOnId: flow[0].id },
    ]);
  });

  test('creates nothing when a step cannot be created', async () => {
    const fixture = await createDealerFixture(server);
    const { api } = fixture.coordinator;
    const input = createVehicleInput(fixture, { templateId: (await createTemplate(fixture)).id });
    await server.context.database
      .update(stations)
      .set({ archivedAt: new Date() })
      .where(eq(stations.id, fixture.detailing.id));

    await api.request('POST', '/vehicles', input);

    expect((await api.send<VehiclePage>('GET', '/vehicles?search=XYZ789')).vehicles).toEqual([]);
  });
});

describe('a template on an existing vehicle', () => {
  test("copies each step's expected minutes and checklist", async () => {
    const fixture = await createDealerFixture(server);

    await applyTemplate(fixture);

    const { flow } = await getVehicleDetail(fixture);
    const { order } = await getOrderDetail(fixture.worker, flow[0]);
    expect(order).toMatchObject({ expectedMinutes: 90, checklist: [{ label: 'Oil' }] });
  });

  test('follows the last open order', async () => {
    const fixture = await createDealerFixture(server);
    const openOrder = await createOrder(fixture, { sequence: 3 });
    await createOrder(fixture, { sequence: 4, status: 'cancelled' });

    await applyTemplate(fixture);

    const { flow } = await getVehicleDetail(fixture);
    expect(flow[2]).toMatchObject({ sequence: 5, status: 'waiting', dependsOnId: openOrder.id });
  });

  test('reopens a preparation that finished within a week', async () => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { status: 'done' });
    server.clock.advanceTime({ days: 6 });

    await applyTemplate(fixture);

    expect((await getVehicleDetail(fixture)).preparations).toMatchObject([{ finishedAt: null }]);
  });

  test('starts a new preparation when the last one finished over a week ago', async () => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { status: 'done' });
    server.clock.advanceTime({ days: 8 });

    await applyTemplate(fixture);

    expect((await getVehicleDetail(fixture)).preparations).toHaveLength(2);
  });
});

describe('a preparation', () => {
  test('stays unfinished while an order is open', async () => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture);

    await createOrder(fixture, { status: 'done' });

    expect((await getVehicleDetail(fixture)).preparations[0].finishedAt).toBeNull();
  });

  test('finishes with its last order', async () => {
    const fixture = await createDealerFixture(server);

    const { finishedAt } = await createOrder(fixture, { status: 'done' });

    expect((await getVehicleDetail(fixture)).preparations).toMatchObject([{ finishedAt }]);
  });

  test('a returning vehicle gets a new one, which holds the new steps', async () => {
    const fixture = await createDealerFixture(server);
    const { preparationId: oldId } = await createOrder(fixture, { status: 'done' });
    const { id: templateId } = await createTemplate(fixture);

    const path = `/vehicles/${fixture.vehicle.id}/preparations`;
    await fixture.coordinator.api.send('POST', path, { templateId });

    const { flow, preparations } = await getVehicleDetail(fixture);
    const newId = preparations[0].id;
    expect(flow.map((step) => step.preparationId)).toEqual([oldId, newId, newId]);
  });

  test('cannot start while another is unfinished', async () => {
    const { coordinator, vehicle } = await createDealerFixture(server);

    const response = await coordinator.api.request('POST', `/vehicles/${vehicle.id}/preparations`);

    expect(response).toMatchObject({
      status: 409,
      body: { details: { reason: 'preparation_in_progress' } },
    });
  });
});
