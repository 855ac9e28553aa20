import type { TimeSpan } from '@/core/calendar/durations';
import type { AlcoholEntry, CarbEntry, GlucoseReading, SleepSample, Workout } from '@/core/health';
import {
  accessFor,
  type HealthProblem,
  type HealthRead,
  type HealthSource,
  type HealthStoreName,
  type HealthType,
} from '@/services/health/healthSource';

export interface HealthContents {
  glucose: GlucoseReading[];
  sleep: SleepSample[];
  workouts: Workout[];
  carbs: CarbEntry[];
  alcohol: AlcoholEntry[];
}

export interface HealthScript {
  store: HealthStoreName;
  contents: Partial<HealthContents>;
  problems: Partial<Record<HealthType | 'all', HealthProblem>>;
  /** How long a read of glucose takes, in real milliseconds. */
  delay: number;
  /** How long after a reading the monitor's app writes it. */
  lateness: number;
}

export interface HealthStandIn extends HealthSource, HealthScript {
  reads: (TimeSpan & { type: HealthType })[];
}

export function healthStandIn(
  script: Partial<HealthScript>,
  now: () => number,
  openSettings: () => Promise<void>,
): HealthStandIn {
  const problemOf = (type: HealthType): HealthProblem | undefined =>
    standIn.problems[type] ?? standIn.problems.all;

  function reader<Type extends HealthType, Item extends HealthContents[Type][number]>(
    type: Type,
    spanOf: (item: Item) => TimeSpan,
  ): (start: number, end: number) => Promise<HealthRead<Item>> {
    return async (start, end) => {
      standIn.reads.push({ type, start, end });
      if (type === 'glucose' && standIn.delay > 0) {
        await new Promise((resolve) => setTimeout(resolve, standIn.delay));
      }
      const problem = problemOf(type);
      const hidesDenial = problem === 'denied' && standIn.store === 'appleHealth';
      if (problem) return hidesDenial ? { status: 'ok', items: [] } : { status: problem };
      const writtenUpTo = now() - (type === 'glucose' ? standIn.lateness : 0);
      const items = ((standIn.contents[type] ?? []) as Item[]).filter((item) => {
        const span = spanOf(item);
        return span.end >= start && span.start <= end && span.end <= writtenUpTo;
      });
      return { status: 'ok', items };
    };
  }

  const instant = (time: number): TimeSpan => ({ start: time, end: time });
  const standIn: HealthStandIn = {
    store: 'appleHealth',
    contents: {},
    problems: {},
    delay: 0,
    lateness: 0,
    ...script,
    reads: [],
    openSettings,
    requestPermissions: async (types) =>
      accessFor(types, (type) => {
        const problem = problemOf(type);
        if (problem === 'unavailable' || problem === 'unsupported') return problem;
        if (standIn.store === 'appleHealth') return 'asked';
        return problem === 'denied' ? 'denied' : 'granted';
      }),
    getGlucose: reader('glucose', (reading: GlucoseReading) => instant(reading.timestamp)),
    getSleepSamples: reader('sleep', (sample: SleepSample) => sample),
    getWorkouts: reader('workouts', (workout: Workout) => workout),
    getCarbs: reader('carbs', (entry: CarbEntry) => instant(entry.time)),
    getAlcohol: reader('alcohol', (entry: AlcoholEntry) => instant(entry.time)),
  };
  return standIn;
}
