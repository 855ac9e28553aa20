import { bisector } from 'd3-array';
import { SECOND, type TimeSpan } from '../calendar/durations';
import { LINGO_BEYOND_MGDL, PLAUSIBLE_MGDL, SENSOR_LIMITS_MGDL } from '../clinical';
import type { GlucoseReading } from '../health';

export const ORIGINS = ['health', 'libreview', 'clarity', 'lingo'] as const;
export type Origin = (typeof ORIGINS)[number];

/** Whole mg/dL at strictly rising epoch milliseconds, in whole seconds. */
export interface Series {
  times: number[];
  values: number[];
}

/** Sensor readings of one origin. Traces of different origins are never mixed. */
export interface Trace extends Series {
  origin: Origin;
  monitors: string[];
}

export interface GlucosePoint {
  time: number;
  mgdl: number;
}

/** A long run of clean readings, to be cut into nights. */
export interface Feed {
  origin: Origin;
  sensor: Series & { sources: string[] };
  fingerSticks: Series;
}

export const NO_READINGS: Series = { times: [], values: [] };

const timeSearch = bisector((a: number, b: number) => a - b);

/** The indexes from the span's first reading up to, but not including, the one after its last. */
export function indexesIn({ times }: Series, span: TimeSpan): [number, number] {
  return [timeSearch.left(times, span.start), timeSearch.right(times, span.end)];
}

export function sliceSeries(series: Series, span: TimeSpan): Series {
  const [from, to] = indexesIn(series, span);
  return { times: series.times.slice(from, to), values: series.values.slice(from, to) };
}

export function pointAt({ times, values }: Series, index: number): GlucosePoint {
  return { time: times[index], mgdl: values[index] };
}

export function pointsIn(series: Series, span: TimeSpan): GlucosePoint[] {
  const [from, to] = indexesIn(series, span);
  const points: GlucosePoint[] = [];
  for (let index = from; index < to; index++) points.push(pointAt(series, index));
  return points;
}

/** The span's lowest or highest reading; the earlier one on a tie. */
export function extremeIn(
  series: Series,
  span: TimeSpan,
  which: 'lowest' | 'highest',
): GlucosePoint | null {
  const [from, to] = indexesIn(series, span);
  if (from >= to) return null;
  const { values } = series;
  const sign = which === 'lowest' ? 1 : -1;
  let best = from;
  for (let index = from + 1; index < to; index++) {
    if (sign * values[index] < sign * values[best]) best = index;
  }
  return pointAt(series, best);
}

/** The index of the reading nearest in time; the earlier one on a tie, and -1 with no readings. */
export function nearestIndex({ times }: Series, time: number): number {
  const next = timeSearch.left(times, time);
  if (next === times.length) return next - 1;
  return next > 0 && time - times[next - 1] <= times[next] - time ? next - 1 : next;
}

/** Fresh readings stand for the time from their first to their last; stored ones for the rest. */
export function overlaySeries(stored: Series, fresh: Series): Series {
  if (fresh.times.length === 0) return stored;
  if (stored.times.length === 0) return fresh;
  const [from, to] = indexesIn(stored, { start: fresh.times[0], end: fresh.times.at(-1)! });
  const join = (key: keyof Series): number[] =>
    stored[key].slice(0, from).concat(fresh[key], stored[key].slice(to));
  return { times: join('times'), values: join('values') };
}

function inTimeOrder(readings: readonly GlucoseReading[]): readonly GlucoseReading[] {
  // Sorting is slow on Hermes, and stores mostly answer in order.
  for (let index = 1; index < readings.length; index++) {
    if (readings[index].timestamp < readings[index - 1].timestamp) {
      return [...readings].sort((a, b) => a.timestamp - b.timestamp);
    }
  }
  return readings;
}

/** Rounds, drops error codes, sorts, and keeps the lowest of readings that share a second. */
export function cleanReadings(readings: readonly GlucoseReading[], origin: Origin): Feed {
  const sensor: Feed['sensor'] = { times: [], values: [], sources: [] };
  const fingerSticks: Feed['sensor'] = { times: [], values: [], sources: [] };
  const { min, max } = PLAUSIBLE_MGDL;
  for (const reading of inTimeOrder(readings)) {
    const mgdl = Math.round(reading.mgdl);
    if (!(mgdl >= min && mgdl <= max)) continue;
    const { times, values, sources } = reading.fingerStick ? fingerSticks : sensor;
    const time = Math.floor(reading.timestamp / SECOND) * SECOND;
    const last = times.length - 1;
    if (last >= 0 && times[last] === time) {
      values[last] = Math.min(values[last], mgdl);
    } else {
      times.push(time);
      values.push(mgdl);
      sources.push(reading.sourceName);
    }
  }
  return { origin, sensor, fingerSticks };
}

/** `limit`: the sensor reads no further. `beyond`: it gave no figure, only "out of range". */
export type SensorEdge = 'limit' | 'beyond';

export function sensorEdge(origin: Origin, mgdl: number): SensorEdge | null {
  const { low, high } = LINGO_BEYOND_MGDL;
  if (origin === 'lingo' && (mgdl === low || mgdl === high)) return 'beyond';
  return SENSOR_LIMITS_MGDL.includes(mgdl) ? 'limit' : null;
}
