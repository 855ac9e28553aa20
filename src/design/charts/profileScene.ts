import { area, curveMonotoneX, line } from 'd3-shape';
import type { NightAnalysis } from '@/core/night/night';
import { profileOf, type ProfileStep } from '@/core/trends/spread';
import type { Format } from '@/i18n/format';
import { sinceBedAxes } from './overlayScene';
import type { Canvas, Outline, Scene } from './scene';

export function profileScene(
  nights: readonly NightAnalysis[],
  canvas: Canvas,
  format: Format,
): Scene {
  const { x, y, ...scene } = sinceBedAxes(nights, canvas, format);
  const steps = profileOf(nights);
  const across = (step: ProfileStep): number => x(step.sinceBed);
  const up = (key: keyof ProfileStep) => (step: ProfileStep) => y(step[key]);
  const band = (low: keyof ProfileStep, high: keyof ProfileStep): string =>
    area(across, up(low), up(high)).curve(curveMonotoneX).digits(1)(steps) ?? '';
  const median = line(across, up('median')).curve(curveMonotoneX).digits(1)(steps) ?? '';
  const outlines: Outline[] = [
    { d: band('p5', 'p95'), fill: 'accent', opacity: 0.14 },
    { d: band('p25', 'p75'), fill: 'accent', opacity: 0.3 },
    { d: median, stroke: 'sky', width: 3 },
  ];
  return { ...scene, outlines: [...scene.outlines, ...outlines] };
}
