import { SECOND } from '../calendar/durations';
import { PLAUSIBLE_MGDL } from '../clinical';
import type { GlucoseReading } from '../health';
import { NO_READINGS, type Series } from './series';
import type { Origin, Trace } from './trace';

export interface SourcedSeries extends Series {
  sources: string[];
}

/** A long run of clean readings, to be cut into nights. */
export interface Feed {
  origin: Origin;
  sensor: SourcedSeries;
  fingerSticks: SourcedSeries;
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
  const sensor: SourcedSeries = { times: [], values: [], sources: [] };
  const fingerSticks: SourcedSeries = { times: [], values: [], sources: [] };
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

/** Finger-sticks are single points, so those of every origin can be shown together. */
export function pooled(traces: readonly Trace[]): Series {
  if (traces.length < 2) return traces[0] ?? NO_READINGS;
  const readings = traces.flatMap(({ times, values }) =>
    times.map((timestamp, index) => ({ timestamp, mgdl: values[index], sourceName: '' })),
  );
  return cleanReadings(readings, 'health').sensor;
}
