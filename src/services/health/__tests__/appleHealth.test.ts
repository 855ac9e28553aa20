import { appleHealth } from '../adapters/appleHealth';
import { HEALTH_TYPES } from '../healthSource';

let mockKit;

// As the library behaves: newest first, a required limit, the user's own unit, and errors as text.
jest.mock('@kingstinct/react-native-healthkit', () => {
  const query = async (type, { limit, ascending, unit, filter: { date } }) => {
    const code = mockKit.errors.shift();
    if (code) throw new Error(`Error Domain=com.apple.healthkit Code=${code} "Failed"`);
    return (mockKit.samples[type.replace(/^HK\w*?TypeIdentifier/, '') || 'Workout'] ?? [])
      .filter((sample) => sample.endDate >= date.startDate && sample.startDate < date.endDate)
      .sort((a, b) => (a.startDate - b.startDate) * (ascending ? 1 : -1))
      .slice(0, limit === 0 ? undefined : limit)
      .map((sample) => ({ ...sample, quantity: sample.amounts?.[unit ?? 'preferred'] }));
  };
  return {
    AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
    CategoryValueSleepAnalysis: { inBed: 0, awake: 2, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
    isHealthDataAvailable: () => mockKit.available,
    getRequestStatusForAuthorization: async () => (mockKit.request ? 2 : 1),
    requestAuthorization: async (request) => Boolean((mockKit.request = request)),
    queryQuantitySamples: query,
    queryCategorySamples: query,
    queryWorkoutSamples: (options) => query('HKWorkoutTypeIdentifier', options),
  };
});

beforeEach(() => (mockKit = { available: true, request: {}, errors: [], samples: {} }));

const sample = (start, rest, name = 'Dexcom G7') => ({
  startDate: new Date(start),
  endDate: new Date(start),
  sourceRevision: { source: { name } },
  ...rest,
});
const amounts = { 'mg/dL': 108, preferred: 6 };

test('asks to read five types and to write none', async () => {
  expect((await appleHealth.requestPermissions(HEALTH_TYPES)).glucose).toBe('asked');
  expect(Object.keys(mockKit.request)).toEqual(['toRead']);
  expect(new Set(mockKit.request.toRead).size).toBe(5);
});

test('reads every sample, in mg/dL', async () => {
  mockKit.samples.BloodGlucose = Array.from({ length: 2500 }, (_, index) =>
    sample(index, { amounts }),
  );
  const { items } = await appleHealth.getGlucose(0, 9000);
  expect(items).toHaveLength(2500);
  expect(items[0]).toEqual({
    timestamp: 0,
    mgdl: 108,
    sourceName: 'Dexcom G7',
    fingerStick: false,
  });
});

test('tells finger-sticks from sensor readings', async () => {
  mockKit.samples.BloodGlucose = [
    sample(1, { amounts, metadata: { HKWasUserEntered: true } }, 'Health'),
    sample(2, { amounts }, 'CONTOUR DIABETES'),
    sample(3, { amounts }, 'Accu-Chek SmartGuide'),
  ];
  expect((await appleHealth.getGlucose(0, 9)).items.map((each) => each.fingerStick)).toEqual([
    true,
    true,
    false,
  ]);
});

test('maps sleep stages, and the zone slept in', async () => {
  const zones = ['Asia/Kolkata', 'UTC', 'No/Where'];
  mockKit.samples.SleepAnalysis = [0, 1, 2, 3, 4, 5].map((value) =>
    sample(value, { value, metadata: { HKTimeZone: zones[value] } }),
  );
  const { items } = await appleHealth.getSleepSamples(0, 9);
  expect(items.map(({ stage }) => stage)).toEqual([
    'inBed',
    'asleep',
    'awake',
    'core',
    'deep',
    'rem',
  ]);
  expect(items.slice(0, 3).map(({ utcOffset }) => utcOffset)).toEqual([330, undefined, undefined]);
});

test('reads workouts, carbohydrates and drinks', async () => {
  mockKit.samples = {
    Workout: [sample(1, { endDate: new Date(5) })],
    DietaryCarbohydrates: [sample(2, { amounts: { g: 57, preferred: 2 } })],
    NumberOfAlcoholicBeverages: [sample(3, { amounts: { count: 2 } })],
  };
  expect((await appleHealth.getWorkouts(2, 9)).items).toEqual([{ start: 1, end: 5 }]);
  expect((await appleHealth.getCarbs(0, 9)).items).toEqual([{ time: 2, grams: 57 }]);
  expect((await appleHealth.getAlcohol(0, 9)).items).toEqual([{ time: 3, drinks: 2 }]);
});

test.each([
  [{ available: false }, 'unavailable'],
  [{ request: null }, 'denied'],
  [{ errors: [6, 6] }, 'locked'],
  [{ errors: [6] }, 'ok'],
  [{ errors: [5] }, 'denied'],
  [{ errors: [100] }, 'failed'],
])('%j is %s', async (state, status) => {
  Object.assign(mockKit, state);
  expect((await appleHealth.getGlucose(0, 9)).status).toBe(status);
});
