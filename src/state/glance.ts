import { snapshotKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import type { App } from './app';
import { snapshotOf } from './snapshot';

/** Brings the widgets and the watch up to date. After a failure, the next call tries again. */
export function publishGlance({ store, services, db, queues }: App): Promise<boolean> {
  const publishing = queues.glance(async () => {
    const { phase, nights, format } = store.getState();
    if (phase !== 'open') return false;
    const snapshot = snapshotOf(nights, format, services.device.now());
    const text = JSON.stringify(snapshot);
    // The system rations widget reloads.
    if (text === (await queues.storage(() => db.readOne(snapshotKind)))) return true;
    await services.glance.publish(snapshot);
    await queues.storage(() => db.commit([put(snapshotKind, ONLY, text)]));
    return true;
  });
  return publishing.catch(() => false);
}
