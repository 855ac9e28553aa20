import { runInThisContext } from 'node:vm';
import { datesIn, daysEnding } from '@/core/calendar/dates';
import { createApp } from '@/state/app';
import { launchApp } from '@/state/lifecycle';
import { loadRange, openApp } from '@/state/loading';
import { runScenario, seedStorage } from '../scenarios/history';
import { atHour, plainNight, together } from '../scenarios/plainNight';
import { createStandIns } from '../standIns/standIns';

export const TODAY = '2027-01-07';
export const at = (hour, date = TODAY) => atHour(date, hour);
export const stateOf = (app) => app.store.getState();
export const lastNightOf = (app) => stateOf(app).nights.at(-1);

/** One night a plan, the last ending today. */
export function contentsFor(plans, last = TODAY) {
  const dates = datesIn(daysEnding(last, plans.length));
  return together(plans.map((plan, index) => plainNight(dates[index], plan)));
}

export function appWith(plans, script = {}) {
  return runScenario({
    now: at(11.5),
    ...script,
    health: { contents: contentsFor(plans), ...script.health },
  });
}

export async function nightFrom(plan, script) {
  return lastNightOf(await appWith([plan], script));
}

/** The next launch on the same phone, with all that it has stored loaded. */
export async function reopened({ services }) {
  const app = createApp(services);
  await openApp(app);
  await loadRange(app, { from: '2000-01-01', to: '2100-01-01' });
  return app;
}

/** Lets queued work that waits on no timer run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** As an entry file starts it, past onboarding. */
export async function launched(scenario) {
  const services = createStandIns({ now: at(11.5), ...scenario });
  await seedStorage(services.storage, scenario, true);
  const app = launchApp(services);
  await settle();
  return app;
}

/** Jest hands tests a copy of `process`, and only the real one moves the zone. */
export async function inZone(zone, work) {
  const { env } = runInThisContext('process');
  const home = env.TZ;
  env.TZ = zone;
  try {
    return await work();
  } finally {
    env.TZ = home;
  }
}

export const draft = (tags, note = '') => ({ tags, note, acceptedSuggestions: [] });
