import { comesWithin, lengthOf, spanAround, type TimeSpan } from '../calendar/durations';
import {
  LONG_GAP,
  MIN_COVERAGE_PCT,
  NADIR_CUTOFF,
  NEARBY_SLEEP,
  WAKING_TOLERANCE,
} from '../clinical';
import { measureCoverage, type Coverage } from './coverage';
import { pooled } from './feed';
import type { NightMeasures, Shortfall } from './night';
import type { NightRecord } from './record';
import {
  extremeIn,
  nearestIndex,
  NO_READINGS,
  pointAt,
  sliceSeries,
  type GlucosePoint,
} from './series';
import { mergeSleep } from './sleepSessions';
import { chooseWindow, type SleepHours, type SleepSettings, type SleepWindow } from './sleepWindow';
import type { Trace } from './trace';

const NO_TRACE: Trace = { ...NO_READINGS, origin: 'health', monitors: [] };

function wakingReading(trace: Trace, wakeTime: number): GlucosePoint | null {
  const index = nearestIndex(trace, wakeTime);
  const isNear = index >= 0 && Math.abs(trace.times[index] - wakeTime) <= WAKING_TOLERANCE;
  return isNear ? pointAt(trace, index) : null;
}

function shortfallOf(coverage: Coverage, waking: GlucosePoint | null): Shortfall | null {
  if (coverage.coveragePct < MIN_COVERAGE_PCT) return 'coverage';
  if (lengthOf(coverage.longestGap) >= LONG_GAP) return 'gap';
  return waking ? null : 'noWaking';
}

function measureTrace(
  record: NightRecord,
  trace: Trace,
  window: SleepWindow,
  lowSpan: TimeSpan,
): NightMeasures {
  const readings = sliceSeries(trace, window);
  const coverage = measureCoverage(readings.times, window);
  const nadir = extremeIn(trace, { start: window.start, end: window.end - NADIR_CUTOFF }, 'lowest');
  const peak = extremeIn(trace, window, 'highest');
  const waking = wakingReading(trace, window.end);
  const lowest = extremeIn(trace, lowSpan, 'lowest');
  return {
    nightDate: record.date,
    zone: record.zone,
    windowStart: window.start,
    windowEnd: window.end,
    windowBasis: window.basis,
    sleepSource: window.source,
    sleepHours: window.hours,
    lowSpan,
    trace,
    readings,
    fingerSticks: pooled(record.fingerSticks),
    readingCount: readings.times.length,
    step: coverage.step,
    coveragePct: coverage.coveragePct,
    longestGap: coverage.longestGap,
    nadirMgdl: nadir?.mgdl ?? null,
    nadirTime: nadir?.time ?? null,
    peakMgdl: peak?.mgdl ?? null,
    peakTime: peak?.time ?? null,
    wakingMgdl: waking?.mgdl ?? null,
    wakingTime: waking?.time ?? null,
    riseMgdl: nadir && waking ? waking.mgdl - nadir.mgdl : null,
    lowestMgdl: lowest?.mgdl ?? null,
    lowestTime: lowest?.time ?? null,
    lowestBeforeBed: extremeIn(trace, { start: lowSpan.start, end: window.start - 1 }, 'lowest'),
    newestReadingTime: trace.times.at(-1) ?? null,
    shortfall: shortfallOf(coverage, waking),
  };
}

function coversBetter(a: NightMeasures, b: NightMeasures): boolean {
  if (!a.shortfall !== !b.shortfall) return !a.shortfall;
  if (a.coveragePct !== b.coveragePct) return a.coveragePct > b.coveragePct;
  // Of two that cover it equally, the lower one cannot hide a low.
  return (a.lowestMgdl ?? Infinity) < (b.lowestMgdl ?? Infinity);
}

/** Measures the night on the one trace that covers its window best. */
export function measureNight(
  record: NightRecord,
  settings: SleepSettings,
  correctedHours: SleepHours | null,
): NightMeasures {
  const sessions = mergeSleep(record.sleep);
  const window = chooseWindow(record, sessions, settings, correctedHours);
  const nearby = sessions.filter((session) => comesWithin(session, window, NEARBY_SLEEP));
  const lowSpan = spanAround(window, nearby);
  return (record.traces.length > 0 ? record.traces : [NO_TRACE])
    .map((trace) => measureTrace(record, trace, window, lowSpan))
    .reduce((best, other) => (coversBetter(other, best) ? other : best));
}
