import { CLASSIFICATIONS } from '@/core/night/night';
import { trendsOf } from '@/core/trends/trends';
import { trendsInput } from '@/state/trendsInput';
import { runScenario } from '../scenarios/history';
import { SCENARIOS } from '../scenarios/scenarios';
import { simulate } from '../scenarios/simulation';
import { createStandIns } from '../standIns/standIns';
import { at, stateOf } from './fixtures';

test.each(['2027-01-07', '2027-03-20', '2028-11-09'])(
  'the default scenario fills Trends on %s',
  async (today) => {
    const state = stateOf(await runScenario({ ...SCENARIOS.default(today), now: at(11, today) }));
    expect(state.nights).toHaveLength(56);
    expect(new Set(state.nights.map((night) => night.classification))).toEqual(
      new Set(CLASSIFICATIONS),
    );
    const trends = trendsOf(trendsInput(state), 4);
    expect(trends.tagEffects.length).toBeGreaterThan(1);
    expect(trends.doseWeek).toHaveLength(7);
  },
);

test('a date gets the same night whenever it is simulated', () => {
  const alone = simulate({ from: '2027-01-07', to: '2027-01-07' }).glucose;
  expect(simulate({ from: '2027-01-05', to: '2027-01-07' }).glucose.slice(-alone.length)).toEqual(
    alone,
  );
});

test.each(['success', 'cancel', 'failure'])(
  'the entitlements stand-in gives %s on demand',
  async (outcome) => {
    const { entitlements } = createStandIns();
    entitlements.outcome = outcome;
    expect(await entitlements.purchase('anything')).toBe(outcome);
    expect(await entitlements.isUnlocked()).toBe(true);
  },
);
