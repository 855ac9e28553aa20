import { DAY } from '../calendar/durations';
import { Refused } from './problems';
import type { Entry } from './rows';
import type { WrittenDay } from './stamps';

/** Where the year, the month and the day stand. */
const ORDERS = { dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2] } as const;
export type DateOrder = keyof typeof ORDERS;

const FIRST_YEAR = 2000;

/** The day's midnight on the wall clock, or NaN when there is no such day. */
export function wallOfDay({ parts, yearFirst }: WrittenDay, order: DateOrder): number {
  const [written, month, day] = ORDERS[yearFirst ? 'yearFirst' : order].map((at) => parts[at]);
  const year = written < 100 ? FIRST_YEAR + written : written;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    year >= FIRST_YEAR && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.getTime() : NaN;
}

/** An impossible or future date weighs more than any number of jumps. */
function misfit(days: readonly WrittenDay[], order: DateOrder, now: number): number {
  const walls = days.map((day) => wallOfDay(day, order));
  const impossible = walls.filter((wall) => !(wall <= now + DAY)).length;
  const jumps = walls.filter((wall, index) => Math.abs(wall - walls[index - 1]) > DAY).length;
  return impossible * days.length + jumps;
}

/** The orders under which the readings run on best. More than one means that it cannot be told. */
export function likeliestOrders(entries: readonly Entry[], now: number): DateOrder[] {
  const turns = entries.filter(
    ({ stamp }, index) => index === 0 || stamp.day !== entries[index - 1].stamp.day,
  );
  const days = turns.map(({ stamp }) => stamp.day);
  // A spreadsheet that took only some dates for dates may have swapped their days and months.
  const odd = turns.find(({ stamp }) => stamp.day.yearFirst !== days[0].yearFirst);
  if (odd) throw new Refused('mixedDates', { row: odd.row, text: odd.stamp.day.text });

  const all = Object.keys(ORDERS) as DateOrder[];
  const misfits = all.map((order) => misfit(days, order, now));
  const best = all.filter((_, index) => misfits[index] === Math.min(...misfits));
  const agree = (a: DateOrder, b: DateOrder): boolean =>
    days.every((day) => Object.is(wallOfDay(day, a), wallOfDay(day, b)));
  return best.filter((order, index) =>
    best.slice(0, index).every((earlier) => !agree(earlier, order)),
  );
}
