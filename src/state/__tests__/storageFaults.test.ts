import {
  appWith,
  contentsFor,
  draft,
  lastNightOf,
  reopened,
  stateOf,
  TODAY,
} from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { correctNight } from '../corrections';
import { saveJournal } from '../journal';
import { openApp } from '../loading';
import { refresh } from '../refresh';
import { changeSettings } from '../settings';

const DAWN = rising(95, 131);
const NIGHT_KEY = `night/${TODAY}`;

test.each([
  ['cut short', (text) => text.slice(0, 90)],
  ['from a later version', (text) => text.replace('"v":1', '"v":2')],
  ['of the wrong shape', () => '{"v":1,"data":{"date":5}}'],
  ['with one reading changed', (text) => text.replace(/("readings":".{40})./, '$1G')],
])('a record %s is set aside, and the rest opens', async (_, damage) => {
  const app = await appWith([DAWN, DAWN]);
  await saveJournal(app, TODAY, draft(['stress']));
  const { entries } = app.services.storage;
  const damaged = damage(entries.get(NIGHT_KEY));
  entries.set(NIGHT_KEY, damaged);

  const next = await reopened(app);
  expect(stateOf(next)).toMatchObject({
    foundUnreadable: true,
    nights: [{ nightDate: '2027-01-06' }],
  });
  await refresh(next);
  expect(lastNightOf(next)).toMatchObject({ nightDate: TODAY, riseMgdl: 36 });
  expect(stateOf(next).journal[TODAY].tags).toEqual(['stress']);
  expect(entries.get(`unreadable/${NIGHT_KEY}/0`)).toBe(damaged);
});

test('an unreadable entry that cannot be moved is never written over', async () => {
  const app = await appWith([DAWN]);
  const { storage } = app.services;
  const damaged = '{"v":1,"data":{"note":"a long note '.padEnd(400, '.');
  storage.entries.set(`journal/${TODAY}`, damaged);
  storage.capacity = [...storage.entries.values()].join('').length;
  expect(await saveJournal(await reopened(app), TODAY, draft(['stress']))).toBe(false);
  expect(storage.entries.get(`journal/${TODAY}`)).toBe(damaged);
});

test('full storage is shown, hides no low, and is made good later', async () => {
  const app = await appWith([]);
  app.services.health.contents = contentsFor(Array(6).fill(rising(48, 120)));
  app.services.storage.capacity = 1500;
  await refresh(app);
  expect(stateOf(app).storageFailed).toBe(true);
  expect(lastNightOf(app).low.mgdl).toBe(48);

  app.services.storage.capacity = Infinity;
  await refresh(app);
  expect(stateOf(await reopened(app)).nights).toHaveLength(6);
});

test('a failed save keeps the earlier entry and the earlier setting', async () => {
  const app = await appWith([DAWN]);
  await saveJournal(app, TODAY, draft([], 'first'));
  app.services.storage.capacity = 0;
  expect(await saveJournal(app, TODAY, draft([], 'second'))).toBe(false);
  expect(await changeSettings(app, { riseThreshold: 50 })).toBe(false);
  for (const each of [app, await reopened(app)]) {
    expect(stateOf(each)).toMatchObject({
      journal: { [TODAY]: { note: 'first' } },
      settings: { riseThreshold: 30 },
    });
  }
});

test('storage that does not answer is a failure, not a fresh install', async () => {
  const first = await appWith([DAWN]);
  first.services.storage.failsReads = true;
  const app = await reopened(first);
  expect(stateOf(app).phase).toBe('failed');
  first.services.storage.failsReads = false;
  await openApp(app);
  expect(stateOf(app)).toMatchObject({ phase: 'open', welcomed: true, nights: [{ riseMgdl: 36 }] });
});

test('killed between any two writes, the app loses no saved entry and recovers every night', async () => {
  const plans = Array(6).fill(DAWN);
  const expected = stateOf(await appWith(plans)).nights.slice(1);
  let finished = false;
  for (let writes = 0; !finished; writes++) {
    const app = await appWith([]);
    const { storage, health } = app.services;
    await saveJournal(app, TODAY, draft([], 'first'));
    health.contents = contentsFor(plans);
    storage.writesLeft = writes;
    await refresh(app);
    const saved = await saveJournal(app, TODAY, draft([], 'second'));
    finished = (await correctNight(app, '2027-01-02', { bed: '00:00', wake: '06:00' })) === null;

    storage.writesLeft = Infinity;
    const next = await reopened(app);
    await refresh(next);
    expect(stateOf(next).nights.slice(1)).toEqual(expected);
    expect(stateOf(next).journal[TODAY].note).toBe(saved ? 'second' : 'first');
    expect(stateOf(next).foundUnreadable).toBe(false);
  }
});
