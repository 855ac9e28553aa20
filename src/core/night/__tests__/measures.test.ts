import { at, contentsFor, nightFrom } from '../../../../dev/__tests__/fixtures';
import { rising } from '../../../../dev/scenarios/plainNight';

const FLAT = {
  curve: [
    [-2, 100],
    [9, 100],
  ],
};

function withExtra(plan, ...extra) {
  const contents = contentsFor([plan]);
  contents.glucose.push(
    ...extra.map(([hour, mgdl, fingerStick]) => ({
      timestamp: at(hour),
      mgdl,
      fingerStick,
      sourceName: 'Other',
    })),
  );
  return nightFrom(plan, { health: { contents } });
}

test('measures a plain night', async () => {
  expect(
    await nightFrom({
      curve: [
        [-1, 191],
        [3, 95],
        [7, 143],
      ],
    }),
  ).toMatchObject({
    readingCount: 97,
    coveragePct: 100,
    nadirMgdl: 95,
    nadirTime: at(3),
    peakMgdl: 191,
    peakTime: at(-1),
    wakingMgdl: 143,
    riseMgdl: 48,
    abovePct: 600 / 97,
    belowPct: 0,
    tirPct: 9100 / 97,
    low: null,
  });
});

test.each([
  [95, 131, 'dawn'],
  [70, 100, 'dawn'],
  [69, 99, 'somogyi'],
  [69.5, 99.5, 'dawn'],
  [100, 129, 'none'],
  [50, 60, 'none'],
])('a nadir of %d and waking at %d is %s', async (nadir, waking, classification) => {
  expect((await nightFrom(rising(nadir, waking))).classification).toBe(classification);
});

test('leaves the last 30 minutes out of the nadir, keeps a fall’s sign, and still reports the low', async () => {
  const night = await nightFrom({
    curve: [
      [-1, 100],
      [6.5, 100],
      [7, 58],
    ],
  });
  expect(night).toMatchObject({
    nadirMgdl: 100,
    nadirTime: at(-1),
    riseMgdl: -42,
    low: { mgdl: 58 },
  });
});

test('drops error codes, and keeps the lowest of a doubled reading', async () => {
  const night = await withExtra(FLAT, [1.01, 14], [2.01, 1001], [3, 15], [4, 300], [5.01, NaN]);
  expect(night).toMatchObject({ nadirMgdl: 15, peakMgdl: 100, readingCount: 97 });
});

test('a finger-stick enters no figure, but a low one is reported', async () => {
  const night = await withExtra(FLAT, [3, 52, true]);
  expect(night).toMatchObject({
    nadirMgdl: 100,
    low: null,
    lowFingerStick: { mgdl: 52, time: at(3) },
  });
});

test.each([
  ['a 15-minute sensor', { stepMinutes: 15 }, 100, null],
  ['every other reading lost', { stepMinutes: 10 }, (49 * 5) / 4.8, 'coverage'],
  ['a 50-minute gap', { gap: [2, 2 + 50 / 60] }, 440 / 4.8, null],
  ['a 55-minute gap', { gap: [2, 2 + 55 / 60] }, 435 / 4.8, 'gap'],
  ['a gap at the window’s edge', { gap: [-2, 0] }, 425 / 4.8, 'gap'],
  ['nothing near waking', { gap: [6 + 40 / 60, 7 + 20 / 60] }, 465 / 4.8, 'noWaking'],
  ['a reading 15 minutes after waking', { gap: [6 + 40 / 60, 7.25] }, 465 / 4.8, null],
])('coverage with %s', async (_, plan, coveragePct, reason) => {
  const night = await nightFrom({ ...FLAT, ...plan });
  expect(night.coveragePct).toBeCloseTo(coveragePct);
  expect(night.reason).toBe(reason);
  expect(night.classification).toBe(reason ? 'insufficient' : 'none');
});

test.each([
  [10.9, 'waiting'],
  [11, 'gap'],
])('at hour %d, readings that stop at 05:00 mean %s', async (hour, reason) => {
  expect(
    (
      await nightFrom(
        {
          curve: [
            [-1, 100],
            [5, 100],
          ],
        },
        { now: at(hour) },
      )
    ).reason,
  ).toBe(reason);
});

describe('lows', () => {
  test('counts the minutes, and marks very low and brief dips', async () => {
    expect((await withExtra(FLAT, [3, 53], [3 + 5 / 60, 60])).low).toEqual({
      mgdl: 53,
      time: at(3),
      underMgdl: 70,
      minutes: 10,
      veryLow: true,
      brief: true,
    });
    const longer = await withExtra(FLAT, [3, 54], [3 + 5 / 60, 60], [3 + 10 / 60, 69]);
    expect(longer.low).toMatchObject({ minutes: 15, veryLow: false, brief: false });
  });

  test.each([[[3, 3.75]], [[2.25, 3]]])(
    'a dip beside the gap %j is not called brief',
    async (gap) => {
      expect((await withExtra({ ...FLAT, gap }, [3, 60])).low.brief).toBe(false);
    },
  );

  test('a lower hypo threshold changes the label but hides no low; a higher one finds more', async () => {
    const lowered = await nightFrom(rising(62, 120), { settings: { hypoThreshold: 55 } });
    expect(lowered).toMatchObject({ classification: 'dawn', low: { mgdl: 62 } });
    const raised = await nightFrom(rising(75, 120), { settings: { hypoThreshold: 80 } });
    expect(raised).toMatchObject({ classification: 'somogyi', low: { underMgdl: 80 } });
  });

  test('getting up to treat a low makes the night Somogyi', async () => {
    const night = await nightFrom({
      curve: [
        [-1, 100],
        [1.5, 48],
        [2.25, 85],
        [7, 140],
      ],
      sleep: [
        [-1, 1.5],
        [2.25, 7],
      ],
    });
    expect(night).toMatchObject({ classification: 'somogyi', nadirMgdl: 85, lowestMgdl: 48 });
  });

  test('a low in a later sleep is reported, and leaves the label', async () => {
    const night = await nightFrom({
      curve: [
        [-1, 100],
        [5, 140],
        [7, 60],
      ],
      sleep: [
        [-1, 5],
        [6, 7],
      ],
    });
    expect(night).toMatchObject({ classification: 'dawn', low: { mgdl: 60 } });
  });
});
