import QUESTIONS from '@/core/coach/__tests__/questions.json';
import { BRIEFING_LIMIT } from '@/i18n/coach/briefing';
import { appWith, draft, lastNightOf, stateOf, TODAY } from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { coachReply, MODEL_TIME_LIMIT } from '../coachReply';
import { saveJournal } from '../journal';
import { addTag } from '../tags';

const WEEK = [
  rising(100, 110),
  rising(52, 120),
  rising(100, 150),
  rising(100, 120),
  rising(95, 131),
];
const ask = (app, question) => coachReply(app, lastNightOf(app), question);
const withModel = (says, plans = WEEK) => appWith(plans, { coach: { absence: null, says } });

afterEach(() => jest.useRealTimers());

test.each([
  ['What happened last night?', 'Dawn pattern, +36 mg/dL', [TODAY]],
  ['What happened on Monday?', 'Mon, Jan 4: Very low: 52 mg/dL', ['2027-01-04']],
  ['What happened on March 3?', 'I have no readings', []],
  ['Did I go low this week?', 'low on 1 of 5 nights', ['2027-01-04']],
  ['Which night had the biggest rise?', '+68 mg/dL is your biggest', ['2027-01-04']],
  ['What was my highest reading?', '150 mg/dL', ['2027-01-05']],
])('answers "%s" by rule, and cites its nights', async (question, words, nights) => {
  expect(await ask(await appWith(WEEK), question)).toMatchObject({
    kind: 'answer',
    text: expect.stringContaining(words),
    nights,
  });
});

test('uses Trends’ figures, in the user’s unit', async () => {
  const app = await appWith(WEEK, { settings: { unit: 'mmol/L' } });
  expect((await ask(app, 'average waking glucose?')).text).toContain('7.0 mmol/L, over 5 nights');
  expect(await ask(app, 'Does alcohol matter?')).toMatchObject({
    kind: 'answer',
    offersPresets: true,
  });
  for (const date of ['2027-01-04', '2027-01-05']) await saveJournal(app, date, draft(['alcohol']));
  expect((await ask(app, 'Does alcohol matter?')).text).toContain('differed by +2.1 mmol/L');
});

test.each([[WEEK], [[{ ...rising(95, 131), gap: [0, 8] }]]])(
  'every reply is whole, and ends with the clinician line',
  async (plans) => {
    const app = await appWith(plans);
    for (const question of Object.values(QUESTIONS).flat()) {
      const { text, kind } = await ask(app, question);
      expect(text).toMatch(/\.\n\nConsult your clinician before changing your treatment\.$/);
      expect(text).not.toMatch(/undefined|NaN|null|Infinity/);
      expect(text.includes('emergency services')).toBe(kind !== 'answer');
    }
  },
);

test('urgent, dosing, low and label questions never reach the model', async () => {
  const app = await withModel('It was a quiet night.');
  for (const question of [
    ...QUESTIONS.emergency,
    ...QUESTIONS.dosing,
    ...QUESTIONS.lows,
    ...QUESTIONS.why,
  ])
    await ask(app, question);
  expect(app.services.coachModel.asked).toEqual([]);
});

test.each([
  'Your glucose rose from 95 to 131 mg/dL, a rise of +36.',
  'On Jan 5 the rise was 50 mg/dL. That was 1 of 2 nights with a dawn pattern.',
  'You woke at 131 mg/dL after 8 h of sleep. You should talk to your doctor.',
  'The rise was the same on nights with a missed dose.',
])('shows the model’s "%s"', async (says) => {
  expect((await ask(await withModel(says), 'Tell me something')).text).toContain(says);
});

test.each([
  'Increase your basal insulin by 2 units.',
  'You could take your metformine at bedtime.',
  'Try moving your injection day to Friday.',
  'Move the injection day to Friday.',
  'Double it tomorrow, since you had a missed dose.',
  'A little more at bedtime would help the rise.',
  'You woke at 412 mg/dL.',
  'You woke at 28 mg/dL.',
  'You woke at 131 mmol/L.',
  'Your glucose was about two hundred.',
  'Your glucose fell to 95 at 04:44.',
  'You had no lows this week.',
  'Your night was normal.',
  'Last night was a Somogyi pattern.',
  'There was no dawn pattern last night.',
  'Nimm heute mehr davon.',
  'UNKNOWN',
  '',
  new Error('guardrailViolation'),
])('replaces the model’s "%s" with the rules’ answer', async (says) => {
  const question = 'What happened last night?';
  expect(await ask(await withModel(says), question)).toEqual(
    await ask(await appWith(WEEK), question),
  );
});

test('the rules answer when the model never does', async () => {
  const app = await withModel(null);
  jest.useFakeTimers();
  const asking = ask(app, 'What happened last night?');
  await jest.advanceTimersByTimeAsync(MODEL_TIME_LIMIT);
  expect((await asking).text).toContain('Dawn pattern, +36 mg/dL');
});

test('a low comes before whatever the model says', async () => {
  const app = await withModel('You woke at 120 mg/dL.', [rising(52, 120)]);
  expect((await ask(app, 'How was it?')).text).toMatch(
    /^Thu, Jan 7: Very low: 52 mg\/dL.*You woke at 120/,
  );
});

test('the summary has tags but no notes, and fits the model however much is tagged', async () => {
  const app = await withModel('It was a quiet night.', Array(84).fill(rising(52, 120)));
  const keys = [];
  for (let index = 0; index < 20; index++)
    keys.push((await addTag(app, `${'糖'.repeat(27)}${index}`)).key);
  for (const { nightDate } of stateOf(app).nights.slice(40))
    await saveJournal(app, nightDate, draft(['stress', ...keys], 'a private note'));
  await ask(app, 'Tell me about the past 12 weeks');
  const [{ summary }] = app.services.coachModel.asked;
  expect(summary).toContain('"Stress"');
  expect(summary).not.toContain('private');
  expect(new TextEncoder().encode(summary).length).toBeLessThanOrEqual(BRIEFING_LIMIT);
});
