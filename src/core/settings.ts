import * as z from 'zod/mini';
import { CLOCK_TIME_PATTERN } from './calendar/clockTime';
import { DEFAULT_RISE_MGDL, HIGH_MGDL, LOW_MGDL, SETTING_BOUNDS_MGDL } from './clinical';
import { BUILT_IN_TAGS, type BuiltInTag } from './journal/journal';
import type { Thresholds } from './night/night';
import { hoursFault, type SleepSettings } from './night/sleepWindow';
import { GLUCOSE_UNITS, unitOfRegion, type GlucoseUnit } from './units';

export interface Settings extends Thresholds, SleepSettings {
  unit: GlucoseUnit;
  notificationsOn: boolean;
  /** Keeps figures off the lock screen. */
  discreetNotification: boolean;
  journalDefaultTags: BuiltInTag[];
  /** The weekday of a weekly injection; 0 is Sunday. */
  injectionDay: number | null;
}

export type SettingKey = keyof Settings;

export interface Stamped<Value> {
  value: Value;
  updatedAt: number;
}

/** The settings that the user has set. An untouched default is absent. */
export type Choices = { [Key in SettingKey]?: Stamped<Settings[Key]> };

const DEFAULTS: Omit<Settings, 'unit'> = {
  riseThreshold: DEFAULT_RISE_MGDL,
  hypoThreshold: LOW_MGDL,
  rangeLow: LOW_MGDL,
  rangeHigh: HIGH_MGDL,
  sleepSource: 'health',
  manualBed: '23:00',
  manualWake: '07:00',
  notificationsOn: false,
  discreetNotification: false,
  journalDefaultTags: [...BUILT_IN_TAGS],
  injectionDay: null,
};

export const clockTimeSchema = z.string().check(z.regex(CLOCK_TIME_PATTERN));

function choice<Value>(
  value: z.ZodMiniType<Value>,
): z.ZodMiniOptional<z.ZodMiniType<Stamped<Value>>> {
  return z.optional(z.object({ value, updatedAt: z.number() }));
}

function boundedMgdl(key: keyof Thresholds): z.ZodMiniType<number> {
  const { min, max } = SETTING_BOUNDS_MGDL[key];
  return z.int().check(z.gte(min), z.lte(max));
}

export const choicesSchema = z.object({
  riseThreshold: choice(boundedMgdl('riseThreshold')),
  hypoThreshold: choice(boundedMgdl('hypoThreshold')),
  rangeLow: choice(boundedMgdl('rangeLow')),
  rangeHigh: choice(boundedMgdl('rangeHigh')),
  sleepSource: choice(z.enum(['health', 'manual'])),
  manualBed: choice(clockTimeSchema),
  manualWake: choice(clockTimeSchema),
  unit: choice(z.enum(GLUCOSE_UNITS)),
  notificationsOn: choice(z.boolean()),
  discreetNotification: choice(z.boolean()),
  journalDefaultTags: choice(z.array(z.enum(BUILT_IN_TAGS))),
  injectionDay: choice(z.nullable(z.int().check(z.gte(0), z.lte(6)))),
}) satisfies z.ZodMiniType<Choices>;

export function resolveSettings(choices: Choices, region: string | null): Settings {
  const chosen = Object.entries(choices).map(([key, { value }]) => [key, value]);
  return { ...DEFAULTS, unit: unitOfRegion(region), ...Object.fromEntries(chosen) };
}

export function hasPossibleHours(choices: Choices): boolean {
  const { manualBed: bed, manualWake: wake } = resolveSettings(choices, null);
  return hoursFault({ bed, wake }) === null;
}

/** The choices after a change, or null when the change is impossible. */
export function choose(choices: Choices, change: Partial<Settings>, now: number): Choices | null {
  const stamped = Object.entries(change).map(([key, value]) => {
    // A change must outrank the value it replaces, even one stamped by a clock that runs ahead.
    const updatedAt = Math.max(now, (choices[key as SettingKey]?.updatedAt ?? 0) + 1);
    return [key, { value, updatedAt }];
  });
  const next: Choices = { ...choices, ...Object.fromEntries(stamped) };
  return choicesSchema.safeParse(next).success && hasPossibleHours(next) ? next : null;
}

/** The latest value of each setting wins; ours on a tie. */
export function mergeChoices(ours: Choices, theirs: Choices): Choices {
  const newer = Object.entries(theirs).filter(
    ([key, { updatedAt }]) => updatedAt > (ours[key as SettingKey]?.updatedAt ?? 0),
  );
  const merged: Choices = { ...ours, ...Object.fromEntries(newer) };
  if (hasPossibleHours(merged)) return merged;

  // One side's bedtime does not fit the other's wake time, so the later pair wins whole.
  const hoursStamp = ({ manualBed, manualWake }: Choices): number =>
    Math.max(manualBed?.updatedAt ?? 0, manualWake?.updatedAt ?? 0);
  const winner = hasPossibleHours(theirs) && hoursStamp(theirs) > hoursStamp(ours) ? theirs : ours;
  const { manualBed, manualWake } = resolveSettings(winner, null);
  const updatedAt = hoursStamp(merged);
  return {
    ...merged,
    manualBed: { value: manualBed, updatedAt },
    manualWake: { value: manualWake, updatedAt },
  };
}
