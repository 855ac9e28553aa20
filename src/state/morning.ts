import { nightToAnnounce } from '@/core/morning';
import { announcedKind } from '@/db/kinds';
import { drop, ONLY, put } from '@/db/recordKind';
import { morningNotice } from '@/i18n/catalogue/morning';
import { withStorage, type App } from './app';
import { changeSettings } from './settings';
import type { MorningBlock, ReadOutcome } from './store';

/** Sends the night's one notification if it is due. False when that could not be done. */
export async function announceNight(app: App, read: ReadOutcome): Promise<boolean> {
  const { notifier, device } = app.services;
  if (!app.store.getState().settings.notificationsOn || !(await notifier.isAllowed())) return true;

  let refused = false;
  const stored = await withStorage(app, async () => {
    const announced = await app.db.readOne(announcedKind);
    const { nights, settings, format } = app.store.getState();
    const night = nightToAnnounce({
      nights,
      settings,
      announced,
      maySeeSleep: read.sleep === 'ok',
      now: device.now(),
    });
    if (!night) return;
    // Marked first, so that a run that is killed cannot send it twice.
    await app.db.commit([put(announcedKind, ONLY, night.nightDate)]);
    await notifier.show(morningNotice(night, format, settings.discreetNotification)).catch(() => {
      refused = true;
      return app.db.commit([
        announced ? put(announcedKind, ONLY, announced) : drop(announcedKind, ONLY),
      ]);
    });
  });
  return stored && !refused;
}

async function blockOf({ services }: App): Promise<MorningBlock | null> {
  if (!(await services.notifier.isAllowed())) return 'notifications';
  return (await services.background.isAllowed()) ? null : 'background';
}

/** Registers the background work where it is wanted and permitted. It asks the user nothing. */
export function alignMorningWork(app: App): Promise<void> {
  const { background } = app.services;
  return app.queues
    .registration(async () => {
      const { settings, welcomed } = app.store.getState();
      const wanted = settings.notificationsOn && welcomed;
      const morningBlock = wanted ? await blockOf(app) : null;
      await (wanted && !morningBlock ? background.register() : background.unregister());
      app.store.update({ morningBlock });
    })
    .catch(() => app.store.update({ morningBlock: 'failed' }));
}

export async function switchMorningNotification(app: App, notificationsOn: boolean): Promise<void> {
  const { notifier, background } = app.services;
  const asking = app.queues.registration(async () => {
    if (!notificationsOn) return;
    await notifier.requestPermission();
    if (await notifier.isAllowed()) await background.requestPermission();
  });
  await Promise.allSettled([changeSettings(app, { notificationsOn }), asking]);
  await alignMorningWork(app);
}
