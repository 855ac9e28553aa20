import type { NightDate } from '../calendar/dates';
import type { TimeSpan } from '../calendar/durations';
import type { NightZone } from '../calendar/zone';
import type { Coverage } from './coverage';
import type { GlucosePoint, Series } from './series';
import type { SleepSession } from './sleepSessions';
import type { WindowBasis } from './sleepWindow';
import type { Trace } from './trace';

export const CLASSIFICATIONS = ['dawn', 'somogyi', 'none', 'insufficient'] as const;
export type Classification = (typeof CLASSIFICATIONS)[number];

export type Shortfall = 'coverage' | 'gap' | 'noWaking';
export type InsufficientReason = 'waiting' | Shortfall;

export interface Thresholds {
  riseThreshold: number;
  hypoThreshold: number;
  rangeLow: number;
  rangeHigh: number;
}

/** What a night's readings show, whatever the thresholds. Null is a figure that does not exist. */
export interface NightMeasures extends Coverage {
  nightDate: NightDate;
  zone: NightZone;
  windowStart: number;
  windowEnd: number;
  windowBasis: WindowBasis;
  sleepSource: SleepSession['source'];
  sleepHours: number;
  /** The window, the sleep near it and the time between: where lows are looked for. */
  lowSpan: TimeSpan;
  /** The chosen origin's readings, reaching well beyond the window. */
  trace: Trace;
  /** The sensor readings inside the window. */
  readings: Series;
  /** Meter values, reaching well beyond the window. */
  fingerSticks: Series;
  readingCount: number;
  nadirMgdl: number | null;
  nadirTime: number | null;
  peakMgdl: number | null;
  peakTime: number | null;
  wakingMgdl: number | null;
  wakingTime: number | null;
  riseMgdl: number | null;
  lowestMgdl: number | null;
  lowestTime: number | null;
  /** The lowest reading of `lowSpan` ahead of the window. */
  lowestBeforeBed: GlucosePoint | null;
  newestReadingTime: number | null;
  shortfall: Shortfall | null;
}

export interface Low extends GlucosePoint {
  /** Readings under this value count as low. */
  underMgdl: number;
  minutes: number;
  veryLow: boolean;
  /** No dip lasted 15 minutes. */
  brief: boolean;
}

export interface NightAnalysis extends NightMeasures {
  tirPct: number | null;
  belowPct: number | null;
  abovePct: number | null;
  classification: Classification;
  reason: InsufficientReason | null;
  /** Comes first wherever the night appears. */
  low: Low | null;
  /** The lowest meter value of `lowSpan`, when it is low. It enters no figure. */
  lowFingerStick: GlucosePoint | null;
  computedWith: Thresholds;
}

type Figure = Extract<keyof NightAnalysis, `${string}${'Mgdl' | 'Time' | 'Pct'}`>;

export type AnalyzableNight = NightAnalysis & Record<Figure, number>;

export function isAnalyzable(night: NightAnalysis): night is AnalyzableNight {
  return night.classification !== 'insufficient';
}

export function hasAnyLow(night: NightAnalysis): boolean {
  return night.low !== null || night.lowFingerStick !== null;
}

export function windowOf(night: NightMeasures): TimeSpan {
  return { start: night.windowStart, end: night.windowEnd };
}

export function readingsReachWaking(night: NightMeasures): boolean {
  return night.newestReadingTime !== null && night.newestReadingTime >= night.windowEnd;
}
