import { roundUpToBookingStep } from '@prepline/contract';
import { bookOrder, changeStatus, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { startScenario } from './support/scenario';
import { startPhone } from './support/testPhone';

const server = await startSuiteServer();
const TOMORROW = roundUpToBookingStep(addDays(new Date(), 1));
const BOOKING = { bookedStart: TOMORROW.toISOString(), bookedMinutes: 90 };

describe('check-out', () => {
  test('waits for a Finish that is still on its way', async () => {
    const { phone, order } = await startScenario(server);
    const hold = phone.proxy.holdResponses('PATCH /orders/:id');
    await phone.changeStatus(order, 'finish');
    await hold.reached;

    const checkOut = phone.services.orderCommands.checkOut(order, 'Wash bay 2', randomUUID());
    hold.release();

    expect(await checkOut).toMatchObject({ status: 'checked_out' });
    expect(phone.conflicts).toEqual([]);
  });

  test('is not sent while its Finish cannot be', async () => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault('PATCH /orders/:id', 'lost_request');
    await phone.changeStatus(order, 'finish');

    const checkOut = phone.services.orderCommands.checkOut(order, 'Wash bay 2', randomUUID());

    await expect(checkOut).rejects.toMatchObject({ code: 'network' });
    expect(phone.proxy.getRequests('POST /orders/:id/checkout')).toEqual([]);
  });

  test('fails with a conflict when its Finish does', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    await changeStatus(coordinator, order, 'pause');
    await phone.changeStatus(order, 'finish');

    const checkOut = phone.services.orderCommands.checkOut(order, 'Wash bay 2', randomUUID());

    await expect(checkOut).rejects.toMatchObject({ code: 'version_conflict' });
  });

  test('needs a connection', async () => {
    const { phone, order } = await startScenario(server, { status: 'done' });
    phone.setConnected(false);

    const checkOut = phone.services.orderCommands.checkOut(order, 'Wash bay 2', randomUUID());

    await expect(checkOut).rejects.toMatchObject({ code: 'network' });
  });
});

describe('booking', () => {
  test('shows in the list before the next sync', async () => {
    const { phone, order } = await startScenario(server, {});
    phone.proxy.holdRequests('GET /orders');

    await phone.services.orderCommands.bookOrder(order, BOOKING, randomUUID());

    expect(phone.getOrder(order)).toMatchObject({ status: 'booked', ...BOOKING });
  });

  test('succeeds when it is repeated with the same key after a lost response', async () => {
    const { phone, order } = await startScenario(server, {});
    const { bookOrder: saveBooking } = phone.services.orderCommands;
    const idempotencyKey = randomUUID();
    phone.proxy.injectFault('POST /orders/:id/book', 'lost_response', 1);
    await expect(saveBooking(order, BOOKING, idempotencyKey)).rejects.toThrow();

    expect(await saveBooking(order, BOOKING, idempotencyKey)).toMatchObject({ status: 'booked' });
  });

  test('has reloaded the order when it rejects with a conflict', async () => {
    const { phone, order, coordinator } = await startScenario(server, {});
    await bookOrder(coordinator, order, TOMORROW, 30);

    const booking = phone.services.orderCommands.bookOrder(order, BOOKING, randomUUID());

    await expect(booking).rejects.toMatchObject({ code: 'version_conflict' });
    expect(phone.getOrder(order).bookedMinutes).toBe(30);
  });
});

test('Start now puts a bookable order in progress', async () => {
  const { phone, order } = await startScenario(server, {});

  await phone.services.orderCommands.startNow(order, randomUUID());

  expect(phone.getOrder(order).status).toBe('in_progress');
});

test('a deleted note leaves the detail with its photos', async () => {
  const { phone, order, worker } = await startScenario(server);
  const note = await phone.addNote(order, 'Wrong car', 1);
  await phone.drainOutbox();
  phone.proxy.holdRequests('GET /orders');

  await phone.services.orderCommands.deleteNote(order, note.id);

  expect(phone.getDetail(order)).toMatchObject({ notes: [], photos: [] });
  expect((await getOrderDetail(worker, order)).notes).toEqual([]);
});

describe('a coordinator', () => {
  test('sees a created order in the list before the next sync', async () => {
    const { coordinator, vehicle, workshop } = await startScenario(server);
    const phone = await startPhone(server, coordinator);
    const input = {
      vehicleId: vehicle.id,
      stationId: workshop.id,
      description: 'Tyres',
      sequence: 2,
    };
    phone.proxy.holdRequests('GET /orders');

    const order = await phone.services.orderCommands.createOrder(input, randomUUID());

    expect(phone.getOrder(order).description).toBe('Tyres');
  });

  test('sees an edit in the list', async () => {
    const { coordinator, order } = await startScenario(server, {});
    const phone = await startPhone(server, coordinator);
    const input = { description: 'Tyres', version: order.version };

    await phone.services.orderCommands.editOrder(order.id, input, randomUUID());

    expect(phone.getOrder(order).description).toBe('Tyres');
  });

  test('sees an order wait for the step inserted before it', async () => {
    const { coordinator, order, detailing } = await startScenario(server, {});
    const phone = await startPhone(server, coordinator);
    const input = { stationId: detailing.id, description: 'Wash', version: order.version };

    await phone.services.orderCommands.insertOrder(order.id, input, randomUUID());

    await expect.poll(() => phone.getOrder(order).status).toBe('waiting');
  });
});
