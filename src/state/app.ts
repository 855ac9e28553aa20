import { createQueue, createSharedQueue, type Queue } from '@/core/async';
import { openDatabase, type Database } from '@/db/database';
import type { Services } from '@/services/services';
import { createAppStore, type Store } from './store';

/** One running copy of the app, with or without a screen. Every action takes it. */
export interface App {
  services: Services;
  store: Store;
  db: Database;
  queues: Record<'storage' | 'catchUp' | 'registration' | 'glance' | 'sync', Queue>;
}

export function createApp(services: Services): App {
  const store = createAppStore(services.device);
  return {
    services,
    store,
    db: openDatabase(services.storage, () => store.update({ foundUnreadable: true })),
    queues: {
      storage: createQueue(),
      catchUp: createSharedQueue(),
      registration: createQueue(),
      glance: createSharedQueue(),
      sync: createQueue(),
    },
  };
}

/**
 * Gives the work sole use of storage, so that no read-and-write overtakes another. Says whether it
 * succeeded; a failure also raises the notice on screen.
 */
export async function withStorage(app: App, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await app.queues.storage(work);
    return true;
  } catch {
    app.store.update({ storageFailed: true });
    return false;
  }
}
