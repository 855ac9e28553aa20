import { nightFrom } from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { cautions, lowLines, nightHeading, nightSentence } from '../catalogue/nightStory';
import { coverage, createFormat, percent } from '../format';

const format = createFormat({ languageTag: 'fr-FR', uses24Hour: true }, 'mg/dL');

test.each([
  [rising(95, 131), 'Rose from 95 at 03:00 to 131 on waking, with no low before it.'],
  [rising(58, 110), 'Low, then a rise: from 58 at 03:00 to 110 on waking.'],
  [rising(270, 280), 'Rose from 270 at 03:00 to 280 on waking, short of your +30 threshold.'],
  [
    {
      curve: [
        [-1, 90],
        [7, 140],
        [8, 170],
      ],
    },
    'Rose from 90 at bedtime, its lowest point, to 140 on waking, with no low before it, then climbed to 170 after you got up.',
  ],
  [{ ...rising(70, 110), monitor: 'Stelo' }, 'Rose from 70 at 03:00 to 110 on waking.'],
])('tells night %# in one sentence', async (plan, sentence) => {
  expect(nightSentence(await nightFrom(plan), format)).toBe(sentence);
});

test('never says "no low" of a dawn night that had one', async () => {
  expect(
    nightSentence(await nightFrom(rising(62, 120), { settings: { hypoThreshold: 55 } }), format),
  ).not.toContain('no low');
});

test.each([
  [{ ...rising(70, 110), monitor: 'Stelo' }, 'a low cannot be ruled out'],
  [rising(40, 110), '40 mg/dL is at the sensor’s limit: glucose may have been lower'],
  [rising(300, 401), '401 mg/dL is at the sensor’s limit: glucose may have been higher'],
  [
    {
      curve: [
        [-1, 100],
        [7, 100],
        [8, 60],
      ],
    },
    'Low after waking: 60 mg/dL at 08:00',
  ],
])('cautions about night %#', async (plan, caution) => {
  expect(cautions(await nightFrom(plan), format)).toEqual([expect.stringContaining(caution)]);
});

test('a Lingo reading out of range is shown as a bound', async () => {
  const night = await nightFrom(rising(54, 110));
  const fromLingo = { ...night, trace: { ...night.trace, origin: 'lingo' } };
  expect(lowLines(night, format)[0]).toMatch(/^Low of 54 mg/);
  expect(lowLines(fromLingo, format)[0]).toMatch(/^Low of ≤54 mg/);
  expect(cautions(fromLingo, format)[0]).toContain('beyond the sensor’s range');
});

test('only today’s night is "Last night"', () => {
  expect(
    ['2027-01-07', '2027-01-06', '2026-12-24'].map(
      (date) => nightHeading(date, '2027-01-07', format).title,
    ),
  ).toEqual(['Last night', '2 nights ago', '24 Dec']);
});

test('figures follow the unit and the clock, and rounding hides nothing', () => {
  const american = createFormat({ languageTag: 'en-US', uses24Hour: false }, 'mmol/L');
  expect([36, -18, -0.4].map(american.signed)).toEqual(['+2.0', '−1.0', '0.0']);
  expect(['00:05', '12:00'].map(american.clock)).toEqual(['12:05\u00a0AM', '12:00\u00a0PM']);
  expect([87.5, 12.5].map(percent)).toEqual(['87%', '13%']);
  expect([percent(0.2), percent(99.8), coverage(69.9)]).toEqual(['<1%', '99%', '69%']);
});
