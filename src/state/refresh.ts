// The one pipeline from the health store to stored nights. It needs no screen.
import { max } from 'd3-array';
import { TIMED_OUT, within } from '@/core/async';
import { datesIn, phoneDate, shiftDate, wallMidnight, type NightDate } from '@/core/calendar/dates';
import { DAY, SECOND } from '@/core/calendar/durations';
import { assembleNights, datesReached, type Delivery } from '@/core/night/assemble';
import { cleanReadings } from '@/core/night/feed';
import { readMarksKind, type ReadMarks } from '@/db/kinds';
import { nightKind } from '@/db/nightKind';
import { ONLY, put } from '@/db/recordKind';
import type { HealthRead } from '@/services/health/healthSource';
import { withStorage, type App } from './app';
import { loadDates, openApp, withRecords } from './loading';
import type { ReadOutcome, ReadStatus } from './store';

export const READ_TIME_LIMIT = 10 * SECOND;
const FIRST_RUN_NIGHTS = 28;
const NIGHTS_READ_AGAIN = 3;

const FAILED: ReadOutcome = { glucose: 'failed', sleep: 'failed' };

function firstNightToRead(mark: number | undefined, now: number): NightDate {
  if (mark === undefined) return shiftDate(phoneDate(now), 1 - FIRST_RUN_NIGHTS);
  return shiftDate(phoneDate(Math.min(mark, now)), 1 - NIGHTS_READ_AGAIN);
}

/** Early enough, in any zone, for the night's noon and for a sleep that ran up to it. */
export function startOfRead(date: NightDate): number {
  return wallMidnight(date) - 1.5 * DAY;
}

export function itemsOf<Item>(read: HealthRead<Item> | typeof TIMED_OUT): Item[] {
  return read !== TIMED_OUT && read.status === 'ok' ? read.items : [];
}

/** Asking again at once would give the same answer. */
export function isSettled(status: ReadStatus): boolean {
  return status !== 'locked' && status !== 'failed' && status !== 'timeout';
}

async function keepDelivery(app: App, delivery: Delivery, marks: ReadMarks): Promise<void> {
  const reached = datesReached(delivery);
  if (!reached) return;
  await loadDates(app, datesIn(reached));
  const records = assembleNights(delivery, reached, app.store.getState().records);
  // Shown before it is stored: a full disk must not hide a low.
  app.store.update(withRecords(app.store.getState(), records));
  await app.db.commit(records.map((record) => put(nightKind, record.date, record)));
  // Last, so that an interrupted run is read again.
  await app.db.commit([put(readMarksKind, ONLY, marks)]);
}

async function readAndKeep(app: App): Promise<ReadOutcome> {
  const { health, device } = app.services;
  const marks = (await app.queues.storage(() => app.db.readOne(readMarksKind))) ?? {};
  const now = device.now();

  const feedFrom = firstNightToRead(marks.glucose, now);
  const glucose = await health.getGlucose(startOfRead(feedFrom), now);
  const feed = cleanReadings(itemsOf(glucose), 'health');
  // A mark is the newest sample, not the time of reading: iOS answers a denied read with nothing.
  const glucoseMark = max([marks.glucose, feed.sensor.times.at(-1)], (time) => time);

  const newNightsNeedSleep =
    glucoseMark !== marks.glucose && feedFrom < firstNightToRead(marks.sleep, now);
  // The mark itself goes back, so that the sleep is still owed if this read fails.
  const sleepReadUpTo = newNightsNeedSleep ? marks.glucose : marks.sleep;
  const sleepFrom = firstNightToRead(sleepReadUpTo, now);
  const sleepRead = await health.getSleepSamples(startOfRead(sleepFrom), now);
  const sleep = itemsOf(sleepRead);
  const sleepMark = max([{ end: sleepReadUpTo }, ...sleep], ({ end }) => end);

  await withStorage(app, async () => {
    // Everything may have been deleted while the store was answering.
    if (!app.store.getState().welcomed) return;
    const delivery = { feed, sleep, feedFrom, sleepFrom, now };
    await keepDelivery(app, delivery, { glucose: glucoseMark, sleep: sleepMark });
  });
  return { glucose: glucose.status, sleep: sleepRead.status };
}

/** Reads what is new. Null when there is no consent, or no storage, to read with. */
export async function refresh(app: App): Promise<ReadOutcome | null> {
  const { store } = app;
  if (!(await openApp(app)) || !store.getState().welcomed) return null;
  store.update({ refreshing: true });
  const reading = readAndKeep(app).catch(() => FAILED);
  const result = await within(READ_TIME_LIMIT, reading);
  const lastRead: ReadOutcome =
    result === TIMED_OUT ? { glucose: 'timeout', sleep: 'timeout' } : result;
  store.update({ refreshing: false, lastRead });
  if (result === TIMED_OUT) {
    // A late answer is still kept, or a long backlog could time out for ever.
    void reading.then((late) => {
      if (store.getState().lastRead === lastRead) store.update({ lastRead: late });
    });
  }
  return lastRead;
}
