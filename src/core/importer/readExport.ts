import { breathe } from '../async';
import { dateOfWall, phoneDate, type DateRange, type NightDate } from '../calendar/dates';
import { PLAUSIBLE_MGDL } from '../clinical';
import { cleanReadings, type Feed } from '../night/feed';
import { spanOfReadings } from '../night/series';
import type { FileOrigin } from '../night/trace';
import type { GlucoseUnit } from '../units';
import { likeliestOrders, wallOfDay, type DateOrder } from './dateOrder';
import { placeInTime } from './instants';
import { layoutOf } from './layout';
import { noteSkip, Refused, type Example, type Refusal, type Skipped } from './problems';
import { readEntries, type Entry, type Progress } from './rows';
import { settleWords } from './words';

export interface MonitorExport {
  origin: FileOrigin;
  unit: GlucoseUnit;
  feed: Feed;
  dates: DateRange;
  /** Its times carry no offset, so they were read in the phone's zone. */
  inPhoneZone: boolean;
  skipped: Skipped;
}

export type ExportReading =
  | { outcome: 'read'; found: MonitorExport }
  | { outcome: 'ambiguous'; example: Example; meanings: { order: DateOrder; date: NightDate }[] }
  | { outcome: 'refused'; refusal: Refusal; example?: Example };

export interface ReadOptions {
  now: number;
  /** Stored in place of anything that the file says of its owner or device. */
  monitorNames: Record<FileOrigin, string>;
  /** The user's answer, after an ambiguous outcome. */
  order?: DateOrder;
  onProgress?: Progress;
}

const ENOUGH_TO_JUDGE = 12;

function askAboutDates(entries: Entry[], orders: DateOrder[]): ExportReading | null {
  for (const { row, stamp } of entries) {
    const walls = orders.map((order) => wallOfDay(stamp.day, order));
    if (walls.some(Number.isNaN) || new Set(walls).size < walls.length) continue;
    const meanings = orders.map((order, index) => ({ order, date: dateOfWall(walls[index]) }));
    return { outcome: 'ambiguous', example: { row, text: stamp.day.text }, meanings };
  }
  return null;
}

function plausibleOnly(entries: Entry[], unit: GlucoseUnit, skipped: Skipped): Entry[] {
  const { min, max } = PLAUSIBLE_MGDL;
  const kept = entries.filter(({ mgdl, row, word }) => {
    const whole = Math.round(mgdl);
    return (
      (whole >= min && whole <= max) ||
      noteSkip(skipped, Number.isNaN(mgdl) ? 'badValue' : 'errorCode', row, word)
    );
  });
  const { errorCode } = skipped;
  if (errorCode && errorCode.count > kept.length) throw new Refused('wrongUnit', errorCode.first);
  if (
    unit === 'mmol/L' &&
    kept.length >= ENOUGH_TO_JUDGE &&
    !kept.some(({ word }) => /[.,]/.test(word))
  ) {
    throw new Refused('lostDecimals', { row: kept[0].row, text: kept[0].word });
  }
  return kept;
}

async function read(text: string, options: ReadOptions): Promise<ExportReading> {
  const { now, monitorNames, onProgress = () => undefined } = options;
  const layout = layoutOf(text);
  const { origin, unit } = layout;
  const skipped: Skipped = {};
  const entries = await readEntries(text, layout, monitorNames[origin], skipped, onProgress);

  await breathe();
  const orders = options.order ? [options.order] : likeliestOrders(entries, now);
  const question = orders.length > 1 && askAboutDates(entries, orders);
  if (question) return question;
  await breathe();
  const placed = placeInTime(entries, orders[0], now, skipped);
  await breathe();
  settleWords(placed, origin);
  await breathe();
  const readings = plausibleOnly(placed, unit, skipped);
  // Turning a newest-first file round is far cheaper than sorting it.
  if (readings.length > 1 && readings[0].timestamp > readings[1].timestamp) readings.reverse();
  await breathe();

  const feed = cleanReadings(readings, origin);
  const span = spanOfReadings(feed.sensor);
  if (!span)
    throw new Refused('noReadings', (skipped.badDate ?? skipped.future ?? skipped.badValue)?.first);
  const dates = { from: phoneDate(span.start), to: phoneDate(span.end) };
  const inPhoneZone = readings[0].stamp.offset === null;
  return { outcome: 'read', found: { origin, unit, feed, dates, inPhoneZone, skipped } };
}

/** Reads a LibreView, Dexcom Clarity or Lingo CSV. */
export async function readExport(text: string, options: ReadOptions): Promise<ExportReading> {
  try {
    return await read(text.replace(/\r*\n|\r/g, '\n'), options);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return { outcome: 'refused', refusal: error.refusal, example: error.example };
  }
}
