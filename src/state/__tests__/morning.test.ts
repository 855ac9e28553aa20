import { at, contentsFor, launched, settle, stateOf, TODAY } from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { launchApp } from '../lifecycle';
import { switchMorningNotification } from '../morning';

const HOUR = 3_600_000;
const DAWN = { curve: [...rising(90, 131).curve, [11.9, 120]] };

async function phone(plans, { health, settings } = {}) {
  const app = await launched({
    now: at(0),
    settings,
    health: { contents: contentsFor(plans), ...health },
  });
  await switchMorningNotification(app, true);
  return app.services;
}

/** Cold-starts the app every ten minutes, and gives the hours at which a notification came. */
async function walkMorning(services, before = () => undefined, from = 0) {
  const hours = [];
  for (let minutes = from * 60; minutes <= 14 * 60; minutes += 10) {
    services.device.time = at(minutes / 60);
    before(minutes / 60);
    const shown = services.notifier.shown.length;
    launchApp(services);
    await Promise.all([services.background.wake(), settle().then(services.background.wake)]);
    hours.push(...services.notifier.shown.slice(shown).map(() => minutes / 60));
  }
  return hours;
}

test('with readings 3 hours late and a phone locked at first, exactly one right notification comes', async () => {
  const plan = {
    curve: [
      [-1, 100],
      [2.5, 100],
      [3, 52],
      [3.5, 100],
      [7, 130],
      [11.9, 130],
    ],
  };
  const services = await phone([DAWN, plan], { health: { lateness: 3 * HOUR } });
  const lock = (hour) =>
    (services.health.problems = hour < 7.5 || (hour > 9 && hour < 10.5) ? { all: 'locked' } : {});
  expect(await walkMorning(services, lock)).toEqual([10.5]);
  expect(services.notifier.shown).toEqual([
    {
      nightDate: TODAY,
      title: 'You had a low last night',
      body: 'Very low: 52 mg/dL at 03:00, 25 min under\u00a070. Somogyi pattern last night (low, then a rise): glucose rose +78 mg/dL. 95% in range.',
    },
  ]);
});

const untracked = { ...DAWN, sleep: [] };
test.each([
  ['waits 30 minutes after waking', [DAWN], {}, [7.5]],
  ['waits for readings to reach the wake time', [DAWN], { health: { lateness: 3 * HOUR } }, [10]],
  [
    'comes an hour before the usual time for an early riser',
    Array(3).fill({ ...DAWN, sleep: [[-1, 4]] }),
    {},
    [6],
  ],
  [
    'gives the rest of an oddly short sleep two hours',
    [DAWN, { ...DAWN, sleep: [[-1, 4]] }],
    {},
    [9],
  ],
  ['gives late sleep two hours', [DAWN, untracked], {}, [9]],
  ['does not wait for a tracker that there never was', Array(8).fill(untracked), {}, [7.5]],
  [
    'does not wait for sleep in manual mode',
    [untracked],
    { settings: { sleepSource: 'manual' } },
    [7.5],
  ],
  [
    'announces neither an insufficient night nor the one before',
    [DAWN, { ...DAWN, gap: [2, 4] }],
    {},
    [],
  ],
  [
    'holds back while sleep cannot be read',
    [DAWN],
    { health: { problems: { sleep: 'failed' } } },
    [],
  ],
])('%s', async (_, plans, script, hours) => {
  expect(await walkMorning(await phone(plans, script))).toEqual(hours);
});

test('a first half that synced at 03:30 does not use it up before the second half arrives', async () => {
  const services = await phone([
    {
      ...DAWN,
      sleep: [
        [-1, 3.5],
        [3.75, 7],
      ],
    },
  ]);
  expect(await walkMorning(services)).toEqual([7.5]);
  expect(services.notifier.shown[0].body).toBe(
    'Dawn pattern last night: glucose rose +41 mg/dL. 100% in range.',
  );
});

test('a notification that the system refuses is tried again, and the run says that it failed', async () => {
  const services = await phone([DAWN]);
  Object.assign(services.notifier, { failing: true });
  services.device.time = at(8);
  expect(await services.background.wake()).toBe(false);
  services.notifier.failing = false;
  expect(await walkMorning(services, undefined, 9)).toEqual([9]);
});

test('the discreet form has no figures', async () => {
  const services = await phone([DAWN], { settings: { discreetNotification: true } });
  await walkMorning(services, undefined, 13);
  expect(services.notifier.shown).toMatchObject([
    { title: 'Your night is ready', body: 'Open Dawnline to see it.' },
  ]);
});

test('the switch registers and unregisters the work', async () => {
  const app = await launched({ health: { contents: contentsFor([DAWN]) } });
  await switchMorningNotification(app, true);
  expect(app.services.background.registered).toBe(true);
  await switchMorningNotification(app, false);
  expect(app.services.background.registered).toBe(false);
  expect(await walkMorning(app.services, undefined, 12)).toEqual([]);
});

test.each([
  ['notifier', 'notifications'],
  ['background', 'background'],
])('a blocked %s is named, and nothing is registered', async (port, morningBlock) => {
  const app = await launched({});
  app.services[port].permission = 'blocked';
  await switchMorningNotification(app, true);
  expect(stateOf(app).morningBlock).toBe(morningBlock);
  expect(app.services.background.registered).toBe(false);
});
