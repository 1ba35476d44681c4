import {
  parseSlotInterval,
  type OrderStatus,
  type PauseReason,
  type PhotoTag,
  type TimelineEvent,
} from '@prepline/contract';
import type { TFunction } from 'i18next';

import { STATUS_APPEARANCE, type Appearance } from '@/constants/appearance';

import type { Formatters } from './formatters';

export interface EventDescription extends Appearance {
  title: string;
  detail?: string;
}

const EDIT_APPEARANCE: Appearance = { icon: 'edit', tone: 'neutral' };

function describeStatusEvent(
  t: TFunction,
  { fromValue, toValue }: TimelineEvent,
): EventDescription {
  const status = toValue as OrderStatus;
  const isResumed = fromValue === 'paused' && status === 'in_progress';

  if (fromValue === null) return { icon: 'add', tone: 'neutral', title: t('timeline.created') };
  return {
    ...STATUS_APPEARANCE[status],
    title: t(isResumed ? 'timeline.resumed' : `timeline.status.${status}`),
  };
}

function describeBookingEvent(
  t: TFunction,
  formatters: Formatters,
  { fromValue, toValue }: TimelineEvent,
): EventDescription {
  if (toValue === null) return { ...EDIT_APPEARANCE, title: t('timeline.bookingCleared') };

  const slot = parseSlotInterval(toValue);
  return {
    ...STATUS_APPEARANCE.booked,
    title: t(fromValue === null ? 'timeline.booked' : 'timeline.rebooked', {
      time: formatters.formatDayTime(slot.start),
    }),
    detail: formatters.formatDuration(slot.minutes),
  };
}

export function describeEvent(
  t: TFunction,
  formatters: Formatters,
  event: TimelineEvent,
): EventDescription {
  const fromValue = event.fromValue ?? '';
  const toValue = event.toValue ?? '';

  function describeEdit(
    title: string,
    formatValue = (value: string): string => value,
  ): EventDescription {
    const from = fromValue ? formatValue(fromValue) : t('timeline.none');
    const to = toValue ? formatValue(toValue) : t('timeline.none');
    return { ...EDIT_APPEARANCE, title, detail: t('timeline.change', { from, to }) };
  }

  switch (event.type) {
    case 'status':
      return describeStatusEvent(t, event);
    case 'booking':
      return describeBookingEvent(t, formatters, event);
    case 'note':
      return { icon: 'note', tone: 'neutral', title: t('timeline.note') };
    case 'note_deleted':
      return { icon: 'delete', tone: 'neutral', title: t('timeline.noteDeleted') };
    case 'photo':
      return {
        icon: 'camera',
        tone: 'neutral',
        title: t('timeline.photo'),
        detail: toValue ? t(`common.photoTag.${toValue as PhotoTag}`) : undefined,
      };
    case 'location':
    case 'facility':
      return {
        icon: event.type,
        tone: 'purple',
        title: t('timeline.moved', { location: toValue }),
        detail: fromValue ? t('timeline.movedFrom', { location: fromValue }) : undefined,
      };
    case 'pause_reason':
      return {
        ...STATUS_APPEARANCE.paused,
        title: toValue
          ? t('timeline.pauseReason', {
              reason: t(`common.pauseReason.${toValue as PauseReason}`).toLowerCase(),
            })
          : t('timeline.pauseReasonCleared'),
      };
    case 'checklist_completed':
      return {
        icon: 'checked',
        tone: 'teal',
        title: t('timeline.itemCompleted', { label: toValue }),
      };
    case 'checklist_reopened':
      return {
        icon: 'unchecked',
        tone: 'neutral',
        title: t('timeline.itemReopened', { label: toValue }),
      };
    case 'checklist_changed':
      return { ...EDIT_APPEARANCE, title: t('timeline.checklistChanged') };
    case 'preparation_started':
      return {
        icon: 'vehicle',
        tone: 'primary',
        title: t('timeline.preparationStarted'),
        detail: toValue || undefined,
      };
    case 'description_changed':
      return describeEdit(t('timeline.descriptionChanged'));
    case 'station_changed':
      return describeEdit(t('timeline.stationChanged'));
    case 'dependency_changed':
      return describeEdit(t('timeline.dependencyChanged'));
    case 'duration_changed':
      return describeEdit(t('timeline.durationChanged'), (minutes) =>
        formatters.formatDuration(Number(minutes)),
      );
    case 'due_date_changed':
      return describeEdit(t('timeline.dueDateChanged'), formatters.formatDate);
    case 'vehicle_changed':
      return describeEdit(t('timeline.vehicleChanged'));
  }
}

/** Leaves out the status event of a booking, because its booking event says the same and more. */
export function selectShownEvents(events: readonly TimelineEvent[]): TimelineEvent[] {
  return events.filter(
    (event) => !(event.type === 'status' && event.toValue === 'booked' && event.authorId !== null),
  );
}
