import { MIN_CORRELATION_NIGHTS, MIN_TAG_NIGHTS } from '@/core/clinical';
import type { NightAnalysis } from '@/core/night/night';
import type { DoseDay } from '@/core/trends/doseWeek';
import type { Period } from '@/core/trends/period';
import { isClear } from '@/core/trends/statistics';
import type { TagEffect } from '@/core/trends/tagEffects';
import type { Trends } from '@/core/trends/trends';
import { counted, decimal, duration, sentences, type Format } from '../format';
import { lowSentences, resultSentence } from './nightStory';

const nights = (count: number): string => counted(count, 'night');
const verdict = (p: number): string => (isClear(p) ? 'a clear difference' : 'could be chance');
const correlation = (r: number): string => `r = ${decimal(r, 2)}`;

/** One night, as a chart or the calendar reads it out. */
function nightInBrief(night: NightAnalysis, format: Format): string {
  return sentences(
    `${format.date(night.nightDate, 'long')}:`,
    lowSentences(night, format),
    resultSentence(night, format),
  );
}

function sleepSentence({ sleepLink, sleepNights }: Trends): string {
  const count = nights(sleepNights.length);
  if (sleepNights.length < MIN_CORRELATION_NIGHTS) {
    return `Comparing sleep with rise takes ${MIN_CORRELATION_NIGHTS} analyzable nights with recorded sleep. This period has ${sleepNights.length}.`;
  }
  if (!sleepLink)
    return `Your sleep or your rise was the same on all ${count}, so they cannot be compared.`;
  if (!isClear(sleepLink.p))
    return `Over ${count}, any link between sleep and rise could be chance.`;
  return `Over ${count}, shorter sleep clearly went with a ${sleepLink.r < 0 ? 'larger' : 'smaller'} rise.`;
}

export const trendsText = {
  verdict,
  nightInBrief,
  period: 'Period',
  weeks: (weeks: number) => counted(weeks, 'week'),
  endsEarlier: (date: string) => `The past week has no nights, so these figures end on ${date}.`,
  score: {
    title: 'Dawn score',
    caption: ({ counts, analyzable }: Period) =>
      analyzable.length === 0
        ? 'No analyzable nights in 7 days'
        : `${counts.dawn} of ${counted(analyzable.length, 'analyzable night')}`,
    lows: ({ lowNights }: Period) => `A low on ${nights(lowNights.length)}`,
    label: (week: Period) =>
      week.dawnScorePct === null
        ? 'Dawn score: no analyzable nights in 7 days.'
        : `Dawn score ${week.dawnScorePct}%: ${week.counts.dawn} of ${counted(week.analyzable.length, 'analyzable night')} in 7 days.`,
  },
  overlay: {
    title: 'The week’s nights',
    empty: 'Your nights will be drawn here over each other, starting from bedtime.',
    hoursAfterBed: (hours: number) => (hours === 0 ? 'Bed' : `+${hours} h`),
    label: (week: Period, format: Format) =>
      sentences(
        `${nights(week.nights.length)}, aligned to bedtime.`,
        ...week.nights.map((night) => nightInBrief(night, format)),
      ),
  },
  sleep: {
    title: 'Sleep and rise',
    sentence: sleepSentence,
    correlation,
    hours: (hours: number) => `${hours} h`,
    hint: (unit: string) => `Rise in ${unit} by hours of sleep. Tap a point to open its night.`,
    label: (trends: Trends, format: Format) =>
      sentences(
        'Sleep against rise.',
        trends.sleepLink && `Pearson ${correlation(trends.sleepLink.r)}.`,
        ...trends.sleepNights.map(
          (night) =>
            `${format.date(night.nightDate, 'short')}: ${duration(night.sleepHours * 60)}, ${format.change(night.riseMgdl)}.`,
        ),
      ),
  },
  tags: {
    title: 'Tags and your rise',
    caption:
      'Your average rise with a tag, against without it. It shows what went together, not a cause.',
    empty: `Tag your nights in the journal. A tag can be compared once ${MIN_TAG_NIGHTS} analyzable nights have it and ${MIN_TAG_NIGHTS} do not.`,
    basis: ({ tagged, untaggedCount }: TagEffect) =>
      `${nights(tagged.length)}, against ${untaggedCount}`,
    line: (effect: TagEffect, format: Format) =>
      `${effect.tag.label}: ${format.change(effect.effectMgdl)}, ${nights(effect.tagged.length)}, ${verdict(effect.p)}`,
  },
  dose: {
    title: 'Dose week',
    caption:
      'Your own averages, from nadir to waking, by days since the injection. Day 1 is the morning after. They do not show what a medicine does.',
    unset:
      'On a weekly medicine? Set your injection day to see your mornings across the dose week.',
    empty: 'This period has no analyzable nights after an injection.',
    setDay: 'Set injection day',
    columns: { day: 'Day', waking: 'Waking', rise: 'Rise', nights: 'Nights' },
    line: ({ day, averageWaking, averageRise, nights: group }: DoseDay, format: Format) =>
      `Day ${day}: waking ${format.glucose(averageWaking)}, rise ${format.signed(averageRise)}, ${nights(group.length)}`,
  },
  calendar: {
    title: 'All nights',
    previous: 'Previous month',
    next: 'Next month',
    low: 'With a low',
    empty: 'No nights in this month.',
  },
};
