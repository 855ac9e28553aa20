import { greatest, min, sum } from 'd3-array';
import { sinceMidnight, type ClockTime } from '../calendar/clockTime';
import { wallMidnight } from '../calendar/dates';
import { DAY, lengthOf, MINUTE, type TimeSpan } from '../calendar/durations';
import { instantOf } from '../calendar/zone';
import { EVENING_STARTS, LATE_DINNER_AFTER, LATE_DINNER_GRAMS } from '../clinical';
import type { AlcoholEntry, CarbEntry, Workout } from '../health';
import type { NightMeasures } from '../night/night';

export interface EveningLog {
  workouts: readonly Workout[];
  carbs: readonly CarbEntry[];
  alcohol: readonly AlcoholEntry[];
}

/** Grounds for a tag: when it began, and its minutes, grams or drinks. */
export interface Evidence {
  tag: 'eveningExercise' | 'lateDinner' | 'alcohol';
  time: number;
  amount: number;
}

function onTheEve(night: NightMeasures, time: ClockTime): number {
  return instantOf(night.zone, wallMidnight(night.nightDate) - DAY + sinceMidnight(time));
}

/** From 17:00 on the day before the wake day until bedtime, however late that is. */
export function eveningOf(night: NightMeasures): TimeSpan {
  const start = onTheEve(night, EVENING_STARTS);
  return { start, end: Math.max(start + 1, night.windowStart) };
}

export function evidenceFor(night: NightMeasures, log: EveningLog): Evidence[] {
  const { start, end } = eveningOf(night);
  const late = onTheEve(night, LATE_DINNER_AFTER);
  const workout = greatest(
    log.workouts.filter((each) => each.end > start && each.start < end),
    lengthOf,
  );
  const carbs = log.carbs.filter(({ time, grams }) => time >= late && time <= end && grams > 0);
  const alcohol = log.alcohol.filter(
    ({ time, drinks }) => time >= start && time <= end && drinks > 0,
  );
  const grams = Math.round(sum(carbs, (entry) => entry.grams));
  const drinks = sum(alcohol, (entry) => entry.drinks);

  const found: Evidence[] = [];
  if (workout) {
    found.push({ tag: 'eveningExercise', time: workout.start, amount: lengthOf(workout) / MINUTE });
  }
  if (grams >= LATE_DINNER_GRAMS) {
    found.push({ tag: 'lateDinner', time: min(carbs, ({ time }) => time)!, amount: grams });
  }
  if (drinks > 0) {
    found.push({ tag: 'alcohol', time: min(alcohol, ({ time }) => time)!, amount: drinks });
  }
  return found;
}
