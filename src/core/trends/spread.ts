// How a period's readings are spread: over the consensus bands, and over the hours of the night.
import { mean, quantileSorted } from 'd3-array';
import { MINUTE } from '../calendar/durations';
import { HIGH_MGDL, LOW_MGDL, VERY_HIGH_MGDL, VERY_LOW_MGDL } from '../clinical';
import type { NightMeasures } from '../night/night';

/** The least mg/dL of each band after the first. */
export const BAND_FLOORS = [VERY_LOW_MGDL, LOW_MGDL, HIGH_MGDL + 1, VERY_HIGH_MGDL + 1];

export const MIN_PROFILE_NIGHTS = 7;
const PROFILE_STEP = 15 * MINUTE;
const MIN_NIGHTS_A_STEP = 5;

/** The share of readings in each of the five bands, lowest first, out of 100. */
export function bandShares(nights: readonly NightMeasures[]): number[] {
  const counts = [0, 0, 0, 0, 0];
  let total = 0;
  for (const night of nights) {
    for (const mgdl of night.readings.values) {
      let band = 0;
      while (mgdl >= BAND_FLOORS[band]) band++;
      counts[band]++;
      total++;
    }
  }
  return counts.map((count) => (total > 0 ? (100 * count) / total : 0));
}

export interface ProfileStep extends Record<'p5' | 'p25' | 'median' | 'p75' | 'p95', number> {
  sinceBed: number;
}

/** Percentiles across nights at each quarter hour from bedtime. A night counts once a step. */
export function profileOf(nights: readonly NightMeasures[]): ProfileStep[] {
  const steps: number[][] = [];
  for (const { readings, windowStart } of nights) {
    const own: number[][] = [];
    readings.times.forEach((time, index) => {
      (own[Math.round((time - windowStart) / PROFILE_STEP)] ??= []).push(readings.values[index]);
    });
    own.forEach((values, step) => (steps[step] ??= []).push(mean(values)!));
  }
  return steps.flatMap((values, step) => {
    if (values.length < MIN_NIGHTS_A_STEP) return [];
    values.sort((a, b) => a - b);
    const [p5, p25, median, p75, p95] = [0.05, 0.25, 0.5, 0.75, 0.95].map((p) =>
      quantileSorted(values, p)!,
    );
    return { sinceBed: step * PROFILE_STEP, p5, p25, median, p75, p95 };
  });
}
