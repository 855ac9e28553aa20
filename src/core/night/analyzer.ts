import { phoneDate, type NightDate } from '../calendar/dates';
import { classifyNight, reasonAt } from './classify';
import { measureNight } from './measure';
import type { NightAnalysis, NightMeasures, Thresholds } from './night';
import type { NightRecord } from './record';
import type { Correction, SleepHours, SleepSettings } from './sleepWindow';

export interface AnalysisInput {
  /** Oldest first. */
  records: readonly NightRecord[];
  corrections: Readonly<Partial<Record<NightDate, Correction>>>;
  settings: Thresholds & SleepSettings;
  now: number;
}

/** Gives the nights to show, oldest first. The same input always gives the same result. */
export type Analyzer = (input: AnalysisInput) => NightAnalysis[];

interface Working {
  sleepKey: string;
  correctedHours: SleepHours | null;
  measures: NightMeasures;
  thresholdKey: string;
  night: NightAnalysis;
}

/** An empty night is shown only on its own morning, to say that nothing came. */
function isShown(night: NightAnalysis, now: number, today: NightDate): boolean {
  const hasReadings = night.lowestMgdl !== null || night.wakingMgdl !== null;
  return (
    night.windowEnd <= now &&
    (hasReadings || night.lowFingerStick !== null || night.nightDate === today)
  );
}

/** Remembers its working, so that a new threshold does not measure any night again. */
export function createAnalyzer(): Analyzer {
  const remembered = new WeakMap<NightRecord, Working>();

  return ({ records, corrections, settings, now }) => {
    const { riseThreshold, hypoThreshold, rangeLow, rangeHigh } = settings;
    const thresholdKey = [riseThreshold, hypoThreshold, rangeLow, rangeHigh].join();
    const sleepKey = [settings.sleepSource, settings.manualBed, settings.manualWake].join();

    const analyze = (record: NightRecord): NightAnalysis => {
      const correctedHours = corrections[record.date]?.hours ?? null;
      const last = remembered.get(record);
      const sameWindow = last?.sleepKey === sleepKey && last.correctedHours === correctedHours;
      const measures = sameWindow ? last.measures : measureNight(record, settings, correctedHours);
      if (
        sameWindow &&
        last.thresholdKey === thresholdKey &&
        last.night.reason === reasonAt(measures, now)
      ) {
        return last.night;
      }
      const night = classifyNight(measures, settings, now);
      remembered.set(record, { sleepKey, correctedHours, measures, thresholdKey, night });
      return night;
    };

    const today = phoneDate(now);
    return records.map(analyze).filter((night) => isShown(night, now, today));
  };
}
