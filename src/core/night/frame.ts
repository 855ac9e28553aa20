import { wallMidnight, type NightDate } from '../calendar/dates';
import { HOUR } from '../calendar/durations';
import { instantOf, offsetAt, phoneZone, type NightZone } from '../calendar/zone';
import type { SleepSample } from '../health';
import { noonToNoon, type NightFrame } from './record';

const MIDDLE_OF_NIGHT = 3 * HOUR;

/** The stored nights on either side. */
export interface Neighbours {
  before?: NightFrame;
  after?: NightFrame;
}

/** A day meets its neighbours' days, so that travel gives no sleep to two nights or to none. */
function frameIn(zone: NightZone, date: NightDate, now: number, around: Neighbours): NightFrame {
  const own = noonToNoon(date, zone);
  const day = {
    start: around.before?.day.end ?? own.start,
    end: around.after?.day.start ?? own.end,
  };
  return { date, zone, zoneSeenAt: now, day };
}

/**
 * A night takes the zone that the phone was seen in nearest to it. Once it has been seen from the
 * morning after, every later sighting is further off, so travel never moves it.
 */
export function frameNight(
  date: NightDate,
  stored: NightFrame | undefined,
  now: number,
  around: Neighbours,
): NightFrame {
  if (stored) {
    const middle = instantOf(stored.zone, wallMidnight(date) + MIDDLE_OF_NIGHT);
    const seenAfterwards = stored.zoneSeenAt >= middle;
    if (seenAfterwards || Math.abs(now - middle) >= middle - stored.zoneSeenAt) return stored;
  }
  return frameIn(phoneZone(date), date, now, around);
}

/** The tracker was there, so the offset that it recorded outranks the phone's. */
export function frameWhereSlept(
  frame: NightFrame,
  sample: SleepSample,
  now: number,
  around: Neighbours,
): NightFrame {
  const { utcOffset } = sample;
  const phoneOffsets = [offsetAt(frame.zone, frame.day.start), offsetAt(frame.zone, frame.day.end)];
  if (utcOffset === undefined || phoneOffsets.includes(utcOffset)) return frame;
  return frameIn({ offset: utcOffset }, frame.date, now, around);
}
