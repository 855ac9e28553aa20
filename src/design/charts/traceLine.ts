import { line } from 'd3-shape';
import { STEP_SLACK } from '@/core/clinical';
import type { GlucosePoint } from '@/core/night/series';
import type { Scale } from './axes';

/** A line bridges one lost reading, and breaks at anything longer. */
export function unbrokenRuns(points: GlucosePoint[], step: number): GlucosePoint[][] {
  const runs: GlucosePoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.time - points[index - 1].time > 2 * step + STEP_SLACK) runs.push([]);
    runs[runs.length - 1].push(point);
  });
  return runs;
}

export function traceLine(points: GlucosePoint[], step: number, x: Scale, y: Scale): string {
  const draw = line<GlucosePoint>(
    (point) => x(point.time),
    (point) => y(point.mgdl),
  ).digits(1);
  return unbrokenRuns(points, step)
    .map((run) => draw(run))
    .join('');
}
