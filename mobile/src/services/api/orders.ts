import type {
  BookOrderInput,
  ChangeStatusInput,
  CheckOutInput,
  CompleteChecklistItemInput,
  CreateOrderInput,
  EditOrderInput,
  InsertOrderInput,
  Order,
  OrderDetail,
  OrderSync,
  SetPauseReasonInput,
  StartNowInput,
} from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface OrdersApi {
  listOrders(since?: string): Promise<OrderSync>;
  getOrderDetail(orderId: string): Promise<OrderDetail>;
  createOrder(body: CreateOrderInput, idempotencyKey: string): Promise<Order>;
  editOrder(orderId: string, body: EditOrderInput, idempotencyKey: string): Promise<Order>;
  insertOrder(orderId: string, body: InsertOrderInput, idempotencyKey: string): Promise<Order>;
  changeStatus(orderId: string, body: ChangeStatusInput, idempotencyKey: string): Promise<Order>;
  bookOrder(orderId: string, body: BookOrderInput, idempotencyKey: string): Promise<Order>;
  startNow(orderId: string, body: StartNowInput, idempotencyKey: string): Promise<Order>;
  checkOut(orderId: string, body: CheckOutInput, idempotencyKey: string): Promise<Order>;
  setPauseReason(
    orderId: string,
    body: SetPauseReasonInput,
    idempotencyKey: string,
  ): Promise<Order>;
  completeChecklistItem(
    orderId: string,
    itemId: string,
    body: CompleteChecklistItemInput,
    idempotencyKey: string,
  ): Promise<Order>;
}

export function createOrdersApi(sendRequest: SendRequest): OrdersApi {
  return {
    listOrders: (since) => sendRequest('GET', '/orders', { query: { since } }),
    getOrderDetail: (orderId) => sendRequest('GET', `/orders/${orderId}`),
    createOrder: (body, idempotencyKey) => sendRequest('POST', '/orders', { body, idempotencyKey }),
    editOrder: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/edit`, { body, idempotencyKey }),
    insertOrder: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/insert-before`, { body, idempotencyKey }),
    changeStatus: (orderId, body, idempotencyKey) =>
      sendRequest('PATCH', `/orders/${orderId}`, { body, idempotencyKey }),
    bookOrder: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/book`, { body, idempotencyKey }),
    startNow: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/start-now`, { body, idempotencyKey }),
    checkOut: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/checkout`, { body, idempotencyKey }),
    setPauseReason: (orderId, body, idempotencyKey) =>
      sendRequest('PUT', `/orders/${orderId}/pause-reason`, { body, idempotencyKey }),
    completeChecklistItem: (orderId, itemId, body, idempotencyKey) =>
      sendRequest('PUT', `/orders/${orderId}/checklist/${itemId}`, { body, idempotencyKey }),
  };
}
