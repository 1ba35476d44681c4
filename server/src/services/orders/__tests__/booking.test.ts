import type { BookingList, ErrorBody, Order } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import {
  bookOrder,
  changeStatus,
  createOrder,
  getOrderDetail,
} from '../../../../testing/orderFixture';
import { listEvents, listNotices } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
const TOMORROW = new Date('2030-05-07T09:00:00Z');
const WITHIN_LEAD = new Date('2030-05-06T08:15:00Z');
let fixture: DealerFixture;

beforeEach(async () => {
  server.clock.setTime('2030-05-06T08:05:00Z');
  fixture = await createDealerFixture(server);
});

async function requestBooking(bookedStart: string, bookedMinutes = 60) {
  const { id, version } = await createOrder(fixture);
  const booking = { bookedStart, bookedMinutes, version };
  return fixture.worker.api.request<Order & ErrorBody>('POST', `/orders/${id}/book`, booking);
}

describe('booking', () => {
  test('a start with an offset is stored in UTC', async () => {
    const { body } = await requestBooking('2030-05-07T09:00:00+02:00');

    expect(body.bookedStart).toBe('2030-05-07T07:00:00.000Z');
  });

  test('a booking is an event with its interval', async () => {
    const order = await bookOrder(fixture.worker, await createOrder(fixture), TOMORROW, 90);

    expect(await listEvents(fixture.worker, order, 'booking')).toMatchObject([
      {
        fromValue: null,
        toValue: '2030-05-07T09:00:00.000Z/2030-05-07T10:30:00.000Z',
        authorName: 'Sara Lind',
      },
    ]);
  });

  test('a rebooking event holds the previous interval', async () => {
    const order = await bookOrder(fixture.worker, await createOrder(fixture), TOMORROW);

    await bookOrder(fixture.worker, order, new Date('2030-05-08T09:00:00Z'));

    const [event] = await listEvents(fixture.worker, order, 'booking');
    expect(event?.fromValue).toBe('2030-05-07T09:00:00.000Z/2030-05-07T10:00:00.000Z');
  });

  test.each([
    ['2030-05-06T08:01:00Z', undefined],
    ['2030-05-06T08:01:01Z', 'time_in_past'],
  ])('booking 08:00 at %s gives the error %s', async (now, expectedCode) => {
    server.clock.setTime(now);

    expect((await requestBooking('2030-05-06T08:00:00Z')).body.code).toBe(expectedCode);
  });

  test.each([
    ['2030-05-07T09:10:00Z', 60, 'bookedStart'],
    ['2030-05-07T09:00:00Z', 0, 'bookedMinutes'],
    ['2030-05-07T09:00:00Z', 50, 'bookedMinutes'],
    ['2030-05-07T09:00:00Z', 495, 'bookedMinutes'],
  ])('%s for %i minutes is refused for its %s', async (start, minutes, expectedField) => {
    const { body } = await requestBooking(start, minutes);

    expect(body.fieldErrors).toHaveProperty(expectedField);
  });

  test('an overlapping booking is allowed', async () => {
    await requestBooking('2030-05-07T09:00:00Z');

    expect((await requestBooking('2030-05-07T09:30:00Z')).body.status).toBe('booked');
  });

  test('a booking within the lead time becomes ready automatically, at once', async () => {
    const order = await bookOrder(fixture.worker, await createOrder(fixture), WITHIN_LEAD);

    const [event] = await listEvents(fixture.worker, order, 'status');
    expect(event).toMatchObject({ fromValue: 'booked', toValue: 'ready', authorId: null });
  });
});

describe('starting now', () => {
  function startNow({ id, version }: Order): Promise<Order> {
    return fixture.worker.api.send('POST', `/orders/${id}/start-now`, { version });
  }

  test('books the next quarter hour and starts', async () => {
    expect(await startNow(await createOrder(fixture))).toMatchObject({
      status: 'in_progress',
      startedAt: '2030-05-06T08:05:00.000Z',
      bookedStart: '2030-05-06T08:15:00.000Z',
      bookedMinutes: 60,
    });
  });

  test("books the order's expected minutes", async () => {
    const order = await startNow(await createOrder(fixture, { expectedMinutes: 120 }));

    expect(order.bookedMinutes).toBe(120);
  });

  test('logs the booking and the start', async () => {
    const order = await startNow(await createOrder(fixture));

    expect((await getOrderDetail(fixture.worker, order)).timeline).toMatchObject([
      { type: 'status', toValue: 'in_progress' },
      { type: 'booking' },
      { type: 'status', toValue: 'bookable' },
    ]);
  });

  test('gives no ready notice', async () => {
    await startNow(await createOrder(fixture));

    expect(await listNotices(fixture.worker)).toMatchObject([{ kind: 'bookable' }]);
  });
});

describe("a station's bookings", () => {
  function requestBookings(user: TestUser, from: string, to: string) {
    const path = `/stations/${fixture.workshop.id}/bookings?from=${from}&to=${to}`;
    return user.api.request<BookingList & ErrorBody>('GET', path);
  }

  test.each([
    ['07:00', '09:00', 0],
    ['07:00', '09:15', 1],
    ['16:45', '18:00', 1],
    ['17:00', '18:00', 0],
  ])('%s to %s lists a booking from 09:00 to 17:00 %i times', async (from, to, expectedCount) => {
    await bookOrder(fixture.worker, await createOrder(fixture), TOMORROW, 480);

    const { body } = await requestBookings(
      fixture.worker,
      `2030-05-07T${from}:00Z`,
      `2030-05-07T${to}:00Z`,
    );

    expect(body.bookings).toHaveLength(expectedCount);
  });

  test('leave out cancelled orders and other stations', async () => {
    const order = await createOrder(fixture, { status: 'booked' });
    const cancelledOrder = await createOrder(fixture, { status: 'booked' });
    await changeStatus(fixture.coordinator, cancelledOrder, 'cancel');
    await createOrder(fixture, { status: 'booked', stationId: fixture.detailing.id });

    const { body } = await requestBookings(
      fixture.worker,
      '2030-05-07T00:00:00Z',
      '2030-05-08T00:00:00Z',
    );

    expect(body.bookings).toMatchObject([{ orderId: order.id, regNo: 'ABC123' }]);
  });

  test("are hidden from another station's worker", async () => {
    const time = '2030-05-07T00:00:00Z';

    expect((await requestBookings(fixture.detailer, time, time)).status).toBe(403);
  });

  test.each(['2030-05-06T00:00:00Z', '2031-05-07T00:00:00Z'])(
    'a range from 7 May 2030 to %s is refused with the limit',
    async (to) => {
      const { body } = await requestBookings(fixture.worker, '2030-05-07T00:00:00Z', to);

      expect(body.fieldErrors).toEqual({ to: 'must be 0 to 92 days after from' });
    },
  );
});
