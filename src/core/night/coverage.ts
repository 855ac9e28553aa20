import { lengthOf, type TimeSpan } from '../calendar/durations';
import { SLOW_SPACINGS_NEEDED, SLOW_STEP, STEP_SLACK, USUAL_STEP } from '../clinical';

export interface Coverage {
  /** The sensor's interval. */
  step: number;
  coveragePct: number;
  /** The longest time without a reading, the window's edges included. */
  longestGap: TimeSpan;
}

function stepOf(times: readonly number[]): number {
  const [shortest, longest] = [SLOW_STEP - STEP_SLACK, SLOW_STEP + STEP_SLACK];
  let slowSpacings = 0;
  for (let index = 1; index < times.length; index++) {
    const spacing = times[index] - times[index - 1];
    if (spacing >= shortest && spacing <= longest) slowSpacings++;
  }
  return slowSpacings >= SLOW_SPACINGS_NEEDED ? SLOW_STEP : USUAL_STEP;
}

/** The time that one reading stands for. */
export function timeCounted(times: readonly number[], index: number, step: number): number {
  if (index + 1 === times.length) return step;
  const untilNext = times[index + 1] - times[index];
  return untilNext <= step + STEP_SLACK ? untilNext : step;
}

/** `times` are those of the window's own readings. */
export function measureCoverage(times: readonly number[], window: TimeSpan): Coverage {
  const step = stepOf(times);
  let covered = 0;
  let gapStart = window.start;
  let gapEnd = times.length > 0 ? times[0] : window.end;
  for (let index = 0; index < times.length; index++) {
    covered += timeCounted(times, index, step);
    const next = index + 1 < times.length ? times[index + 1] : window.end;
    if (next - times[index] > gapEnd - gapStart) {
      gapStart = times[index];
      gapEnd = next;
    }
  }
  const coveragePct = Math.min(100, (100 * covered) / lengthOf(window));
  return { step, coveragePct, longestGap: { start: gapStart, end: gapEnd } };
}
