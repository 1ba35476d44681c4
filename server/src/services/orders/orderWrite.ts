import type { Order } from '@prepline/contract';

import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { markVehicleChanged } from '../revisions';
import { getOrder } from './orderJson';
import {
  getWritableOrder,
  type OrderChanges,
  type OrderRow,
  type WritableOrder,
} from './orderRows';

/** Runs a user's change to an existing order, marks it for sync and returns its new state. */
export function runOrderWrite(
  context: RequestContext,
  orderId: string,
  changeOrder: (write: DealerWrite, order: WritableOrder) => Promise<void>,
): Promise<Order> {
  return runUserWrite(context, async (write) => {
    const order = await getWritableOrder(write.database, context.user, orderId);

    await changeOrder(write, order);

    await markVehicleChanged(write, order.vehicleId);
    return getOrder(write.database, orderId);
  });
}

export function assertVersion(order: OrderRow, version: number): void {
  if (order.version !== version) {
    throw new ApiError(
      'version_conflict',
      `Order ${order.id} has version ${order.version}; received ${version}`,
    );
  }
}

/** Returns the columns that record a person's change to the order itself. */
export function getNextVersion(write: DealerWrite, order: OrderRow): OrderChanges {
  return { version: order.version + 1, changedById: write.authorId };
}
