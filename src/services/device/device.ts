export interface Locale {
  languageTag: string;
  region: string | null;
  uses24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export type Unsubscribe = () => void;

export interface Device {
  appVersion: string;
  /** Epoch milliseconds. */
  now(): number;
  locale(): Locale;
  newId(): string;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  onForeground(listener: () => void): Unsubscribe;
  /** Health Connect asks the app to show its privacy policy. */
  onPolicyRequest(listener: () => void): Unsubscribe;
}
