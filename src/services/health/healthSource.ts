import type { AlcoholEntry, CarbEntry, GlucoseReading, SleepSample, Workout } from '@/core/health';

export const HEALTH_TYPES = ['glucose', 'sleep', 'workouts', 'carbs', 'alcohol'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

export type HealthStoreName = 'appleHealth' | 'healthConnect';

/**
 * `locked`: the phone is locked. `unavailable`: this device has no usable health store.
 * `unsupported`: the store has no such type.
 */
export type HealthProblem = 'locked' | 'denied' | 'unavailable' | 'unsupported' | 'failed';

export type HealthRead<Item> = { status: 'ok'; items: Item[] } | { status: HealthProblem };

/** `asked`: the user has answered, but the store does not say how. */
export type HealthAccess = 'granted' | 'asked' | HealthProblem;

/** Read only. Times are epoch milliseconds, and a sample that overlaps the range is in it. */
export interface HealthSource {
  store: HealthStoreName;
  requestPermissions(
    types: readonly HealthType[],
  ): Promise<Partial<Record<HealthType, HealthAccess>>>;
  getGlucose(start: number, end: number): Promise<HealthRead<GlucoseReading>>;
  getSleepSamples(start: number, end: number): Promise<HealthRead<SleepSample>>;
  getWorkouts(start: number, end: number): Promise<HealthRead<Workout>>;
  getCarbs(start: number, end: number): Promise<HealthRead<CarbEntry>>;
  getAlcohol(start: number, end: number): Promise<HealthRead<AlcoholEntry>>;
  /** Opens the system settings, as near to the health permissions as the platform allows. */
  openSettings(): Promise<void>;
}

export function accessFor(
  types: readonly HealthType[],
  accessOf: (type: HealthType) => HealthAccess,
): Partial<Record<HealthType, HealthAccess>> {
  return Object.fromEntries(types.map((type) => [type, accessOf(type)]));
}
