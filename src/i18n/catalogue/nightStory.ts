// What the app says of one night. The page, the PDF, the coach and the notification all use it.
import { daysBetween, type NightDate } from '@/core/calendar/dates';
import { lengthOf, MINUTE } from '@/core/calendar/durations';
import { LOW_MGDL, MIN_COVERAGE_PCT, STELO_FLOOR_MGDL, VERY_LOW_MGDL } from '@/core/clinical';
import {
  hasAnyLow,
  isAnalyzable,
  type AnalyzableNight,
  type NightAnalysis,
  type Thresholds,
} from '@/core/night/night';
import {
  clippedFigures,
  continuedRise,
  lowAfterWaking,
  mayHideLow,
  wasLowestAtBedtime,
  readingsExpectedAt,
} from '@/core/night/observations';
import type { GlucosePoint } from '@/core/night/series';
import { sensorEdge } from '@/core/night/trace';
import {
  coverage,
  duration,
  NO_BREAK,
  NO_FIGURE,
  percent,
  sentences,
  type Format,
} from '../format';
import { nightText } from './night';

export function badgeOf(night: NightAnalysis): string {
  return night.reason === 'waiting'
    ? nightText.waitingBadge
    : nightText.badge[night.classification];
}

export function resultSentence(night: NightAnalysis, format: Format): string {
  return `${badgeOf(night)}${isAnalyzable(night) ? `, ${format.change(night.riseMgdl)}` : ''}.`;
}

export function nightName(date: NightDate, today: NightDate, format: Format): string {
  return date === today ? nightText.lastNight : format.date(date, 'medium');
}

/** With the year, when that is not this one. */
export function nightDateLine(date: NightDate, today: NightDate, format: Format): string {
  return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
}

export function nightHeading(
  date: NightDate,
  today: NightDate,
  format: Format,
): { title: string; caption: string } {
  const age = daysBetween(date, today);
  const caption = nightDateLine(date, today, format);
  if (age < 0) return { title: 'Latest sleep', caption };
  if (age === 0) return { title: nightText.lastNight, caption };
  return { title: age < 7 ? `${age + 1} nights ago` : format.date(date, 'short'), caption };
}

/** A reading beyond the sensor's range is a bound, not a figure. */
export function readingFigure(night: NightAnalysis, mgdl: number | null, format: Format): string {
  if (mgdl === null) return NO_FIGURE;
  const isBound = sensorEdge(night.trace.origin, mgdl) === 'beyond';
  return (isBound ? (mgdl < LOW_MGDL ? '≤' : '≥') : '') + format.figure(mgdl);
}

export function readingAt(night: NightAnalysis, point: GlucosePoint, format: Format): string {
  const figure = readingFigure(night, point.mgdl, format);
  return `${figure} ${format.unit} at ${format.time(point.time, night.zone)}`;
}

export function cursorText(night: NightAnalysis, point: GlucosePoint, format: Format): string {
  const edge = sensorEdge(night.trace.origin, point.mgdl);
  return readingAt(night, point, format) + (edge ? `, ${nightText.edge[edge]}` : '');
}

function meterAt(night: NightAnalysis, { mgdl, time }: GlucosePoint, format: Format): string {
  return `${format.glucose(mgdl)} at ${format.time(time, night.zone)}`;
}

/** What comes first wherever the night appears. Empty when there was no low. */
export function lowLines(night: NightAnalysis, format: Format): string[] {
  const { low, lowFingerStick } = night;
  const lines: string[] = [];
  if (low) {
    const spent = `${duration(low.minutes)} under${NO_BREAK}${format.figure(low.underMgdl)}`;
    lines.push(
      `${low.veryLow ? 'Very low:' : 'Low of'} ${readingAt(night, low, format)}, ${spent}`,
    );
  }
  if (lowFingerStick) {
    const how = lowFingerStick.mgdl < VERY_LOW_MGDL ? 'Very low' : 'Low';
    lines.push(`${how} finger-stick: ${meterAt(night, lowFingerStick, format)}`);
  }
  return lines;
}

export function lowSentences(night: NightAnalysis, format: Format): string {
  return sentences(...lowLines(night, format).map((line) => `${line}.`));
}

function shortfallSentence(night: NightAnalysis, format: Format): string {
  const time = (instant: number): string => format.time(instant, night.zone);
  const covered = `Readings cover ${coverage(night.coveragePct)} of the night`;
  const { longestGap: gap, newestReadingTime: newest } = night;
  switch (night.reason) {
    case 'waiting':
      return sentences(
        newest === null
          ? 'No reading has come yet.'
          : `The newest reading is from ${time(newest)}.`,
        `Some monitors write 3 hours late, so expect the rest by about ${time(readingsExpectedAt(night))}.`,
      );
    case 'gap':
      return `${covered}, but there are none for ${duration(lengthOf(gap) / MINUTE)} from ${time(gap.start)}, which could hide a low.`;
    case 'noWaking':
      return `${covered}, but none is within 15 minutes of waking.`;
    default:
      return `${covered}, and a label needs ${MIN_COVERAGE_PCT}%.`;
  }
}

