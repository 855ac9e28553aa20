import type { Trends } from '@/core/trends/trends';
import { inUnit, toMgdl } from '@/core/units';
import { counted, NO_FIGURE, type Format } from '../format';

export interface PeriodFigure {
  title: string;
  value: string;
  unit?: string;
  /** How many nights it rests on. */
  basis: string;
  /** Against the period before. */
  change?: string;
}

const NO_EARLIER = 'No earlier nights to compare with';

function changeLine(difference: number, size: string, earlier: string, nights: number): string {
  const change = difference === 0 ? 'No change' : `${difference > 0 ? 'Up' : 'Down'} ${size}`;
  return `${change} from ${earlier} in the period before (${counted(nights, 'night')})`;
}

function average(
  { period, before }: Trends,
  key: 'averageRise' | 'averageWaking',
  format: Format,
): PeriodFigure {
  const [title, write] =
    key === 'averageRise' ? ['Average rise', format.signed] : ['Average waking', format.figure];
  const [now, earlier] = [period[key], before[key]];
  if (now === null) return { title, value: NO_FIGURE, basis: 'No analyzable nights' };

  const changeFrom = (mgdl: number): string => {
    // Of the figures as shown, so that the reader's own subtraction agrees.
    const difference = inUnit(now, format.unit) - inUnit(mgdl, format.unit);
    const size = format.figure(toMgdl(Math.abs(difference), format.unit));
    return changeLine(difference, size, write(mgdl), before.analyzable.length);
  };
  return {
    title,
    value: write(now),
    unit: format.unit,
    basis: `Over ${counted(period.analyzable.length, 'night')}`,
    change: earlier === null ? NO_EARLIER : changeFrom(earlier),
  };
}

function lows({ period, before }: Trends): PeriodFigure {
  const title = 'Nights with a low';
  if (period.nights.length === 0) return { title, value: NO_FIGURE, basis: 'No readings' };
  const [now, earlier] = [period.lowNights.length, before.lowNights.length];
  const change = changeLine(
    now - earlier,
    String(Math.abs(now - earlier)),
    String(earlier),
    before.nights.length,
  );
  return {
    title,
    value: String(now),
    basis: `Of ${counted(period.nights.length, 'night')} with readings`,
    change: before.nights.length === 0 ? NO_EARLIER : change,
  };
}

export function periodFigures(
  trends: Trends,
  format: Format,
): Record<'lows' | 'rise' | 'waking', PeriodFigure> {
  return {
    lows: lows(trends),
    rise: average(trends, 'averageRise', format),
    waking: average(trends, 'averageWaking', format),
  };
}
