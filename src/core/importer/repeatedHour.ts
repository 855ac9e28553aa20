import { least, median, pairs } from 'd3-array';
import { MINUTE, type TimeSpan } from '../calendar/durations';
import { USUAL_STEP } from '../clinical';
import type { Entry } from './rows';

const LEAD_READINGS = 8;

/** Follows the sensor's rhythm, and then its level, from the readings before the hour. */
function firstPassByRhythm(twice: Entry[], before: Entry[], hour: TimeSpan): Entry[] {
  const spacings = pairs(before, (a, b) => b.timestamp - a.timestamp);
  const step = Math.max(MINUTE, median(spacings) ?? USUAL_STEP);
  const first: Entry[] = [];
  let last = before.at(-1) ?? twice[0];
  const firstDue = last.timestamp + (before.length > 0 ? step : 0);
  for (let due = firstDue; due < hour.end + step; due += step) {
    const offBeat = (entry: Entry): number => Math.abs(entry.timestamp - due);
    const near = twice.filter((entry) => !first.includes(entry) && offBeat(entry) <= step / 2);
    const nearest = Math.min(...near.map(offBeat));
    const onBeat = near.filter((entry) => offBeat(entry) <= nearest + step / 15);
    const next = least(onBeat, (entry) => Math.abs(entry.mgdl - last.mgdl) || 0);
    if (!next) continue;
    first.push((last = next));
    due = next.timestamp;
  }
  return first;
}

/**
 * When clocks go back, one hour of wall time is written twice, and so far all of it stands in the
 * first pass, `hour`. This moves the second pass's readings to where they belong.
 */
export function untangleRepeatedHour(entries: readonly Entry[], hour: TimeSpan): void {
  const length = hour.end - hour.start;
  const around = entries.filter(
    ({ timestamp, stamp, fingerStick }) =>
      timestamp < hour.end &&
      timestamp >= hour.start - 2 * length &&
      stamp.offset === null &&
      !fingerStick,
  );
  if (around.length > 1 && around[0].timestamp > around[around.length - 1].timestamp)
    around.reverse();
  const twice = around.filter(({ timestamp }) => timestamp >= hour.start);
  if (twice.length === 0) return;

  const before = around.filter(({ timestamp }) => timestamp < hour.start).slice(-LEAD_READINGS);
  const turnBack = twice.findIndex(
    (entry, index) => index > 0 && twice[index - 1].timestamp - entry.timestamp > length / 3,
  );
  const first = turnBack > 0 ? twice.slice(0, turnBack) : firstPassByRhythm(twice, before, hour);
  for (const entry of twice) if (!first.includes(entry)) entry.timestamp += length;
}
