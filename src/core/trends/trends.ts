// The one source of the figures that Trends, the coach and the reports show.
import { daysEnding, type DateRange, type NightDate } from '../calendar/dates';
import { DAWN_SCORE_DAYS, MIN_CORRELATION_NIGHTS } from '../clinical';
import type { Journal, Tag } from '../journal/journal';
import type { AnalyzableNight, NightAnalysis } from '../night/night';
import { doseWeek, LONGEST_DOSE_WEEK, type DoseDay } from './doseWeek';
import { periodOf, rangeBefore, type Period } from './period';
import { pearson, type Correlation } from './statistics';
import { tagEffects, type TagEffect } from './tagEffects';

export const TREND_WEEKS = [1, 2, 4, 12] as const;
export const DEFAULT_WEEKS = 4;

export interface TrendsInput {
  /** Oldest first. */
  nights: readonly NightAnalysis[];
  journal: Journal;
  tags: readonly Tag[];
  injectionDay: number | null;
  end: NightDate;
}

export interface Trends {
  week: Period;
  period: Period;
  before: Period;
  /** Leaves out nights on the usual hours: their length was assumed, not slept. */
  sleepNights: AnalyzableNight[];
  sleepLink: Correlation | null;
  tagEffects: TagEffect[];
  doseWeek: DoseDay[];
}

/** The dates that must be loaded for a period's figures. */
export function rangeForTrends(end: NightDate, weeks: number): DateRange {
  return daysEnding(end, weeks * 7 + Math.max(weeks * 7, LONGEST_DOSE_WEEK));
}

export function trendsOf(input: TrendsInput, weeks: number): Trends {
  const { nights, journal, end } = input;
  const period = periodOf(nights, daysEnding(end, weeks * 7));
  const sleepNights = period.analyzable.filter((night) => night.windowBasis !== 'usual');
  const hours = sleepNights.map((night) => night.sleepHours);
  const rises = sleepNights.map((night) => night.riseMgdl);
  return {
    week: periodOf(nights, daysEnding(end, DAWN_SCORE_DAYS)),
    period,
    before: periodOf(nights, rangeBefore(period.range)),
    sleepNights,
    sleepLink: sleepNights.length >= MIN_CORRELATION_NIGHTS ? pearson(hours, rises) : null,
    tagEffects: tagEffects(period.analyzable, journal, input.tags),
    doseWeek: doseWeek(period.analyzable, journal, input.injectionDay),
  };
}
