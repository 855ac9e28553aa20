import { wallMidnight, type NightDate } from '../calendar/dates';
import { HOUR, type TimeSpan } from '../calendar/durations';
import { instantOf, type NightZone } from '../calendar/zone';
import type { SleepSample } from '../health';
import type { Trace } from './trace';

/** Where a night lies in time. */
export interface NightFrame {
  date: NightDate;
  zone: NightZone;
  /** When the phone was seen in that zone. */
  zoneSeenAt: number;
  /** Noon to noon. A sleep that starts here, the end left out, belongs to this night. */
  day: TimeSpan;
}

/** All that is stored of one night: enough to analyse it again with any hours. */
export interface NightRecord extends NightFrame {
  sleep: SleepSample[];
  traces: Trace[];
  fingerSticks: Trace[];
}

export const NOON = 12 * HOUR;

export function noonToNoon(date: NightDate, zone: NightZone): TimeSpan {
  const midnight = wallMidnight(date);
  return { start: instantOf(zone, midnight - NOON), end: instantOf(zone, midnight + NOON) };
}

export function startsIn(day: TimeSpan, session: TimeSpan): boolean {
  return session.start >= day.start && session.start < day.end;
}
