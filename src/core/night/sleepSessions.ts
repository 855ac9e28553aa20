import { HOUR, lengthOf, SECOND, spanAround, type TimeSpan } from '../calendar/durations';
import { LONGEST_SLEEP_SAMPLE, SLEEP_MERGE_GAP } from '../clinical';
import type { SleepSample } from '../health';

export interface SleepSession extends TimeSpan {
  source: 'stages' | 'inBed' | 'manual';
  /** Time asleep for a stage session; otherwise the length. */
  hours: number;
}

export interface TrackedSession extends SleepSession {
  samples: SleepSample[];
}

function groupAcrossGaps(sorted: readonly SleepSample[]): SleepSample[][] {
  const groups: SleepSample[][] = [];
  let reached = -Infinity;
  for (const sample of sorted) {
    if (sample.start - reached > SLEEP_MERGE_GAP) groups.push([]);
    groups[groups.length - 1].push(sample);
    reached = Math.max(reached, sample.end);
  }
  return groups;
}

function timeCoveredOnce(sorted: readonly TimeSpan[]): number {
  let total = 0;
  let reached = -Infinity;
  for (const { start, end } of sorted) {
    total += Math.max(0, end - Math.max(start, reached));
    reached = Math.max(reached, end);
  }
  return total;
}

function stageSession(samples: SleepSample[]): TrackedSession[] {
  const asleep = samples.filter((sample) => sample.stage !== 'awake');
  if (asleep.length === 0) return [];
  const { start, end } = spanAround(asleep[0], asleep);
  return [{ start, end, source: 'stages', hours: timeCoveredOnce(asleep) / HOUR, samples }];
}

function inBedSession(samples: SleepSample[]): TrackedSession {
  const { start, end } = spanAround(samples[0], samples);
  return { start, end, source: 'inBed', hours: (end - start) / HOUR, samples };
}

/** Storage keeps whole seconds, and a night must read the same before and after it is stored. */
function inWholeSeconds(sample: SleepSample): SleepSample {
  const start = Math.floor(sample.start / SECOND) * SECOND;
  const end = Math.floor(sample.end / SECOND) * SECOND;
  return start === sample.start && end === sample.end ? sample : { ...sample, start, end };
}

/** Stage sessions and in-bed sessions, merged apart from each other, in order of their start. */
export function mergeSleep(samples: readonly SleepSample[]): TrackedSession[] {
  const byStart = (a: TimeSpan, b: TimeSpan): number => a.start - b.start || a.end - b.end;
  const sorted = samples
    .filter((sample) => lengthOf(sample) >= 0 && lengthOf(sample) <= LONGEST_SLEEP_SAMPLE)
    .map(inWholeSeconds)
    .sort(byStart);
  const staged = groupAcrossGaps(sorted.filter((sample) => sample.stage !== 'inBed'));
  const inBed = groupAcrossGaps(sorted.filter((sample) => sample.stage === 'inBed'));
  return [...staged.flatMap(stageSession), ...inBed.map(inBedSession)].sort(byStart);
}
