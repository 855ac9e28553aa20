import { at, contentsFor, lastNightOf, nightFrom } from '../../../../dev/__tests__/fixtures';
import { runScenario } from '../../../../dev/scenarios/history';

const ALL_DAY = {
  curve: [
    [-11, 100],
    [20, 100],
  ],
  sleep: [],
};

function nightWith(samples, script) {
  const sleep = samples.map(([from, to, stage = 'core']) => ({
    start: at(from),
    end: at(to),
    stage,
  }));
  return nightFrom(ALL_DAY, {
    now: at(21),
    health: { contents: { ...contentsFor([ALL_DAY]), sleep } },
    ...script,
  });
}

test.each([
  [
    'joins a 30-minute break',
    [
      [-1, 2],
      [2.5, 7],
    ],
    [-1, 7, 7.5, 'stages'],
  ],
  [
    'takes the longer side of a longer break',
    [
      [-1, 2],
      [2.6, 7],
    ],
    [2.6, 7, 4.4, 'stages'],
  ],
  [
    'trims time awake',
    [
      [-2, -1, 'awake'],
      [-1, 2],
      [2, 3, 'awake'],
      [3, 7],
      [7, 8, 'awake'],
    ],
    [-1, 7, 7, 'stages'],
  ],
  [
    'counts two trackers once',
    [
      [-1, 7],
      [0, 7, 'asleep'],
    ],
    [-1, 7, 8, 'stages'],
  ],
  [
    'prefers stages to time in bed',
    [
      [-2, 8, 'inBed'],
      [0, 5],
    ],
    [0, 5, 5, 'stages'],
  ],
  [
    'unless they are under half as long',
    [
      [-2, 8, 'inBed'],
      [0, 4.9],
    ],
    [-2, 8, 10, 'inBed'],
  ],
  [
    'keeps a sleep that runs past noon',
    [
      [7, 11],
      [11, 14, 'rem'],
    ],
    [7, 14, 7, 'stages'],
  ],
  [
    'ignores a tracker left running for days',
    [
      [-10, 20, 'inBed'],
      [-1, 6],
    ],
    [-1, 6, 7, 'stages'],
  ],
  ['never takes a nap', [[1, 3.9]], [-1, 7, 8, 'manual']],
  ['falls back on the usual hours', [], [-1, 7, 8, 'manual']],
])('%s', async (_, samples, [bed, wake, hours, sleepSource]) => {
  const night = await nightWith(samples);
  expect(night).toMatchObject({ windowStart: at(bed), windowEnd: at(wake), sleepSource });
  expect(night.sleepHours).toBeCloseTo(hours);
});

test('a sleep that starts at noon belongs to the next night', async () => {
  expect(await nightWith([[12, 16]])).toMatchObject({
    nightDate: '2027-01-08',
    windowStart: at(12),
  });
});

test('manual mode ignores the tracker, and can lie in the daytime', async () => {
  const settings = { sleepSource: 'manual', manualBed: '09:00', manualWake: '17:00' };
  expect(await nightWith([[-1, 7]], { settings })).toMatchObject({
    windowStart: at(9),
    windowEnd: at(17),
    coveragePct: 100,
  });
});

test('a night that has not ended is not shown', async () => {
  expect(await nightWith([], { now: at(6.9) })).toBeUndefined();
});

test.each([
  ['2026-11-01', 9],
  ['2027-03-14', 7],
])('the usual hours last differently on %s', async (date, sleepHours) => {
  const app = await runScenario({
    now: at(11, date),
    health: { contents: contentsFor([ALL_DAY], date) },
  });
  expect(lastNightOf(app)).toMatchObject({ sleepHours, readingCount: sleepHours * 12 + 1 });
});
