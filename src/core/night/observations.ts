// Things worth saying about a night that change none of its figures.
import type { TimeSpan } from '../calendar/durations';
import {
  AFTER_WAKING,
  AT_BEDTIME,
  CONTINUED_RISE_MGDL,
  MONITOR_DELAY,
  NEAR_NADIR_MGDL,
  STELO_FLOOR_MGDL,
} from '../clinical';
import { lowLimit } from './lows';
import type { AnalyzableNight, NightAnalysis } from './night';
import { extremeIn, type GlucosePoint, type Series } from './series';
import { sensorEdge, type SensorEdge } from './trace';

function afterWaking(night: NightAnalysis): TimeSpan {
  return { start: night.windowEnd + 1, end: night.windowEnd + AFTER_WAKING };
}

export function wasLowestAtBedtime(night: AnalyzableNight): boolean {
  return night.nadirTime - night.windowStart <= AT_BEDTIME && night.nadirMgdl === night.lowestMgdl;
}

export function riseStartTime(night: AnalyzableNight): number {
  const { times, values } = night.readings;
  return times[values.findLastIndex((mgdl) => mgdl <= night.nadirMgdl + NEAR_NADIR_MGDL)];
}

/** The top of a rise that went on after getting up. */
export function continuedRise(night: AnalyzableNight): GlucosePoint | null {
  const top = extremeIn(night.trace, afterWaking(night), 'highest');
  const wentOn = night.riseMgdl > 0 && top && top.mgdl - night.wakingMgdl >= CONTINUED_RISE_MGDL;
  return wentOn ? top : null;
}

/** A low that the chart shows after waking, beyond the span that `night.low` covers. */
export function lowAfterWaking(night: NightAnalysis, series: Series): GlucosePoint | null {
  const span = { ...afterWaking(night), start: night.lowSpan.end + 1 };
  const lowest = extremeIn(series, span, 'lowest');
  return lowest && lowest.mgdl < lowLimit(night.computedWith) ? lowest : null;
}

export function mayHideLow(night: NightAnalysis): boolean {
  return (
    night.lowestMgdl !== null &&
    night.lowestMgdl <= STELO_FLOOR_MGDL &&
    night.trace.monitors.some((name) => /stelo/i.test(name))
  );
}

/** The night's figures at which the sensor clipped. */
export function clippedFigures(night: NightAnalysis): { mgdl: number; edge: SensorEdge }[] {
  const figures = new Set([night.lowestMgdl, night.nadirMgdl, night.wakingMgdl, night.peakMgdl]);
  return [...figures].flatMap((mgdl) => {
    const edge = mgdl === null ? null : sensorEdge(night.trace.origin, mgdl);
    return mgdl !== null && edge ? [{ mgdl, edge }] : [];
  });
}

/** About when a monitor that writes late will have reached the wake time. */
export function readingsExpectedAt(night: NightAnalysis): number {
  return night.windowEnd + MONITOR_DELAY;
}
