// Readings and sleep as short text. Times count from `zero`.
import { decode, encode } from 'vlq';
import { SECOND } from '@/core/calendar/durations';
import { PLAUSIBLE_MGDL } from '@/core/clinical';
import { SLEEP_STAGES, type SleepSample } from '@/core/health';
import type { Series } from '@/core/night/series';

/**
 * A reading is its change of spacing in seconds and its change of value: about two characters. The
 * last time and value close the text, since one damaged character would shift all that follows it.
 */
export function packSeries({ times, values }: Series, zero: number): string {
  const numbers: number[] = [];
  let time = zero;
  let spacing = 0;
  let value = 0;
  for (let index = 0; index < times.length; index++) {
    const nextSpacing = (times[index] - time) / SECOND;
    numbers.push(nextSpacing - spacing, values[index] - value);
    time = times[index];
    spacing = nextSpacing;
    value = values[index];
  }
  numbers.push((time - zero) / SECOND, value);
  return encode(numbers);
}

export function unpackSeries(text: string, zero: number): Series {
  const numbers = decode(text);
  const times: number[] = [];
  const values: number[] = [];
  const { min, max } = PLAUSIBLE_MGDL;
  let time = zero;
  let spacing = 0;
  let value = 0;
  let index = 0;
  for (; index < numbers.length - 2; index += 2) {
    spacing += numbers[index];
    time += spacing * SECOND;
    value += numbers[index + 1];
    if ((index > 0 && spacing <= 0) || value < min || value > max) break;
    times.push(time);
    values.push(value);
  }
  const closes = numbers[index] === (time - zero) / SECOND && numbers[index + 1] === value;
  if (!closes || index + 2 !== numbers.length) throw new Error('Damaged readings');
  return { times, values };
}

/** A sample is its distance from the last one, its length and its stage. The last end closes. */
export function packSleep(samples: readonly SleepSample[], zero: number): string {
  const numbers: number[] = [];
  let reached = zero;
  for (const { start, end, stage } of samples) {
    numbers.push((start - reached) / SECOND, (end - start) / SECOND, SLEEP_STAGES.indexOf(stage));
    reached = end;
  }
  numbers.push((reached - zero) / SECOND);
  return encode(numbers);
}

export function unpackSleep(text: string, zero: number): SleepSample[] {
  const numbers = decode(text);
  const samples: SleepSample[] = [];
  let reached = zero;
  let index = 0;
  for (; index < numbers.length - 1 && SLEEP_STAGES[numbers[index + 2]]; index += 3) {
    const start = reached + numbers[index] * SECOND;
    reached = start + numbers[index + 1] * SECOND;
    samples.push({ start, end: reached, stage: SLEEP_STAGES[numbers[index + 2]] });
  }
  const closes = numbers[index] === (reached - zero) / SECOND;
  if (!closes || index + 1 !== numbers.length) throw new Error('Damaged sleep');
  return samples;
}
