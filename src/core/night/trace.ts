import type { TimeSpan } from '../calendar/durations';
import { LINGO_BEYOND_MGDL, SENSOR_LIMITS_MGDL, SLOW_STEP, STEP_SLACK } from '../clinical';
import { overlaySeries, stretchesOf, type Series } from './series';

export const FILE_ORIGINS = ['libreview', 'clarity', 'lingo'] as const;
export type FileOrigin = (typeof FILE_ORIGINS)[number];

export const ORIGINS = ['health', ...FILE_ORIGINS] as const;
export type Origin = (typeof ORIGINS)[number];

/** Readings of one origin. Sensor traces of different origins are never mixed. */
export interface Trace extends Series {
  origin: Origin;
  monitors: string[];
}

/** The traces, with a fresh one laid over that of its origin. A hole in it takes nothing away. */
export function overlayTrace(
  traces: readonly Trace[],
  fresh: Trace,
  covered?: TimeSpan[],
): Trace[] {
  const { origin } = fresh;
  const earlier = traces.find((trace) => trace.origin === origin);
  const { times, values } = earlier
    ? overlaySeries(earlier, fresh, covered ?? stretchesOf(fresh, SLOW_STEP + STEP_SLACK))
    : fresh;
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
