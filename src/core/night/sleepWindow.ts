import { greatest } from 'd3-array';
import { clockDistance, sinceMidnight, type ClockTime } from '../calendar/clockTime';
import { wallMidnight } from '../calendar/dates';
import { DAY, HOUR, lengthOf } from '../calendar/durations';
import { instantOf } from '../calendar/zone';
import { LONGEST_CHOSEN_SLEEP, SHORTEST_SLEEP } from '../clinical';
import { NOON, startsIn, type NightFrame } from './record';
import type { SleepSession } from './sleepSessions';

export interface SleepHours {
  bed: ClockTime;
  wake: ClockTime;
}

/** One night's own bed and wake times. `hours` is null once the user has undone them. */
export interface Correction {
  hours: SleepHours | null;
  updatedAt: number;
}

export interface SleepSettings {
  sleepSource: 'health' | 'manual';
  manualBed: ClockTime;
  manualWake: ClockTime;
}

/** `fixed` is manual mode; `usual` is the same hours standing in for sleep that was not tracked. */
export type WindowBasis = 'correction' | 'fixed' | 'tracked' | 'usual';

export interface SleepWindow extends SleepSession {
  basis: WindowBasis;
}

export function hoursFault({ bed, wake }: SleepHours): 'tooShort' | 'tooLong' | null {
  const length = clockDistance(bed, wake);
  if (length < SHORTEST_SLEEP) return 'tooShort';
  return length > LONGEST_CHOSEN_SLEEP ? 'tooLong' : null;
}

export function windowOfHours(
  frame: Pick<NightFrame, 'date' | 'zone'>,
  hours: SleepHours,
  basis: WindowBasis,
): SleepWindow {
  const bed = sinceMidnight(hours.bed);
  const wallBed = wallMidnight(frame.date) + bed - (bed >= NOON ? DAY : 0);
  const start = instantOf(frame.zone, wallBed);
  const end = instantOf(frame.zone, wallBed + clockDistance(hours.bed, hours.wake));
  return { start, end, source: 'manual', hours: (end - start) / HOUR, basis };
}

function trackedWindow(frame: NightFrame, sessions: readonly SleepSession[]): SleepWindow | null {
  const candidates = sessions.filter(
    (session) => startsIn(frame.day, session) && lengthOf(session) >= SHORTEST_SLEEP,
  );
  const longest = (source: SleepSession['source']): SleepSession | undefined =>
    greatest(
      candidates.filter((session) => session.source === source),
      lengthOf,
    );
  const staged = longest('stages');
  const inBed = longest('inBed');
  const chosen = staged && (!inBed || lengthOf(staged) >= lengthOf(inBed) / 2) ? staged : inBed;
  if (!chosen) return null;
  const { start, end, source, hours } = chosen;
  return { start, end, source, hours, basis: 'tracked' };
}

export function chooseWindow(
  frame: NightFrame,
  sessions: readonly SleepSession[],
  settings: SleepSettings,
  correctedHours: SleepHours | null,
): SleepWindow {
  if (correctedHours) return windowOfHours(frame, correctedHours, 'correction');
  const usualHours = { bed: settings.manualBed, wake: settings.manualWake };
  if (settings.sleepSource === 'manual') return windowOfHours(frame, usualHours, 'fixed');
  return trackedWindow(frame, sessions) ?? windowOfHours(frame, usualHours, 'usual');
}
