import { ticks } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Thresholds } from '@/core/night/night';
import { inUnit, toMgdl } from '@/core/units';
import type { Format } from '@/i18n/format';
import {
  boxOf,
  rectangle,
  segment,
  textWidth,
  withoutCollisions,
  type Box,
  type Canvas,
  type Label,
  type Outline,
} from './scene';

export type Scale = ScaleLinear<number, number>;

export interface ValueAxis {
  y: Scale;
  outlines: Outline[];
  labels: Label[];
}

const LABEL_GAP = 6;
const TICK_SPACING = 48;

/** What is left for the data once the axes, and `rowsAbove` lines of labels, have their room. */
export function plotOf(
  { width, height, fontSize }: Canvas,
  rowsAbove: number = 0,
  widestLabel: string = '00.0',
): Box {
  return {
    left: textWidth(widestLabel, fontSize) + LABEL_GAP,
    right: width - 1,
    top: rowsAbove * fontSize * 1.6,
    bottom: height - fontSize * 1.9,
  };
}

interface ValueAxisInput {
  plot: Box;
  fontSize: number;
  /** The scale holds all of these, in mg/dL. */
  values: number[];
  /** Labelled ahead of the round figures. */
  landmarks: number[];
  format: Format;
  write(mgdl: number): string;
}

export function valueAxis({
  plot,
  fontSize,
  values,
  landmarks,
  format,
  write,
}: ValueAxisInput): ValueAxis {
  const [least, most] = [Math.min(...values, ...landmarks), Math.max(...values, ...landmarks)];
  // Keeps a mark at the highest or lowest value inside the plot.
  const headroom = fontSize * 0.8;
  const y = scaleLinear([least, most], [plot.bottom - headroom, plot.top + headroom]);
  const round = ticks(
    inUnit(least, format.unit),
    inUnit(most, format.unit),
    (plot.bottom - plot.top) / TICK_SPACING,
  )
    .map((tick) => toMgdl(tick, format.unit))
    .filter((mgdl) => mgdl >= least && mgdl <= most);
  const labels = withoutCollisions(
    [...landmarks, ...round].map((mgdl) => ({
      text: write(mgdl),
      x: plot.left - LABEL_GAP,
      y: y(mgdl) + fontSize * 0.35,
      size: fontSize,
      anchor: 'end' as const,
      ink: 'muted' as const,
      mgdl,
    })),
    fontSize * 0.6,
  );
  const grid = labels.map(({ mgdl }) => segment(plot.left, y(mgdl), plot.right, y(mgdl))).join('');
  return { y, labels, outlines: [{ d: grid, stroke: 'line', width: 1, dash: '3 4' }] };
}

/** A glucose scale, with the target band behind it. */
export function glucoseAxis(
  input: Omit<ValueAxisInput, 'landmarks' | 'write'>,
  { rangeLow, rangeHigh }: Thresholds,
): ValueAxis {
  const axis = valueAxis({
    ...input,
    landmarks: [rangeLow, rangeHigh],
    write: input.format.figure,
  });
  const band = rectangle({ ...input.plot, top: axis.y(rangeHigh), bottom: axis.y(rangeLow) });
  return { ...axis, outlines: [{ d: band, fill: 'band' }, ...axis.outlines] };
}

/** Labels along the bottom, from evenly spaced ticks: every one, or every few, as fit. */
export function bottomLabels(canvas: Canvas, all: { x: number; text: string }[]): Label[] {
  const size = canvas.fontSize;
  const y = canvas.height - size * 0.4;
  const whole = all
    .map((tick): Label => ({ ...tick, y, size, anchor: 'middle', ink: 'muted' }))
    .filter((label) => boxOf(label).left >= 0 && boxOf(label).right <= canvas.width);
  if (whole.length < 2) return whole;
  const widest = Math.max(...whole.map(({ text }) => textWidth(text, size)));
  const stride = Math.ceil((widest + size * 0.7) / (whole[1].x - whole[0].x));
  return whole.filter((_, index) => index % stride === 0);
}
