import {
  roundUpToBookingStep,
  type CreateOrderInput,
  type Order,
  type OrderDetail,
  type OrderStatus,
  type StatusAction,
} from '@prepline/contract';
import { addDays } from 'date-fns';

import type { DealerFixture, TestUser } from './dealerFixture';

type OrderOptions = Partial<CreateOrderInput> & {
  /** The coordinator takes the new order to this status through the API. */
  status?: Exclude<OrderStatus, 'waiting' | 'ready'>;
};

export function getOrderDetail(user: TestUser, order: { id: string }): Promise<OrderDetail> {
  return user.api.send('GET', `/orders/${order.id}`);
}

export function changeStatus(user: TestUser, order: Order, action: StatusAction): Promise<Order> {
  return user.api.send('PATCH', `/orders/${order.id}`, { action, version: order.version });
}

export function bookOrder(
  user: TestUser,
  order: Order,
  start: Date,
  bookedMinutes = 60,
): Promise<Order> {
  const booking = { bookedStart: start.toISOString(), bookedMinutes, version: order.version };
  return user.api.send('POST', `/orders/${order.id}/book`, booking);
}

export function checkOutOrder(user: TestUser, order: Order, locationText: string): Promise<Order> {
  return user.api.send('POST', `/orders/${order.id}/checkout`, {
    locationText,
    version: order.version,
  });
}

async function advanceOrder(
  user: TestUser,
  order: Order,
  status: OrderOptions['status'],
): Promise<Order> {
  switch (status) {
    case 'booked':
      return bookOrder(user, order, roundUpToBookingStep(addDays(order.createdAt, 1)));
    case 'in_progress':
      return changeStatus(user, await advanceOrder(user, order, 'booked'), 'start');
    case 'paused':
      return changeStatus(user, await advanceOrder(user, order, 'in_progress'), 'pause');
    case 'done':
      return changeStatus(user, await advanceOrder(user, order, 'in_progress'), 'finish');
    case 'checked_out':
      return checkOutOrder(
        user,
        await advanceOrder(user, order, 'done'),
        order.vehicle.locationText,
      );
    case 'cancelled':
      return changeStatus(user, order, 'cancel');
    default:
      return order;
  }
}

/** Creates an order for the fixture's vehicle at its workshop, unless `options` name others. */
export async function createOrder(
  fixture: DealerFixture,
  options: OrderOptions = {},
): Promise<Order> {
  const { status, ...input } = options;
  const order = await fixture.coordinator.api.send<Order>('POST', '/orders', {
    vehicleId: fixture.vehicle.id,
    stationId: fixture.workshop.id,
    description: 'Service and brake check',
    sequence: 1,
    ...input,
  });

  return advanceOrder(fixture.coordinator, order, status);
}
