import { memoryStorage } from '../../../../dev/standIns/storage';
import { healthConnect } from '../adapters/healthConnect';
import { HEALTH_TYPES } from '../healthSource';

let mockStore;

// As the library behaves: pages of 1,000, matching by start time, and 30 days of history.
jest.mock('react-native-health-connect', () => {
  const fail = (code, message = code) =>
    Promise.reject(Object.assign(new Error(message), { code }));
  const granted = () => mockStore.granted.map((recordType) => ({ accessType: 'read', recordType }));
  return {
    ...jest.requireActual('react-native-health-connect'),
    getSdkStatus: async () => mockStore.sdk,
    initialize: async () => (mockStore.open = true),
    getGrantedPermissions: async () =>
      mockStore.open ? granted() : fail('CLIENT_NOT_INITIALIZED'),
    requestPermission: async (asked) => (mockStore.asked = asked) && granted(),
    async readRecords(type, { timeRangeFilter: { startTime, endTime }, pageToken = 0 }) {
      if (mockStore.error) return fail(...mockStore.error);
      if (Date.parse(startTime) < Date.now() - 30 * 86_400_000) return fail('PERMISSION_ERROR');
      const all = (mockStore.records[type] ?? []).filter((record) => {
        const start = record.time ?? record.startTime;
        return start >= startTime && start < endTime;
      });
      const next = Number(pageToken) + 1000;
      return {
        records: all.slice(Number(pageToken), next),
        pageToken: next < all.length ? String(next) : '',
      };
    },
  };
});

const NOW = Date.now();
const ago = (minutes) => NOW - minutes * 60_000;
const iso = (minutes) => new Date(ago(minutes)).toISOString();
const span = (from, to, rest) => ({ startTime: iso(from), endTime: iso(to), ...rest });
const reading = (minutes, specimenSource = 1, metadata = { dataOrigin: 'com.dexcom.stelo' }) => ({
  time: iso(minutes),
  level: { inMilligramsPerDeciliter: 108, inMillimolesPerLiter: 6 },
  specimenSource,
  metadata,
});

let source;
beforeEach(() => {
  mockStore = {
    sdk: 3,
    records: {},
    granted: ['BloodGlucose', 'SleepSession', 'ExerciseSession', 'Nutrition'],
  };
  source = healthConnect(memoryStorage());
});

test('asks only to read, and reports each type', async () => {
  mockStore.granted = ['BloodGlucose'];
  expect(await source.requestPermissions(HEALTH_TYPES)).toMatchObject({
    glucose: 'granted',
    sleep: 'denied',
    alcohol: 'unsupported',
  });
  expect(mockStore.asked.map(({ accessType }) => accessType)).toEqual(Array(4).fill('read'));
  expect(await source.getAlcohol(0, NOW)).toEqual({ status: 'unsupported' });
});

test('reads every page, and starts no earlier than the store allows', async () => {
  mockStore.records.BloodGlucose = Array.from({ length: 2500 }, (_, index) =>
    reading(2500 - index),
  );
  const { items } = await source.getGlucose(0, NOW);
  expect(items).toHaveLength(2500);
  expect(items.at(-1)).toEqual({
    timestamp: ago(1),
    mgdl: 108,
    sourceName: 'Stelo',
    fingerStick: false,
  });
});

test('tells finger-sticks from sensor readings', async () => {
  mockStore.records.BloodGlucose = [
    reading(4, 2),
    reading(3, 1, { recordingMethod: 3 }),
    reading(2, 0, { dataOrigin: 'com.lifescan.reveal' }),
    reading(1, 0),
  ];
  expect((await source.getGlucose(0, NOW)).items.map((each) => each.fingerStick)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('finds a sleep that began before the range, and takes one without stages as time in bed', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => span(90 - stage, 89 - stage, { stage }));
  mockStore.records.SleepSession = [
    span(900, 400, { stages: [], startZoneOffset: { totalSeconds: 3600 } }),
    span(90, 80, { stages }),
  ];
  const { items } = await source.getSleepSamples(ago(500), NOW);
  expect(items[0]).toEqual({ start: ago(900), end: ago(400), stage: 'inBed', utcOffset: 60 });
  expect(items.slice(1).map(({ stage }) => stage)).toEqual([
    'awake',
    'asleep',
    'awake',
    'core',
    'deep',
    'rem',
    'awake',
  ]);
});

test('reads workouts and carbohydrates', async () => {
  mockStore.records = {
    ExerciseSession: [span(900, 850), span(60, 15)],
    Nutrition: [span(30, 20, { totalCarbohydrate: { inGrams: 70 } })],
  };
  expect((await source.getWorkouts(ago(100), NOW)).items).toEqual([
    { start: ago(60), end: ago(15) },
  ]);
  expect((await source.getCarbs(ago(100), NOW)).items).toEqual([{ time: ago(30), grams: 70 }]);
});

test.each([
  [{ sdk: 2 }, 'unavailable'],
  [{ granted: [] }, 'denied'],
  [{ error: ['PERMISSION_ERROR'] }, 'denied'],
  [{ error: ['SERVICE_UNAVAILABLE', 'API call quota exceeded'] }, 'failed'],
  [{ error: ['IO_EXCEPTION'] }, 'failed'],
])('%j is %s', async (state, status) => {
  Object.assign(mockStore, state);
  expect(await source.getGlucose(0, NOW)).toEqual({ status });
});
