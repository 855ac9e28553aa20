import { clockTimeOfWall, type ClockTime } from '@/core/calendar/clockTime';
import { wallMidnight, type DateRange, type NightDate } from '@/core/calendar/dates';
import { wallAt, type NightZone } from '@/core/calendar/zone';
import { inUnit, type GlucoseUnit } from '@/core/units';
import type { Locale } from '@/services/device/device';

const DATE_STYLES = {
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Writes figures in the user's unit, clock and date order. Glucose goes in as mg/dL. */
export interface Format {
  locale: Locale;
  unit: GlucoseUnit;
  /** 131 */
  figure(mgdl: number): string;
  /** 131 mg/dL */
  glucose(mgdl: number): string;
  /** +36 */
  signed(mgdl: number): string;
  /** +36 mg/dL */
  change(mgdl: number): string;
  clock(time: ClockTime): string;
  /** An instant, on the clock of the zone that the night was slept in. */
  time(instant: number, zone: NightZone): string;
  /** A whole hour, as short as it can be. */
  hour(instant: number, zone: NightZone): string;
  date(date: NightDate, style: DateStyle): string;
  dates(range: DateRange): string;
  /** 0 is Sunday. */
  weekday(weekday: number, style: Extract<DateStyle, `weekday${string}`>): string;
}

export const NO_FIGURE = '—';
export const NO_BREAK = '\u00a0';

/** The app speaks English, with the day and the month in the phone's order. */
function englishLike(languageTag: string): string {
  const options = { day: 'numeric', month: 'numeric', timeZone: 'UTC' } as const;
  const sample = new Intl.DateTimeFormat(languageTag, options).format(Date.UTC(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22') ? 'en-US' : 'en-GB';
}

/** `Intl` is slow on Hermes, so each formatter and each date is made once. */
function dateWriter(languageTag: string): Format['date'] {
  const writers = new Map<DateStyle, Intl.DateTimeFormat>();
  const written = new Map<string, string>();
  let english: string | undefined;
  return (date, style) => {
    if (!written.has(style + date)) {
      english ??= englishLike(languageTag);
      const writer =
        writers.get(style) ??
        new Intl.DateTimeFormat(english, { ...DATE_STYLES[style], timeZone: 'UTC' });
      writers.set(style, writer);
      written.set(style + date, writer.format(wallMidnight(date)));
    }
    return written.get(style + date)!;
  };
}

export function createFormat(locale: Locale, unit: GlucoseUnit): Format {
  const date = dateWriter(locale.languageTag);
  const figure = (mgdl: number): string => decimal(inUnit(mgdl, unit), unit === 'mg/dL' ? 0 : 1);
  const signed = (mgdl: number): string => (inUnit(mgdl, unit) > 0 ? '+' : '') + figure(mgdl);
  const clock = (time: ClockTime): string => {
    if (locale.uses24Hour) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK}${hour < 12 ? 'AM' : 'PM'}`;
  };
  const time: Format['time'] = (instant, zone) => clock(clockTimeOfWall(wallAt(zone, instant)));

  return {
    locale,
    unit,
    figure,
    signed,
    glucose: (mgdl) => `${figure(mgdl)} ${unit}`,
    change: (mgdl) => `${signed(mgdl)} ${unit}`,
    clock,
    time,
    hour: (instant, zone) => time(instant, zone).replace(`:00${NO_BREAK}`, NO_BREAK),
    date,
    dates({ from, to }) {
      if (from === to) return date(to, 'dated');
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${date(from, sameYear ? 'short' : 'dated')} – ${date(to, 'dated')}`;
    },
    // 1 January 2023 was a Sunday.
    weekday: (weekday, style) => date(`2023-01-0${weekday + 1}`, style),
  };
}

export function decimal(value: number, digits: number): string {
  const size = Math.abs(value).toFixed(digits);
  return value < 0 && Number(size) > 0 ? `−${size}` : size;
}

/** Never rounds a little to nothing, or nearly all to all. */
export function percent(share: number): string {
  if (share > 0 && share < 1) return '<1%';
  // Halves go towards 50, so that a share and the rest of it add up to 100.
  const rounded = share > 50 ? -Math.round(-share) : Math.round(share);
  return `${share < 100 ? Math.min(99, rounded) : 100}%`;
}

/** Rounded down, so that a night just short of 70% never reads as 70%. */
export function coverage(coveragePct: number): string {
  return `${Math.floor(coveragePct)}%`;
}

export function duration(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  return `${Math.floor(whole / 60)} h${whole % 60 > 0 ? ` ${whole % 60} min` : ''}`;
}

export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}

export function listed(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are there. */
export function sentences(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}
