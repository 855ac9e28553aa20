import { TIMED_OUT, within } from '@/core/async';
import { eveningOf, evidenceFor, type EveningLog, type Evidence } from '@/core/journal/suggestions';
import type { NightMeasures } from '@/core/night/night';
import { journalText } from '@/i18n/catalogue/journal';
import type { HealthRead } from '@/services/health/healthSource';
import type { App } from './app';
import { itemsOf, READ_TIME_LIMIT } from './refresh';

export interface TagSuggestion {
  tag: Evidence['tag'];
  reason: string;
}

export interface Suggestions {
  offered: TagSuggestion[];
  /** Why some kinds of suggestion are hidden. */
  notes: string[];
}

export async function suggestTags(app: App, night: NightMeasures): Promise<Suggestions> {
  const { health } = app.services;
  const { start, end } = eveningOf(night);
  const [workouts, carbs, alcohol] = await Promise.all([
    within(READ_TIME_LIMIT, health.getWorkouts(start, end)),
    within(READ_TIME_LIMIT, health.getCarbs(start, end)),
    within(READ_TIME_LIMIT, health.getAlcohol(start, end)),
  ]);
  const log = { workouts: itemsOf(workouts), carbs: itemsOf(carbs), alcohol: itemsOf(alcohol) };
  const noteOn = (
    type: keyof EveningLog,
    read: HealthRead<unknown> | typeof TIMED_OUT,
  ): string[] => {
    const status = read === TIMED_OUT ? 'failed' : read.status;
    return status === 'ok' ? [] : [journalText.hidden(type, status, health.store)];
  };
  const { format } = app.store.getState();
  return {
    offered: evidenceFor(night, log).map(({ tag, time, amount }) => ({
      tag,
      reason: journalText.reason[tag](format.time(time, night.zone), amount),
    })),
    notes: [
      ...new Set([
        ...noteOn('workouts', workouts),
        ...noteOn('carbs', carbs),
        ...noteOn('alcohol', alcohol),
      ]),
    ],
  };
}
