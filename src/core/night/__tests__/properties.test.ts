import * as fc from 'fast-check';
import {
  appWith,
  at,
  contentsFor,
  lastNightOf,
  nightFrom,
  reopened,
} from '../../../../dev/__tests__/fixtures';
import { anyPlan } from '../../../../dev/__tests__/plans';

const forAnyNight = (check) =>
  fc.assert(fc.asyncProperty(anyPlan, check), { seed: 7, numRuns: 60 });

test('no reading under 70 in the window goes unreported, and no such nadir is a dawn pattern', () =>
  forAnyNight(async (plan) => {
    const night = await nightFrom(plan);
    const inWindow = contentsFor([plan]).glucose.filter(
      ({ timestamp }) => timestamp >= night.windowStart && timestamp <= night.windowEnd,
    );
    const lowest = Math.round(Math.min(...inWindow.map(({ mgdl }) => mgdl)));
    expect(night.low?.mgdl ?? 70).toBeLessThanOrEqual(lowest);
    expect(night.classification === 'dawn' && night.nadirMgdl < 70).toBe(false);
    expect(night.tirPct + night.belowPct + night.abovePct).toBeCloseTo(100);
  }));

test('order and doubling change nothing', () =>
  forAnyNight(async (plan) => {
    const { glucose, sleep } = contentsFor([plan]);
    const contents = {
      glucose: [...glucose, ...glucose].reverse(),
      sleep: [...sleep, ...sleep].reverse(),
    };
    expect(await nightFrom(plan, { health: { contents } })).toEqual(await nightFrom(plan));
  }));

test('a night reads the same from storage, fractions of a second and all', () =>
  forAnyNight(async (plan) => {
    const contents = contentsFor([plan]);
    contents.glucose.forEach((reading, index) => (reading.timestamp += (index * 7919) % 9000));
    contents.glucose.push({ timestamp: at(3), mgdl: 61, sourceName: 'Meter', fingerStick: true });
    contents.sleep.forEach((sample) => (sample.end += 1234));
    const app = await appWith([], { health: { contents } });
    expect(lastNightOf(await reopened(app))).toEqual(lastNightOf(app));
  }));
