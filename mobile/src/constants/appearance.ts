import type { OrderStatus, StationKind } from '@prepline/contract';

import type { IconName } from './icons';
import type { Tone } from './theme';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<OrderStatus, Appearance> = {
  waiting: { icon: 'waiting', tone: 'neutral' },
  bookable: { icon: 'calendar', tone: 'purple' },
  booked: { icon: 'time', tone: 'blue' },
  ready: { icon: 'ready', tone: 'success' },
  in_progress: { icon: 'start', tone: 'primary' },
  paused: { icon: 'pause', tone: 'warning' },
  done: { icon: 'check', tone: 'teal' },
  checked_out: { icon: 'checkDouble', tone: 'teal' },
  cancelled: { icon: 'close', tone: 'error' },
};

export const STATION_ICONS: Record<StationKind, IconName> = {
  workshop: 'workshop',
  detailing: 'detailing',
  other: 'station',
};
