import { least } from 'd3-array';
import type { DateRange, NightDate } from '@/core/calendar/dates';
import { DEFAULT_RISE_MGDL, LINGO_BEYOND_MGDL } from '@/core/clinical';
import { lowLimit } from '@/core/night/lows';
import type { NightAnalysis, Thresholds } from '@/core/night/night';
import { clippedFigures, mayHideLow } from '@/core/night/observations';
import type { Period } from '@/core/trends/period';
import { BAND_FLOORS } from '@/core/trends/spread';
import { counted, coverage, sentences, type Format } from '../format';
import { lowSentences, rangeOf, steloCaution } from './nightStory';
import { sources, type Source } from './sources';

const cite = ({ authors, place }: Source): string =>
  `${authors.includes(',') ? `${authors.split(',')[0]} et al.` : authors} ${place}`;

function lowsOfPeriod({ lowNights, nights }: Period, format: Format): string[] {
  const dates = (some: NightAnalysis[]): string =>
    some.map((night) => format.date(night.nightDate, 'short')).join(', ');
  const worst = least(lowNights, (night) => night.lowestMgdl);
  const meterLows = nights.filter((night) => night.lowFingerStick);
  return [
    worst &&
      `A low on ${lowNights.length} of ${counted(nights.length, 'night')}: ${dates(lowNights)}.`,
    worst && `The lowest was on ${dates([worst])}. ${lowSentences(worst, format)}`,
    meterLows.some((night) => night !== worst) && `Low finger-sticks on ${dates(meterLows)}.`,
  ].filter((line) => typeof line === 'string');
}

function limitsOfPeriod({ nights }: Period, format: Format): string {
  const reaching = (edge: string): number =>
    nights.filter((night) => clippedFigures(night).some((figure) => figure.edge === edge)).length;
  const [atLimit, beyond] = [reaching('limit'), reaching('beyond')];
  const assumed = nights.filter((night) => night.sleepSource === 'manual').length;
  const { low, high } = LINGO_BEYOND_MGDL;
  return sentences(
    nights.some(mayHideLow) && steloCaution(format),
    atLimit > 0 && `Readings were at the sensor’s limit on ${counted(atLimit, 'night')}.`,
    beyond > 0 &&
      `Readings were beyond the sensor’s range on ${counted(beyond, 'night')}; they count as ${format.figure(low)} or ${format.glucose(high)}.`,
    assumed > 0 &&
      `Set hours, not recorded sleep, give the window of ${counted(assumed, 'night')}.`,
  );
}

function bandRanges({ figure, unit }: Format): string[] {
  const [low, inRange, high, veryHigh] = BAND_FLOORS;
  // 180 and 181 both show as 10.0 mmol/L.
  const highFrom = unit === 'mg/dL' ? high : high + 1;
  return [
    `under ${figure(low)}`,
    `${figure(low)}–${figure(inRange - 1)}`,
    `${figure(inRange)}–${figure(high - 1)}`,
    `${figure(highFrom)}–${figure(veryHigh - 1)}`,
    `over ${figure(veryHigh - 1)}`,
  ];
}

export const reportText = {
  nightTitle: 'Overnight glucose: one night',
  weeksTitle: (days: number) => `Overnight glucose: ${counted(days / 7, 'week')}`,
  nightEnding: (date: string) => `The night ending ${date}`,
  nightFile: (date: NightDate) => `Dawnline-night-${date}.pdf`,
  weeksFile: ({ from, to }: DateRange) => `Dawnline-${from}-to-${to}.pdf`,
  made: (date: string) => `Made ${date}`,
  timeInRange: 'Time in range',
  details: 'Details',
  sleepWindow: 'Sleep window',
  coverage: 'Coverage',
  coverageOf: (night: NightAnalysis) =>
    `${coverage(night.coveragePct)}, ${counted(night.readingCount, 'reading')}`,
  monitor: 'Monitor',
  monitors: (names: string[]) => (names.length > 0 ? names.join(', ') : 'Not known'),
  tags: 'Tags',
  note: 'Note',
  curveKey:
    '○ nadir   ◇ peak   ● waking   ■ finger-stick, not counted. The band is the target range, and the faint line is outside the sleep window.',
  analyzable: 'Analyzable nights',
  outOf: (part: number, whole: number) => `${part} of ${whole}`,
  withoutReadings: (nights: number) =>
    nights > 0 ? `${counted(nights, 'night')} without readings` : 'Every night has readings',
  noLows: (period: Period, thresholds: Thresholds, format: Format) =>
    `No reading under ${format.glucose(lowLimit(thresholds))} on the ${counted(period.nights.length, 'night')} with readings.`,
  lowsOfPeriod,
  limitsOfPeriod,
  bands: 'Readings during sleep',
  bandNames: ['Very low', 'Low', 'In range', 'High', 'Very high'],
  bandRanges,
  profile: 'Glucose from bedtime',
  profileKey: (nights: number) =>
    `Median (line), 25–75% (dark band) and 5–95% (light band) of ${counted(nights, 'analyzable night')}.`,
  curvesKey:
    'One curve a night. Solid: dawn pattern. Long dashes: Somogyi pattern. Dots: no dawn pattern. Short dashes: insufficient data.',
  eachNight: (unit: string) => `Night by night, in ${unit}`,
  columns: {
    night: 'Night',
    curve: 'Curve',
    result: 'Result',
    inRange: 'In range',
    covered: 'Cover',
  },
  tagEffects: 'Tags and the rise',
  tagKey:
    'The mean rise of nights with the tag, less that of nights without it. An association, not a cause.',
  doseKey:
    'Mean nadir to mean waking reading, by days since the weekly injection. Day 1 is the morning after. No drug effect is claimed.',
  tagColumns: [
    'Tag',
    'Difference in rise',
    'Nights with',
    'Nights without',
    'Welch’s t-test at 5%',
  ],
  thresholds: (thresholds: Thresholds, format: Format) =>
    `Unit: ${format.unit}. Rise threshold: ${format.figure(thresholds.riseThreshold)}. Hypo threshold: ${format.figure(thresholds.hypoThreshold)}. Target range: ${rangeOf(thresholds, format)}.`,
  method:
    'Rise is the waking reading less the nadir. A rise that meets the threshold is a dawn pattern, or a Somogyi pattern (low, then a rise) after a reading under the hypo threshold. Neither is a diagnosis.',
  sources: (format: Format) =>
    `Sources. Rise (${format.glucose(20)}, to before breakfast): ${cite(sources.monnier2013)} Lows: ${cite(sources.ada)} Ranges: ${cite(sources.battelino2019)} Rebound disputed: ${cite(sources.choudhary2013)} The default rise of ${format.glucose(DEFAULT_RISE_MGDL)} and the Somogyi rule are Dawnline’s own.`,
  export: {
    title: 'For your clinician',
    caption: 'A one-page summary, then every night.',
    length: 'Report length',
    button: 'Export PDF',
    working: 'Making PDF',
    failed: 'The PDF could not be made.',
    empty: 'These weeks have no nights to report.',
  },
};
