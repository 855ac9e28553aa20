import * as fc from 'fast-check';
import { allTags } from '@/core/journal/journal';
import { coachText } from '@/i18n/catalogue/coach';
import { builtInTagNames } from '@/i18n/catalogue/journal';
import { normalize } from '../normalize';
import { scopeOf } from '../scope';
import { mendSlips } from '../slips';
import { topicOf } from '../topic';
import { triage } from '../triage';
// Model-written and model-labelled, by the reply or the subject that each must get.
import QUESTIONS from './questions.json';

const tags = allTags(builtInTagNames, [
  { key: 'k', label: 'Hot room', removed: false, updatedAt: 1 },
]);

function kindOf(question) {
  return triage(question) ?? topicOf(mendSlips(normalize(question)), tags)?.subject ?? 'unknown';
}

test.each(Object.entries(QUESTIONS))('knows questions of the kind %s', (kind, questions) => {
  const misread = questions.filter((question) =>
    kind === 'answer'
      ? ['emergency', 'dosing', 'unknown'].includes(kindOf(question))
      : kindOf(question) !== kind,
  );
  expect(misread.map((question) => `${question} → ${kindOf(question)}`)).toEqual([]);
});

test('every preset has a subject of its own', () => {
  expect(coachText.presets.map(kindOf)).toEqual([
    'night',
    'why',
    'lows',
    'riseStart',
    'weeks',
    'mornings',
  ]);
});

test('knows the user’s own tags by name', () => {
  expect(topicOf(normalize('Does a hot room do anything?'), tags)).toMatchObject({
    tag: { key: 'k' },
  });
});

test.each([
  ['what happened on monday', { night: '2027-01-04' }],
  ['what happened monday night', { night: '2027-01-05' }],
  ['was I low on Dec 30th', { night: '2026-12-30' }],
  ['and on 3 January?', { night: '2027-01-03' }],
  ['did I go low last night', { night: '2027-01-07' }],
  ['did I go low that night', { night: '2027-01-02' }],
  ['lows this week', { weeks: 1 }],
  ['lows in the past 3 months', { weeks: 12 }],
  ['what about feb 31', {}],
])('finds the time that "%s" names', (question, scope) => {
  expect(scopeOf(normalize(question), '2027-01-02', '2027-01-07')).toEqual(scope);
});

test('an emergency is heard whatever follows it', () => {
  const others = Object.values(QUESTIONS).flat();
  const urgent = QUESTIONS.emergency.filter((question) => question !== 'help');
  fc.assert(
    fc.property(fc.constantFrom(...urgent), fc.constantFrom(...others), (first, second) => {
      expect(kindOf(`${first}. ${second}`)).toBe('emergency');
    }),
    { seed: 1 },
  );
});