function patternSentence(night: AnalyzableNight, format: Format): string {
  const figure = (mgdl: number): string => readingFigure(night, mgdl, format);
  const at = (time: number): string => `at ${format.time(time, night.zone)}`;
  const { lowestBeforeBed: earlier, computedWith } = night;
  const lowCameFirst =
    night.classification === 'somogyi' && night.nadirMgdl >= computedWith.hypoThreshold;
  const fromBedtime = wasLowestAtBedtime(night) && night.riseMgdl > 0;
  const when = fromBedtime ? 'at bedtime, its lowest point,' : at(night.nadirTime);
  const course = `from ${figure(night.nadirMgdl)} ${when} to ${figure(night.wakingMgdl)} on waking`;
  const top = continuedRise(night);
  const end = top ? `, then climbed to ${figure(top.mgdl)} after you got up.` : '.';

  if (lowCameFirst && earlier) {
    return `Low, then a rise: ${figure(earlier.mgdl)} ${at(earlier.time)}, before this stretch of sleep, and ${course}${end}`;
  }
  if (night.classification === 'somogyi') return `Low, then a rise: ${course}${end}`;
  if (night.classification === 'dawn') {
    const noLow = !hasAnyLow(night) && !mayHideLow(night);
    return `Rose ${course}${noLow ? ', with no low before it' : ''}${end}`;
  }
  if (night.riseMgdl <= 0) return `No rise: ${course}${end}`;
  return `Rose ${course}, short of your ${format.signed(computedWith.riseThreshold)} threshold${end}`;
}

/** The night in one plain sentence, or why it has no label. */
export function nightSentence(night: NightAnalysis, format: Format): string {
  return isAnalyzable(night) ? patternSentence(night, format) : shortfallSentence(night, format);
}

/** The rule that gave the night its label. */
export function ruleSentence(night: NightAnalysis, format: Format): string {
  const rise = format.glucose(night.computedWith.riseThreshold);
  const hypo = format.glucose(night.computedWith.hypoThreshold);
  return {
    dawn: `A dawn pattern is a rise of at least ${rise} from the nadir to waking, with the nadir at or above ${hypo}.`,
    somogyi: `A Somogyi pattern is a low, then a rise: a reading under ${hypo}, and a rise of at least ${rise} from the nadir to waking. It names the shape, not the cause.`,
    none: `No dawn pattern means that glucose rose less than ${rise} from the nadir to waking. It says nothing of how high or low glucose was.`,
    insufficient: `A night gets a label only with ${MIN_COVERAGE_PCT}% coverage, no gap of 55 minutes or more, and a reading within 15 minutes of waking.`,
  }[night.classification];
}

export function steloCaution(format: Format): string {
  return `Stelo may read nothing under ${format.glucose(STELO_FLOOR_MGDL)}, so a low cannot be ruled out.`;
}

/** What a careful reader should know before trusting the figures. */
export function cautions(night: NightAnalysis, format: Format): string[] {
  const laterLow = lowAfterWaking(night, night.trace);
  const laterMeterLow = lowAfterWaking(night, night.fingerSticks);
  return [
    laterLow && `Low after waking: ${readingAt(night, laterLow, format)}.`,
    laterMeterLow && `Low finger-stick after waking: ${meterAt(night, laterMeterLow, format)}.`,
    mayHideLow(night) && steloCaution(format),
    night.low?.brief &&
      `${night.low.minutes < 15 ? 'The' : 'Each'} dip was shorter than 15 minutes. Lying on the sensor can cause one.`,
    ...clippedFigures(night).map(
      ({ mgdl, edge }) =>
        `${readingFigure(night, mgdl, format)} ${format.unit} is ${nightText.edge[edge]}: glucose may have been ${mgdl < LOW_MGDL ? 'lower' : 'higher'}.`,
    ),
  ].filter((caution) => typeof caution === 'string');
}

export function windowLine(night: NightAnalysis, format: Format): string {
  return `${format.time(night.windowStart, night.zone)} – ${format.time(night.windowEnd, night.zone)}`;
}

export function windowSource(night: NightAnalysis): string {
  const length = duration(night.sleepHours * 60);
  return {
    correction: `${length}, as corrected for this night`,
    fixed: `${length}, the fixed hours from Settings`,
    usual: `${length}, the usual hours: no sleep was recorded`,
    tracked:
      night.sleepSource === 'stages'
        ? `${length} asleep, from sleep stages`
        : `${length}, from recorded time in bed`,
  }[night.windowBasis];
}

export function rangeOf({ rangeLow, rangeHigh }: Thresholds, format: Format): string {
  return `${format.figure(rangeLow)}–${format.figure(rangeHigh)}`;
}

export function rangeSentence(night: NightAnalysis, format: Format): string {
  const { tirPct, belowPct, abovePct } = night;
  if (tirPct === null || belowPct === null || abovePct === null) {
    return 'Time in range: no readings.';
  }
  return `Time in range, ${rangeOf(night.computedWith, format)} ${format.unit}: ${percent(tirPct)}, with ${percent(belowPct)} below and ${percent(abovePct)} above.`;
}

export function curveLabel(night: NightAnalysis, format: Format): string {
  const { peakMgdl: mgdl, peakTime: time } = night;
  return sentences(
    `Glucose curve in ${format.unit}, ${windowLine(night, format)}.`,
    lowSentences(night, format),
    nightSentence(night, format),
    mgdl !== null && time !== null && `Peak ${readingAt(night, { mgdl, time }, format)}.`,
  );
}
