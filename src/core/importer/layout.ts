// Knows a format by its shape and its unit, since headers come in many languages.
import { greatest, least } from 'd3-array';
import { parse } from 'papaparse';
import type { FileOrigin } from '../night/trace';
import type { GlucoseUnit } from '../units';
import { Refused } from './problems';
import { stampReader } from './stamps';

/** Columns count from 0. */
export interface Layout {
  origin: FileOrigin;
  delimiter: string;
  unit: GlucoseUnit;
  headerRow: number;
  timeColumn: number;
  valueColumn: number;
  /** Says what kind of row it is. Lingo has none. */
  kindColumn: number;
  /** Every column of glucose in the file's unit. */
  glucoseColumns: number[];
}

type Columns = Pick<Layout, 'origin' | 'valueColumn' | 'kindColumn'>;

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 64_000;
const HEAD_ROWS = 120;

const MGDL = /mg\s*\/\s*dl|мг\/дл|毫克\/分升/i;
const MMOL = /mmol\s*\/\s*l|ммоль\/л|毫摩[尔爾]\/升/i;
const RATE = /\/\s*(?:dl|l|дл|л)\s*\//i;
const RECORD_TYPE = /^\d(?:[.,]0+)?$/;

export function marksClarityReading(cell: string): boolean {
  return cell === 'EGV' || /^\W*egv\W*$/i.test(cell.normalize('NFKC'));
}

function unitOf(heading: string): GlucoseUnit | null {
  const plain = heading.normalize('NFKC');
  if (RATE.test(plain)) return null;
  if (MGDL.test(plain)) return 'mg/dL';
  return MMOL.test(plain) ? 'mmol/L' : null;
}

function clarityColumns(rows: string[][], glucose: number[]): Columns | null {
  const kindColumn = rows
    .map((row) => row.findIndex(marksClarityReading))
    .find((column) => column >= 0);
  return kindColumn === undefined
    ? null
    : { origin: 'clarity', kindColumn, valueColumn: glucose[0] };
}

function libreViewColumns(rows: string[][], glucose: number[], timeColumn: number): Columns | null {
  if (glucose.length < 2) return null;
  const mostly = (column: number): boolean =>
    rows.filter((row) => RECORD_TYPE.test(row[column] ?? '')).length >= rows.length * 0.9;
  const candidates = [...rows[0].keys()].filter(
    (column) => !glucose.includes(column) && mostly(column),
  );
  // A spreadsheet can shorten the serial number to one digit too. The type follows the time.
  const kindColumn = least(candidates, (column) => Math.abs(column - timeColumn - 0.5));
  if (kindColumn === undefined) return null;
  const trace = rows.filter((row) => parseInt(row[kindColumn], 10) === 0);
  const valueColumn = greatest(glucose, (column) => trace.filter((row) => row[column]).length)!;
  return { origin: 'libreview', kindColumn, valueColumn };
}

function lingoColumns(header: string[], glucose: number[], hasOffset: boolean): Columns | null {
  const fits = glucose.length === 1 && header.filter(Boolean).length <= 3;
  const isZoned = hasOffset || header.some((cell) => cell.includes('+/-'));
  return fits && isZoned ? { origin: 'lingo', kindColumn: -1, valueColumn: glucose[0] } : null;
}

function layoutWith(delimiter: string, head: string): Layout | 'noUnit' | 'noDates' | null {
  const readStamp = stampReader();
  const table = parse<string[]>(head, { delimiter, newline: '\n', preview: HEAD_ROWS }).data.map(
    (row) => row.map((cell) => cell.trim()),
  );
  const isHeading = (cell: string): boolean => unitOf(cell) !== null && !/^\d/.test(cell);
  const headings = table.map((row) => (row.length > 1 ? row.filter(isHeading).length : 0));
  const headerRow = headings.indexOf(Math.max(1, ...headings));
  const below = table.slice(headerRow + 1);
  const timeColumns = below.map((row) => row.findIndex((cell) => readStamp(cell)));
  const timeColumn = greatest(
    new Set(timeColumns.filter((column) => column >= 0)),
    (column) => timeColumns.filter((each) => each === column).length,
  );
  if (timeColumn === undefined) return headerRow >= 0 ? 'noDates' : null;
  if (headerRow < 0) return 'noUnit';

  const header = table[headerRow];
  const rows = below.filter((row) => readStamp(row[timeColumn] ?? ''));
  const glucose = [...header.keys()].filter((column) => isHeading(header[column]));
  const columns =
    clarityColumns(rows, glucose) ??
    libreViewColumns(rows, glucose, timeColumn) ??
    lingoColumns(header, glucose, readStamp(rows[0][timeColumn])!.offset !== null);
  if (!columns) return null;
  const unit = unitOf(header[columns.valueColumn])!;
  const glucoseColumns = glucose.filter((column) => unitOf(header[column]) === unit);
  return { ...columns, delimiter, unit, headerRow, timeColumn, glucoseColumns };
}

export function layoutOf(text: string): Layout {
  const head = text.slice(0, HEAD_CHARACTERS);
  if (head.trim() === '') throw new Refused('empty');
  if (head.includes('\0') || head.startsWith('%PDF')) throw new Refused('notText');
  let nearest: 'noUnit' | 'noDates' | null = null;
  for (const delimiter of DELIMITERS) {
    const found = layoutWith(delimiter, head);
    if (found && typeof found !== 'string') return found;
    nearest ??= found;
  }
  throw new Refused(nearest ?? 'unknownKind');
}
