// A chart is a list of shapes. The screen and the report each draw the same list.
import {
  symbol,
  symbolCircle,
  symbolCross,
  symbolDiamond2,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';
import type { Ink } from '../tokens';

export interface Paint {
  stroke?: Ink;
  fill?: Ink;
  width?: number;
  dash?: string;
  opacity?: number;
}

export interface Outline extends Paint {
  d: string;
  /** Where the path's origin lies. */
  at?: [x: number, y: number];
}

export interface Label {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  ink: Ink;
  bold?: boolean;
}

export interface Scene {
  width: number;
  height: number;
  outlines: Outline[];
  labels: Label[];
}

/** The room that a chart gets. */
export interface Canvas {
  width: number;
  height: number;
  fontSize: number;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const MARKS = {
  circle: symbolCircle,
  cross: symbolCross,
  diamond: symbolDiamond2,
  square: symbolSquare,
  triangle: symbolTriangle,
};
export type Mark = keyof typeof MARKS;

/** Of the font size; a little wider than Manrope's digits. */
const CHARACTER_WIDTH = 0.6;

const tenths = (value: number): number => Math.round(value * 10) / 10;

export function segment(x1: number, y1: number, x2: number, y2: number): string {
  return `M${tenths(x1)},${tenths(y1)}L${tenths(x2)},${tenths(y2)}`;
}

export function rectangle({ left, right, top, bottom }: Box): string {
  return `M${tenths(left)},${tenths(top)}H${tenths(right)}V${tenths(bottom)}H${tenths(left)}Z`;
}

export function markAt(mark: Mark, x: number, y: number, area: number, paint: Paint): Outline {
  return { ...paint, d: symbol(MARKS[mark], area)()!, at: [tenths(x), tenths(y)] };
}

export function textWidth(text: string, size: number): number {
  return text.length * size * CHARACTER_WIDTH;
}

export function boxOf({ text, x, y, size, anchor }: Label): Box {
  const width = textWidth(text, size);
  const left = x - { start: 0, middle: width / 2, end: width }[anchor];
  return { left, right: left + width, top: y - size * 0.9, bottom: y + size * 0.25 };
}

export function overlap(a: Box, b: Box, gap: number = 0): boolean {
  return (
    a.left < b.right + gap &&
    b.left < a.right + gap &&
    a.top < b.bottom + gap &&
    b.top < a.bottom + gap
  );
}

export function keptBetween(label: Label, left: number, right: number): Label {
  const box = boxOf(label);
  return { ...label, x: label.x + Math.max(left - box.left, Math.min(0, right - box.right)) };
}

/** Earlier labels take precedence. */
export function withoutCollisions<Each extends Label>(labels: Each[], gap: number): Each[] {
  const kept: Each[] = [];
  for (const label of labels) {
    if (!kept.some((other) => overlap(boxOf(label), boxOf(other), gap))) kept.push(label);
  }
  return kept;
}
