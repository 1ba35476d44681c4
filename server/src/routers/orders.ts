import {
  bookOrderSchema,
  changeStatusSchema,
  checklistItemParamsSchema,
  checkOutSchema,
  completeChecklistItemSchema,
  createOrderSchema,
  editOrderSchema,
  idParamsSchema,
  insertOrderSchema,
  orderDetailSchema,
  orderSchema,
  orderSyncQuerySchema,
  orderSyncSchema,
  setPauseReasonSchema,
  startNowSchema,
} from '@prepline/contract';

import type { Router } from '../core/router';
import { compileUncheckedSerializer } from '../core/serialization';
import { bookOrder, startOrderNow } from '../services/orders/booking';
import { completeChecklistItem } from '../services/orders/checklist';
import { checkOutOrder } from '../services/orders/checkOut';
import { createOrder } from '../services/orders/createOrder';
import { editOrder, insertOrderBefore } from '../services/orders/editFlow';
import { changeOrderStatus, setPauseReason } from '../services/orders/orderActions';
import { getOrderDetail } from '../services/orders/orderDetail';
import { syncOrders } from '../services/orders/orderSync';

const response = { 200: orderSchema };
const orderWriteSchema = { params: idParamsSchema, response };
const coordinatorConfig = { access: 'coordinator' } as const;

export const ordersRouter: Router = async (app) => {
  app.setSerializerCompiler(compileUncheckedSerializer);

  app.get(
    '/orders',
    { schema: { querystring: orderSyncQuerySchema, response: { 200: orderSyncSchema } } },
    ({ serviceContext, query }) => syncOrders(serviceContext, query.since),
  );

  app.get(
    '/orders/:id',
    { schema: { params: idParamsSchema, response: { 200: orderDetailSchema } } },
    ({ serviceContext, params }) => getOrderDetail(serviceContext, params.id),
  );

  app.post(
    '/orders',
    { config: coordinatorConfig, schema: { body: createOrderSchema, response } },
    ({ serviceContext, body }) => createOrder(serviceContext, body),
  );

  app.post(
    '/orders/:id/edit',
    { config: coordinatorConfig, schema: { ...orderWriteSchema, body: editOrderSchema } },
    ({ serviceContext, params, body }) => editOrder(serviceContext, params.id, body),
  );

  app.post(
    '/orders/:id/insert-before',
    { config: coordinatorConfig, schema: { ...orderWriteSchema, body: insertOrderSchema } },
    ({ serviceContext, params, body }) => insertOrderBefore(serviceContext, params.id, body),
  );

  app.patch(
    '/orders/:id',
    { schema: { ...orderWriteSchema, body: changeStatusSchema } },
    ({ serviceContext, params, body }) => changeOrderStatus(serviceContext, params.id, body),
  );

  app.post(
    '/orders/:id/book',
    { schema: { ...orderWriteSchema, body: bookOrderSchema } },
    ({ serviceContext, params, body }) => bookOrder(serviceContext, params.id, body),
  );

  app.post(
    '/orders/:id/start-now',
    { schema: { ...orderWriteSchema, body: startNowSchema } },
    ({ serviceContext, params, body }) => startOrderNow(serviceContext, params.id, body),
  );

  app.post(
    '/orders/:id/checkout',
    { schema: { ...orderWriteSchema, body: checkOutSchema } },
    ({ serviceContext, params, body }) => checkOutOrder(serviceContext, params.id, body),
  );

  app.put(
    '/orders/:id/pause-reason',
    { schema: { ...orderWriteSchema, body: setPauseReasonSchema } },
    ({ serviceContext, params, body }) => setPauseReason(serviceContext, params.id, body),
  );

  app.put(
    '/orders/:id/checklist/:itemId',
    { schema: { params: checklistItemParamsSchema, body: completeChecklistItemSchema, response } },
    ({ serviceContext, params, body }) => completeChecklistItem(serviceContext, params, body),
  );
};
