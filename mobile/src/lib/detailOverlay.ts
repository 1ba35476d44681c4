import {
  getMediaUrl,
  type FlowStep,
  type Order,
  type OrderDetail,
  type Photo,
  type TimelineEvent,
} from '@prepline/contract';

import type { DisplayedDetail, DisplayedNote, DisplayedPhoto } from './displayedTypes';
import { applyItemToOrder, applyOutboxToOrder, type Author } from './orderOverlay';
import { isUndelivered, type NoteChange, type OutboxItem, type PhotoChange } from './outboxItems';

export interface DetailSources {
  orderId: string;
  cachedDetail: OrderDetail | undefined;
  orders: ReadonlyMap<string, Order>;
  items: readonly OutboxItem[];
  author: Author;
}

function createPartialDetail(order: Order): OrderDetail {
  return {
    order,
    flow: [order],
    preparations: [],
    photos: [],
    timeline: [],
    notes: [],
    previousStep: null,
    isReadOnly: false,
  };
}

function toDisplayedNote(item: OutboxItem<NoteChange>, author: Author): DisplayedNote {
  const note = {
    id: item.id,
    workOrderId: item.orderId,
    authorId: author.id,
    authorName: author.displayName,
    text: item.text,
    photoIds: item.photoIds,
    createdAt: item.occurredAt,
    receivedAt: item.occurredAt,
  };

  if (!isUndelivered(item)) return { ...note, delivery: 'sent' };
  const delivery = item.state === 'failed' ? 'failed' : 'pending';
  return { ...note, delivery, outboxItemId: item.id };
}

function toDisplayedPhoto(item: OutboxItem<PhotoChange>, author: Author): DisplayedPhoto {
  const photo = {
    id: item.id,
    vehicleId: item.vehicleId,
    workOrderId: item.orderId,
    noteId: item.noteId,
    tag: item.tag,
    mediaUrl: getMediaUrl(item.id),
    takenAt: item.occurredAt,
    authorId: author.id,
    authorName: author.displayName,
  };

  if (!isUndelivered(item)) return { ...photo, uploadState: 'uploaded' };
  const uploadState = item.state === 'failed' ? 'failed' : 'pending';
  return { ...photo, uploadState, outboxItemId: item.id };
}

/** `queued` is oldest first; `stored` and the result are newest first. */
function prependMissing<Entry extends { id: string }>(queued: Entry[], stored: Entry[]): Entry[] {
  const storedIds = new Set(stored.map((entry) => entry.id));
  return [...queued.filter((entry) => !storedIds.has(entry.id)).reverse(), ...stored];
}

/** Returns the vehicle's queued photos followed by `photos`, newest first. */
export function applyOutboxToPhotos(
  vehicleId: string,
  photos: Photo[],
  items: readonly OutboxItem[],
  author: Author,
): DisplayedPhoto[] {
  const queuedPhotos = items
    .filter((item) => item.kind === 'photo')
    .filter((item) => item.vehicleId === vehicleId)
    .map((item) => toDisplayedPhoto(item, author));

  return prependMissing(queuedPhotos, photos);
}

function getNotes(detail: OrderDetail, { items, author }: DetailSources): DisplayedNote[] {
  const storedNotes = detail.notes.map((note): DisplayedNote => ({ ...note, delivery: 'sent' }));
  const queuedNotes = items
    .filter((item) => item.kind === 'note')
    .filter((item) => item.orderId === detail.order.id)
    .map((item) => toDisplayedNote(item, author));

  return prependMissing(queuedNotes, storedNotes);
}

function getTimeline(detail: OrderDetail, { items, author }: DetailSources): TimelineEvent[] {
  const queuedEvents: TimelineEvent[] = [];
  let order = detail.order;

  for (const item of items) {
    const changedOrder = applyItemToOrder(order, item, author);
    if (changedOrder === order) continue;

    const event = {
      id: item.id,
      workOrderId: order.id,
      vehicleId: order.vehicleId,
      authorId: author.id,
      authorName: author.displayName,
      at: item.occurredAt,
    };
    if (item.kind === 'status') {
      const values = { fromValue: order.status, toValue: changedOrder.status };
      queuedEvents.push({ ...event, type: 'status', ...values });
    } else if (item.kind === 'pause_reason') {
      queuedEvents.push({ ...event, type: 'pause_reason', fromValue: null, toValue: item.reason });
    }
    order = changedOrder;
  }
  return prependMissing(queuedEvents, detail.timeline);
}

/** Returns null when neither a detail nor a list row of the order is known. */
export function buildDisplayedDetail(sources: DetailSources): DisplayedDetail | null {
  const { orderId, cachedDetail, orders, items, author } = sources;
  const listedOrder = orders.get(orderId);
  const detail = cachedDetail ?? (listedOrder && createPartialDetail(listedOrder));
  if (!detail) return null;

  const isListNewer = listedOrder !== undefined && listedOrder.revision >= detail.order.revision;
  const order = applyOutboxToOrder(isListNewer ? listedOrder : detail.order, items, author);

  function getDisplayedStep(step: FlowStep): FlowStep {
    if (step.id === orderId) return order;

    const listedStep = orders.get(step.id);
    if (!listedStep || listedStep.version < step.version) return step;
    return applyOutboxToOrder(listedStep, items, author);
  }

  return {
    ...detail,
    order,
    flow: detail.flow.map(getDisplayedStep),
    timeline: getTimeline(detail, sources),
    notes: getNotes(detail, sources),
    photos: applyOutboxToPhotos(order.vehicleId, detail.photos, items, author),
    isPartial: cachedDetail === undefined,
  };
}
