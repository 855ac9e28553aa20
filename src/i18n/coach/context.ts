import type { NightDate } from '@/core/calendar/dates';
import type { Journal } from '@/core/journal/journal';
import type { NightAnalysis } from '@/core/night/night';
import type { Period } from '@/core/trends/period';
import type { Trends } from '@/core/trends/trends';
import { lowSentences } from '../catalogue/nightStory';
import { sentences, type Format } from '../format';

/** What an answer is made from. */
export interface CoachContext {
  night: NightAnalysis;
  /** Whether the question named one night, a period or neither. */
  named: 'night' | 'period' | null;
  trends: Trends;
  journal: Journal;
  tagsOf(date: NightDate): string[];
  format: Format;
}

export interface Answer {
  text: string;
  nights: readonly NightAnalysis[];
  /** There was too little data to say more. */
  thin?: boolean;
}

export function thin(text: string, nights: readonly NightAnalysis[] = []): Answer {
  return { text, nights, thin: true };
}

/** Names the night, and puts its low ahead of anything else that is said of it. */
export function aboutNight(
  night: NightAnalysis,
  format: Format,
  ...said: Parameters<typeof sentences>
): Answer {
  const text = sentences(
    `${format.date(night.nightDate, 'medium')}:`,
    lowSentences(night, format),
    ...said,
  );
  return { text, nights: [night] };
}

export function during(period: Period, format: Format): string {
  return `in the ${period.days} days to ${format.date(period.range.to, 'short')}`;
}

export function noNights(period: Period, format: Format): Answer {
  return thin(`There are no analyzable nights ${during(period, format)}, so I can’t tell yet.`);
}
