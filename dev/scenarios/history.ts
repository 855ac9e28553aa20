import { min } from 'd3-array';
import { choose } from '@/core/settings';
import { openDatabase } from '@/db/database';
import { choicesKind, journalKind, readMarksKind, welcomeKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import type { KeyValueStore } from '@/services/storage/keyValueStore';
import { createApp, type App } from '@/state/app';
import { refresh } from '@/state/refresh';
import { createStandIns, type StandIns } from '../standIns/standIns';
import type { Scenario } from './scenarios';

/** Fills empty storage as if the app had been installed before the scenario's first reading. */
export async function seedStorage(
  storage: KeyValueStore,
  scenario: Scenario,
  welcomed: boolean,
): Promise<void> {
  if ((await storage.getAllKeys()).length > 0) return;
  const first = min(scenario.health?.contents?.glucose ?? [], (reading) => reading.timestamp);
  await openDatabase(storage, () => undefined).commit([
    put(readMarksKind, ONLY, { glucose: first, sleep: first }),
    put(choicesKind, ONLY, choose({}, scenario.settings ?? {}, 1)!),
    ...(scenario.journal ?? []).map((entry) => put(journalKind, entry.nightDate, entry)),
    ...(welcomed ? [put(welcomeKind, ONLY, 1)] : []),
  ]);
}

/** The app with no screen, after it has read the scenario's whole history. */
export async function runScenario(scenario: Scenario): Promise<App & { services: StandIns }> {
  const services = createStandIns(scenario);
  await seedStorage(services.storage, scenario, true);
  const app = { ...createApp(services), services };
  await refresh(app);
  return app;
}
