import { at, launched, settle, stateOf } from '../../../dev/__tests__/fixtures';
import { cloudStandIn } from '../../../dev/standIns/cloud';
import { followScreen } from '../lifecycle';
import { switchMorningNotification } from '../morning';
import { changeSettings } from '../settings';
import { syncSettings } from '../sync';
import { addTag } from '../tags';

let cloud;
beforeEach(() => (cloud = cloudStandIn()));
afterEach(() => jest.useRealTimers());

async function device(hour = 12) {
  const app = await launched({ cloud, now: at(hour) });
  await syncSettings(app);
  return app;
}

async function change(app, settings) {
  await changeSettings(app, settings);
  await settle();
}

test('acceptance 12: thresholds changed on the phone appear on the tablet', async () => {
  await change(await device(), { riseThreshold: 45, hypoThreshold: 75 });
  cloud.delay = 5;
  expect(stateOf(await device()).settings).toMatchObject({ riseThreshold: 45, hypoThreshold: 75 });
});

test('a new tablet uploads no defaults, so it cannot overwrite the phone', async () => {
  const phone = await device(12);
  expect(cloud.entries).toEqual({});
  await change(phone, { riseThreshold: 45 });
  cloud.failing = true;
  const tablet = await device(20);
  await change(tablet, { rangeHigh: 160 });
  cloud.failing = false;
  await syncSettings(tablet);
  await settle();
  for (const app of [phone, tablet])
    expect(stateOf(app).settings).toMatchObject({ riseThreshold: 45, rangeHigh: 160 });
});

test.each([
  [0, 1],
  [1, 0],
])('in a conflict the latest value wins, whoever syncs first', async (first, second) => {
  const devices = [await device(12), await device(13)];
  cloud.failing = true;
  await change(devices[0], { riseThreshold: 20 });
  await change(devices[1], { riseThreshold: 60 });
  cloud.failing = false;
  await syncSettings(devices[first]);
  await syncSettings(devices[second]);
  await settle();
  expect(devices.map((app) => stateOf(app).settings.riseThreshold)).toEqual([60, 60]);
});

test('an outage keeps local values, and the app tries again by itself', async () => {
  const phone = await device();
  cloud.failing = true;
  await change(phone, { riseThreshold: 45 });
  jest.useFakeTimers();
  const stop = followScreen(phone);
  await jest.advanceTimersByTimeAsync(1000);
  expect(stateOf(phone)).toMatchObject({ syncReachable: false, settings: { riseThreshold: 45 } });
  cloud.failing = false;
  await jest.advanceTimersByTimeAsync(60_000);
  stop();
  expect(JSON.parse(cloud.entries.riseThreshold).value).toBe(45);
  expect(stateOf(phone).syncReachable).toBe(true);
});

test('invalid values are ignored one by one', async () => {
  const stamped = (value) => JSON.stringify({ value, updatedAt: 5 });
  cloud.entries = {
    hypoThreshold: stamped(5),
    rangeLow: '{oops',
    manualBed: stamped('06:30'),
    injectionDay: stamped(2),
    rangeHigh: stamped(150),
  };
  expect(stateOf(await device()).settings).toMatchObject({
    hypoThreshold: 70,
    rangeLow: 70,
    manualBed: '23:00',
    injectionDay: null,
    rangeHigh: 150,
  });
});

test('the injection day and own tags never travel', async () => {
  const phone = await device();
  await addTag(phone, 'Prednisone');
  await change(phone, {
    injectionDay: 3,
    discreetNotification: true,
    unit: 'mmol/L',
    journalDefaultTags: ['stress'],
  });
  expect(Object.keys(cloud.entries).sort()).toEqual(['journalDefaultTags', 'unit']);
});

test('an incoming switch registers the work only where permission is granted', async () => {
  const [phone, allowed, unasked] = [await device(), await device(), await device()];
  allowed.services.notifier.permission = allowed.services.background.permission = 'granted';
  await switchMorningNotification(phone, true);
  await settle();
  expect(allowed.services.background.registered).toBe(true);
  expect(unasked.services).toMatchObject({
    background: { registered: false },
    notifier: { permission: 'unasked' },
  });
});

test('an incoming value that cannot be stored is not fetched in an endless loop', async () => {
  const [phone, tablet] = [await device(), await device()];
  tablet.services.storage.capacity = 0;
  let reads = 0;
  const { read } = tablet.services.settingsSync;
  tablet.services.settingsSync.read = () =>
    ++reads > 20 ? Promise.reject(new Error('Endless')) : read();
  await change(phone, { riseThreshold: 45 });
  expect(reads).toBeLessThan(5);
  expect(stateOf(tablet).storageFailed).toBe(true);
});
