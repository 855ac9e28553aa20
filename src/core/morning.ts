import { phoneDate, type NightDate } from './calendar/dates';
import { HOUR, MINUTE } from './calendar/durations';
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

/** Someone whose recent nights all lacked sleep has no tracker to wait for. */
function awaitsSleep(night: NightAnalysis, { nights, maySeeSleep }: MorningInput): boolean {
  const earlier = nights.filter((each) => each.nightDate < night.nightDate).slice(-RECENT_NIGHTS);
  const hasNoTracker =
    earlier.length === RECENT_NIGHTS && earlier.every((each) => each.windowBasis === 'usual');
  return night.windowBasis === 'usual' && maySeeSleep && !hasNoTracker;
}

function isDue(night: AnalyzableNight, input: MorningInput): boolean {
  const { settings, now } = input;
  const usualHours = { bed: settings.manualBed, wake: settings.manualWake };
  const usual = windowOfHours({ date: night.nightDate, zone: night.zone }, usualHours, 'usual');
  return (
    night.nightDate > (input.announced ?? '') &&
    phoneDate(night.windowEnd) === phoneDate(now) &&
    readingsReachWaking(night) &&
    now >= usual.end - BEFORE_USUAL_WAKING &&
    now >= night.windowEnd + (awaitsSleep(night, input) ? WAIT_FOR_SLEEP : AFTER_WAKING)
  );
}

export function nightToAnnounce(input: MorningInput): AnalyzableNight | undefined {
  // The newest may be an afternoon's sleep, which belongs to the night to come.
  return input.nights
    .slice(-2)
    .filter(isAnalyzable)
    .findLast((night) => isDue(night, input));
}
