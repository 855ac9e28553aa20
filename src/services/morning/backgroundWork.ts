export interface BackgroundWork {
  /** Says what a wake-up runs. Call it while the entry file loads: a wake-up may have no screen. */
  define(work: () => Promise<boolean>): void;
  /** Whether the health store may be read while the app is closed. */
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<void>;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
