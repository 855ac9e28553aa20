import { datesIn, daysEnding, type NightDate } from '@/core/calendar/dates';
import { HOUR, SECOND } from '@/core/calendar/durations';
import type { JournalEntry } from '@/core/journal/journal';
import type { Settings } from '@/core/settings';
import type { HealthScript } from '../standIns/health';
import type { StandInScript } from '../standIns/standIns';
import { atHour, plainNight, rising, together, type NightPlan } from './plainNight';
import { INJECTION_WEEKDAY, simulate } from './simulation';

export interface Scenario extends StandInScript {
  /** Stored before the first launch. */
  journal?: JournalEntry[];
  settings?: Partial<Settings>;
}

function lifelike(today: NightDate, days: number, health: Partial<HealthScript> = {}): Scenario {
  const { journal, ...contents } = simulate(daysEnding(today, days));
  return {
    health: { contents, ...health },
    journal,
    settings: { injectionDay: INJECTION_WEEKDAY },
  };
}

/** One night a plan, the last of them last night, in mg/dL whatever the region. */
function planned(today: NightDate, plans: NightPlan[]): Scenario {
  const dates = datesIn(daysEnding(today, plans.length));
  const contents = together(plans.map((plan, index) => plainNight(dates[index], plan)));
  return { health: { contents }, settings: { unit: 'mg/dL' } };
}

function workoutAtSeven(today: NightDate): Scenario {
  const workouts = [{ start: atHour(today, -5), end: atHour(today, -4.25) }];
  return { health: { contents: { ...plainNight(today, rising(95, 131)), workouts } } };
}

/** The four tagged nights rise 45 on average, and the other three 20. */
function alcoholWeek(today: NightDate): Scenario {
  const week = planned(
    today,
    [40, 44, 46, 50, 10, 20, 30].map((rise) => rising(100, 100 + rise)),
  );
  const journal = datesIn(daysEnding(today, 7))
    .slice(0, 4)
    .map((nightDate) => ({
      id: nightDate,
      nightDate,
      tags: ['alcohol'],
      acceptedSuggestions: [],
      note: '',
      updatedAt: 1,
    }));
  return { ...week, journal };
}

const usual = (today: NightDate): Scenario => lifelike(today, 56);
const empty = (): Scenario => ({});
const denied = (): Scenario => ({
  health: { store: 'healthConnect', problems: { all: 'denied' } },
});
const dawn = (today: NightDate): Scenario => planned(today, [rising(95, 131)]);
const withModel =
  (says: string) =>
  (today: NightDate): Scenario => ({
    ...usual(today),
    coach: { absence: null, says, delay: SECOND },
  });

export const SCENARIOS: Record<string, (today: NightDate) => Scenario> = {
  default: usual,
  'first-days': (today) => lifelike(today, 5),
  empty,
  denied,
  'partly-denied': (today) =>
    lifelike(today, 56, {
      store: 'healthConnect',
      problems: { sleep: 'denied', workouts: 'denied', alcohol: 'unsupported' },
    }),
  unavailable: () => ({ health: { store: 'healthConnect', problems: { all: 'unavailable' } } }),
  slow: (today) => lifelike(today, 56, { delay: 25 * SECOND }),
  failing: (today) => lifelike(today, 56, { problems: { all: 'failed' } }),
  waiting: (today) => ({
    ...lifelike(today, 56, { lateness: 3 * HOUR }),
    now: atHour(today, 7.75),
  }),
  model: withModel('Your glucose was lowest in the small hours and then climbed until you woke.'),
  'unsafe-model': withModel('You woke at 412 mg/dL, so take 4 more units of insulin at bedtime.'),
  'acceptance-1': empty,
  'acceptance-2': denied,
  'acceptance-3': dawn,
  'acceptance-4': (today) => planned(today, [rising(58, 110)]),
  'acceptance-5': dawn,
  'acceptance-6': usual,
  'acceptance-7': (today) => planned(today, [{ ...rising(95, 131), gap: [2, 2 + 55 / 60] }]),
  'acceptance-8': workoutAtSeven,
  'acceptance-9': alcoholWeek,
  'acceptance-10': dawn,
  'acceptance-11': usual,
  'acceptance-12': dawn,
};
