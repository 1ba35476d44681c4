import type { PhotoTag } from '@prepline/contract';
import type { TFunction } from 'i18next';

import type { OutboxItem } from './outboxItems';
import type { FailureCode } from './requestError';

export function describePhoto(t: TFunction, tag: PhotoTag | null): string {
  return tag === null
    ? t('photos.photo')
    : t('photos.taggedPhoto', { tag: t(`common.photoTag.${tag}`) });
}

export function describeChange(t: TFunction, item: OutboxItem): string {
  switch (item.kind) {
    case 'status':
      return t(`outbox.action.${item.action}`);
    case 'pause_reason':
      if (item.reason === null) return t('outbox.change.pauseReasonCleared');
      return t('outbox.change.pauseReason', { reason: t(`common.pauseReason.${item.reason}`) });
    case 'checklist':
      return t(
        item.isCompleted ? 'outbox.change.checklistCompleted' : 'outbox.change.checklistReopened',
        { label: item.label },
      );
    case 'note':
      return t('outbox.change.note');
    case 'photo':
      return item.noteId === null ? describePhoto(t, item.tag) : t('outbox.change.notePhoto');
  }
}

/** Replaces the general messages that make sense only right after a request. */
export function describeFailure(t: TFunction, code: FailureCode): string {
  switch (code) {
    case 'network':
    case 'unavailable':
      return t('outbox.reason.unreachable');
    case 'internal':
    case 'forbidden':
    case 'not_found':
    case 'invalid_input':
      return t(`outbox.reason.${code}`);
    default:
      return t(`errors.code.${code}`);
  }
}
