import type { ComponentType } from 'react';
import type { ClockTime } from '@/core/calendar/clockTime';

export interface TimePickerProps {
  label: string;
  value: ClockTime;
  /** The value as the user's clock shows it. */
  shownValue: string;
  uses24Hour: boolean;
  onChange(value: ClockTime): void;
}

export type TimePicker = ComponentType<TimePickerProps>;
