import { startsIn, type NightRecord } from './record';
import { overlayTrace, type Origin, type Trace } from './trace';

function overlayAll(under: Trace[], over: Trace[]): Trace[] {
  return over.reduce((traces, trace) => overlayTrace(traces, trace), under);
}

/** Two devices' records of one night. Ours wins where both have something; theirs fills the rest. */
export function mergeRecords(ours: NightRecord, theirs: NightRecord): NightRecord {
  const distance = ({ zoneSeenAt, day }: NightRecord): number => Math.abs(zoneSeenAt - day.end);
  const hasOwnSleep = ({ sleep, day }: NightRecord): boolean =>
    sleep.some((sample) => startsIn(day, sample));
  return {
    // The device that was nearer to the night knows where it was slept.
    ...(distance(theirs) < distance(ours) ? theirs : ours),
    sleep: hasOwnSleep(ours) || !hasOwnSleep(theirs) ? ours.sleep : theirs.sleep,
    traces: overlayAll(theirs.traces, ours.traces),
    fingerSticks: overlayAll(theirs.fingerSticks, ours.fingerSticks),
  };
}

/** Null when nothing is left of the night. */
export function withoutOrigin(record: NightRecord, origin: Origin): NightRecord | null {
  const others = (all: Trace[]): Trace[] => all.filter((trace) => trace.origin !== origin);
  const [traces, fingerSticks] = [others(record.traces), others(record.fingerSticks)];
  return traces.length + fingerSticks.length > 0 ? { ...record, traces, fingerSticks } : null;
}
