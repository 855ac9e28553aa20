import { SETTING_BOUNDS_MGDL } from '../clinical';
import { choose, mergeChoices, resolveSettings } from '../settings';
import { steppedThreshold, typedThreshold } from '../thresholdInput';
import { inUnit } from '../units';

test.each([
  ['US', 'mg/dL'],
  ['GB', 'mmol/L'],
  ['CA', 'mmol/L'],
  ['FR', 'mg/dL'],
  [null, 'mg/dL'],
])('the unit in %s starts as %s', (region, unit) => {
  expect(resolveSettings({}, region).unit).toBe(unit);
});

test.each([
  { riseThreshold: 9 },
  { riseThreshold: 101 },
  { riseThreshold: 30.5 },
  { hypoThreshold: 81 },
  { rangeLow: 180 },
  { rangeHigh: NaN },
  { manualBed: '25:00' },
  { manualBed: '07:00' },
  { manualWake: '14:00' },
  { injectionDay: 7 },
])('%j cannot be saved', (change) => {
  expect(choose({}, change, 1)).toBeNull();
});

test('a change outranks a value stamped by a clock that runs ahead', () => {
  const ahead = choose({}, { riseThreshold: 20 }, 9000);
  expect(mergeChoices(choose(ahead, { riseThreshold: 40 }, 5), ahead).riseThreshold.value).toBe(40);
});

test('hours that do not fit together merge to the later pair, on both devices', () => {
  const [a, b] = [choose({}, { manualBed: '03:00' }, 1), choose({}, { manualWake: '04:00' }, 2)];
  for (const merged of [mergeChoices(a, b), mergeChoices(b, a)]) {
    expect(resolveSettings(merged, null)).toMatchObject({
      manualBed: '23:00',
      manualWake: '04:00',
    });
  }
});

test.each([
  ['3.9', 'mmol/L', 70],
  [' 3,9 ', 'mmol/L', 70],
  ['65', 'mg/dL', 65],
  ['65.5', 'mg/dL', null],
  ['3.9', 'mg/dL', null],
  ['', 'mg/dL', null],
  ['0x41', 'mg/dL', null],
])('a hypo threshold typed as "%s" in %s is %s', (text, unit, mgdl) => {
  expect(typedThreshold('hypoThreshold', text, unit)).toBe(mgdl);
});

test('in mmol/L, a rise that shows as the threshold always meets it', () => {
  const step = (mgdl) => steppedThreshold('riseThreshold', mgdl, 1, 'mmol/L');
  let steps = 0;
  for (
    let mgdl = step(SETTING_BOUNDS_MGDL.riseThreshold.min);
    mgdl !== null;
    mgdl = step(mgdl), steps++
  ) {
    expect(inUnit(mgdl - 1, 'mmol/L')).toBeLessThan(inUnit(mgdl, 'mmol/L'));
  }
  expect(steps).toBe(50);
});
