import { wallMidnight, type NightDate } from './dates';
import { DAY, MINUTE } from './durations';

/** The UTC offset around one night, in minutes east, and the clock change if there was one. */
export interface NightZone {
  offset: number;
  change?: { at: number; offset: number };
}

function phoneOffset(time: number): number {
  return 0 - new Date(time).getTimezoneOffset();
}

/** The phone's present zone, as it applies from two days before the date to two days after. */
export function phoneZone(date: NightDate): NightZone {
  let before = wallMidnight(date) - 2 * DAY;
  let after = before + 4 * DAY;
  const offset = phoneOffset(before);
  const laterOffset = phoneOffset(after);
  if (offset === laterOffset) return { offset };

  while (after - before > MINUTE) {
    const middle = before + Math.floor((after - before) / 2 / MINUTE) * MINUTE;
    if (phoneOffset(middle) === offset) before = middle;
    else after = middle;
  }
  return { offset, change: { at: after, offset: laterOffset } };
}

export function offsetAt(zone: NightZone, time: number): number {
  return zone.change && time >= zone.change.at ? zone.change.offset : zone.offset;
}

/** What the wall clock showed at an instant, counted as if it showed UTC. */
export function wallAt(zone: NightZone, time: number): number {
  return time + offsetAt(zone, time) * MINUTE;
}

/** As `Date` does, reads a repeated or skipped wall time by the offset before the change. */
export function instantOf(zone: NightZone, wall: number): number {
  const byFirstOffset = wall - zone.offset * MINUTE;
  if (!zone.change || byFirstOffset < zone.change.at) return byFirstOffset;
  const byLaterOffset = wall - zone.change.offset * MINUTE;
  return byLaterOffset >= zone.change.at ? byLaterOffset : byFirstOffset;
}

/** Gives a named zone's offset at any instant. Throws on a name that the system does not know. */
export function offsetsOfZone(timeZone: string): (time: number) => number {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (time) => {
    const [month, day, year, hour, minute] = clock.format(time).match(/\d+/g)!.map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(time / MINUTE);
  };
}
