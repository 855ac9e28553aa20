import * as z from 'zod/mini';
import { isNightDate } from '@/core/calendar/dates';
import type { NightRecord } from '@/core/night/record';
import { ORIGINS, type Trace } from '@/core/night/trace';
import { packSeries, packSleep, unpackSeries, unpackSleep } from './packing';
import type { RecordKind } from './recordKind';

export const nightDateSchema = z.string().check(z.refine(isNightDate));

const traceSchema = z.object({
  origin: z.enum(ORIGINS),
  monitors: z.array(z.string()),
  readings: z.string(),
});

const packedSchema = z.object({
  date: nightDateSchema,
  zone: z.object({
    offset: z.number(),
    change: z.optional(z.object({ at: z.number(), offset: z.number() })),
  }),
  zoneSeenAt: z.number(),
  day: z.object({ start: z.number(), end: z.number() }),
  sleep: z.string(),
  traces: z.array(traceSchema),
  fingerSticks: z.array(traceSchema),
});

export const nightKind: RecordKind<NightRecord> = {
  name: 'night',
  version: 1,

  pack({ date, zone, zoneSeenAt, day, sleep, traces, fingerSticks }): z.infer<typeof packedSchema> {
    const packTrace = (trace: Trace): z.infer<typeof traceSchema> => ({
      origin: trace.origin,
      monitors: trace.monitors,
      readings: packSeries(trace, day.start),
    });
    return {
      date,
      zone,
      zoneSeenAt,
      day,
      sleep: packSleep(sleep, day.start),
      traces: traces.map(packTrace),
      fingerSticks: fingerSticks.map(packTrace),
    };
  },

  unpack(data, id) {
    const packed = packedSchema.parse(data);
    if (packed.date !== id) throw new Error('A night under the key of another');
    const unpackTrace = ({ origin, monitors, readings }: z.infer<typeof traceSchema>): Trace => ({
      ...unpackSeries(readings, packed.day.start),
      origin,
      monitors,
    });
    return {
      ...packed,
      sleep: unpackSleep(packed.sleep, packed.day.start),
      traces: packed.traces.map(unpackTrace),
      fingerSticks: packed.fingerSticks.map(unpackTrace),
    };
  },
};
