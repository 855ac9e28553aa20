import { groups, max, mean } from 'd3-array';
import { wallMidnight, weekdayOf, type NightDate } from '../calendar/dates';
import { DAY } from '../calendar/durations';
import type { BuiltInTag, Journal } from '../journal/journal';
import type { AnalyzableNight } from '../night/night';

export interface DoseDay {
  /** Days from the injection to waking: 1 is the morning after. */
  day: number;
  nights: AnalyzableNight[];
  averageWaking: number;
  averageRise: number;
}

const INJECTION_TAG: BuiltInTag = 'injectionDay';
/** A tagged injection takes the place of the weekly one this near to it. */
const SAME_WEEK = 3;
/** The longest that a weekly rhythm can stretch: three days early, then three days late. */
export const LONGEST_DOSE_WEEK = 7 + 2 * SAME_WEEK;

const dayNumber = (date: NightDate): number => wallMidnight(date) / DAY;

function daysSinceInjection(
  date: NightDate,
  tagged: readonly number[],
  weekday: number | null,
): number {
  const evening = dayNumber(date) - 1;
  const lastWeekly = weekday === null ? null : evening - ((weekdayOf(date) + 6 - weekday) % 7);
  const weekly = (lastWeekly === null ? [] : [lastWeekly, lastWeekly - 7]).filter((day) =>
    tagged.every((other) => Math.abs(other - day) > SAME_WEEK),
  );
  const latest = max([...weekly, ...tagged.filter((day) => day <= evening)]);
  return latest === undefined ? Infinity : evening + 1 - latest;
}

/** Like every tag, "injection day" speaks of the day that led into the night. */
export function doseWeek(
  nights: readonly AnalyzableNight[],
  journal: Journal,
  weekday: number | null,
): DoseDay[] {
  const tagged = Object.keys(journal)
    .filter((date) => journal[date]?.tags.includes(INJECTION_TAG))
    .map((date) => dayNumber(date) - 1);
  return groups(nights, (night) => daysSinceInjection(night.nightDate, tagged, weekday))
    .filter(([day]) => day <= LONGEST_DOSE_WEEK)
    .sort(([a], [b]) => a - b)
    .map(([day, group]) => ({
      day,
      nights: group,
      averageWaking: mean(group, (night) => night.wakingMgdl)!,
      averageRise: mean(group, (night) => night.riseMgdl)!,
    }));
}
