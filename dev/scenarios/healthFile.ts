import { max } from 'd3-array';
import { DAY, SECOND } from '@/core/calendar/durations';
import type { SleepStage } from '@/core/health';
import type { HealthContents } from '../standIns/health';

/** A file that stands for a health store. Times are epoch seconds. */
export interface HealthFile {
  timeZone?: string;
  now?: number;
  glucose: [time: number, mgdl: number, kind?: 'meter'][];
  sleep: [start: number, end: number, stage: SleepStage][];
  carbs?: [time: number, grams: number][];
}

export function contentsOf(file: HealthFile): Pick<HealthContents, 'glucose' | 'sleep' | 'carbs'> {
  return {
    glucose: file.glucose.map((row) => ({
      timestamp: row[0] * SECOND,
      mgdl: row[1],
      sourceName: 'Glucose monitor',
      fingerStick: row[2] === 'meter',
    })),
    sleep: file.sleep.map((row) => ({
      start: row[0] * SECOND,
      end: row[1] * SECOND,
      stage: row[2],
    })),
    carbs: (file.carbs ?? []).map(([time, grams]) => ({ time: time * SECOND, grams })),
  };
}

export function lastReadingOf(file: HealthFile): number {
  return (max(file.glucose, ([time]) => time) ?? 0) * SECOND;
}

export function clockOf(file: HealthFile): number {
  return file.now === undefined ? lastReadingOf(file) + DAY : file.now * SECOND;
}
