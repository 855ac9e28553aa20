import * as fc from 'fast-check';

const quarterHour = (from, to) =>
  fc.integer({ min: from * 4, max: to * 4 }).map((quarters) => quarters / 4);

export const anyPlan = fc.record({
  curve: fc
    .array(fc.integer({ min: 39, max: 401 }), { minLength: 9, maxLength: 9 })
    .map((levels) => levels.map((mgdl, index) => [index * 2 - 4, mgdl])),
  sleep: fc
    .tuple(quarterHour(-3, 1), quarterHour(2, 3), quarterHour(3, 4), quarterHour(6, 10))
    .map(([bed, up, down, wake]) => [
      [bed, up],
      [down, wake],
    ]),
  gap: fc
    .tuple(quarterHour(-1, 7), quarterHour(0, 2))
    .map(([from, length]) => [from, from + length]),
  stepMinutes: fc.constantFrom(1, 5, 15),
});
