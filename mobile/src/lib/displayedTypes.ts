import type { Note, Order, OrderDetail, Photo } from '@prepline/contract';

// What screens show: the last server state with the outbox applied on top.

export type DeliveryState = 'sent' | 'pending' | 'failed';

export interface DisplayedOrder extends Order {
  /** The state of the order's queued status changes. Absent when none is queued. */
  statusDelivery?: Exclude<DeliveryState, 'sent'>;
}

export interface DisplayedNote extends Note {
  delivery: DeliveryState;
  /** Set while the note is in the outbox. */
  outboxItemId?: string;
}

export interface DisplayedPhoto extends Photo {
  /** Set while the photo is in the outbox; its image is then in `PhotoFiles`. */
  outboxItemId?: string;
}

export interface DisplayedDetail extends OrderDetail {
  order: DisplayedOrder;
  notes: DisplayedNote[];
  photos: DisplayedPhoto[];
  /** True when only the list row is known: flow, timeline, notes and photos hold queued items alone. */
  isPartial: boolean;
}
