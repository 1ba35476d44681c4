import type {
  BookOrderInput,
  CreateOrderInput,
  EditOrderInput,
  InsertOrderInput,
  Order,
} from '@prepline/contract';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import { hasErrorCode, RequestError } from '@/lib/requestError';

import type { OrdersApi } from '../api/orders';
import type { UserSync } from './userSync';

/**
 * Commands that need the server. Each rejects with a `RequestError`, and reloads the order when
 * the server's state differs from what the user saw.
 */
export interface OnlineCommands {
  bookOrder(
    order: DisplayedOrder,
    booking: Omit<BookOrderInput, 'version'>,
    idempotencyKey: string,
  ): Promise<Order>;
  startNow(order: DisplayedOrder, idempotencyKey: string): Promise<Order>;
  checkOut(order: DisplayedOrder, locationText: string, idempotencyKey: string): Promise<Order>;
  deleteNote(order: DisplayedOrder, noteId: string): Promise<void>;
  createOrder(input: CreateOrderInput, idempotencyKey: string): Promise<Order>;
  editOrder(orderId: string, input: EditOrderInput, idempotencyKey: string): Promise<Order>;
  /** Inserts a new order before `orderId`, and resolves to the new order. */
  insertOrder(orderId: string, input: InsertOrderInput, idempotencyKey: string): Promise<Order>;
}

interface OnlineCommandOptions {
  getUserSync(): UserSync;
  isDeviceConnected(): boolean;
}

export function createOnlineCommands(options: OnlineCommandOptions): OnlineCommands {
  async function runCommand<Result>(
    command: (userSync: UserSync) => Promise<Result>,
  ): Promise<Result> {
    const userSync = options.getUserSync();
    if (!options.isDeviceConnected()) {
      throw new RequestError('network', 'The device reports no connection');
    }

    try {
      const result = await command(userSync);
      // A write also changes rows that its response does not hold, such as dependent orders.
      void userSync.syncOrders();
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict', 'invalid_transition', 'forbidden', 'not_found')) {
        await userSync.reloadAfterRefusal(error);
      }
      throw error;
    }
  }

  function changeOrder(
    order: Pick<Order, 'id' | 'version'>,
    sendChange: (ordersApi: OrdersApi, version: number) => Promise<Order>,
  ): Promise<Order> {
    return runCommand(async ({ api, outbox, orderCache }) => {
      const version = (await outbox.deliverStatusChanges(order.id)) ?? order.version;
      const changedOrder = await sendChange(api.orders, version);

      orderCache.updateOrder(changedOrder);
      return changedOrder;
    });
  }

  function addOrder(sendOrder: (ordersApi: OrdersApi) => Promise<Order>): Promise<Order> {
    return runCommand(async ({ api, orderCache }) => {
      const order = await sendOrder(api.orders);

      orderCache.addOrder(order);
      return order;
    });
  }

  return {
    bookOrder: (order, booking, idempotencyKey) =>
      changeOrder(order, (ordersApi, version) =>
        ordersApi.bookOrder(order.id, { ...booking, version }, idempotencyKey),
      ),

    startNow: (order, idempotencyKey) =>
      changeOrder(order, (ordersApi, version) =>
        ordersApi.startNow(order.id, { version }, idempotencyKey),
      ),

    checkOut: (order, locationText, idempotencyKey) =>
      changeOrder(order, (ordersApi, version) =>
        ordersApi.checkOut(order.id, { locationText, version }, idempotencyKey),
      ),

    editOrder: (orderId, input, idempotencyKey) =>
      changeOrder({ id: orderId, version: input.version }, (ordersApi, version) =>
        ordersApi.editOrder(orderId, { ...input, version }, idempotencyKey),
      ),

    createOrder: (input, idempotencyKey) =>
      addOrder((ordersApi) => ordersApi.createOrder(input, idempotencyKey)),

    insertOrder: (orderId, input, idempotencyKey) =>
      addOrder((ordersApi) => ordersApi.insertOrder(orderId, input, idempotencyKey)),

    deleteNote: (order, noteId) =>
      runCommand(async ({ api, outbox, detailCache }) => {
        await api.notes.deleteNote(order.id, noteId, `delete-${noteId}`);

        await outbox.removeItems(
          (item) => item.id === noteId || (item.kind === 'photo' && item.noteId === noteId),
        );
        detailCache.removeNote(order.id, noteId);
      }),
  };
}
