import { extent, max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { HOUR, lengthOf } from '@/core/calendar/durations';
import { windowOf, type NightAnalysis } from '@/core/night/night';
import { pointsIn } from '@/core/night/series';
import { trendsText } from '@/i18n/catalogue/trends';
import type { Format } from '@/i18n/format';
import { CLASS_LOOKS } from '../nightLook';
import { bottomLabels, glucoseAxis, plotOf, type Scale } from './axes';
import type { Canvas, Scene } from './scene';
import { traceLine } from './traceLine';

/** Empty axes that hold every reading of these nights. `x` takes the time since bedtime. */
export function sinceBedAxes(
  nights: readonly NightAnalysis[],
  canvas: Canvas,
  format: Format,
): Scene & { x: Scale; y: Scale } {
  const plot = plotOf(canvas);
  const longest = max(nights, (night) => lengthOf(windowOf(night)))!;
  const values = nights
    .flatMap((night) => extent(night.readings.values))
    .filter((value) => value !== undefined);
  const axis = glucoseAxis(
    { plot, fontSize: canvas.fontSize, values, format },
    nights[0].computedWith,
  );
  const x = scaleLinear([0, longest], [plot.left, plot.right]);
  const hours = range(Math.floor(longest / HOUR) + 1).map((hour) => ({
    x: x(hour * HOUR),
    text: trendsText.overlay.hoursAfterBed(hour),
  }));
  return { ...canvas, ...axis, x, labels: [...axis.labels, ...bottomLabels(canvas, hours)] };
}

/** At least one night, each drawn from its own bedtime. */
export function overlayScene(
  nights: readonly NightAnalysis[],
  canvas: Canvas,
  format: Format,
): Scene {
  const { x, y, ...scene } = sinceBedAxes(nights, canvas, format);
  const curves = nights
    .filter((night) => night.readingCount > 0)
    .map((night) => {
      const { ink, dash } = CLASS_LOOKS[night.classification];
      const fromBed = x.copy().domain(x.domain().map((elapsed) => night.windowStart + elapsed));
      const d = traceLine(pointsIn(night.readings, windowOf(night)), night.step, fromBed, y);
      return { d, stroke: ink, dash, width: 2, opacity: 0.85 };
    });
  return { ...scene, outlines: [...scene.outlines, ...curves] };
}
