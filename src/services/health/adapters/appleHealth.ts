import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  type QueryOptionsWithSortOrder,
  type ObjectTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { openSettings } from 'expo-linking';
import { offsetsOfZone } from '@/core/calendar/zone';
import type { GlucoseReading, SleepSample, SleepStage } from '@/core/health';
import {
  accessFor,
  HEALTH_TYPES,
  type HealthProblem,
  type HealthRead,
  type HealthSource,
  type HealthType,
} from '../healthSource';
import { isMeterApp } from './meterApps';

export const HEALTHKIT_TYPES = {
  glucose: 'HKQuantityTypeIdentifierBloodGlucose',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  workouts: 'HKWorkoutTypeIdentifier',
  carbs: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  alcohol: 'HKQuantityTypeIdentifierNumberOfAlcoholicBeverages',
} as const satisfies Record<HealthType, ObjectTypeIdentifier>;

const STAGES: Record<number, SleepStage> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'core',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

/** The store stays shut for a moment after the phone is unlocked. */
const UNLOCK_PAUSE_MS = 500;

/** The library gives HealthKit's error as text only. */
function problemOf(error: unknown): HealthProblem {
  const code = Number(/com\.apple\.healthkit Code=(\d+)/.exec(String(error))?.[1]);
  const problems: Record<number, HealthProblem> = {
    1: 'unavailable',
    2: 'unavailable',
    4: 'denied',
    5: 'denied',
    6: 'locked',
  };
  return problems[code] ?? 'failed';
}

async function wasAsked(types: readonly HealthType[]): Promise<boolean> {
  const status = await getRequestStatusForAuthorization({
    toRead: types.map((type) => HEALTHKIT_TYPES[type]),
  });
  if (status === AuthorizationRequestStatus.unknown) throw new Error('HealthKit gave no status');
  return status === AuthorizationRequestStatus.unnecessary;
}

function reader<Item>(
  type: HealthType,
  query: (options: QueryOptionsWithSortOrder) => Promise<Item[]>,
): (start: number, end: number) => Promise<HealthRead<Item>> {
  async function attempt(start: number, end: number): Promise<HealthRead<Item>> {
    try {
      if (!isHealthDataAvailable()) return { status: 'unavailable' };
      if (!(await wasAsked([type]))) return { status: 'denied' };
      const date = { startDate: new Date(start), endDate: new Date(end) };
      return { status: 'ok', items: await query({ limit: 0, ascending: true, filter: { date } }) };
    } catch (error) {
      return { status: problemOf(error) };
    }
  }
  return async (start, end) => {
    const first = await attempt(start, end);
    if (first.status !== 'locked') return first;
    await new Promise((resolve) => setTimeout(resolve, UNLOCK_PAUSE_MS));
    return attempt(start, end);
  };
}

async function queryGlucose(options: QueryOptionsWithSortOrder): Promise<GlucoseReading[]> {
  const samples = await queryQuantitySamples(HEALTHKIT_TYPES.glucose, {
    ...options,
    unit: 'mg/dL',
  });
  return samples.map(({ startDate, quantity, sourceRevision, device, metadata }) => {
    const { name } = sourceRevision.source;
    const byHand = Boolean(metadata?.HKWasUserEntered);
    const fingerStick = byHand || isMeterApp(`${name} ${device?.name ?? ''}`);
    return { timestamp: startDate.getTime(), mgdl: quantity, sourceName: name, fingerStick };
  });
}

async function querySleep(options: QueryOptionsWithSortOrder): Promise<SleepSample[]> {
  const zones = new Map<string, (time: number) => number>();
  function offsetIn(zone: string, time: number): number | undefined {
    try {
      if (!zones.has(zone)) zones.set(zone, offsetsOfZone(zone));
      return zones.get(zone)!(time);
    } catch {
      return undefined;
    }
  }
  const samples = await queryCategorySamples(HEALTHKIT_TYPES.sleep, options);
  return samples.map(({ startDate, endDate, value, metadata }) => {
    const [start, zone] = [startDate.getTime(), metadata?.HKTimeZone];
    // A place, not a bare "UTC": some trackers write that wherever they are.
    const utcOffset =
      zone?.includes('/') && !zone.startsWith('Etc') ? offsetIn(zone, start) : undefined;
    return { start, end: endDate.getTime(), stage: STAGES[value] ?? 'asleep', utcOffset };
  });
}

export const appleHealth: HealthSource = {
  store: 'appleHealth',

  async requestPermissions(types) {
    if (!isHealthDataAvailable()) return accessFor(types, () => 'unavailable');
    const toRead = types.map((type) => HEALTHKIT_TYPES[type]);
    const access = await requestAuthorization({ toRead }).then(() => 'asked' as const, problemOf);
    return accessFor(types, () => access);
  },

  getGlucose: reader('glucose', queryGlucose),
  getSleepSamples: reader('sleep', querySleep),

  getWorkouts: reader('workouts', async ({ limit, ascending, filter }) => {
    const workouts = await queryWorkoutSamples({
      limit,
      ascending,
      filter: { date: filter?.date },
    });
    return workouts.map((each) => ({
      start: each.startDate.getTime(),
      end: each.endDate.getTime(),
    }));
  }),

  getCarbs: reader('carbs', async (options) => {
    const samples = await queryQuantitySamples(HEALTHKIT_TYPES.carbs, { ...options, unit: 'g' });
    return samples.map((each) => ({ time: each.startDate.getTime(), grams: each.quantity }));
  }),

  getAlcohol: reader('alcohol', async (options) => {
    const samples = await queryQuantitySamples(HEALTHKIT_TYPES.alcohol, {
      ...options,
      unit: 'count',
    });
    return samples.map((each) => ({ time: each.startDate.getTime(), drinks: each.quantity }));
  }),

  async openSettings() {
    // Settings lists the app only after it has asked once.
    if (await wasAsked(['glucose']).catch(() => true)) return openSettings();
    await appleHealth.requestPermissions(HEALTH_TYPES);
  },
};
