import type { Unsubscribe } from '../device/device';

/** The platform's key-value store. Calls reject while it is out of reach. */
export interface SettingsSync {
  /** `live` reaches the user's other devices; `backup` only comes back at install. */
  kind: 'live' | 'backup';
  read(): Promise<Record<string, string>>;
  write(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}
