import { min } from 'd3-array';
import { readMarksKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import { createApp, type App } from '@/state/app';
import { openApp } from '@/state/loading';
import { refresh } from '@/state/refresh';
import { finishWelcome } from '@/state/welcome';
import type { StandIns } from '../standIns/standIns';

/** The app as it would be had it been installed before the health store's first reading. */
export async function appWithWholeHistory(standIns: StandIns): Promise<App> {
  const app = createApp(standIns);
  const first = min(standIns.health.contents.glucose ?? [], (reading) => reading.timestamp);
  await openApp(app);
  await app.db.commit([put(readMarksKind, ONLY, { glucose: first, sleep: first })]);
  await finishWelcome(app);
  await refresh(app);
  return app;
}
