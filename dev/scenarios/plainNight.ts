import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { wallMidnight, type NightDate } from '@/core/calendar/dates';
import { HOUR, MINUTE } from '@/core/calendar/durations';
import { instantOf, phoneZone } from '@/core/calendar/zone';
import type { HealthContents } from '../standIns/health';

/** An hour counted from the wake day's midnight, so −1 is 23:00, and the mg/dL then. */
export type Knot = [hour: number, mgdl: number];

export interface NightPlan {
  curve: Knot[];
  /** From 23:00 to 07:00 when left out. */
  sleep?: [bed: number, wake: number][];
  /** No readings strictly between these hours. */
  gap?: [from: number, to: number];
  stepMinutes?: number;
  monitor?: string;
}

export type NightContents = Pick<HealthContents, 'glucose' | 'sleep'>;

export function atHour(date: NightDate, hour: number): number {
  return instantOf(
    phoneZone(date),
    wallMidnight(date) + Math.round((hour * HOUR) / MINUTE) * MINUTE,
  );
}

/** Bed at 23:00, the nadir at 03:00 and waking at 07:00. */
export function rising(nadir: number, waking: number): NightPlan {
  return {
    curve: [
      [-1.5, nadir + 32],
      [-1, nadir + 28],
      [3, nadir],
      [7, waking],
      [9, waking + 4],
    ],
  };
}

/** A night of straight lines, whose figures can be worked out by eye. */
export function plainNight(date: NightDate, plan: NightPlan): NightContents {
  const { curve, sleep = [[-1, 7]], gap = [0, 0], stepMinutes = 5, monitor = 'Dexcom G7' } = plan;
  const at = (hour: number): number => atHour(date, hour);
  const times = curve.map(([hour]) => at(hour));
  const level = scaleLinear(
    times,
    curve.map(([, mgdl]) => mgdl),
  );
  const [gapStart, gapEnd] = gap.map(at);
  return {
    glucose: range(times[0], times.at(-1)! + 1, stepMinutes * MINUTE)
      .filter((time) => time <= gapStart || time >= gapEnd)
      .map((timestamp) => ({ timestamp, mgdl: level(timestamp), sourceName: monitor })),
    sleep: sleep.map(([bed, wake]) => ({ start: at(bed), end: at(wake), stage: 'core' })),
  };
}

export function together(nights: NightContents[]): NightContents {
  return {
    glucose: nights.flatMap((night) => night.glucose),
    sleep: nights.flatMap((night) => night.sleep),
  };
}
