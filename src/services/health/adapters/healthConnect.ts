import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { DAY, HOUR, type TimeSpan } from '@/core/calendar/durations';
import { openDatabase } from '@/db/database';
import { firstGrantKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import type { KeyValueStore } from '../../storage/keyValueStore';
import {
  accessFor,
  type HealthProblem,
  type HealthRead,
  type HealthSource,
  type HealthType,
} from '../healthSource';
import { spanOf, toReading, toSleepSamples } from './healthConnectRecords';

const RECORD_TYPES = {
  glucose: 'BloodGlucose',
  sleep: 'SleepSession',
  workouts: 'ExerciseSession',
  carbs: 'Nutrition',
  alcohol: null,
} as const satisfies Record<HealthType, RecordType | null>;

const PAGE_SIZE = 1000;
/** A read that starts more than 30 days before the first grant fails. */
const HISTORY = 30 * DAY - HOUR;

const PROBLEMS: Record<string, HealthProblem> = {
  PERMISSION_ERROR: 'denied',
  SERVICE_UNAVAILABLE: 'unavailable',
  SDK_VERSION_ERROR: 'unavailable',
};

function problemOf(error: unknown): HealthProblem {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return /quota/i.test(message) ? 'failed' : (PROBLEMS[code] ?? 'failed');
}

/** Every process must do this before any other call, a background one too. */
export async function openHealthConnect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function everyPage<Type extends RecordType>(
  type: Type,
  { start, end }: TimeSpan,
): Promise<RecordResult<Type>[]> {
  if (start >= end) return [];
  const [startTime, endTime] = [start, end].map((time) => new Date(time).toISOString());
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, {
      timeRangeFilter: { operator: 'between', startTime, endTime },
      pageSize: PAGE_SIZE,
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export function healthConnect(storage: KeyValueStore): HealthSource {
  const db = openDatabase(storage, () => undefined);

  async function firstGrant(): Promise<number> {
    const time = (await db.readOne(firstGrantKind)) ?? Date.now();
    // A full disk must not stop the read.
    await db.commit([put(firstGrantKind, ONLY, time)]).catch(() => undefined);
    return time;
  }

  function reader<Type extends RecordType, Item>(
    recordType: Type,
    toItems: (record: RecordResult<Type>) => Item | Item[],
    endOf: (item: Item) => number,
  ): (start: number, end: number) => Promise<HealthRead<Item>> {
    // An interval matches by its start, so one that began the day before is asked for too.
    const lead = recordType === 'BloodGlucose' ? 0 : DAY;
    return async (start, end) => {
      try {
        if (!(await openHealthConnect())) return { status: 'unavailable' };
        const granted = await getGrantedPermissions();
        if (!granted.some((each) => each.recordType === recordType)) return { status: 'denied' };
        const earliest = (await firstGrant()) - HISTORY;
        const records = await everyPage(recordType, {
          start: Math.max(start - lead, earliest),
          end,
        });
        return {
          status: 'ok',
          items: records.flatMap(toItems).filter((item) => endOf(item) >= start),
        };
      } catch (error) {
        return { status: problemOf(error) };
      }
    };
  }

  return {
    store: 'healthConnect',

    async requestPermissions(types) {
      try {
        if (!(await openHealthConnect())) return accessFor(types, () => 'unavailable');
        const wanted = types.flatMap((type) => RECORD_TYPES[type] ?? []);
        const granted = await requestPermission(
          wanted.map((recordType) => ({ accessType: 'read', recordType })),
        );
        if (granted.length > 0) await firstGrant();
        return accessFor(types, (type) => {
          if (!RECORD_TYPES[type]) return 'unsupported';
          return granted.some((each) => each.recordType === RECORD_TYPES[type])
            ? 'granted'
            : 'denied';
        });
      } catch (error) {
        return accessFor(types, () => problemOf(error));
      }
    },

    getGlucose: reader(RECORD_TYPES.glucose, toReading, (reading) => reading.timestamp),
    getSleepSamples: reader(RECORD_TYPES.sleep, toSleepSamples, (sample) => sample.end),
    getWorkouts: reader(RECORD_TYPES.workouts, spanOf, (workout) => workout.end),
    getCarbs: reader(
      RECORD_TYPES.carbs,
      (meal) => ({ time: Date.parse(meal.startTime), grams: meal.totalCarbohydrate?.inGrams ?? 0 }),
      (entry) => entry.time,
    ),
    getAlcohol: async () => ({ status: 'unsupported' }),
    openSettings: async () => openHealthConnectSettings(),
  };
}
