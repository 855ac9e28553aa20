import { bisector, mean } from 'd3-array';
import {
  daysBetween,
  daysEnding,
  shiftDate,
  type DateRange,
  type NightDate,
} from '../calendar/dates';
import { DAWN_SCORE_DAYS } from '../clinical';
import {
  isAnalyzable,
  type AnalyzableNight,
  type Classification,
  type NightAnalysis,
} from '../night/night';

/** A run of dates and its figures. Averages are over analyzable nights, and null without any. */
export interface Period {
  range: DateRange;
  days: number;
  /** Those with readings, oldest first. */
  nights: NightAnalysis[];
  analyzable: AnalyzableNight[];
  /** Whatever their label: an insufficient night's low counts too. */
  lowNights: NightAnalysis[];
  counts: Record<Classification, number>;
  dawnScorePct: number | null;
  averageRise: number | null;
  averageWaking: number | null;
}

const byDate = bisector((night: NightAnalysis) => night.nightDate);

/** `allNights` are oldest first. */
export function periodOf(allNights: readonly NightAnalysis[], range: DateRange): Period {
  const nights = allNights
    .slice(byDate.left(allNights, range.from), byDate.right(allNights, range.to))
    .filter((night) => night.lowestMgdl !== null || night.lowFingerStick !== null);
  const analyzable = nights.filter(isAnalyzable);
  const counts = { dawn: 0, somogyi: 0, none: 0, insufficient: 0 };
  for (const night of nights) counts[night.classification]++;
  return {
    range,
    days: daysBetween(range.from, range.to) + 1,
    nights,
    analyzable,
    lowNights: nights.filter((night) => night.low),
    counts,
    dawnScorePct:
      analyzable.length > 0 ? Math.round((100 * counts.dawn) / analyzable.length) : null,
    averageRise: mean(analyzable, (night) => night.riseMgdl) ?? null,
    averageWaking: mean(analyzable, (night) => night.wakingMgdl) ?? null,
  };
}

export function rangeBefore({ from, to }: DateRange): DateRange {
  return daysEnding(shiftDate(from, -1), daysBetween(from, to) + 1);
}

/** Periods end today or, when the past week holds no night (an old file, say), at the latest one. */
export function periodEnd(nights: readonly NightAnalysis[], today: NightDate): NightDate {
  const latest = nights.at(-1)?.nightDate;
  return latest && daysBetween(latest, today) >= DAWN_SCORE_DAYS ? latest : today;
}
