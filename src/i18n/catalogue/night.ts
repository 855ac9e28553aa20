import type { Classification } from '@/core/night/night';
import type { SensorEdge } from '@/core/night/trace';

export const nightText = {
  badge: {
    dawn: 'Dawn pattern',
    somogyi: 'Somogyi pattern',
    none: 'No dawn pattern',
    insufficient: 'Insufficient data',
  } satisfies Record<Classification, string>,
  waitingBadge: 'Waiting for readings',
  edge: {
    limit: 'at the sensor’s limit',
    beyond: 'beyond the sensor’s range',
  } satisfies Record<SensorEdge, string>,
  lastNight: 'Last night',
  bed: 'Bed',
  wake: 'Wake',
  nadir: 'Nadir',
  peak: 'Peak',
  waking: 'Waking',
  rise: 'Rise',
  coverage: 'coverage',
  inRange: (range: string) => `in range ${range}`,
  below: (share: string) => `${share} below`,
  above: (share: string) => `${share} above`,
  fingerStick: 'Finger-stick, not counted in any figure',
  askCoach: 'Ask Coach',
  journal: 'Journal',
  sharePdf: 'Share PDF',
  missing: {
    title: 'No night to show',
    body: 'Dawnline has no readings for this night.',
  },
};

export const hoursText = {
  title: 'Bed and wake times',
  intro: 'Correct this night only. Its figures and its label follow the times that you set.',
  sleep: (window: string) => `Sleep ${window}`,
  bedtime: 'Bedtime',
  wakeTime: 'Wake time',
  length: (length: string) => `${length} from bed to waking`,
  undo: 'Undo my correction',
  fault: {
    tooShort: 'Bed and wake times must be at least 3 hours apart.',
    tooLong: 'Bed and wake times can be at most 14 hours apart.',
    notOver: 'That wake time has not come yet.',
  },
};
