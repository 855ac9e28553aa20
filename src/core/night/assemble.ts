import { bisector, max } from 'd3-array';
import { datesIn, phoneDate, widened, type DateRange, type NightDate } from '../calendar/dates';
import { comesWithin, lengthOf, spanAround, type TimeSpan } from '../calendar/durations';
import { AFTER_WAKING, BEFORE_BED, LONGEST_CHOSEN_SLEEP, NEARBY_SLEEP } from '../clinical';
import type { SleepSample } from '../health';
import type { Feed, SourcedSeries } from './feed';
import { frameNight, frameWhereSlept, type Neighbours } from './frame';
import { startsIn, type NightFrame, type NightRecord } from './record';
import { indexesIn, sliceSeries, spanOfReadings, type Series } from './series';
import { mergeSleep, type TrackedSession } from './sleepSessions';
import { overlayTrace, type Origin, type Trace } from './trace';

/** What one read of the health store, or one file, brought. */
export interface Delivery {
  feed: Feed;
  sleep: readonly SleepSample[];
  /** The first nights that the two reads cover whole. Earlier nights are left as they are. */
  feedFrom?: NightDate;
  sleepFrom?: NightDate;
  now: number;
}

type Readings = Pick<NightRecord, 'traces' | 'fingerSticks'>;

type SessionFinder = (day: TimeSpan) => TrackedSession[];

/** The nights that a delivery can touch, or null when it is empty. */
export function datesReached({ feed, sleep }: Pick<Delivery, 'feed' | 'sleep'>): DateRange | null {
  const read = spanOfReadings(feed.sensor, feed.fingerSticks);
  const spans = read ? [read, ...sleep] : sleep;
  if (spans.length === 0) return null;
  const { start, end } = spanAround(spans[0], spans);
  return widened({ from: phoneDate(start), to: phoneDate(end) }, 1);
}

/** The day, and the whole of every sleep that starts in it. */
function ownTimeOf(day: TimeSpan, sessions: readonly TimeSpan[]): TimeSpan {
  const own = sessions.filter((session) => startsIn(day, session));
  return spanAround(day, own);
}

/** Any window that this night could be given, by a tracker or by the user, lies in here. */
function possibleWindows(day: TimeSpan, sessions: readonly TimeSpan[]): TimeSpan {
  const chosen = { start: day.start, end: day.end + LONGEST_CHOSEN_SLEEP };
  return spanAround(chosen, [ownTimeOf(day, sessions)]);
}

/** Finds a night's own sessions, and those that could come near its window. */
function sessionFinder(sessions: TrackedSession[]): SessionFinder {
  const byStart = bisector((session: TrackedSession) => session.start);
  const reach = (max(sessions, lengthOf) ?? 0) + NEARBY_SLEEP;
  return (day) => {
    const candidates = sessions.slice(
      byStart.left(sessions, day.start - reach),
      byStart.right(sessions, day.end + LONGEST_CHOSEN_SLEEP + reach),
    );
    const windows = possibleWindows(day, candidates);
    return candidates.filter((session) => comesWithin(session, windows, NEARBY_SLEEP));
  };
}

function traceIn(series: SourcedSeries, origin: Origin, span: TimeSpan): Trace {
  const { sources } = series;
  const [from, to] = indexesIn(series, span);
  const monitors = new Set<string>();
  for (let index = from; index < to; index++) {
    if (index === from || sources[index] !== sources[index - 1]) monitors.add(sources[index]);
  }
  const { times, values } = sliceSeries(series, span);
  return { times, values, origin, monitors: [...monitors] };
}

function withFeed(stored: Readings, feed: Feed, span: TimeSpan): Readings {
  const sensor = traceIn(feed.sensor, feed.origin, span);
  const fingerSticks = traceIn(feed.fingerSticks, feed.origin, span);
  const sensed = spanOfReadings(sensor);
  return {
    traces: overlayTrace(stored.traces, sensor),
    // A finger-stick that is gone from among fresh readings was deleted: a typing slip, most likely.
    fingerSticks: overlayTrace(
      stored.fingerSticks,
      fingerSticks,
      sensed && feed.origin === 'health' ? [sensed] : [],
    ),
  };
}

function hasReadingsIn(series: Series, span: TimeSpan): boolean {
  const [from, to] = indexesIn(series, span);
  return to > from;
}

/** Fresh sleep replaces stored sleep, unless it lacks the night's own. */
function settleSleep(
  phoneFrame: NightFrame,
  stored: NightRecord | undefined,
  findSessions: SessionFinder | null,
  now: number,
  around: Neighbours,
): { frame: NightFrame; sessions: TrackedSession[] } {
  const isOwn = (session: TimeSpan): boolean => startsIn(phoneFrame.day, session);
  const kept = stored ? mergeSleep(stored.sleep) : [];
  const fresh = findSessions?.(phoneFrame.day) ?? [];
  const freshOwn = fresh.find(isOwn);
  const hadOwn = kept.some(isOwn);
  if (!findSessions || fresh.length === 0 || (hadOwn && !freshOwn)) {
    return { frame: phoneFrame, sessions: kept };
  }
  if (hadOwn || !freshOwn) return { frame: phoneFrame, sessions: fresh };
  const frame = frameWhereSlept(phoneFrame, freshOwn.samples[0], now, around);
  return { frame, sessions: frame === phoneFrame ? fresh : findSessions(frame.day) };
}

/**
 * Cuts a delivery into the records of a range of nights, on top of what is stored. A night is first
 * stored when it has a reading, and what the delivery lacks is never taken from it.
 */
export function assembleNights(
  delivery: Delivery,
  range: DateRange,
  storedRecords: readonly NightRecord[],
): NightRecord[] {
  const { feed, now, feedFrom = '', sleepFrom = '' } = delivery;
  const findSessions = sessionFinder(mergeSleep(delivery.sleep));
  const known = new Map(storedRecords.map((record) => [record.date, record]));
  const dates = datesIn(widened(range, 1));
  const assembled: NightRecord[] = [];

  for (let index = 1; index < dates.length - 1; index++) {
    const date = dates[index];
    const stored = known.get(date);
    const takesFeed = date >= feedFrom;
    if (!stored && !takesFeed) continue;

    const around = { before: known.get(dates[index - 1]), after: known.get(dates[index + 1]) };
    const phoneFrame = frameNight(date, stored, now, around);
    const finder = date >= sleepFrom ? findSessions : null;
    const { frame, sessions } = settleSleep(phoneFrame, stored, finder, now, around);

    const ownTime = ownTimeOf(frame.day, sessions);
    const isEmpty = ![feed.sensor, feed.fingerSticks].some((each) => hasReadingsIn(each, ownTime));
    if (!stored && isEmpty) continue;

    const { start, end } = possibleWindows(frame.day, sessions);
    const span = spanAround({ start: start - BEFORE_BED, end: end + AFTER_WAKING }, sessions);
    const kept = stored ?? { traces: [], fingerSticks: [] };
    const { traces, fingerSticks } = takesFeed ? withFeed(kept, feed, span) : kept;
    const record: NightRecord = {
      date,
      zone: frame.zone,
      zoneSeenAt: frame.zoneSeenAt,
      day: frame.day,
      sleep: ([] as SleepSample[]).concat(...sessions.map((session) => session.samples)),
      traces,
      fingerSticks,
    };
    known.set(date, record);
    assembled.push(record);
  }
  return assembled;
}
