import { MINUTE } from '@/core/calendar/durations';
import { periodEnd } from '@/core/trends/period';
import { DEFAULT_WEEKS, rangeForTrends } from '@/core/trends/trends';
import type { Unsubscribe } from '@/services/device/device';
import type { Services } from '@/services/services';
import { createApp, type App } from './app';
import { publishGlance } from './glance';
import { loadRange, openApp } from './loading';
import { alignMorningWork, announceNight } from './morning';
import { isSettled, refresh } from './refresh';
import { syncSettings } from './sync';

const WAITING_MINUTES_BETWEEN_READS = 5;

/**
 * What every trigger runs, with or without a screen: launch, foreground, pull to refresh, the
 * background task and the health store's observer. Says whether all of it succeeded.
 */
export function catchUp(app: App): Promise<boolean> {
  return app.queues.catchUp(async () => {
    if (!(await openApp(app))) return false;
    const [read] = await Promise.all([refresh(app), syncSettings(app)]);
    const published = await publishGlance(app);
    if (!read) return published;
    // Without a whole read, the label could still change.
    if (read.glucose !== 'ok' || !isSettled(read.sleep)) return false;
    return (await announceNight(app, read).catch(() => false)) && published;
  });
}

/** Starts all that needs no screen. Call it while the entry file loads. */
export function launchApp(services: Services): App {
  const app = createApp(services);
  services.background.define(() => catchUp(app));
  services.settingsSync.onChange(() => void syncSettings(app));
  app.store.subscribe((state, last) => {
    if (state.phase !== 'open') return;
    const opened = last.phase !== 'open' || state.welcomed !== last.welcomed;
    if (opened || state.settings.notificationsOn !== last.settings.notificationsOn)
      void alignMorningWork(app);
    if (opened) return;
    // After a failed write the choices go back, and syncing that would fail again, for ever.
    if (state.choices !== last.choices && !state.storageFailed) void syncSettings(app);
    if (state.nights !== last.nights || state.format !== last.format) void publishGlance(app);
  });
  void openApp(app);
  return app;
}

/** Keeps an app that is on screen up to date. */
export function followScreen(app: App): Unsubscribe {
  const { store, services } = app;

  async function onShown(): Promise<void> {
    void alignMorningWork(app);
    await catchUp(app);
    // Ahead of need, so that Trends and the coach open at once.
    const { nights, today } = store.getState();
    await loadRange(app, rangeForTrends(periodEnd(nights, today), DEFAULT_WEEKS));
  }

  let minutes = 0;
  function onMinute(): void {
    store.update();
    const { syncReachable, nights } = store.getState();
    if (!syncReachable) void syncSettings(app);
    const isWaiting = nights.at(-1)?.reason === 'waiting';
    if (isWaiting && ++minutes % WAITING_MINUTES_BETWEEN_READS === 0) void catchUp(app);
  }

  void services.documents.sweep().catch(() => undefined);
  void onShown();
  const timer = setInterval(onMinute, MINUTE);
  const stopListening = services.device.onForeground(() => void onShown());
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
