// Every clinical constant. docs/analysis.md gives the reason for each.
import { HOUR, MINUTE } from './calendar/durations';

export const MGDL_PER_MMOL = 18.0156;

/** Values outside are device error codes. */
export const PLAUSIBLE_MGDL = { min: 15, max: 1000 } as const;

export const VERY_LOW_MGDL = 54;
export const LOW_MGDL = 70;
export const HIGH_MGDL = 180;
export const VERY_HIGH_MGDL = 250;
export const DEFAULT_RISE_MGDL = 30;

export const SENSOR_LIMITS_MGDL: readonly number[] = [39, 40, 400, 401];
/** What stands for Clarity's "Low" and "High". */
export const CLARITY_BEYOND_MGDL = { low: 39, high: 401 } as const;
/** What stands for Lingo's "Out of range". */
export const LINGO_BEYOND_MGDL = { low: 54, high: 201 } as const;
export const STELO_FLOOR_MGDL = 70;

/** The two range limits cannot cross, even when each comes from another device. */
export const SETTING_BOUNDS_MGDL = {
  riseThreshold: { min: 10, max: 100 },
  hypoThreshold: { min: 50, max: 80 },
  rangeLow: { min: 50, max: 110 },
  rangeHigh: { min: 120, max: 300 },
} as const;

export const SLEEP_MERGE_GAP = 30 * MINUTE;
export const SHORTEST_SLEEP = 3 * HOUR;
export const LONGEST_CHOSEN_SLEEP = 14 * HOUR;
/** A longer sample is a tracker that was left running. */
export const LONGEST_SLEEP_SAMPLE = 24 * HOUR;
export const NEARBY_SLEEP = 2 * HOUR;

export const NADIR_CUTOFF = 30 * MINUTE;
export const WAKING_TOLERANCE = 15 * MINUTE;
export const BEFORE_BED = 30 * MINUTE;
export const AFTER_WAKING = 2 * HOUR;
/** A nadir this soon after the window opens is "at bedtime". */
export const AT_BEDTIME = 30 * MINUTE;
/** The rise starts when glucose last leaves this margin above the nadir. */
export const NEAR_NADIR_MGDL = 10;
/** A further climb of this much after waking is worth a mention. */
export const CONTINUED_RISE_MGDL = 15;

export const USUAL_STEP = 5 * MINUTE;
export const SLOW_STEP = 15 * MINUTE;
export const STEP_SLACK = MINUTE;
export const SLOW_SPACINGS_NEEDED = 4;
export const MIN_COVERAGE_PCT = 70;
export const LONG_GAP = 55 * MINUTE;

export const WAIT_FOR_READINGS = 4 * HOUR;
export const MONITOR_DELAY = 3 * HOUR;
export const BRIEF_DIP = 15 * MINUTE;

export const EVENING_STARTS = '17:00';
export const LATE_DINNER_AFTER = '20:00';
export const LATE_DINNER_GRAMS = 60;

export const DAWN_SCORE_DAYS = 7;
export const MIN_CORRELATION_NIGHTS = 5;
export const MIN_TAG_NIGHTS = 2;
