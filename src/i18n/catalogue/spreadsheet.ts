import { wallAt } from '@/core/calendar/zone';
import type { NightAnalysis } from '@/core/night/night';
import { clippedFigures } from '@/core/night/observations';
import { inUnit, type GlucoseUnit } from '@/core/units';
import { nightText } from './night';
import { badgeOf } from './nightStory';

type Cell = (
  night: NightAnalysis,
  journal: { tags: string; note: string },
) => string | number | null;
type NumberKey = {
  [Key in keyof NightAnalysis]: NightAnalysis[Key] extends number | null ? Key : never;
}[keyof NightAnalysis];

function cell(
  key: NumberKey,
  write: (value: number, night: NightAnalysis) => string | number,
): Cell {
  return (night) => (night[key] === null ? null : write(night[key], night));
}

export function spreadsheetColumns(unit: GlucoseUnit): [heading: string, Cell][] {
  const glucose = (key: NumberKey): Cell => cell(key, (mgdl) => inUnit(mgdl, unit));
  const rounded = (key: NumberKey): Cell => cell(key, (value) => Number(value.toFixed(2)));
  const time = (key: NumberKey): Cell =>
    cell(key, (instant, { zone }) =>
      new Date(wallAt(zone, instant)).toISOString().slice(0, 16).replace('T', ' '),
    );
  const clipping: Cell = (night) =>
    clippedFigures(night)
      .map(({ mgdl, edge }) => `${inUnit(mgdl, unit)} is ${nightText.edge[edge]}`)
      .join('; ');
  return [
    ['Wake date', (night) => night.nightDate],
    [`Lowest (${unit})`, glucose('lowestMgdl')],
    ['Lowest at', time('lowestTime')],
    ['Minutes low', (night) => night.low?.minutes ?? 0],
    [
      `Low finger-stick (${unit})`,
      ({ lowFingerStick }) => lowFingerStick && inUnit(lowFingerStick.mgdl, unit),
    ],
    ['Result', badgeOf],
    [`Rise (${unit})`, glucose('riseMgdl')],
    [`Nadir (${unit})`, glucose('nadirMgdl')],
    ['Nadir at', time('nadirTime')],
    [`Peak (${unit})`, glucose('peakMgdl')],
    ['Peak at', time('peakTime')],
    [`Waking (${unit})`, glucose('wakingMgdl')],
    ['Sensor limits', clipping],
    ['In range (%)', rounded('tirPct')],
    ['Below range (%)', rounded('belowPct')],
    ['Above range (%)', rounded('abovePct')],
    ['Coverage (%)', rounded('coveragePct')],
    ['Bed', time('windowStart')],
    ['Wake', time('windowEnd')],
    ['Sleep (h)', rounded('sleepHours')],
    [
      'Sleep source',
      (night) =>
        ({ stages: 'Sleep stages', inBed: 'Time in bed', manual: 'Set hours' })[night.sleepSource],
    ],
    ['Tags', (_, journal) => journal.tags],
    ['Note', (_, journal) => journal.note],
  ];
}
