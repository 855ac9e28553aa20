import * as fc from 'fast-check';
import { isAnalyzable } from '@/core/night/night';
import { pointsIn } from '@/core/night/series';
import { doseWeek } from '@/core/trends/doseWeek';
import { createFormat } from '@/i18n/format';
import { appWith, nightFrom, stateOf } from '../../../dev/__tests__/fixtures';
import { anyPlan } from '../../../dev/__tests__/plans';
import { rising } from '../../../dev/scenarios/plainNight';
import { doseScene } from '../charts/doseScene';
import { nightScene } from '../charts/nightScene';
import { overlayScene } from '../charts/overlayScene';
import { scatterScene } from '../charts/scatterScene';
import { boxOf, overlap } from '../charts/scene';

const anyCanvas = fc.record({
  width: fc.integer({ min: 256, max: 700 }),
  height: fc.constant(190),
  fontSize: fc.constantFrom(11.5, 15.5),
});
const anyFormat = fc
  .tuple(fc.boolean(), fc.constantFrom('mg/dL', 'mmol/L'))
  .map(([uses24Hour, unit]) => createFormat({ languageTag: 'en-US', uses24Hour }, unit));

function faultyLabels({ labels, width, height }) {
  return labels.filter((label) => {
    const box = boxOf(label);
    const isClipped =
      box.left < -0.01 || box.right > width + 0.01 || box.top < 0 || box.bottom > height;
    return isClipped || labels.some((other) => other !== label && overlap(box, boxOf(other)));
  });
}

test('labels never overlap or clip, and the scale holds the whole trace', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyPlan, { minLength: 1, maxLength: 3 }),
      anyCanvas,
      anyFormat,
      async (plans, canvas, format) => {
        const { nights } = stateOf(await appWith(plans));
        const analyzable = nights.filter(isAnalyzable);
        const curve = nightScene(nights[0], canvas, format);
        const scenes = [curve, overlayScene(nights, canvas, format)];
        if (analyzable.length > 0)
          scenes.push(
            scatterScene(analyzable, canvas, format),
            doseScene(doseWeek(analyzable, {}, 1), canvas, format),
          );
        expect(scenes.flatMap(faultyLabels)).toEqual([]);
        expect(JSON.stringify(scenes.map(({ outlines }) => outlines))).not.toMatch(/NaN|null/);
        const heights = pointsIn(nights[0].trace, curve.span).map(({ mgdl }) => curve.y(mgdl));
        expect(heights.filter((y) => y <= curve.plot.top || y >= curve.plot.bottom)).toEqual([]);
      },
    ),
    { seed: 2, numRuns: 80 },
  ));

test.each([
  [[2, 2 + 10 / 60], 1],
  [[2, 2.5], 2],
])('with the gap %j the line is in %d pieces', async (gap, pieces) => {
  const night = await nightFrom({ ...rising(95, 131), gap });
  const format = createFormat({ uses24Hour: true }, 'mg/dL');
  const { outlines } = nightScene(night, { width: 300, height: 190, fontSize: 11 }, format);
  expect(
    outlines.find(({ stroke, width }) => stroke === 'accent' && width === 3).d.match(/M/g),
  ).toHaveLength(pieces);
});
