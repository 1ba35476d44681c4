import type { CompleteChecklistItemInput, Order } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';

import type { RequestContext } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { checklistItems } from '../../models/orders';
import type { DealerWrite } from '../dealerWrite';
import { resolveOccurredAt } from '../deviceTime';
import { recordEvent } from '../events';
import { runOrderWrite } from './orderWrite';

type ChecklistItemInsert = Omit<typeof checklistItems.$inferInsert, 'workOrderId' | 'sequence'>;

export async function insertChecklist(
  write: DealerWrite,
  workOrderId: string,
  items: ChecklistItemInsert[],
): Promise<void> {
  if (items.length === 0) return;

  await write.database
    .insert(checklistItems)
    .values(items.map((item, sequence) => ({ ...item, workOrderId, sequence })));
}

/** An item whose label remains keeps its ID and completion. Resolves to whether anything changed. */
export async function replaceChecklist(
  write: DealerWrite,
  workOrderId: string,
  labels: string[],
): Promise<boolean> {
  const isOrderItem = eq(checklistItems.workOrderId, workOrderId);
  const unmatchedItems = await write.database
    .select()
    .from(checklistItems)
    .where(isOrderItem)
    .orderBy(checklistItems.sequence);

  const currentLabels = unmatchedItems.map((item) => item.label);
  if (isDeepStrictEqual(currentLabels, labels)) return false;

  const items: ChecklistItemInsert[] = [];
  for (const label of labels) {
    const index = unmatchedItems.findIndex((item) => item.label === label);
    items.push(...(index === -1 ? [{ label }] : unmatchedItems.splice(index, 1)));
  }

  await write.database.delete(checklistItems).where(isOrderItem);
  await insertChecklist(write, workOrderId, items);
  return true;
}

/** Completes or reopens an item. When two colleagues complete the same item, the first is kept. */
export function completeChecklistItem(
  context: RequestContext,
  { id: orderId, itemId }: { id: string; itemId: string },
  { isCompleted, ...deviceTimes }: CompleteChecklistItemInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    const isItem = and(eq(checklistItems.id, itemId), eq(checklistItems.workOrderId, orderId));
    const [item] = await write.database.select().from(checklistItems).where(isItem);

    if (!item) throw createNotFoundError('Checklist item', itemId);
    if (isCompleted === (item.completedAt !== null)) return;

    const at = resolveOccurredAt(deviceTimes, item.completedAt ?? order.createdAt, write.now);
    await write.database
      .update(checklistItems)
      .set({
        completedAt: isCompleted ? at : null,
        completedById: isCompleted ? write.authorId : null,
      })
      .where(isItem);

    await recordEvent(write, {
      vehicleId: order.vehicleId,
      workOrderId: orderId,
      type: isCompleted ? 'checklist_completed' : 'checklist_reopened',
      toValue: item.label,
      at,
    });
  });
}
