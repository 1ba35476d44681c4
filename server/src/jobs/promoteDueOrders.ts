import type { ServerContext } from '../core/context';
import { runAutomaticWrite } from '../services/dealerWrite';
import { listDueOrders, promoteDealerOrders } from '../services/orders/promotion';

/** Makes every due `booked` order `ready`, in one transaction per dealer. */
export async function promoteDueOrders(context: ServerContext): Promise<void> {
  const dueOrders = await listDueOrders(context.database, context.clock.getTime());

  // Each write lists its dealer's orders again, because they may change until it holds the lock.
  for (const dealerId of new Set(dueOrders.map((order) => order.dealerId))) {
    await runAutomaticWrite(context, dealerId, promoteDealerOrders);
  }
}
