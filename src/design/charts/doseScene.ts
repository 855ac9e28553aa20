import { scaleLinear } from 'd3-scale';
import type { DoseDay } from '@/core/trends/doseWeek';
import { trendsText } from '@/i18n/catalogue/trends';
import type { Format } from '@/i18n/format';
import {
  markAt,
  segment,
  textWidth,
  type Canvas,
  type Label,
  type Outline,
  type Scene,
} from './scene';

const COLUMN_GAP = 10;

/** A row a day: a bar from the average nadir to the average waking reading, and the figures. */
export function doseScene(
  days: readonly DoseDay[],
  { width, fontSize }: Omit<Canvas, 'height'>,
  format: Format,
): Scene {
  const heads = trendsText.dose.columns;
  const rowHeight = fontSize * 2.4;
  const room = (text: string): number => textWidth(text, fontSize) + COLUMN_GAP;
  const riseX = width - room(heads.nights);
  const wakingX = riseX - room('+00.0');
  const [left, right] = [room(heads.day) + 4, wakingX - room(heads.waking)];

  const nadirOf = (day: DoseDay): number => day.averageWaking - day.averageRise;
  const ends = days.flatMap((day) => [nadirOf(day), day.averageWaking]);
  const x = scaleLinear([Math.min(...ends), Math.max(...ends)], [left, right]);

  const row = (y: number, texts: string[], isHead: boolean): Label[] =>
    [0, wakingX, riseX, width].map((at, column) => ({
      text: texts[column],
      x: at,
      y: y + fontSize * 0.4,
      size: fontSize * (isHead ? 1 : 1.15),
      anchor: column === 0 ? 'start' : 'end',
      ink: isHead || column === 3 ? 'muted' : 'text',
      bold: !isHead && column === 1,
    }));

  const outlines: Outline[] = [];
  const labels = row(fontSize * 0.7, [heads.day, heads.waking, heads.rise, heads.nights], true);
  days.forEach((day, index) => {
    const y = fontSize * 0.7 + (index + 1) * rowHeight;
    outlines.push(
      { d: segment(left, y, right, y), stroke: 'line', width: 1 },
      {
        d: segment(x(nadirOf(day)), y, x(day.averageWaking), y),
        stroke: 'accent',
        width: 6,
        opacity: 0.35,
      },
      markAt('circle', x(day.averageWaking), y, 90, { fill: 'accent' }),
    );
    const figures = [
      day.day,
      format.figure(day.averageWaking),
      format.signed(day.averageRise),
      day.nights.length,
    ];
    labels.push(...row(y, figures.map(String), false));
  });
  return { width, height: Math.ceil(days.length * rowHeight + fontSize * 1.6), outlines, labels };
}
