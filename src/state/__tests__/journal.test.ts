import {
  appWith,
  at,
  contentsFor,
  draft,
  lastNightOf,
  reopened,
  stateOf,
  TODAY,
} from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { saveJournal } from '../journal';
import { suggestTags } from '../suggestions';
import { addTag, nameTag, removeTag } from '../tags';

const DAWN = rising(95, 131);

test('an entry keeps its id through edits, refuses a long note, and goes when emptied', async () => {
  const app = await appWith([DAWN]);
  await saveJournal(app, TODAY, {
    ...draft(['alcohol']),
    acceptedSuggestions: ['alcohol', 'lateDinner'],
  });
  const { id, acceptedSuggestions } = stateOf(app).journal[TODAY];
  expect(acceptedSuggestions).toEqual(['alcohol']);
  expect(await saveJournal(app, TODAY, draft([], 'x'.repeat(500)))).toBe(true);
  expect(await saveJournal(app, TODAY, draft([], 'y'.repeat(501)))).toBe(false);
  expect(stateOf(await reopened(app)).journal[TODAY]).toMatchObject({ id, note: 'x'.repeat(500) });
  await saveJournal(app, TODAY, draft([], ' '));
  expect(stateOf(await reopened(app)).journal).toEqual({});
});

test('own tags can be added, renamed and removed, and names stay distinct', async () => {
  const app = await appWith([DAWN]);
  const ownNames = async () =>
    stateOf(await reopened(app))
      .tags.filter((tag) => !tag.builtIn)
      .map((tag) => tag.label);
  const { key } = await addTag(app, '  Hot   room ');
  expect((await addTag(app, 'hot room')).key).toBe(key);
  expect(await addTag(app, ' ')).toEqual({ fault: 'empty' });
  expect(await nameTag(app, key, 'ALCOHOL')).toBe('taken');
  expect(await ownNames()).toEqual(['Hot room']);
  await nameTag(app, key, 'Heat');
  expect(await ownNames()).toEqual(['Heat']);
  await removeTag(app, key);
  expect(await ownNames()).toEqual([]);
});

async function suggested(log, health) {
  const contents = { ...contentsFor([{ ...DAWN, sleep: [[1, 7]] }]), ...log };
  const app = await appWith([], { health: { contents, ...health } });
  return suggestTags(app, lastNightOf(app));
}
const workout = (from, to) => ({ workouts: [{ start: at(from), end: at(to) }] });
const carbs = (...entries) => ({
  carbs: entries.map(([hour, grams]) => ({ time: at(hour), grams })),
});

test.each([
  ['an evening workout', workout(-13 / 3, -13 / 3 + 0.75), ['Workout 19:40, 45 min']],
  ['an afternoon workout', workout(-9, -7), []],
  [
    'carbohydrates that add up, past midnight',
    carbs([-4, 35], [0.5, 25]),
    ['60 g of carbohydrate from 20:00'],
  ],
  ['too few, too early or after bedtime', carbs([-4.1, 90], [-3, 59], [1.5, 40]), []],
  ['a drink', { alcohol: [{ time: at(-7), drinks: 1 }] }, ['1 drink from 17:00']],
  ['zero drinks', { alcohol: [{ time: at(-3), drinks: 0 }] }, []],
])('suggestions from %s', async (_, log, reasons) => {
  expect((await suggested(log)).offered.map(({ reason }) => reason)).toEqual(reasons);
});

test('a denied or unsupported type hides its own suggestion, with a note', async () => {
  const problems = { workouts: 'denied', alcohol: 'unsupported' };
  expect(
    await suggested(
      { ...workout(-5, -4), ...carbs([-3, 80]) },
      { store: 'healthConnect', problems },
    ),
  ).toMatchObject({
    offered: [{ tag: 'lateDinner' }],
    notes: [
      expect.stringContaining('not allowed to read your workouts'),
      expect.stringContaining('does not record drinks'),
    ],
  });
});
