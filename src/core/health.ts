// What the health store holds. Times are epoch milliseconds.
import type { TimeSpan } from './calendar/durations';

export interface GlucoseReading {
  timestamp: number;
  mgdl: number;
  sourceName: string;
  /** From a meter or typed in, and so no part of the sensor's trace. */
  fingerStick?: boolean;
}

/** Stored by position: add new stages at the end. */
export const SLEEP_STAGES = ['inBed', 'awake', 'asleep', 'core', 'deep', 'rem'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepSample extends TimeSpan {
  stage: SleepStage;
  /** Minutes east of UTC where it was slept, when the tracker says. */
  utcOffset?: number;
}

export type Workout = TimeSpan;

export interface CarbEntry {
  time: number;
  grams: number;
}

export interface AlcoholEntry {
  time: number;
  drinks: number;
}
