import * as fc from 'fast-check';
import { pearson, studentP, welchP } from '../statistics';

test.each([
  [12.706, 1, 0.05],
  [4.303, 2, 0.05],
  [3.182, 3, 0.05],
  [2.228, 10, 0.05],
  [2.787, 25, 0.01],
  [1.664, 80, 0.1],
  [0, 7, 1],
])('t = %d on %d degrees has the tables’ p of %d', (t, degrees, p) => {
  expect(studentP(t, degrees)).toBeCloseTo(p, 3);
});

test('Pearson r, worked by the formula', () => {
  // Sxy = 6, Sxx = 10 and Syy = 6, so r = 6 / √60 and t = 2.1213 on 3 degrees.
  const { r, p } = pearson([1, 2, 3, 4, 5], [2, 4, 5, 4, 5]);
  expect(r).toBeCloseTo(0.7746, 4);
  expect(p).toBeCloseTo(0.124, 3);
});

test('five unrelated points reach |r| = 0.5 about 39% of the time', () => {
  expect(studentP(0.5 * Math.sqrt(3 / 0.75), 3)).toBeCloseTo(0.391, 3);
});

test('a straight line is certain, and a side that does not vary has no r', () => {
  expect(pearson([1, 2, 3, 4, 5], [10, 8, 6, 4, 2])).toEqual({ r: -1, p: 0 });
  expect(pearson([7.1, 7.1, 7.1], [1, 2, 3])).toBeNull();
  expect(pearson([1, 2, 3], [4, 4, 4])).toBeNull();
});

test('Welch’s test, worked by the formula', () => {
  // t = 25 / √(52/12 + 100/3) = 4.0734 on 2 degrees, where p = 1 − t / √(2 + t²).
  expect(welchP([40, 44, 46, 50], [10, 20, 30])).toBeCloseTo(0.0553, 4);
  expect(welchP([30, 30], [31, 31])).toBe(1);
});

const values = fc.array(fc.integer({ min: -100, max: 300 }), { minLength: 6, maxLength: 6 });

test('p is a probability, and neither order nor unit changes it', () => {
  fc.assert(
    fc.property(values, values, (a, b) => {
      const inMmol = (side) => side.map((mgdl) => mgdl / 18);
      expect(welchP(a, b)).toBeGreaterThanOrEqual(0);
      expect(welchP(a, b)).toBeLessThanOrEqual(1);
      expect(welchP(inMmol(b), inMmol(a))).toBeCloseTo(welchP(a, b));
      expect(pearson(inMmol(b), a)?.r ?? 0).toBeCloseTo(pearson(a, b)?.r ?? 0);
    }),
    { seed: 3 },
  );
});
