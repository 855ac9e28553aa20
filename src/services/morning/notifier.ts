import type { NightDate } from '@/core/calendar/dates';
import type { Unsubscribe } from '../device/device';

export interface NightNotice {
  nightDate: NightDate;
  title: string;
  body: string;
}

export interface Notifier {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<void>;
  show(notice: NightNotice): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (nightDate: NightDate) => void): Unsubscribe;
}
