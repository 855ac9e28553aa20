import {
  appWith,
  at,
  contentsFor,
  draft,
  inZone,
  lastNightOf,
  launched,
  reopened,
  settle,
  stateOf,
  TODAY,
} from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { createStandIns } from '../../../dev/standIns/standIns';
import { createApp } from '../app';
import { correctNight } from '../corrections';
import { saveJournal } from '../journal';
import { catchUp } from '../lifecycle';
import { openApp } from '../loading';
import { READ_TIME_LIMIT, refresh } from '../refresh';
import { changeSettings } from '../settings';
import { finishWelcome } from '../welcome';

const DAWN = rising(95, 131);
const weeks = (count) => Array(count * 7).fill(DAWN);

async function freshInstall(health) {
  const app = createApp(createStandIns({ now: at(11), health }));
  await openApp(app);
  return app;
}

afterEach(() => jest.useRealTimers());

test('reads nothing before consent, then four weeks', async () => {
  const app = await freshInstall({ contents: contentsFor(weeks(6)) });
  expect(await refresh(app)).toBeNull();
  expect(app.services.health.reads).toEqual([]);
  await finishWelcome(app);
  await refresh(app);
  expect(stateOf(app).nights.map((night) => night.sleepSource)).toEqual(Array(28).fill('stages'));
});

test('a denial that iOS hid does not use up the first four weeks', async () => {
  const app = await freshInstall({ contents: contentsFor(weeks(6)), problems: { all: 'denied' } });
  await finishWelcome(app);
  await refresh(app);
  app.services.health.problems = { sleep: 'denied' };
  await refresh(app);
  expect(stateOf(app).nights.map((night) => night.sleepSource)).toEqual(Array(28).fill('manual'));
  app.services.health.problems = {};
  await refresh(app);
  expect(stateOf(app).nights.map((night) => night.sleepSource)).toEqual(Array(28).fill('stages'));
});

test('after a long absence it reads all that it missed, and then only three nights', async () => {
  const app = await appWith(weeks(10), { now: at(11, '2026-11-02') });
  app.services.device.time = at(11);
  await refresh(app);
  expect(stateOf(app).nights.filter((night) => night.classification === 'dawn')).toHaveLength(70);
  await refresh(app);
  expect(app.services.health.reads.at(-1).start).toBeGreaterThan(at(0, '2027-01-03'));
});

test('a backlog that arrives while sleep cannot be read gets its sleep on the next run', async () => {
  const app = await freshInstall({
    contents: contentsFor(weeks(2)),
    problems: { glucose: 'denied' },
  });
  await finishWelcome(app);
  await refresh(app);
  app.services.health.problems = { sleep: 'failed' };
  await refresh(app);
  app.services.health.problems = {};
  await refresh(app);
  expect(stateOf(app).nights.map((night) => night.sleepSource)).toEqual(Array(14).fill('stages'));
});

test('back-filled readings and late sleep change a stored night', async () => {
  const app = await appWith([{ ...DAWN, gap: [1, 5], sleep: [] }, DAWN, DAWN]);
  expect(stateOf(app).nights[0].classification).toBe('insufficient');
  app.services.health.contents = contentsFor([{ ...rising(55, 131), sleep: [[0, 7]] }, DAWN, DAWN]);
  await refresh(app);
  expect(stateOf(await reopened(app)).nights[0]).toMatchObject({
    classification: 'somogyi',
    windowStart: at(0, '2027-01-05'),
  });
});

test('a mistyped finger-stick goes once it is deleted from the health store', async () => {
  const contents = contentsFor([DAWN]);
  contents.glucose.push({ timestamp: at(3), mgdl: 18, sourceName: 'Health', fingerStick: true });
  const app = await appWith([], { health: { contents } });
  expect(lastNightOf(app).lowFingerStick.mgdl).toBe(18);
  contents.glucose.pop();
  await refresh(app);
  expect(lastNightOf(app).lowFingerStick).toBeNull();
});

test.each([
  ['an empty store', { contents: {} }, 'ok'],
  [
    'a read with a hole in it',
    { contents: contentsFor([{ ...DAWN, sleep: [[0, 6]], gap: [1, 5] }]) },
    'ok',
  ],
  ['sleep that has gone', { contents: { glucose: contentsFor([DAWN]).glucose } }, 'ok'],
  ['a locked phone', { problems: { all: 'locked' } }, 'locked'],
  ['a failed read', { problems: { all: 'failed' } }, 'failed'],
  ['permission withdrawn later', { store: 'healthConnect', problems: { all: 'denied' } }, 'denied'],
])('%s never replaces what is stored', async (_, change, glucose) => {
  const app = await appWith([{ ...DAWN, sleep: [[0, 6]] }]);
  const before = lastNightOf(app);
  Object.assign(app.services.health, change);
  expect(await refresh(app)).toMatchObject({ glucose });
  expect(lastNightOf(await reopened(app))).toEqual(before);
});

