import { DAY, HOUR, MINUTE } from './durations';

/** `HH:mm`, on the 24-hour clock. */
export type ClockTime = string;

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function sinceMidnight(time: ClockTime): number {
  return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
}

export function clockTimeOfWall(wall: number): ClockTime {
  const minutes = Math.floor((((wall % DAY) + DAY) % DAY) / MINUTE);
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** How far the clock moves from one time to the next showing of the other. */
export function clockDistance(from: ClockTime, to: ClockTime): number {
  return (sinceMidnight(to) - sinceMidnight(from) + DAY) % DAY;
}
