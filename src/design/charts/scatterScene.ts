import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { NightDate } from '@/core/calendar/dates';
import type { AnalyzableNight } from '@/core/night/night';
import { trendsText } from '@/i18n/catalogue/trends';
import type { Format } from '@/i18n/format';
import { CLASS_LOOKS } from '../nightLook';
import { bottomLabels, plotOf, valueAxis } from './axes';
import { markAt, type Canvas, type Scene } from './scene';

export interface ScatterScene extends Scene {
  points: { nightDate: NightDate; x: number; y: number }[];
}

const SIDE_ROOM = 18;

/** At least one night: hours of sleep across, and rise up. */
export function scatterScene(
  nights: readonly AnalyzableNight[],
  canvas: Canvas,
  format: Format,
): ScatterScene {
  const plot = plotOf(canvas, 0, '+00.0');
  const { y, outlines, labels } = valueAxis({
    plot,
    fontSize: canvas.fontSize,
    values: nights.map((night) => night.riseMgdl),
    landmarks: [0, nights[0].computedWith.riseThreshold],
    format,
    write: format.signed,
  });
  const hours = nights.map((night) => night.sleepHours);
  const fewest = Math.floor(Math.min(...hours));
  const most = Math.max(fewest + 1, Math.ceil(Math.max(...hours)));
  const x = scaleLinear([fewest, most], [plot.left + SIDE_ROOM, plot.right - SIDE_ROOM]);
  const ticks = range(fewest, most + 1).map((hour) => ({
    x: x(hour),
    text: trendsText.sleep.hours(hour),
  }));
  const points = nights.map((night) => ({
    nightDate: night.nightDate,
    x: x(night.sleepHours),
    y: y(night.riseMgdl),
  }));
  const marks = nights.map((night, index) => {
    const { mark, ink } = CLASS_LOOKS[night.classification];
    return markAt(mark, points[index].x, points[index].y, 85, {
      fill: ink,
      stroke: 'card',
      width: 1,
    });
  });
  return {
    ...canvas,
    outlines: [...outlines, ...marks],
    labels: [...labels, ...bottomLabels(canvas, ticks)],
    points,
  };
}
