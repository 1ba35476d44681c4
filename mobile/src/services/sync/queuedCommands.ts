import {
  createNoteSchema,
  getNextStatus,
  type Order,
  type PauseReason,
  type PhotoTag,
  type StatusAction,
  type Vehicle,
} from '@prepline/contract';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import { applyOutboxToOrder, type Author } from '@/lib/orderOverlay';
import {
  getUndeliveredStatusChanges,
  type ChangeSubject,
  type NewOutboxItem,
  type OutboxItem,
} from '@/lib/outboxItems';
import { RequestError } from '@/lib/requestError';

import type { UserSync } from './userSync';

export interface NewNote {
  id: string;
  text: string;
  photoIds: string[];
}

export interface NewPhoto {
  id: string;
  vehicle: Pick<Vehicle, 'id' | 'regNo' | 'make' | 'model'>;
  workOrderId?: string | null;
  tag?: PhotoTag | null;
}

/**
 * Commands that work offline. Each resolves once it is durable, or rejects with `storage_full`.
 * `order` is the order as the user saw it. The outbox takes over the files of the photos.
 */
export interface QueuedCommands {
  changeStatus(order: DisplayedOrder, action: StatusAction): Promise<void>;
  setPauseReason(order: DisplayedOrder, reason: PauseReason | null): Promise<void>;
  completeChecklistItem(order: DisplayedOrder, itemId: string, isCompleted: boolean): Promise<void>;
  addNote(order: DisplayedOrder, note: NewNote): Promise<void>;
  addPhoto(photo: NewPhoto): Promise<void>;
}

interface QueuedCommandOptions {
  getUserSync(): UserSync;
  getAuthor(): Author;
  createId(): string;
}

function createSubject(id: string, order: Order): ChangeSubject & { orderId: string } {
  const { vehicleId, vehicle, description } = order;
  return { id, orderId: order.id, vehicleId, regNo: vehicle.regNo, description };
}

export function createQueuedCommands(options: QueuedCommandOptions): QueuedCommands {
  const { getUserSync, getAuthor, createId } = options;

  /** `buildItems` receives the order with every earlier command applied, rendered or not. */
  async function enqueueForOrder(
    shownOrder: Order,
    buildItems: (currentOrder: Order, items: readonly OutboxItem[]) => NewOutboxItem[],
  ): Promise<void> {
    const { outbox, findListedOrder } = getUserSync();
    const author = getAuthor();

    await outbox.enqueueItems((items) => {
      const listedOrder = findListedOrder(shownOrder.id) ?? shownOrder;
      return buildItems(applyOutboxToOrder(listedOrder, items, author), items);
    });
  }

  return {
    changeStatus: (order, action) =>
      enqueueForOrder(order, (currentOrder, items) => {
        const isSecondTap =
          currentOrder.version === order.version + 1 &&
          currentOrder.changedById === getAuthor().id &&
          currentOrder.status === getNextStatus(order, action);
        const previousChange = getUndeliveredStatusChanges(items, order.id).at(-1);
        const isRepeated = previousChange?.action === action;
        if (isSecondTap || isRepeated) return [];

        if (getNextStatus(previousChange ? currentOrder : order, action) === null) {
          const message = `Action ${action} does not apply to status ${currentOrder.status}`;
          throw new RequestError('invalid_transition', message);
        }

        const version = previousChange ? previousChange.version + 1 : order.version;
        return [{ ...createSubject(createId(), order), kind: 'status', action, version }];
      }),

    setPauseReason: (order, reason) =>
      enqueueForOrder(order, (currentOrder) => {
        if (currentOrder.pauseReason === reason) return [];

        const { version } = order;
        return [{ ...createSubject(createId(), order), kind: 'pause_reason', reason, version }];
      }),

    completeChecklistItem: (order, checklistItemId, isCompleted) =>
      enqueueForOrder(order, (currentOrder) => {
        const entry = currentOrder.checklist.find(({ id }) => id === checklistItemId);
        if (!entry) throw new RequestError('not_found', `No checklist item ${checklistItemId}`);
        if ((entry.completedAt !== null) === isCompleted) return [];

        const change = { checklistItemId, label: entry.label, isCompleted };
        return [{ ...createSubject(createId(), order), kind: 'checklist', ...change }];
      }),

    addNote: (order, note) =>
      enqueueForOrder(order, (currentOrder) => {
        const { data, error } = createNoteSchema.safeParse(note);
        if (!data) throw new RequestError('invalid_input', error.message);

        const { id, text, photoIds } = data;
        const expectedNoteCount = currentOrder.noteCount + 1;
        const photoItems = photoIds.map((photoId): NewOutboxItem => ({
          ...createSubject(photoId, order),
          kind: 'photo',
          noteId: id,
          tag: null,
        }));
        return [
          { ...createSubject(id, order), kind: 'note', text, photoIds, expectedNoteCount },
          ...photoItems,
        ];
      }),

    async addPhoto({ id, vehicle, workOrderId = null, tag = null }) {
      const { outbox, findListedOrder } = getUserSync();
      const order = workOrderId === null ? undefined : findListedOrder(workOrderId);
      const description = order?.description ?? `${vehicle.make} ${vehicle.model}`.trim();
      const subject = { id, vehicleId: vehicle.id, regNo: vehicle.regNo, description };

      await outbox.enqueueItems(() => [
        { ...subject, kind: 'photo', orderId: workOrderId, noteId: null, tag },
      ]);
    },
  };
}
