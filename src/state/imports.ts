import { breathe, within } from '@/core/async';
import {
  datesIn,
  isWithin,
  rangeAround,
  shiftDate,
  widened,
  type DateRange,
} from '@/core/calendar/dates';
import { phoneZone } from '@/core/calendar/zone';
import type { DateOrder } from '@/core/importer/dateOrder';
import { readExport, type ExportReading, type MonitorExport } from '@/core/importer/readExport';
import type { Progress } from '@/core/importer/rows';
import { assembleNights } from '@/core/night/assemble';
import { withoutOrigin } from '@/core/night/mergeRecords';
import type { NightRecord } from '@/core/night/record';
import { FILE_ORIGINS, type FileOrigin } from '@/core/night/trace';
import { importKind } from '@/db/kinds';
import { nightKind } from '@/db/nightKind';
import { drop, put, type Change } from '@/db/recordKind';
import { importText } from '@/i18n/catalogue/import';
import { withStorage, type App } from './app';
import { inSlices, loadAfresh } from './loading';
import { itemsOf, READ_TIME_LIMIT, startOfRead } from './refresh';

export function previewImport(
  app: App,
  text: string,
  order?: DateOrder,
  onProgress?: Progress,
): Promise<ExportReading> {
  return readExport(text, {
    now: app.services.device.now(),
    monitorNames: importText.monitors,
    order,
    onProgress,
  });
}

/** Read again after travel, the same local times would be other instants, and would move the night. */
function wasImportedElsewhere(stored: NightRecord | undefined, found: MonitorExport): boolean {
  return (
    found.inPhoneZone &&
    !!stored?.traces.some((trace) => trace.origin === found.origin) &&
    stored.zone.offset !== phoneZone(stored.date).offset
  );
}

/** Stores all of the file's nights or none, and says which. */
export async function importReadings(
  app: App,
  found: MonitorExport,
  onProgress?: Progress,
): Promise<boolean> {
  const { db, services } = app;
  const now = services.device.now();
  const spanOf = ({ from, to }: DateRange): [number, number] => [
    startOfRead(from),
    startOfRead(shiftDate(to, 4)),
  ];
  // A night's record reaches into the days on both sides of it.
  const reached = widened(found.dates, 1);
  const allSleep = itemsOf(
    await within(READ_TIME_LIMIT, services.health.getSleepSamples(...spanOf(reached))),
  );

  return withStorage(app, async () => {
    const earlier = await db.readOne(importKind, found.origin);
    // First, so that the nights of an interrupted import can still be removed.
    const changes: Change[] = [
      put(importKind, found.origin, rangeAround(found.dates, earlier ?? found.dates)),
    ];
    const slices = inSlices(datesIn(reached));
    let latest: NightRecord[] = [];
    for (const [index, dates] of slices.entries()) {
      const range = { from: dates[0], to: dates[dates.length - 1] };
      const [start, end] = spanOf(range);
      const sleep = allSleep.filter((sample) => sample.end >= start && sample.start <= end);
      const stored = await db.read(nightKind, datesIn(widened(range, 1)));
      latest = assembleNights({ feed: found.feed, sleep, now }, range, [
        ...stored.values(),
        ...latest,
      ]);
      for (const record of latest) {
        if (!wasImportedElsewhere(stored.get(record.date), found))
          changes.push(put(nightKind, record.date, record));
      }
      onProgress?.((index + 1) / slices.length);
      await breathe();
    }
    await db.commit(changes);
    await loadAfresh(app);
  });
}

export interface StoredImport {
  origin: FileOrigin;
  dates: DateRange;
}

export async function listImports(app: App): Promise<StoredImport[]> {
  let stored = new Map<string, DateRange>();
  await withStorage(app, async () => (stored = await app.db.read(importKind, FILE_ORIGINS)));
  return FILE_ORIGINS.filter((origin) => stored.has(origin)).map((origin) => ({
    origin,
    dates: stored.get(origin)!,
  }));
}

/** Takes out one monitor's imported readings. Journal entries and the health store's readings stay. */
export function removeImport(app: App, { origin, dates }: StoredImport): Promise<boolean> {
  const { db } = app;
  return withStorage(app, async () => {
    const reached = widened(dates, 2);
    const changes: Change[] = [];
    for (const slice of inSlices(
      (await db.ids(nightKind)).filter((date) => isWithin(date, reached)),
    )) {
      for (const [date, record] of await db.read(nightKind, slice)) {
        const rest = withoutOrigin(record, origin);
        changes.push(rest ? put(nightKind, date, rest) : drop(nightKind, date));
      }
      await breathe();
    }
    await db.commit([...changes, drop(importKind, origin)]);
    await loadAfresh(app);
  });
}
