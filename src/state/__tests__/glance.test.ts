import { at, contentsFor, launched, settle, TODAY } from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { deleteEverything } from '../erase';
import { catchUp } from '../lifecycle';
import { changeSettings } from '../settings';

async function running(plans, script) {
  const app = await launched({ health: { contents: contentsFor(plans) }, ...script });
  await catchUp(app);
  return app;
}
const snapshotIn = (app) => app.services.glance.published.at(-1);
const shownAt = (app, time) => snapshotIn(app).timeline.findLast(({ from }) => from <= time);

test('publishes last night with its low, and the score', async () => {
  const app = await running([rising(95, 131), rising(58, 110)]);
  expect(snapshotIn(app)).toMatchObject({
    nightDate: TODAY,
    classification: 'somogyi',
    riseMgdl: 52,
    dawnScorePct: 50,
    analyzableNights7: 2,
  });
  expect(shownAt(app, at(12))).toMatchObject({
    night: {
      title: 'Last night',
      low: expect.stringMatching(/^Low of 58/),
      value: '+52',
      spoken: expect.stringMatching(/^Last night\. Low of 58/),
      url: `dawnline:///night/${TODAY}`,
    },
    score: { value: '50%', fraction: 0.5, url: 'dawnline:///trends' },
  });
});

test('ages by itself: never "last night" after midnight, and no score after a week', async () => {
  const app = await running([rising(95, 131)]);
  expect(shownAt(app, at(23.9)).night.title).toBe('Last night');
  expect(shownAt(app, at(24)).night).toMatchObject({
    title: 'Thu, Jan 7',
    detail: 'Nothing newer yet',
  });
  expect(shownAt(app, at(12, '2027-01-13')).score.value).toBe('100%');
  expect(shownAt(app, at(12, '2027-01-14')).score.value).toBe('—');
});

test('waiting ends by itself, and gives no rise', async () => {
  const app = await running(
    [
      {
        curve: [
          [-1, 100],
          [5, 150],
        ],
      },
    ],
    { now: at(8) },
  );
  expect(shownAt(app, at(8)).night).toMatchObject({
    headline: 'Waiting for readings',
    value: '',
    detail: 'Expected by 10:00',
  });
  expect(shownAt(app, at(11)).night.headline).toBe('Insufficient data');
});

test('is published again when settings change, and only then', async () => {
  const app = await running([rising(95, 131)]);
  const count = app.services.glance.published.length;
  await catchUp(app);
  expect(app.services.glance.published).toHaveLength(count);
  await changeSettings(app, { unit: 'mmol/L', riseThreshold: 40 });
  await settle();
  expect(shownAt(app, at(12)).night).toMatchObject({
    headline: 'No dawn pattern',
    value: '+2.0',
    unit: 'mmol/L',
  });
});

test('is cleared with everything else', async () => {
  const app = await running([rising(95, 131)]);
  await deleteEverything(app);
  expect(snapshotIn(app)).toMatchObject({
    nightDate: null,
    timeline: [{ night: { headline: 'No nights yet' }, score: { value: '—' } }],
  });
});
