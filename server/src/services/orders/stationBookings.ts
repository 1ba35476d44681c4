import {
  canWriteToStation,
  MAX_BOOKING_MINUTES,
  type Booking,
  type BookingList,
  type BookingQuery,
} from '@prepline/contract';
import { differenceInDays, subMinutes } from 'date-fns';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { defineQuery } from '../../core/database';
import { ApiError, createFieldError } from '../../core/errors';
import { buildJsonObject, buildSubquery } from '../../core/sqlJson';
import { orders } from '../../models/orders';
import { vehicles } from '../../models/vehicles';
import { getActiveStation } from '../scope';

const MAX_RANGE_DAYS = 92;

const bookingJson = buildJsonObject<Booking>({
  orderId: orders.id,
  regNo: buildSubquery(vehicles.regNo, {
    from: vehicles,
    where: eq(vehicles.id, orders.vehicleId),
  }),
  description: orders.description,
  status: orders.status,
  bookedStart: orders.bookedStart,
  bookedMinutes: orders.bookedMinutes,
});

const bookedEnd = sql`${orders.bookedStart} + make_interval(mins => ${orders.bookedMinutes})`;

const getBookingsQuery = defineQuery((database) =>
  database
    .select({ booking: bookingJson })
    .from(orders)
    .where(
      and(
        eq(orders.stationId, sql.placeholder('stationId')),
        ne(orders.status, 'cancelled'),
        // Implied by the condition on `bookedEnd`, but only this one bounds the index scan.
        gt(orders.bookedStart, sql.placeholder('earliestStart')),
        lt(orders.bookedStart, sql.placeholder('to')),
        gt(bookedEnd, sql.placeholder('from')),
      ),
    )
    .orderBy(orders.bookedStart, orders.id)
    .prepare('station_bookings'),
);

export async function listStationBookings(
  { database, user }: RequestContext,
  stationId: string,
  range: BookingQuery,
): Promise<BookingList> {
  await getActiveStation(database, user.dealerId, stationId);
  if (!canWriteToStation(user, stationId)) {
    throw new ApiError('forbidden', `The user is not a member of station ${stationId}`);
  }

  const from = new Date(range.from);
  const to = new Date(range.to);
  if (to < from || differenceInDays(to, from) > MAX_RANGE_DAYS) {
    throw createFieldError('invalid_input', {
      field: 'to',
      value: range.to,
      problem: `must be 0 to ${MAX_RANGE_DAYS} days after from`,
    });
  }

  const rows = await getBookingsQuery(database).execute({
    stationId,
    from,
    to,
    earliestStart: subMinutes(from, MAX_BOOKING_MINUTES),
  });
  return { bookings: rows.map((row) => row.booking) };
}
