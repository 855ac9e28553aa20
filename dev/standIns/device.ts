import type { Device, Locale } from '@/services/device/device';
import { version } from '../../package.json';
import { createListeners } from './listeners';

export interface DeviceStandIn extends Device {
  /** The clock stands still at this instant. Null follows the real one. */
  time: number | null;
  /** Addresses and settings pages, in the order that the app opened them. */
  opened: string[];
  comeToForeground(): void;
  requestPolicy(): void;
}

const US_24_HOUR: Locale = {
  languageTag: 'en-US',
  region: 'US',
  uses24Hour: true,
  firstWeekday: 0,
};

export function deviceStandIn(time: number | null, locale: Partial<Locale> = {}): DeviceStandIn {
  const foreground = createListeners();
  const policy = createListeners();
  const standIn: DeviceStandIn = {
    time,
    opened: [],
    appVersion: version,
    now: () => standIn.time ?? Date.now(),
    locale: () => ({ ...US_24_HOUR, ...locale }),
    newId: () => Math.random().toString(36).slice(2),
    openUrl: async (url) => void standIn.opened.push(url),
    openAppSettings: () => standIn.openUrl('settings:app'),
    onForeground: foreground.add,
    comeToForeground: foreground.emit,
    onPolicyRequest: policy.add,
    requestPolicy: policy.emit,
  };
  return standIn;
}
