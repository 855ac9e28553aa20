import {
  RecordingMethod,
  SleepStageType,
  SpecimenSource,
  type RecordResult,
} from 'react-native-health-connect';
import type { TimeSpan } from '@/core/calendar/durations';
import type { GlucoseReading, SleepSample, SleepStage } from '@/core/health';
import { isMeterApp } from './meterApps';

/** Health Connect has this stage, but the library's constants lack it. */
const AWAKE_IN_BED = 7;

const STAGES: Record<number, SleepStage> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED]: 'awake',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'core',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

/** A record names its app by package only. The first of these in that name is shown instead. */
const MONITOR_NAMES = [
  'Stelo',
  'Dexcom',
  'Lingo',
  'Libre',
  'Eversense',
  'Medtronic',
  'Juggluco',
  'xDrip',
];

export function spanOf({ startTime, endTime }: { startTime: string; endTime: string }): TimeSpan {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

export function toReading({
  time,
  level,
  specimenSource,
  metadata,
}: RecordResult<'BloodGlucose'>): GlucoseReading {
  const app = metadata?.dataOrigin ?? '';
  const isBlood =
    specimenSource === SpecimenSource.UNKNOWN
      ? isMeterApp(app)
      : specimenSource !== SpecimenSource.INTERSTITIAL_FLUID;
  const monitor = MONITOR_NAMES.find((name) => app.includes(name.toLowerCase()));
  return {
    timestamp: Date.parse(time),
    mgdl: level.inMilligramsPerDeciliter,
    sourceName: monitor ?? app,
    fingerStick:
      isBlood || metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
}

/** The native side sends the offset, though the library's type leaves it out. */
type ZonedSleep = RecordResult<'SleepSession'> & {
  startZoneOffset?: { totalSeconds: number } | null;
};

export function toSleepSamples(session: ZonedSleep): SleepSample[] {
  // Zero is not believed: some trackers write UTC wherever they are.
  const utcOffset = (session.startZoneOffset?.totalSeconds ?? 0) / 60 || undefined;
  const staged = (session.stages ?? [])
    .filter(({ stage }) => stage in STAGES)
    .map((each): SleepSample => ({ ...spanOf(each), stage: STAGES[each.stage], utcOffset }));
  const hasSleep = staged.some(({ stage }) => stage !== 'awake');
  return hasSleep ? staged : [{ ...spanOf(session), stage: 'inBed', utcOffset }];
}
