import { least, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { HOUR, spanAround, type TimeSpan } from '@/core/calendar/durations';
import { wallAt } from '@/core/calendar/zone';
import { AFTER_WAKING, BEFORE_BED } from '@/core/clinical';
import { lowLimit } from '@/core/night/lows';
import {
  isAnalyzable,
  windowOf,
  type AnalyzableNight,
  type NightAnalysis,
} from '@/core/night/night';
import { pointsIn, type GlucosePoint } from '@/core/night/series';
import { nightText } from '@/i18n/catalogue/night';
import type { Format } from '@/i18n/format';
import { lookOf } from '../nightLook';
import { bottomLabels, glucoseAxis, plotOf, type Scale } from './axes';
import {
  boxOf,
  keptBetween,
  markAt,
  overlap,
  segment,
  textWidth,
  type Box,
  type Canvas,
  type Label,
  type Outline,
  type Scene,
} from './scene';
import { traceLine, unbrokenRuns } from './traceLine';

export interface NightScene extends Scene {
  x: Scale;
  y: Scale;
  plot: Box;
  span: TimeSpan;
}

export type Landmark = 'nadir' | 'peak' | 'waking';

interface Frame extends Pick<NightScene, 'x' | 'y' | 'plot'> {
  canvas: Canvas;
  format: Format;
}

/** The window, a little before it and two hours after, and any low that the night reports. */
function chartSpan(night: NightAnalysis): TimeSpan {
  const lows = [night.low, night.lowFingerStick].filter((low) => low !== null);
  const lowFirst = night.lowestBeforeBed;
  if (lowFirst && lowFirst.mgdl < lowLimit(night.computedWith)) lows.push(lowFirst);
  return spanAround(
    { start: night.windowStart - BEFORE_BED, end: night.windowEnd + AFTER_WAKING },
    lows.map(({ time }) => ({ start: time - BEFORE_BED, end: time + BEFORE_BED })),
  );
}

export function landmarkAt(
  landmark: Landmark,
  night: NightAnalysis,
  x: number,
  y: number,
): Outline {
  const { ink } = lookOf(night);
  if (landmark === 'peak')
    return markAt('diamond', x, y, 60, { stroke: 'text', fill: 'card', width: 2 });
  if (landmark === 'nadir')
    return markAt('circle', x, y, 78, { stroke: ink, fill: 'card', width: 3 });
  return markAt('circle', x, y, 140, { stroke: 'card', fill: ink, width: 1.5 });
}

function landmarks(night: NightAnalysis, { x, y }: Frame): Outline[] {
  return (['peak', 'nadir', 'waking'] as const).flatMap((landmark) => {
    const [time, mgdl] = [night[`${landmark}Time`], night[`${landmark}Mgdl`]];
    return time === null || mgdl === null ? [] : landmarkAt(landmark, night, x(time), y(mgdl));
  });
}

function lowApartFromNadir({ low, nadirTime }: NightAnalysis, { x, y }: Frame): Outline[] {
  if (!low || low.time === nadirTime) return [];
  return [markAt('circle', x(low.time), y(low.mgdl), 60, { fill: 'low' })];
}

function bedAndWakeLabels(night: NightAnalysis, { x, canvas, format }: Frame): Label[] {
  const size = canvas.fontSize;
  const labelAt = (word: string, time: number): Label => ({
    text: `${word} ${format.time(time, night.zone)}`,
    x: x(time),
    y: size,
    size,
    anchor: 'middle',
    ink: 'muted',
  });
  const bed = labelAt(nightText.bed, night.windowStart);
  const bedRoom = textWidth(bed.text, size) + 1;
  const wake = keptBetween(labelAt(nightText.wake, night.windowEnd), bedRoom, canvas.width);
  return [keptBetween(bed, 0, boxOf(wake).left - 1), wake];
}

function hourLabels(night: NightAnalysis, span: TimeSpan, { x, canvas, format }: Frame): Label[] {
  const firstHour = span.start + ((HOUR - (wallAt(night.zone, span.start) % HOUR)) % HOUR);
  const hours = range(firstHour, span.end + 1, HOUR);
  return bottomLabels(
    canvas,
    hours.map((time) => ({ x: x(time), text: format.hour(time, night.zone) })),
  );
}

function lowShading(night: NightAnalysis, points: GlucosePoint[], { x, y }: Frame): Outline[] {
  const limit = lowLimit(night.computedWith);
  if (points.every((point) => point.mgdl >= limit)) return [];
  const draw = area<GlucosePoint>(
    (point) => x(point.time),
    y(limit),
    (point) => y(Math.min(point.mgdl, limit)),
  ).digits(1);
  const runs = unbrokenRuns(points, night.step);
  return [{ d: runs.map((run) => draw(run)).join(''), fill: 'low', opacity: 0.3 }];
}

function riseBracket(night: AnalyzableNight, { x, y }: Frame): Outline[] {
  const { ink } = lookOf(night);
  const [level, right] = [y(night.nadirMgdl), x(night.wakingTime)];
  return [
    { d: segment(x(night.nadirTime), level, right, level), stroke: ink, width: 1, dash: '3 3' },
    { d: segment(right, level, right, y(night.wakingMgdl)), stroke: ink, width: 3 },
  ];
}

/** Beside the bracket, at the height where the fewest readings lie under it. */
function riseLabel(night: AnalyzableNight, points: GlucosePoint[], frame: Frame): Label {
  const { x, y, plot, canvas, format } = frame;
  const size = canvas.fontSize * 1.15;
  const middle = (y(night.nadirMgdl) + y(night.wakingMgdl)) / 2 + size * 0.35;
  const dots = points
    .filter((point) => point.time >= night.wakingTime)
    .map(({ time, mgdl }) => ({ left: x(time), right: x(time), top: y(mgdl), bottom: y(mgdl) }));
  const places = [0, 1, -1, 2, -2, 3, -3].map((lines) => {
    const label: Label = {
      text: format.signed(night.riseMgdl),
      x: x(night.wakingTime) + 9,
      y: Math.min(plot.bottom - size * 0.3, Math.max(plot.top + size, middle + lines * size)),
      size,
      anchor: 'start',
      ink: lookOf(night).text,
      bold: true,
    };
    return keptBetween(label, plot.left, canvas.width);
  });
  return least(places, (label) => dots.filter((dot) => overlap(boxOf(label), dot, 3)).length)!;
}

/** A `thumbnail` keeps the curve and both axes, and leaves out the marks and their words. */
export function nightScene(
  night: NightAnalysis,
  canvas: Canvas,
  format: Format,
  detail: 'full' | 'thumbnail' = 'full',
): NightScene {
  const full = detail === 'full';
  const span = chartSpan(night);
  const points = pointsIn(night.trace, span);
  const fingerSticks = pointsIn(night.fingerSticks, span);
  const plot = plotOf(canvas, full ? 1 : 0);
  const values = [...points, ...fingerSticks].map((point) => point.mgdl);
  const axis = glucoseAxis({ plot, fontSize: canvas.fontSize, values, format }, night.computedWith);
  const { y } = axis;
  const x = scaleLinear([span.start, span.end], [plot.left, plot.right]);
  const frame: Frame = { x, y, plot, canvas, format };

  const edges = [night.windowStart, night.windowEnd].map((time) =>
    segment(x(time), plot.top, x(time), plot.bottom),
  );
  const asleep = pointsIn(night.trace, windowOf(night));
  const lineWidth = full ? 3 : 1.5;
  const faint = { stroke: 'accent', width: lineWidth * 0.7, opacity: 0.4 } as const;
  const outlines: Outline[] = [
    ...axis.outlines,
    ...lowShading(night, points, frame),
    { d: edges.join(''), stroke: 'muted', width: 1, dash: '2 4' },
    { d: traceLine(points, night.step, x, y), ...faint },
    { d: traceLine(asleep, night.step, x, y), stroke: 'accent', width: lineWidth },
    ...fingerSticks.map(({ time, mgdl }) =>
      markAt('square', x(time), y(mgdl), 16 * lineWidth, {
        fill: 'text',
        stroke: 'card',
        width: 1,
      }),
    ),
  ];
  const labels = [...axis.labels, ...hourLabels(night, span, frame)];
  if (full && isAnalyzable(night)) {
    outlines.push(...riseBracket(night, frame));
    labels.push(riseLabel(night, points, frame));
  }
  if (full) {
    outlines.push(...lowApartFromNadir(night, frame), ...landmarks(night, frame));
    labels.push(...bedAndWakeLabels(night, frame));
  }
  const { width, height } = canvas;
  return { width, height, outlines: outlines.filter(({ d }) => d), labels, x, y, plot, span };
}
