import { chatKind, journalKind } from '@/db/kinds';
import { withStorage, type App } from './app';
import { publishGlance } from './glance';
import { loadAfresh } from './loading';

export function deleteJournal(app: App): Promise<boolean> {
  return withStorage(app, async () => {
    await app.db.erase(journalKind);
    app.store.update({ journal: {} });
  });
}

export function deleteCoachHistory(app: App): Promise<boolean> {
  return withStorage(app, () => app.db.erase(chatKind));
}

/** Leaves the app as it was when installed. The health store is not the app's to delete. */
export async function deleteEverything(app: App): Promise<boolean> {
  const { notifier, documents, settingsSync } = app.services;
  const erased = await app.queues.sync(async () => {
    // First, or the next sync would bring the settings back.
    await settingsSync.clear().catch(() => undefined);
    return withStorage(app, async () => {
      await app.db.erase();
      await loadAfresh(app);
      app.store.update({
        choices: {},
        lastRead: null,
        foundUnreadable: false,
        storageFailed: false,
      });
    });
  });
  await Promise.allSettled([publishGlance(app), notifier.dismissAll(), documents.sweep()]);
  return erased;
}
