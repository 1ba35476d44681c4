import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  roundUpToBookingStep,
  type CreateOrderInput,
  type Facility,
  type FlowTemplate,
  type Order,
  type OrderStatus,
  type Station,
  type Vehicle,
} from '@prepline/contract';
import { signInUser, type SignedInUser } from '@prepline/dev/server/signInUser';
import type { Server } from '@prepline/server/createServer';
import { createDealer } from '@prepline/server/services/accounts/dealers';
import { bookOrder, changeStatus, checkOutOrder } from '@prepline/server/testing/orderFixture';
import { addDays, subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

// "7 h 45 min" is the longest duration to write.
const WORK_MINUTES = 465;
const FILLER = ' and Windscreen Replacement with Camera Calibration';

function padText(start: string, length = MAX_NAME_LENGTH): string {
  return `${start.padEnd(length - 1, FILLER)}s`;
}

/** Texts of the greatest allowed length, also for typing into forms. */
export const LONG_TEXT = {
  name: padText('Maximiliana Wolfeschlegelsteinhausenbergerdorff'),
  email: `maximiliana.wolfeschlegelsteinhausenbergerdorff@${'northgate-motors-'.repeat(3)}group.example`,
  regNo: 'WWW888W',
  location: padText('Underground parking level 3'),
  description: padText('Replace the timing belt, the water pump', MAX_DESCRIPTION_LENGTH),
  note: padText('The customer asked for a second opinion on the brakes', MAX_NOTE_LENGTH),
};

type OrdersByStatus = Record<Exclude<OrderStatus, 'ready' | 'cancelled'>, Order>;

export interface LongTextDealer {
  coordinator: SignedInUser;
  worker: SignedInUser;
  station: Station;
  template: FlowTemplate;
  vehicle: Vehicle;
  /** The vehicle's orders. Each one that has started has a note. */
  orders: OrdersByStatus;
}

async function createOrders(
  coordinator: SignedInUser,
  worker: SignedInUser,
  step: Omit<CreateOrderInput, 'sequence'>,
): Promise<OrdersByStatus> {
  let sequence = 1;

  function createOrder(dependsOnId?: string): Promise<Order> {
    return coordinator.api.send('POST', '/orders', { ...step, sequence: sequence++, dependsOnId });
  }

  async function createBookedOrder(): Promise<Order> {
    const order = await createOrder();
    return bookOrder(
      worker,
      order,
      roundUpToBookingStep(addDays(order.createdAt, 1)),
      WORK_MINUTES,
    );
  }

  async function createStartedOrder(): Promise<Order> {
    const order = await changeStatus(worker, await createBookedOrder(), 'start');
    const note = { id: randomUUID(), text: LONG_TEXT.note, photoIds: [] };

    await worker.api.send('POST', `/orders/${order.id}/notes`, note);
    return order;
  }

  async function createDoneOrder(): Promise<Order> {
    return changeStatus(worker, await createStartedOrder(), 'finish');
  }

  const orders = {
    checked_out: await checkOutOrder(worker, await createDoneOrder(), LONG_TEXT.location),
    done: await createDoneOrder(),
    paused: await changeStatus(worker, await createStartedOrder(), 'pause'),
    in_progress: await createStartedOrder(),
    bookable: await createOrder(),
    booked: await createBookedOrder(),
  };
  return { ...orders, waiting: await createOrder(orders.booked.id) };
}

/** Creates a dealer in which every name, description and note has the greatest allowed length. */
export async function createLongTextDealer(server: Server): Promise<LongTextDealer> {
  const email = 'coordinator@long.example';
  const name = padText('Northgate Premium Selection Motors');
  await createDealer(server.context, { name, email, displayName: padText('Bartholomew') });

  const coordinator = await signInUser(server, email);
  const post = <Body>(url: string, body: object): Promise<Body> =>
    coordinator.api.send('POST', url, body);

  const { id: facilityId } = await post<Facility>('/admin/facilities', {
    name: padText('Northern industrial estate'),
  });
  await post('/admin/locations', { facilityId, label: LONG_TEXT.location });
  const station = await post<Station>('/admin/stations', {
    facilityId,
    name: padText('Mechanical workshop'),
    kind: 'workshop',
  });
  await post('/admin/members', {
    email: LONG_TEXT.email,
    displayName: LONG_TEXT.name,
    role: 'worker',
    stationIds: [station.id],
  });
  const worker = await signInUser(server, LONG_TEXT.email);

  const step = {
    stationId: station.id,
    description: LONG_TEXT.description,
    expectedMinutes: WORK_MINUTES,
    checklist: [padText('Check the coolant'), padText('Torque the wheel bolts')],
  };
  const template = await post<FlowTemplate>('/admin/templates', {
    name: padText('Used car with warranty'),
    steps: [step, step, step],
  });
  const vehicle = await post<Vehicle>('/vehicles', {
    regNo: LONG_TEXT.regNo,
    vin: 'WMWWMWWMWWMW88888',
    make: padText('Mercedes-Benz'),
    model: padText('GLE 450 d 4MATIC Coupé AMG Line Premium Plus'),
    facilityId,
    locationText: LONG_TEXT.location,
    dueAt: subDays(server.context.clock.getTime(), 12).toISOString(),
  });

  const orders = await createOrders(coordinator, worker, { ...step, vehicleId: vehicle.id });
  return { coordinator, worker, station, template, vehicle, orders };
}
