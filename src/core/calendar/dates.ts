import { lightFormat } from 'date-fns/lightFormat';
import { DAY } from './durations';

/** `YYYY-MM-DD`: the date of waking. These sort as text. */
export type NightDate = string;

/** Both dates included. */
export interface DateRange {
  from: NightDate;
  to: NightDate;
}

/** The date's midnight on a wall clock, counted as if that clock showed UTC. */
export function wallMidnight(date: NightDate): number {
  return Date.parse(date);
}

export function dateOfWall(wall: number): NightDate {
  return new Date(wall).toISOString().slice(0, 10);
}

/** The date that the phone's calendar shows at an instant. */
export function phoneDate(time: number): NightDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function isNightDate(text: string): boolean {
  const wall = wallMidnight(text);
  return !Number.isNaN(wall) && dateOfWall(wall) === text;
}

export function shiftDate(date: NightDate, days: number): NightDate {
  return dateOfWall(wallMidnight(date) + days * DAY);
}

export function daysBetween(earlier: NightDate, later: NightDate): number {
  return (wallMidnight(later) - wallMidnight(earlier)) / DAY;
}

/** 0 is Sunday. */
export function weekdayOf(date: NightDate): number {
  return new Date(wallMidnight(date)).getUTCDay();
}

export function daysEnding(to: NightDate, days: number): DateRange {
  return { from: shiftDate(to, 1 - days), to };
}

export function datesIn({ from, to }: DateRange): NightDate[] {
  const first = wallMidnight(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) =>
    dateOfWall(first + day * DAY),
  );
}

export function isWithin(date: NightDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** The shortest range that holds both. */
export function rangeAround(a: DateRange, b: DateRange): DateRange {
  return { from: a.from < b.from ? a.from : b.from, to: a.to > b.to ? a.to : b.to };
}

/** The range with more days on both sides. */
export function widened({ from, to }: DateRange, days: number): DateRange {
  return { from: shiftDate(from, -days), to: shiftDate(to, days) };
}
