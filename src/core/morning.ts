import { daysBetween, phoneDate, type NightDate } from './calendar/dates';
import { DAY, HOUR, MINUTE } from './calendar/durations';
import {
  isAnalyzable,
  readingsReachWaking,
  type AnalyzableNight,
  type NightAnalysis,
} from './night/night';
import { windowOfHours, type SleepSettings } from './night/sleepWindow';

const AFTER_WAKING = 30 * MINUTE;
const BEFORE_USUAL_WAKING = HOUR;
const WAIT_FOR_SLEEP = 2 * HOUR;
const UNUSUALLY_EARLY = 2.5 * HOUR;
const RECENT_NIGHTS = 7;

export interface MorningInput {
  /** Oldest first. */
  nights: readonly NightAnalysis[];
  settings: SleepSettings;
  /** The latest night announced so far. */
  announced: NightDate | undefined;
  maySeeSleep: boolean;
  now: number;
}

/** Whether the tracker is likely to bring this night's sleep, or the rest of it, later. */
function awaitsSleep(night: NightAnalysis, usualWake: number, input: MorningInput): boolean {
  const recent = input.nights
    .filter((each) => each.nightDate < night.nightDate)
    .slice(-RECENT_NIGHTS);
  if (night.windowBasis === 'usual') {
    const hasNoTracker =
      recent.length === RECENT_NIGHTS && recent.every((each) => each.windowBasis === 'usual');
    return input.maySeeSleep && !hasNoTracker;
  }
  // A sleep that ends hours early may be only the part that synced when the user stirred.
  const wokeAsEarly = (other: NightAnalysis): boolean =>
    other.windowEnd + daysBetween(other.nightDate, night.nightDate) * DAY <= night.windowEnd + HOUR;
  const isEarlyRiser = recent.filter(wokeAsEarly).length > recent.length / 2;
  return (
    night.windowBasis === 'tracked' &&
    usualWake - night.windowEnd > UNUSUALLY_EARLY &&
    !isEarlyRiser
  );
}

function isDue(night: AnalyzableNight, input: MorningInput): boolean {
  const { settings, now } = input;
  const usualHours = { bed: settings.manualBed, wake: settings.manualWake };
  const usualWake = windowOfHours(
    { date: night.nightDate, zone: night.zone },
    usualHours,
    'usual',
  ).end;
  return (
    night.nightDate > (input.announced ?? '') &&
    phoneDate(night.windowEnd) === phoneDate(now) &&
    readingsReachWaking(night) &&
    now >= night.windowEnd + AFTER_WAKING &&
    now >=
      usualWake + (awaitsSleep(night, usualWake, input) ? WAIT_FOR_SLEEP : -BEFORE_USUAL_WAKING)
  );
}

export function nightToAnnounce(input: MorningInput): AnalyzableNight | undefined {
  // The newest may be an afternoon's sleep, which belongs to the night to come.
  return input.nights
    .slice(-2)
    .filter(isAnalyzable)
    .findLast((night) => isDue(night, input));
}
