import type { PauseReason, PhotoTag, StatusAction } from '@prepline/contract';

import type { FailureCode } from './requestError';

/** A `sent` item is on the server, and stays in the overlay until the cache includes its effect. */
export type OutboxItemState = 'pending' | 'failed' | 'not_applied' | 'sent';

export interface StatusChange {
  kind: 'status';
  orderId: string;
  action: StatusAction;
  /** The order version that the change applies to. */
  version: number;
}

export interface PauseReasonChange {
  kind: 'pause_reason';
  orderId: string;
  reason: PauseReason | null;
  /** The order version during the pause that `reason` explains. */
  version: number;
}

export interface ChecklistChange {
  kind: 'checklist';
  orderId: string;
  checklistItemId: string;
  label: string;
  isCompleted: boolean;
}

export interface NoteChange {
  kind: 'note';
  orderId: string;
  text: string;
  photoIds: string[];
  /** The order's `noteCount` including this note. */
  expectedNoteCount: number;
}

export interface PhotoChange {
  kind: 'photo';
  orderId: string | null;
  noteId: string | null;
  tag: PhotoTag | null;
}

export type Change = StatusChange | PauseReasonChange | ChecklistChange | NoteChange | PhotoChange;

export interface ChangeSubject {
  /** The idempotency key, and the ID of a note or photo. */
  id: string;
  vehicleId: string;
  regNo: string;
  /** The order's description, or the make and model for a photo without an order. */
  description: string;
}

export interface DeliveryStatus {
  state: OutboxItemState;
  attemptCount: number;
  failureCode: FailureCode | null;
  /** True when the item could not be sent right after it was recorded. */
  wasOffline: boolean;
  /** The order's revision in the server's response. */
  sentRevision: number | null;
}

export type NewOutboxItem = ChangeSubject & Change;
export type OutboxItem<Kind extends Change = Change> = ChangeSubject &
  Kind &
  DeliveryStatus & { sequence: number; occurredAt: string };

export type UnsentItem = OutboxItem & { state: Exclude<OutboxItemState, 'sent'> };

export const MAX_ATTEMPT_COUNT = 5;

export function isUnsent(item: OutboxItem): item is UnsentItem {
  return item.state !== 'sent';
}

/** True while the item may still reach the server. */
export function isUndelivered(item: OutboxItem): boolean {
  return item.state === 'pending' || item.state === 'failed';
}

export function hasExhaustedAttempts(item: OutboxItem): boolean {
  return item.state === 'failed' && item.attemptCount >= MAX_ATTEMPT_COUNT;
}

export function getUndeliveredStatusChanges(
  items: readonly OutboxItem[],
  orderId: string,
): OutboxItem<StatusChange>[] {
  return items
    .filter((item) => item.kind === 'status')
    .filter((item) => item.orderId === orderId && isUndelivered(item));
}

function isDependentOn(item: OutboxItem, earlier: OutboxItem): boolean {
  if (earlier.sequence >= item.sequence || earlier.orderId !== item.orderId) return false;
  if (!isUndelivered(item) || !isUndelivered(earlier)) return false;

  switch (item.kind) {
    case 'status':
      return earlier.kind === 'status';
    case 'pause_reason':
      return (
        earlier.kind === 'status' ||
        (earlier.kind === 'pause_reason' && earlier.version === item.version)
      );
    case 'checklist':
      return earlier.kind === 'checklist' && earlier.checklistItemId === item.checklistItemId;
    case 'photo':
      return earlier.id === item.noteId;
    case 'note':
      return false;
  }
}

/** Returns the items that cannot be sent before `item`, in queue order. */
export function getDependentItems(items: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  return items.filter((candidate) => isDependentOn(candidate, item));
}

export function isSendable(items: readonly OutboxItem[], item: OutboxItem): boolean {
  return item.state === 'pending' && !items.some((earlier) => isDependentOn(item, earlier));
}
