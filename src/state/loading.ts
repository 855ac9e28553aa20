// Brings stored records into the store: a few at launch, and the rest as they are needed.
import { breathe } from '@/core/async';
import { isWithin, type DateRange, type NightDate } from '@/core/calendar/dates';
import type { NightRecord } from '@/core/night/record';
import { mergeChoices } from '@/core/settings';
import { choicesKind, correctionKind, journalKind, tagKind, welcomeKind } from '@/db/kinds';
import { nightKind } from '@/db/nightKind';
import { withStorage, type App } from './app';
import type { AppState, Facts } from './store';

/** A week for the dawn score, and the night to come. */
const NIGHTS_AT_LAUNCH = 9;
const NIGHTS_A_SLICE = 28;

type Loaded = Pick<Facts, 'records' | 'corrections' | 'journal'>;

export function inSlices<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / NIGHTS_A_SLICE) }, (_, slice) =>
    items.slice(slice * NIGHTS_A_SLICE, (slice + 1) * NIGHTS_A_SLICE),
  );
}

export async function readDates({ db }: App, dates: readonly NightDate[]): Promise<Loaded> {
  const [records, corrections, journal] = await Promise.all([
    db.read(nightKind, dates),
    db.read(correctionKind, dates),
    db.read(journalKind, dates),
  ]);
  return {
    records: [...records.values()],
    corrections: Object.fromEntries(corrections),
    journal: Object.fromEntries(journal),
  };
}

/** The state's nights with these added, or put in the place of their dates' records. */
export function withRecords(
  state: AppState,
  added: readonly NightRecord[],
): Pick<Facts, 'records' | 'storedDates'> {
  const byDate = new Map([...state.records, ...added].map((record) => [record.date, record]));
  const dates = new Set([...state.storedDates, ...added.map((record) => record.date)]);
  return {
    records: [...byDate.keys()].sort().map((date) => byDate.get(date)!),
    storedDates: dates.size === state.storedDates.length ? state.storedDates : [...dates].sort(),
  };
}

function unloaded(state: AppState, dates: readonly NightDate[]): NightDate[] {
  const loaded = new Set(state.records.map((record) => record.date));
  return dates.filter((date) => !loaded.has(date));
}

export function unloadedIn(state: AppState, range: DateRange): NightDate[] {
  return unloaded(
    state,
    state.storedDates.filter((date) => isWithin(date, range)),
  );
}

/** Call with sole use of storage. */
export async function loadDates(app: App, dates: readonly NightDate[]): Promise<void> {
  const wanted = unloaded(app.store.getState(), dates);
  if (wanted.length === 0) return;
  const loaded = await readDates(app, wanted);
  const state = app.store.getState();
  const { records, storedDates } = withRecords(state, loaded.records);
  const absent = new Set(unloaded({ ...state, records }, wanted));
  app.store.update({
    records,
    storedDates: absent.size > 0 ? storedDates.filter((date) => !absent.has(date)) : storedDates,
    corrections: { ...state.corrections, ...loaded.corrections },
    journal: { ...state.journal, ...loaded.journal },
  });
}

/** Loads the range's stored nights, newest first, without holding up the screen. */
export async function loadRange(app: App, range: DateRange): Promise<boolean> {
  const slices = inSlices(unloadedIn(app.store.getState(), range).reverse());
  for (const dates of slices) {
    if (dates !== slices[0]) await breathe();
    if (!(await withStorage(app, () => loadDates(app, dates)))) return false;
  }
  return true;
}

/** Reads storage as at launch, in place of all that was loaded. Call with sole use of storage. */
export async function loadAfresh(app: App): Promise<void> {
  const { db } = app;
  const [storedDates, tagKeys, choices, welcomedAt] = await Promise.all([
    db.ids(nightKind),
    db.ids(tagKind),
    db.readOne(choicesKind),
    db.readOne(welcomeKind),
  ]);
  const [loaded, tags] = await Promise.all([
    readDates(app, storedDates.slice(-NIGHTS_AT_LAUNCH)),
    db.read(tagKind, tagKeys),
  ]);
  app.store.update({
    ...loaded,
    phase: 'open',
    storedDates,
    customTags: [...tags.values()],
    // A setting changed a moment ago may still be waiting its turn to be stored.
    choices: mergeChoices(choices ?? {}, app.store.getState().choices),
    welcomed: welcomedAt !== undefined,
  });
}

/** Every way into the app starts here. Says whether storage is open. */
export function openApp(app: App): Promise<boolean> {
  return app.queues.storage(async () => {
    if (app.store.getState().phase !== 'open') {
      await loadAfresh(app).catch(() => app.store.update({ phase: 'failed' }));
    }
    return app.store.getState().phase === 'open';
  });
}
