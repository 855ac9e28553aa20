import { arc } from 'd3-shape';
import type { NightAnalysis } from '@/core/night/night';
import type { Ink } from '../tokens';
import type { Outline, Scene } from './scene';

export interface RingPart {
  /** Out of 100. */
  share: number;
  ink: Ink;
}

/** Parts run clockwise from the top. What they leave shows the empty track. */
export function ringScene(parts: RingPart[], size: number): Scene {
  const outerRadius = size / 2;
  const innerRadius = outerRadius * 0.76;
  const shown = parts.filter((part) => part.share > 0);
  const draw = arc().cornerRadius(3);
  const slice = (from: number, to: number, fill: Ink, padAngle: number): Outline => {
    const [startAngle, endAngle] = [(from * Math.PI) / 50, (to * Math.PI) / 50];
    const d = draw({ innerRadius, outerRadius, startAngle, endAngle, padAngle })!;
    return { d, fill, at: [outerRadius, outerRadius] };
  };

  const outlines = [slice(0, 100, 'line', 0)];
  let reached = 0;
  for (const { share, ink } of shown) {
    outlines.push(slice(reached, reached + share, ink, shown.length > 1 ? 0.03 : 0));
    reached += share;
  }
  return { width: size, height: size, outlines, labels: [] };
}

export function rangeParts(night: NightAnalysis): RingPart[] {
  return [
    { share: night.tirPct ?? 0, ink: 'inRange' },
    { share: night.abovePct ?? 0, ink: 'dawn' },
    { share: night.belowPct ?? 0, ink: 'low' },
  ];
}
