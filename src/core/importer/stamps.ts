import { DAY, HOUR, MINUTE, SECOND } from '../calendar/durations';
import { MONTH_STEMS } from '../calendar/month';

/** A date's three numbers as written. Unless the year comes first, their order is not yet known. */
export interface WrittenDay {
  text: string;
  parts: [number, number, number];
  yearFirst: boolean;
}

export interface Stamp {
  /** The same object for the same text. */
  day: WrittenDay;
  sinceMidnight: number;
  /** Minutes east of UTC, when the file says. */
  offset: number | null;
}

const STAMP =
  /^(.{5,30}?)[T\s,]+(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(?:(z|utc|gmt)?([+-])(\d\d):?(\d\d)?|(z|utc|gmt))?$/i;
const NUMBERED_DAY = /^(\d{1,4})[-/. ]+(\d\d?)[-/. ]+(\d{1,4})\.?$/;
/** Days since the end of 1899, as a spreadsheet keeps a date. */
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

function withMonthName(text: string): WrittenDay | null {
  const month = MONTH_STEMS.findIndex((name) => text.toLowerCase().includes(name)) + 1;
  const numbers = text.match(/\d+/g);
  if (month === 0 || numbers?.length !== 2) return null;
  const [day, year] = (numbers[0].length === 4 ? numbers.reverse() : numbers).map(Number);
  return { text, parts: [year, month, day], yearFirst: true };
}

function readDay(text: string): WrittenDay | null {
  const match = NUMBERED_DAY.exec(text);
  if (!match) return withMonthName(text);
  const parts: WrittenDay['parts'] = [Number(match[1]), Number(match[2]), Number(match[3])];
  return { text, parts, yearFirst: match[1].length === 4 };
}

/** Makes a reader of time stamps, which works out each distinct date only once. */
export function stampReader(): (text: string) => Stamp | null {
  const days = new Map<string, WrittenDay | null>();
  return function read(text): Stamp | null {
    const match = STAMP.exec(text);
    if (!match) {
      if (!SERIAL.test(text)) return null;
      const seconds = Math.round((Number(text.replace(',', '.')) * DAY) / SECOND);
      return read(new Date(SERIAL_ZERO + seconds * SECOND).toISOString().slice(0, 19));
    }

    let day = days.get(match[1]);
    if (day === undefined) days.set(match[1], (day = readDay(match[1])));
    const half = match[5];
    const written = Number(match[2]);
    const hour = half ? (written % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : written;
    const minute = Number(match[3]);
    const second = Number(match[4] ?? 0);
    if (!day || written > (half ? 12 : 23) || minute > 59 || second > 59) return null;

    let offset = match[10] ? 0 : null;
    if (match[7])
      offset = (match[7] === '-' ? -1 : 1) * (Number(match[8]) * 60 + Number(match[9] ?? 0));
    return { day, sinceMidnight: hour * HOUR + minute * MINUTE + second * SECOND, offset };
  };
}
