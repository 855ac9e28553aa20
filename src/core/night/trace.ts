import type { TimeSpan } from '../calendar/durations';
import { LINGO_BEYOND_MGDL, SENSOR_LIMITS_MGDL } from '../clinical';
import { NO_READINGS, overlaySeries, type Series } from './series';

export const FILE_ORIGINS = ['libreview', 'clarity', 'lingo'] as const;
export type FileOrigin = (typeof FILE_ORIGINS)[number];

export const ORIGINS = ['health', ...FILE_ORIGINS] as const;
export type Origin = (typeof ORIGINS)[number];

/** Readings of one origin. Sensor traces of different origins are never mixed. */
export interface Trace extends Series {
  origin: Origin;
  monitors: string[];
}

/** The traces, with a fresh one laid over that of the same origin. */
export function overlayTrace(traces: readonly Trace[], fresh: Trace, covered: TimeSpan): Trace[] {
  const { origin } = fresh;
  const earlier = traces.find((trace) => trace.origin === origin);
  const { times, values } = overlaySeries(earlier ?? NO_READINGS, fresh, covered);
  const monitors = [...new Set([...(earlier?.monitors ?? []), ...fresh.monitors])];
  return [...traces.filter((trace) => trace !== earlier), { times, values, origin, monitors }]
    .filter((trace) => trace.times.length > 0)
    .sort((a, b) => ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin));
}

/** `limit`: the sensor reads no further. `beyond`: it gave no figure, only "out of range". */
export type SensorEdge = 'limit' | 'beyond';

export function sensorEdge(origin: Origin, mgdl: number): SensorEdge | null {
  const { low, high } = LINGO_BEYOND_MGDL;
  if (origin === 'lingo' && (mgdl === low || mgdl === high)) return 'beyond';
  return SENSOR_LIMITS_MGDL.includes(mgdl) ? 'limit' : null;
}
