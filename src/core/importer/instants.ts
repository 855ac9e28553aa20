import { dateOfWall } from '../calendar/dates';
import { DAY, MINUTE, type TimeSpan } from '../calendar/durations';
import { instantOf, phoneZone, type NightZone } from '../calendar/zone';
import { wallOfDay, type DateOrder } from './dateOrder';
import { noteSkip, type Skipped } from './problems';
import { untangleRepeatedHour } from './repeatedHour';
import type { Entry } from './rows';
import type { WrittenDay } from './stamps';

/** Gives each entry its instant, in the phone's zone unless it has an offset, and leaves out the impossible. */
export function placeInTime(
  entries: readonly Entry[],
  order: DateOrder,
  now: number,
  skipped: Skipped,
): Entry[] {
  const repeatedHours = new Map<number, { hour: TimeSpan; nearby: Entry[] }>();
  let day: WrittenDay | undefined;
  let midnight = NaN;
  let zone: NightZone = { offset: 0 };
  let nearby: Entry[] | undefined;

  function turnTo(next: WrittenDay): void {
    day = next;
    midnight = wallOfDay(next, order);
    nearby = undefined;
    if (Number.isNaN(midnight)) return;
    zone = phoneZone(dateOfWall(midnight));
    const { offset, change } = zone;
    if (!change || change.offset > offset) return;
    const hour = { start: change.at - (offset - change.offset) * MINUTE, end: change.at };
    if (!repeatedHours.has(change.at)) repeatedHours.set(change.at, { hour, nearby: [] });
    nearby = repeatedHours.get(change.at)!.nearby;
  }

  const placed = entries.filter((entry) => {
    const { stamp, row } = entry;
    if (stamp.day !== day) turnTo(stamp.day);
    const wall = midnight + stamp.sinceMidnight;
    entry.timestamp = stamp.offset === null ? instantOf(zone, wall) : wall - stamp.offset * MINUTE;
    if (Number.isNaN(wall)) return noteSkip(skipped, 'badDate', row, stamp.day.text);
    if (entry.timestamp > now + DAY) return noteSkip(skipped, 'future', row, stamp.day.text);
    nearby?.push(entry);
    return true;
  });
  for (const each of repeatedHours.values()) untangleRepeatedHour(each.nearby, each.hour);
  return placed;
}