test('a slow read times out after ten seconds, and its late answer is still kept', async () => {
  const app = await appWith([]);
  Object.assign(app.services.health, { contents: contentsFor([DAWN]), delay: 15_000 });
  jest.useFakeTimers();
  const reading = refresh(app);
  await jest.advanceTimersByTimeAsync(READ_TIME_LIMIT - 1);
  expect(stateOf(app).refreshing).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect((await reading).glucose).toBe('timeout');
  await jest.advanceTimersByTimeAsync(5000);
  expect(stateOf(app)).toMatchObject({ lastRead: { glucose: 'ok' }, nights: [{ riseMgdl: 36 }] });
});

test('triggers that come together share a run', async () => {
  const app = await launched({});
  await Promise.all([catchUp(app), catchUp(app), app.services.background.wake()]);
  expect(app.services.health.reads.map(({ type }) => type)).toEqual(['glucose', 'sleep']);
});

test('launch shows stored nights without the health store, and reads only a few', async () => {
  const { services } = await appWith(weeks(10));
  services.storage.keysRead = [];
  services.health.reads = [];
  const app = createApp(services);
  await openApp(app);
  expect(lastNightOf(app).nightDate).toBe(TODAY);
  expect(services.health.reads).toEqual([]);
  expect(services.storage.keysRead.filter((key) => key.startsWith('night/'))).toHaveLength(9);
});

test('a new threshold relabels every night at once, and lasts', async () => {
  const app = await appWith(weeks(2));
  const labels = (each) => [
    ...new Set(
      stateOf(each).nights.map(
        (night) => `${night.classification} ${night.computedWith.riseThreshold}`,
      ),
    ),
  ];
  void changeSettings(app, { riseThreshold: 40 });
  expect(labels(app)).toEqual(['none 40']);
  await settle();
  expect(labels(await reopened(app))).toEqual(['none 40']);
});

test('a correction outranks manual mode, outlives a refresh, and can be undone', async () => {
  const app = await appWith([DAWN], { settings: { sleepSource: 'manual' } });
  expect(await correctNight(app, TODAY, { bed: '05:00', wake: '07:00' })).toBe('tooShort');
  expect(await correctNight(app, TODAY, { bed: '05:00', wake: '13:00' })).toBe('notOver');
  expect(await correctNight(app, TODAY, { bed: '00:30', wake: '05:00' })).toBeNull();
  await refresh(app);
  expect(lastNightOf(await reopened(app))).toMatchObject({ windowStart: at(0.5), riseMgdl: 18 });
  await correctNight(app, TODAY, null);
  expect(lastNightOf(app)).toMatchObject({ windowStart: at(-1), riseMgdl: 36 });
});

describe('a change of time zone', () => {
  test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    'to %s moves no night and no journal entry',
    async (zone) => {
      const app = await appWith([{ ...DAWN, sleep: [] }, DAWN]);
      await saveJournal(app, TODAY, draft(['stress']));
      const { nights, journal } = stateOf(app);
      app.services.device.time = at(16);
      await inZone(zone, async () => {
        await refresh(app);
        const after = stateOf(await reopened(app));
        expect(after.nights.filter((night) => night.readingCount > 0)).toEqual(nights);
        expect(after.journal).toEqual(journal);
        expect(after.format.time(nights[1].windowEnd, nights[1].zone)).toBe('07:00');
      });
    },
  );

  test('before bed gives the night the zone that it is slept in', async () => {
    const app = await appWith(
      [
        {
          curve: [
            [-11, 100],
            [12, 100],
          ],
          sleep: [],
        },
      ],
      { now: at(-10) },
    );
    const wakeInLosAngeles = at(10);
    app.services.device.time = at(11);
    await inZone('America/Los_Angeles', () => refresh(app));
    expect(lastNightOf(app)).toMatchObject({ zone: { offset: -480 }, windowEnd: wakeInLosAngeles });
  });

  test('is learnt from the tracker for a night first read at home', async () => {
    const contents = contentsFor([DAWN]);
    contents.sleep[0].utcOffset = -420;
    expect(lastNightOf(await appWith([], { health: { contents } })).zone).toEqual({ offset: -420 });
  });
});
