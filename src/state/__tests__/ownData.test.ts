import { parse } from 'papaparse';
import {
  appWith,
  at,
  draft,
  inZone,
  lastNightOf,
  reopened,
  stateOf,
  TODAY,
} from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { exportEverything, restoreEverything } from '../backup';
import { addToChat, newMessage, readChat } from '../chat';
import { correctNight } from '../corrections';
import { deleteCoachHistory, deleteEverything, deleteJournal } from '../erase';
import { saveJournal } from '../journal';
import { refresh } from '../refresh';
import { changeSettings } from '../settings';
import { nightsAsCsv } from '../spreadsheet';
import { addTag } from '../tags';

const DAWN = rising(95, 131);
const say = (app, text) =>
  addToChat(app, TODAY, [newMessage(app, { nightDate: TODAY, role: 'user', text })]);
const kindsIn = (app) => [
  ...new Set([...app.services.storage.entries.keys()].map((key) => key.split('/')[0])),
];

async function livedInPhone() {
  const app = await appWith([rising(50, 120), DAWN]);
  const { key } = await addTag(app, 'Café');
  await saveJournal(app, TODAY, draft(['stress', key], 'old phone'));
  await correctNight(app, TODAY, { bed: '00:00', wake: '06:30' });
  await changeSettings(app, { riseThreshold: 25, injectionDay: 2 });
  await say(app, 'first');
  return app;
}

test('an export restores whole on another phone, in another zone', async () => {
  const old = await livedInPhone();
  const file = await exportEverything(old);
  const fresh = await appWith([]);
  expect(await inZone('Europe/Paris', () => restoreEverything(fresh, file))).toEqual({
    nights: 2,
    entries: 1,
  });
  const { nights, journal, tags, settings } = stateOf(old);
  expect(stateOf(await reopened(fresh))).toMatchObject({ nights, journal, tags, settings });
  expect(await readChat(fresh, TODAY)).toEqual(await readChat(old, TODAY));
});

test.each([
  [13, 'new phone'],
  [10, 'old phone'],
])('restoring merges, and with an edit at hour %d the %s wins', async (hour, note) => {
  const file = await exportEverything(await livedInPhone());
  const app = await appWith(
    [
      {
        curve: [
          [4, 104],
          [7, 131],
        ],
        sleep: [],
      },
    ],
    { now: at(hour) },
  );
  await saveJournal(app, TODAY, draft([], 'new phone'));
  await say(app, 'second');
  await restoreEverything(app, file);
  await restoreEverything(app, file);
  expect(stateOf(app).journal[TODAY].note).toBe(note);
  expect(await readChat(app, TODAY)).toHaveLength(2);
  expect(lastNightOf(app)).toMatchObject({ nadirMgdl: 95, coveragePct: 100 });
});

test.each([
  ['notAnExport', () => 'Index,Timestamp'],
  ['notAnExport', () => '{"version":1}'],
  ['tooNew', (file) => file.replace('"version":1', '"version":2')],
  ['damaged', (file) => file.slice(0, -30)],
  ['damaged', (file) => file.replace(/"readings":"../, '"readings":"')],
  ['damaged', (file) => file.replace(`"nightDate":"${TODAY}"`, '"nightDate":"2020-01-01"')],
])('a file that is %s changes nothing', async (problem, spoil) => {
  const file = spoil(await exportEverything(await livedInPhone()));
  const app = await appWith([]);
  const before = new Map(app.services.storage.entries);
  expect(await restoreEverything(app, file)).toEqual({ problem });
  expect(app.services.storage.entries).toEqual(before);
});

test.each(['=HYPERLINK("x")\nmore', '+1', ' @cmd', '-5', '1/2', '007', 'TRUE'])(
  'the note %j stays text in the CSV',
  async (note) => {
    const app = await appWith(
      [
        {
          curve: [
            [-1, 180],
            [6.5, 180],
            [7, 90],
          ],
        },
      ],
      { settings: { unit: 'mmol/L' } },
    );
    await saveJournal(app, TODAY, draft(['stress', 'alcohol'], note));
    const [row] = parse(await nightsAsCsv(app), { header: true }).data;
    expect(row).toMatchObject({
      'Wake date': TODAY,
      'Rise (mmol/L)': '-5',
      Wake: '2027-01-07 07:00',
      Tags: 'Alcohol, Stress',
      Note: `'${note.trim()}`,
    });
  },
);

test('each deletion takes its own records, set-aside ones too, and no others', async () => {
  const app = await livedInPhone();
  const all = kindsIn(app);
  app.services.storage.entries.set('unreadable/journal/2027-01-01/0', 'private');
  await deleteJournal(app);
  expect(stateOf(app).journal).toEqual({});
  await deleteCoachHistory(app);
  expect(kindsIn(app)).toEqual(all.filter((kind) => kind !== 'journal' && kind !== 'chat'));
});

test('a read that is under way cannot bring anything back after "Delete everything"', async () => {
  const app = await livedInPhone();
  app.services.health.delay = 20;
  const reading = refresh(app);
  await new Promise((resolve) => setTimeout(resolve, 1));
  await deleteEverything(app);
  await reading;
  expect(kindsIn(app)).toEqual(['snapshot']);
  expect(stateOf(app)).toMatchObject({
    welcomed: false,
    nights: [],
    settings: { riseThreshold: 30 },
  });
});
