import type { Format } from '../format';

export const settingsText = {
  patterns: 'Patterns',
  patternsNote: (unit: string) => `In ${unit}. A change relabels every night at once.`,
  range: 'Target range',
  unit: 'Unit',
  thresholds: {
    riseThreshold: { title: 'Rise threshold', detail: 'From nadir to waking' },
    hypoThreshold: { title: 'Hypo threshold', detail: 'Somogyi starts under it' },
    rangeLow: { title: 'Range low', detail: 'Still counts as in range' },
    rangeHigh: { title: 'Range high', detail: 'Still counts as in range' },
  },
  inUnit: (title: string, unit: string) => `${title}, ${unit}`,
  step: (title: string, direction: number) =>
    `${direction > 0 ? 'Raise' : 'Lower'} ${title.toLowerCase()}`,
  outOfBounds: (min: number, max: number, kept: number, format: Format) =>
    `Enter ${format.unit === 'mg/dL' ? 'a whole number' : 'a number with one decimal'} from ${format.figure(min)} to ${format.glucose(max)}. It is still ${format.figure(kept)}.`,
  injection: {
    title: 'Injection day',
    caption:
      'For a weekly medicine, so that Trends can show your dose week. If a day differs, tag the night after it “Injection day”. This stays on this device.',
  },
  sync: {
    live: {
      title: 'Settings sync',
      detail:
        'Thresholds, hours and journal choices follow you through iCloud. Your nights never do.',
    },
    backup: {
      title: 'Settings backup',
      detail:
        'Android backs up these settings and restores them when you install Dawnline. They do not sync live, and your nights are left out.',
    },
  },
  syncUnreachable:
    'Out of reach for now. Your settings are safe here, and Dawnline will try again.',
  noInjection: 'None',
  sleep: 'Sleep',
  sleepSource: 'Sleep source',
  manual: 'Manual',
  hoursNote: {
    health:
      'Your usual hours stand in when no sleep was recorded, and time the morning notification.',
    manual: 'Every night uses these hours.',
  },
};
