import {
  isOpenStatus,
  MAX_SEQUENCE,
  type ApplyTemplateInput,
  type FlowTemplate,
  type StartPreparationInput,
  type Vehicle,
} from '@prepline/contract';
import { eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { orders } from '../../models/orders';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { insertOrder } from '../orders/createOrder';
import { getLatestPreparation, insertPreparation, openPreparation } from '../preparationState';
import { markVehicleChanged } from '../revisions';
import { getReadableVehicle } from '../scope';
import { getTemplate } from '../templates/readTemplates';
import { getVehicle } from './readVehicle';

/** Each step depends on the one before it, and the first on the preparation's last open order. */
async function appendTemplateSteps(
  write: DealerWrite,
  vehicleId: string,
  template: FlowTemplate,
): Promise<void> {
  const preparation = await openPreparation(write, vehicleId);
  const existingOrders = await write.database
    .select({ id: orders.id, sequence: orders.sequence, status: orders.status })
    .from(orders)
    .where(eq(orders.preparationId, preparation.id))
    .orderBy(orders.sequence, orders.createdAt);

  let sequence = existingOrders.at(-1)?.sequence ?? 0;
  let dependsOnId = existingOrders.findLast((order) => isOpenStatus(order.status))?.id;

  for (const step of template.steps) {
    sequence = Math.min(sequence + 1, MAX_SEQUENCE);
    const order = await insertOrder(write, { ...step, vehicleId, sequence, dependsOnId });
    dependsOnId = order.id;
  }
}

export async function insertPreparationWithSteps(
  write: DealerWrite,
  vehicleId: string,
  { templateId, dueAt }: StartPreparationInput,
): Promise<void> {
  const template = templateId
    ? await getTemplate(write.database, write.dealerId, templateId)
    : null;

  await insertPreparation(write, {
    vehicleId,
    dueAt: dueAt ? new Date(dueAt) : null,
    templateName: template?.name,
  });
  if (template) await appendTemplateSteps(write, vehicleId, template);
  await markVehicleChanged(write, vehicleId);
}

export function startPreparation(
  context: RequestContext,
  vehicleId: string,
  input: StartPreparationInput,
): Promise<Vehicle> {
  return runUserWrite(context, async (write) => {
    await getReadableVehicle(write.database, context.user, vehicleId);
    const latest = await getLatestPreparation(write.database, vehicleId);

    if (latest.finishedAt === null) {
      throw new ApiError('in_use', `Vehicle ${vehicleId} is already in preparation`, {
        details: { reason: 'preparation_in_progress' },
      });
    }
    await insertPreparationWithSteps(write, vehicleId, input);
    return getVehicle(write.database, vehicleId);
  });
}

export function applyTemplate(
  context: RequestContext,
  vehicleId: string,
  { templateId }: ApplyTemplateInput,
): Promise<Vehicle> {
  return runUserWrite(context, async (write) => {
    await getReadableVehicle(write.database, context.user, vehicleId);
    const template = await getTemplate(write.database, write.dealerId, templateId);

    await appendTemplateSteps(write, vehicleId, template);
    return getVehicle(write.database, vehicleId);
  });
}
