import { MINUTE } from '../calendar/durations';
import { BRIEF_DIP, LOW_MGDL, VERY_LOW_MGDL } from '../clinical';
import { timeCounted } from './coverage';
import type { Low, NightMeasures, Thresholds } from './night';
import { extremeIn, indexesIn, type GlucosePoint } from './series';

/** A lower hypo threshold changes the label, but never hides a reading under 70. */
export function lowLimit({ hypoThreshold }: Pick<Thresholds, 'hypoThreshold'>): number {
  return Math.max(LOW_MGDL, hypoThreshold);
}

export function findLow(night: NightMeasures, underMgdl: number): Low | null {
  const { lowestMgdl: mgdl, lowestTime: time, trace } = night;
  if (mgdl === null || time === null || mgdl >= underMgdl) return null;

  const { times, values } = trace;
  const [from, to] = indexesIn(trace, night.lowSpan);
  let total = 0;
  let brief = true;
  for (let index = from; index < to; index++) {
    if (values[index] >= underMgdl) continue;
    total += timeCounted(times, index, night.step);
    brief &&= isBriefDip(night, index, underMgdl);
  }
  const minutes = Math.max(1, Math.round(total / MINUTE));
  return { mgdl, time, underMgdl, minutes, veryLow: mgdl < VERY_LOW_MGDL, brief };
}

/** Only a dip seen to begin and to end is brief: one beside a gap may have gone on unseen. */
function isBriefDip({ trace, step }: NightMeasures, index: number, underMgdl: number): boolean {
  const { times, values } = trace;
  let first = index;
  while (first > 0 && values[first - 1] < underMgdl) first--;
  let recovered = index;
  while (recovered < values.length && values[recovered] < underMgdl) recovered++;
  if (first === 0 || recovered === values.length) return false;
  const seenToBegin = timeCounted(times, first - 1, step) === times[first] - times[first - 1];
  const length = Math.round((times[recovered] - times[first]) / MINUTE) * MINUTE;
  return seenToBegin && length < BRIEF_DIP;
}

export function findLowFingerStick(night: NightMeasures, underMgdl: number): GlucosePoint | null {
  if (night.fingerSticks.times.length === 0) return null;
  const lowest = extremeIn(night.fingerSticks, night.lowSpan, 'lowest');
  return lowest && lowest.mgdl < underMgdl ? lowest : null;
}
