// A made-up life with a monitor. Each date always gets the same night.
import { pairs, range } from 'd3-array';
import {
  datesIn,
  wallMidnight,
  weekdayOf,
  type DateRange,
  type NightDate,
} from '@/core/calendar/dates';
import { DAY, HOUR, MINUTE } from '@/core/calendar/durations';
import type { SleepSample, SleepStage } from '@/core/health';
import type { BuiltInTag, JournalEntry } from '@/core/journal/journal';
import type { HealthContents } from '../standIns/health';
import { atHour, type Knot } from './plainNight';
import { seededRandom, type Random } from './random';

export const INJECTION_WEEKDAY = 5;

export interface Life extends HealthContents {
  journal: JournalEntry[];
}

/** Rare nights come round on fixed dates, so that any few weeks hold every kind. */
const CYCLE = 17;
const EVENTS: Partial<Record<number, 'lowThenRise' | 'briefDip' | 'sensorGap' | 'noWatch'>> = {
  15: 'lowThenRise',
  4: 'briefDip',
  9: 'sensorGap',
  7: 'noWatch',
};

/** How often each habit occurs, and what it adds to the rise. */
const HABITS: [BuiltInTag, chance: number, mgdl: number][] = [
  ['lateDinner', 0.25, 20],
  ['alcohol', 0.2, 9],
  ['eveningExercise', 0.25, -14],
  ['stress', 0.15, 8],
];

function smoothly(knots: Knot[]): (hour: number) => number {
  const stretches = pairs(knots);
  return (hour) => {
    const [[from, low], [to, high]] =
      stretches.find(([, [end]]) => hour <= end) ?? stretches.at(-1)!;
    return low + ((high - low) * (1 - Math.cos((Math.PI * (hour - from)) / (to - from)))) / 2;
  };
}

function sleepStages(bed: number, wake: number, random: Random): SleepSample[] {
  const cycle: SleepStage[] = ['core', 'deep', 'core', 'rem', 'awake'];
  const samples: SleepSample[] = [
    { start: bed - 15 * MINUTE, end: wake + 5 * MINUTE, stage: 'inBed' },
  ];
  for (let start = bed, turn = 0; start < wake; turn++) {
    const stage = wake - start < 20 * MINUTE ? 'core' : cycle[turn % cycle.length];
    const minutes = stage === 'awake' ? random.between(2, 7) : random.between(15, 35);
    const end = Math.min(wake, start + Math.round(minutes) * MINUTE);
    samples.push({ start, end, stage });
    start = end;
  }
  return samples;
}

function simulateDay(date: NightDate, seed: number): Life {
  const dayNumber = wallMidnight(date) / DAY;
  const random = seededRandom(dayNumber + seed);
  const at = (hour: number): number => atHour(date, hour);
  const event = EVENTS[dayNumber % CYCLE];
  const habits = HABITS.filter(([, chance]) => random.chance(chance));
  const has = (tag: BuiltInTag): boolean => habits.some(([each]) => each === tag);

  const [bed, wake] = [random.between(-1.5, 0.3), random.between(6.1, 7.5)];
  const sinceInjection = (weekdayOf(date) - INJECTION_WEEKDAY + 6) % 7;
  const usualRise = random.between(10, 30) + sinceInjection * 2.5 + (7.5 - (wake - bed)) * 8;
  const rise = habits.reduce((sum, [, , mgdl]) => sum + mgdl, usualRise);
  const nadir = event === 'lowThenRise' ? random.between(50, 62) : random.between(90, 114);
  const waking = nadir + (event === 'lowThenRise' ? random.between(55, 80) : Math.max(2, rise));
  const nadirHour = random.between(2, 3.6);
  const level = smoothly([
    [-12, 118],
    [bed, Math.max(nadir + 14, random.between(108, 132))],
    [nadirHour, nadir],
    [wake + 0.3, waking],
    [12, 118],
  ]);
  const dinner = has('lateDinner') ? -2.7 : random.between(-5.5, -4.6);
  const meals: Knot[] = [
    [-11.3, 45],
    [dinner, has('lateDinner') ? 75 : 50],
    [wake + random.between(1.2, 2.6), 30],
  ];
  const mealsAt = (hour: number): number =>
    meals.reduce((sum, [eaten, grams]) => {
      const since = Math.max(0, hour - eaten);
      return sum + grams * (since * Math.exp(1 - since)) ** 2;
    }, 0);

  let noise = 0;
  const midnight = at(0);
  const glucose = range(at(-12), at(12), 5 * MINUTE).flatMap((slot) => {
    const timestamp = slot + 2 * MINUTE;
    const hour = (timestamp - midnight) / HOUR;
    noise = noise * 0.8 + random.between(-2.4, 2.4);
    if (event === 'sensorGap' && hour > 1 && hour < 4.4) return [];
    const pressed = event === 'briefDip' && Math.abs(hour - nadirHour) < 1 / 12;
    const mgdl = (pressed ? 63 : level(hour) + mealsAt(hour)) + noise;
    return { timestamp, mgdl: Math.round(mgdl), sourceName: 'Dexcom G7' };
  });

  const tags = habits.map(([tag]) => tag).concat(event === 'lowThenRise' ? ['treatedLow'] : []);
  const note = event === 'lowThenRise' ? 'The alarm woke me. Had some juice.' : '';
  const entry = {
    id: date,
    nightDate: date,
    tags,
    acceptedSuggestions: [],
    note,
    updatedAt: at(8),
  };
  const check = {
    timestamp: at(nadirHour + 0.3),
    mgdl: nadir + 9,
    sourceName: 'Meter',
    fingerStick: true,
  };
  return {
    glucose:
      event === 'lowThenRise'
        ? [...glucose, check].sort((a, b) => a.timestamp - b.timestamp)
        : glucose,
    sleep: event === 'noWatch' ? [] : sleepStages(at(bed), at(wake), random),
    workouts: has('eveningExercise') ? [{ start: at(-13 / 3), end: at(-13 / 3 + 0.75) }] : [],
    carbs: meals.map(([hour, grams]) => ({ time: at(hour), grams })),
    alcohol: has('alcohol') ? [{ time: at(-3.5), drinks: 2 }] : [],
    journal: tags.length > 0 ? [entry] : [],
  };
}

export function simulate(dates: DateRange, seed: number = 5): Life {
  const days = datesIn(dates).map((date) => simulateDay(date, seed));
  return {
    glucose: days.flatMap((day) => day.glucose),
    sleep: days.flatMap((day) => day.sleep),
    workouts: days.flatMap((day) => day.workouts),
    carbs: days.flatMap((day) => day.carbs),
    alcohol: days.flatMap((day) => day.alcohol),
    journal: days.flatMap((day) => day.journal),
  };
}
