import type { Order } from '@prepline/contract';

import type { OutboxItem } from '@/lib/outboxItems';

import type { Api } from '../api/createApi';

/** Resolves to the changed order, or to null for a note or photo. */
export async function sendOutboxItem(
  api: Api,
  item: OutboxItem,
  now: Date,
  onUploadProgress: (progress: number) => void,
): Promise<Order | null> {
  const { id, occurredAt } = item;
  const sentAt = now.toISOString();

  switch (item.kind) {
    case 'status': {
      const body = { action: item.action, version: item.version, occurredAt, sentAt };
      return api.orders.changeStatus(item.orderId, body, id);
    }
    case 'pause_reason': {
      const body = { reason: item.reason, occurredAt, sentAt };
      return api.orders.setPauseReason(item.orderId, body, id);
    }
    case 'checklist': {
      const body = { isCompleted: item.isCompleted, occurredAt, sentAt };
      return api.orders.completeChecklistItem(item.orderId, item.checklistItemId, body, id);
    }
    case 'note': {
      const body = { id, text: item.text, photoIds: item.photoIds, occurredAt, sentAt };
      await api.notes.createNote(item.orderId, body, id);
      return null;
    }
    case 'photo': {
      const fields = {
        id,
        vehicleId: item.vehicleId,
        workOrderId: item.orderId ?? undefined,
        noteId: item.noteId ?? undefined,
        tag: item.tag ?? undefined,
        takenAt: occurredAt,
        sentAt,
      };
      await api.photos.uploadPhoto(fields, id, onUploadProgress);
      return null;
    }
  }
}
