import { saveJournal } from '@/state/journal';
import { trendsInput } from '@/state/trendsInput';
import { appWith, at, draft, stateOf } from '../../../../dev/__tests__/fixtures';
import { rising } from '../../../../dev/scenarios/plainNight';
import { bandShares, profileOf } from '../spread';
import { trendsOf } from '../trends';

const trendsIn = (app, weeks = 1) => trendsOf(trendsInput(stateOf(app)), weeks);
const rises = (...sizes) => sizes.map((rise) => rising(100, 100 + rise));
const flat = (mgdl) => ({
  curve: [
    [-1, mgdl],
    [7, mgdl],
  ],
});

test('scores and averages use analyzable nights, but every night’s low counts', async () => {
  const gappy = { ...rising(50, 200), gap: [4, 6] };
  const { week } = trendsIn(await appWith([...rises(40, 10), rising(60, 100), gappy]));
  expect(week).toMatchObject({ dawnScorePct: 33, averageRise: 30, averageWaking: 350 / 3 });
  expect(week.counts).toEqual({ dawn: 1, somogyi: 1, none: 1, insufficient: 1 });
  expect(week.lowNights).toHaveLength(2);
});

test('with no nights there are no figures', async () => {
  expect(trendsIn(await appWith([]))).toMatchObject({
    week: { dawnScorePct: null, averageRise: null },
    sleepLink: null,
    tagEffects: [],
    doseWeek: [],
  });
});

test('waking glucose shows a gain that the rise hides', async () => {
  const { period, before } = trendsIn(
    await appWith([...Array(7).fill(rising(150, 185)), ...Array(7).fill(rising(100, 135))]),
  );
  expect([before.averageRise, period.averageRise]).toEqual([35, 35]);
  expect([before.averageWaking, period.averageWaking]).toEqual([185, 135]);
});

test('periods end at the latest night once the past week has none', async () => {
  const app = await appWith(rises(40));
  const endAt = (date) => {
    app.services.device.time = at(12, date);
    app.store.update();
    return trendsIn(app).week.range.to;
  };
  expect([endAt('2027-01-13'), endAt('2027-01-14')]).toEqual(['2027-01-13', '2027-01-07']);
});

test('a tag needs two nights on each side', async () => {
  const app = await appWith(rises(10, 20, 40, 60));
  const effectsAfterTagging = async (date) => {
    await saveJournal(app, date, draft(['stress']));
    return trendsIn(app).tagEffects.map(({ effectMgdl }) => effectMgdl);
  };
  expect(await effectsAfterTagging('2027-01-07')).toEqual([]);
  expect(await effectsAfterTagging('2027-01-06')).toEqual([35]);
  expect(await effectsAfterTagging('2027-01-05')).toEqual([]);
});

test('r needs five nights whose sleep was not assumed', async () => {
  const slept = [0, 1, 2, 3, 4].map((step) => ({
    ...rising(100, 110 + 10 * step),
    sleep: [[step / 2 - 1, 7]],
  }));
  const assumed = { ...rising(100, 200), sleep: [] };
  expect(trendsIn(await appWith([assumed, ...slept.slice(1)])).sleepLink).toBeNull();
  expect(trendsIn(await appWith([assumed, ...slept])).sleepLink.r).toBeCloseTo(-1);
});

describe('the dose week', () => {
  /** Each night's day, from 28 December to Thursday 7 January. */
  async function daysWith(injectionDay, ...taggedNights) {
    const app = await appWith(rises(...Array(11).fill(10)), { settings: { injectionDay } });
    for (const date of taggedNights) await saveJournal(app, date, draft(['injectionDay']));
    const { doseWeek } = trendsIn(app, 2);
    return stateOf(app)
      .nights.map((night) => doseWeek.find((day) => day.nights.includes(night))?.day ?? '-')
      .join(' ');
  }
  const SUNDAY = 0;

  test('starts on the morning after the weekly day', async () => {
    expect(await daysWith(SUNDAY)).toBe('1 2 3 4 5 6 7 1 2 3 4');
  });
  test('follows a tag that is late or early', async () => {
    expect(await daysWith(SUNDAY, '2027-01-06')).toBe('1 2 3 4 5 6 7 8 9 1 2');
    expect(await daysWith(SUNDAY, '2027-01-03')).toBe('1 2 3 4 5 6 1 2 3 4 5');
  });
  test('works from tags alone', async () => {
    expect(await daysWith(null, '2027-01-05')).toBe('- - - - - - - - 1 2 3');
  });
});

test('bands have the consensus edges', async () => {
  const { nights } = stateOf(await appWith([53, 54, 69, 70, 180, 181, 250, 251].map(flat)));
  expect(bandShares(nights)).toEqual([12.5, 25, 25, 25, 12.5]);
});

test('the profile takes percentiles across nights', async () => {
  const { nights } = stateOf(await appWith([100, 110, 120, 130, 200].map(flat)));
  expect(profileOf(nights)[4]).toEqual({
    sinceBed: 3_600_000,
    p5: 102,
    p25: 110,
    median: 120,
    p75: 130,
    p95: 186,
  });
});
