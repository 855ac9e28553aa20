import { bisector } from 'd3-array';
import { spanAround, type TimeSpan } from '../calendar/durations';

/** Whole mg/dL at strictly rising epoch milliseconds, in whole seconds. */
export interface Series {
  times: number[];
  values: number[];
}

export interface GlucosePoint {
  time: number;
  mgdl: number;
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

/** From the first reading to the last, of any of them. Null without readings. */
export function spanOfReadings(...all: Series[]): TimeSpan | null {
  const spans = all
    .filter(({ times }) => times.length > 0)
    .map(({ times }) => ({ start: times[0], end: times[times.length - 1] }));
  return spans.length > 0 ? spanAround(spans[0], spans) : null;
}

/** The stretches in which no two readings are further apart than `longestGap`. */
export function stretchesOf({ times }: Series, longestGap: number): TimeSpan[] {
  const stretches: TimeSpan[] = [];
  for (const time of times) {
    const last = stretches[stretches.length - 1];
    if (last && time - last.end <= longestGap) last.end = time;
    else stretches.push({ start: time, end: time });
  }
  return stretches;
}

/** Fresh readings stand for the spans that they cover, and stored ones for the rest. */
export function overlaySeries(stored: Series, fresh: Series, covered: readonly TimeSpan[]): Series {
  const merged: Series = { times: [], values: [] };
  const take = ({ times, values }: Series, index: number): void => {
    merged.times.push(times[index]);
    merged.values.push(values[index]);
  };
  let next = 0;
  stored.times.forEach((time, index) => {
    while (fresh.times[next] < time) take(fresh, next++);
    const isReplaced =
      fresh.times[next] === time || covered.some(({ start, end }) => time >= start && time <= end);
    if (!isReplaced) take(stored, index);
  });
  while (next < fresh.times.length) take(fresh, next++);
  return merged;
}
