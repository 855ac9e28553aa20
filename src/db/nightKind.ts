import { decode, encode } from 'vlq';
import * as z from 'zod/mini';
import { isNightDate } from '@/core/calendar/dates';
import { SECOND } from '@/core/calendar/durations';
import { PLAUSIBLE_MGDL } from '@/core/clinical';
import { SLEEP_STAGES, type SleepSample } from '@/core/health';
import type { NightRecord } from '@/core/night/record';
import { ORIGINS, type Series } from '@/core/night/trace';
import type { RecordKind } from './recordKind';

export const nightDateSchema = z.string().check(z.refine(isNightDate));

const packedSchema = z.object({
  date: nightDateSchema,
  zone: z.object({
    offset: z.number(),
    change: z.optional(z.object({ at: z.number(), offset: z.number() })),
  }),
  zoneSeenAt: z.number(),
  day: z.object({ start: z.number(), end: z.number() }),
  sleep: z.string(),
  traces: z.array(
    z.object({ origin: z.enum(ORIGINS), monitors: z.array(z.string()), readings: z.string() }),
  ),
  fingerSticks: z.string(),
});

/**
 * A reading is its change of spacing in seconds and its change of value: about two characters. The
 * last time and value close the text, since one damaged character would shift all that follows it.
 */
function packSeries({ times, values }: Series, origin: number): string {
  const numbers: number[] = [];
  let time = origin;
  let spacing = 0;
  let value = 0;
  for (let index = 0; index < times.length; index++) {
    const nextSpacing = (times[index] - time) / SECOND;
    numbers.push(nextSpacing - spacing, values[index] - value);
    time = times[index];
    spacing = nextSpacing;
    value = values[index];
  }
  numbers.push((time - origin) / SECOND, value);
  return encode(numbers);
}

function unpackSeries(text: string, origin: number): Series {
  const numbers = decode(text);
  const times: number[] = [];
  const values: number[] = [];
  const { min, max } = PLAUSIBLE_MGDL;
  let time = origin;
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
  const closes = numbers[index] === (time - origin) / SECOND && numbers[index + 1] === value;
  if (!closes || index + 2 !== numbers.length) throw new Error('Damaged readings');
  return { times, values };
}

/** A sample is its distance from the last one, its length and its stage. The last end closes. */
function packSleep(samples: readonly SleepSample[], origin: number): string {
  const numbers: number[] = [];
  let reached = origin;
  for (const { start, end, stage } of samples) {
    numbers.push((start - reached) / SECOND, (end - start) / SECOND, SLEEP_STAGES.indexOf(stage));
    reached = end;
  }
  numbers.push((reached - origin) / SECOND);
  return encode(numbers);
}

function unpackSleep(text: string, origin: number): SleepSample[] {
  const numbers = decode(text);
  const samples: SleepSample[] = [];
  let reached = origin;
  let index = 0;
  for (; index < numbers.length - 1 && SLEEP_STAGES[numbers[index + 2]]; index += 3) {
    const start = reached + numbers[index] * SECOND;
    reached = start + numbers[index + 1] * SECOND;
    samples.push({ start, end: reached, stage: SLEEP_STAGES[numbers[index + 2]] });
  }
  const closes = numbers[index] === (reached - origin) / SECOND;
  if (!closes || index + 1 !== numbers.length) throw new Error('Damaged sleep');
  return samples;
}

export const nightKind: RecordKind<NightRecord> = {
  name: 'night',
  version: 1,

  pack: ({ date, zone, zoneSeenAt, day, ...record }): z.infer<typeof packedSchema> => ({
    date,
    zone,
    zoneSeenAt,
    day,
    sleep: packSleep(record.sleep, day.start),
    traces: record.traces.map((trace) => ({
      origin: trace.origin,
      monitors: trace.monitors,
      readings: packSeries(trace, day.start),
    })),
    fingerSticks: packSeries(record.fingerSticks, day.start),
  }),

  unpack(data, id) {
    const packed = packedSchema.parse(data);
    if (packed.date !== id) throw new Error('A night under the key of another');
    const { start } = packed.day;
    return {
      ...packed,
      sleep: unpackSleep(packed.sleep, start),
      traces: packed.traces.map(({ origin, monitors, readings }) => ({
        ...unpackSeries(readings, start),
        origin,
        monitors,
      })),
      fingerSticks: unpackSeries(packed.fingerSticks, start),
    };
  },
};
