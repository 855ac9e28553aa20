import { endOfMonth } from 'date-fns/endOfMonth';
import { datesIn, phoneDate, weekdayOf, type DateRange, type NightDate } from './dates';

/** How each month's English name begins, for reading dates that people have written. */
export const MONTH_STEMS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export function monthOf(date: NightDate): DateRange {
  const first = new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, 1, 12);
  return { from: phoneDate(first.getTime()), to: phoneDate(endOfMonth(first).getTime()) };
}

/** Rows of seven, with null for the days of other months. */
export function weeksOf(month: DateRange, firstWeekday: number): (NightDate | null)[][] {
  const dates = datesIn(month);
  const lead = (weekdayOf(month.from) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, day) => dates[week * 7 + day - lead] ?? null),
  );
}

export function weekdaysFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, day) => (firstWeekday + day) % 7);
}
