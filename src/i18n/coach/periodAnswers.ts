import { greatest, mean, median } from 'd3-array';
import { clockTimeOfWall } from '@/core/calendar/clockTime';
import { wallMidnight } from '@/core/calendar/dates';
import { MINUTE } from '@/core/calendar/durations';
import { wallAt } from '@/core/calendar/zone';
import { riseStartTime } from '@/core/night/observations';
import type { Period } from '@/core/trends/period';
import { nightSentence, rangeOf } from '../catalogue/nightStory';
import { periodFigures } from '../catalogue/periodFigures';
import { trendsText } from '../catalogue/trends';
import { counted, duration, percent, sentences } from '../format';
import { aboutNight, during, noNights, thin, type Answer, type CoachContext } from './context';
import { landmarkOfNight } from './nightAnswers';

const MIN_RISING_NIGHTS = 3;

export function extremeReading(landmark: 'lowest' | 'peak', context: CoachContext): Answer {
  const {
    trends: { period },
    format,
  } = context;
  const sign = landmark === 'peak' ? 1 : -1;
  const measured = period.nights.filter((each) => each[`${landmark}Mgdl`] !== null);
  const night = greatest(measured, (each) => sign * each[`${landmark}Mgdl`]!);
  if (!night) return noNights(period, format);
  const answer = landmarkOfNight(landmark, { ...context, night });
  const rank = `That is your ${sign > 0 ? 'highest' : 'lowest'} of ${counted(measured.length, 'night')} ${during(period, format)}.`;
  return { ...answer, text: sentences(answer.text, rank) };
}

export function extremeRise(sign: 1 | -1, { trends: { period }, format }: CoachContext): Answer {
  const night = greatest(period.analyzable, (each) => sign * each.riseMgdl);
  if (!night) return noNights(period, format);
  const rank = `${format.change(night.riseMgdl)} is your ${sign > 0 ? 'biggest' : 'smallest'} rise of ${counted(period.analyzable.length, 'night')} ${during(period, format)}.`;
  return aboutNight(night, format, rank, nightSentence(night, format));
}

export function howOften({ trends: { period, week }, format }: CoachContext): Answer {
  const { counts, analyzable } = period;
  if (analyzable.length === 0) return noNights(period, format);
  const text = sentences(
    `Of ${counted(analyzable.length, 'analyzable night')} ${during(period, format)}, ${counts.dawn} had a dawn pattern, ${counts.somogyi} had a low and then a rise, and ${counts.none} had neither.`,
    trendsText.score.label(week),
  );
  return { text, nights: analyzable };
}

export function average(figure: 'rise' | 'waking', { trends, format }: CoachContext): Answer {
  const { period } = trends;
  if (period.analyzable.length === 0) return noNights(period, format);
  const { value, unit, change } = periodFigures(trends, format)[figure];
  const name = figure === 'rise' ? 'rise' : 'waking glucose';
  const text = `Your average ${name} was ${value} ${unit}, over ${counted(period.analyzable.length, 'night')} ${during(period, format)}. ${change}.`;
  return { text, nights: period.analyzable };
}

export function rangeOfPeriod({ trends: { period }, format, night }: CoachContext): Answer {
  const nights = period.analyzable;
  if (nights.length === 0) return noNights(period, format);
  const share = (key: 'tirPct' | 'belowPct' | 'abovePct'): string =>
    percent(mean(nights, (each) => each[key])!);
  const text = `Over ${counted(nights.length, 'night')} ${during(period, format)}, you averaged ${share('tirPct')} in range (${rangeOf(night.computedWith, format)} ${format.unit}), with ${share('belowPct')} below and ${share('abovePct')} above.`;
  return { text, nights };
}

export function riseStart({ trends: { period }, format }: CoachContext): Answer {
  const nights = period.analyzable.filter((night) => night.classification !== 'none');
  const basis = `${counted(nights.length, 'night')} with a rise ${during(period, format)}`;
  if (nights.length < MIN_RISING_NIGHTS)
    return thin(`You had ${basis}: too few to tell when it usually starts.`, nights);
  const onTheClock = median(
    nights,
    (night) => wallAt(night.zone, riseStartTime(night)) - wallMidnight(night.nightDate),
  )!;
  const beforeWaking = median(nights, (night) => night.windowEnd - riseStartTime(night))!;
  const text = `Over ${basis}, glucose typically left its lowest level at about ${format.clock(clockTimeOfWall(onTheClock))}, some ${duration(beforeWaking / MINUTE)} before you woke.`;
  return { text, nights };
}

export function againstPeriodBefore({ trends: { period, before }, format }: CoachContext): Answer {
  const describe = (week: Period): string => {
    const { averageRise, averageWaking, lowNights, counts, analyzable } = week;
    const lows = `${format.dates(week.range)}: a low on ${lowNights.length} of ${counted(week.nights.length, 'night')}`;
    if (averageRise === null || averageWaking === null)
      return `${lows}, and no analyzable nights to compare.`;
    return `${lows}, a dawn pattern on ${counts.dawn} of ${analyzable.length}, an average rise of ${format.signed(averageRise)} and average waking glucose of ${format.glucose(averageWaking)}.`;
  };
  return {
    text: `${describe(period)}\n\n${describe(before)}`,
    nights: [...before.nights, ...period.nights],
    thin: period.analyzable.length === 0 || before.analyzable.length === 0,
  };
}
