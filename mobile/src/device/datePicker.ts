import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** A time is not guaranteed to be on a 15-minute step or in the future; validate it. */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Opens the platform's picker while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
