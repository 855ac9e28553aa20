import { parse, type ParseResult, type Parser } from 'papaparse';
import { breathe } from '../async';
import { toMgdl } from '../units';
import { marksClarityReading, type Layout } from './layout';
import { noteSkip, Refused, type Skipped } from './problems';
import { stampReader, type Stamp } from './stamps';

/** A row that holds a reading. */
export interface Entry {
  row: number;
  stamp: Stamp;
  /** NaN until a `word` such as "Low" has been settled. */
  mgdl: number;
  word: string;
  /** Clarity repeats such a word in a column of its own, which tells it from a damaged cell. */
  wordIsVouched: boolean;
  fingerStick: boolean;
  /** NaN until the file's dates have been settled. */
  timestamp: number;
  sourceName: string;
}

export type Progress = (share: number) => void;

const CHUNK_CHARACTERS = 96_000;
const FIGURE = /^(\d+)(?:[.,](\d+))?\s*(?:mg\/dl|mmol\/l)?$/i;
const LIBRE_KINDS = ['trace', 'scan', 'strip'] as const;

function kindOf(
  cells: string[],
  { origin, kindColumn }: Layout,
): 'trace' | 'strip' | 'scan' | 'otherRow' {
  if (origin === 'lingo') return 'trace';
  const kind = cells[kindColumn] ?? '';
  if (origin === 'libreview') return LIBRE_KINDS[parseInt(kind, 10)] ?? 'otherRow';
  return marksClarityReading(kind) ? 'trace' : 'otherRow';
}

function rowReader(
  layout: Layout,
  sourceName: string,
  skipped: Skipped,
): (cells: string[], row: number) => Entry | void {
  const readStamp = stampReader();
  return (cells, row) => {
    const time = cells[layout.timeColumn]?.trim() ?? '';
    if (time === '' && cells.every((cell) => cell.trim() === '')) return;
    const kind = kindOf(cells, layout);
    if (kind === 'scan' || kind === 'otherRow') return noteSkip(skipped, kind, row, '');
    const stamp = readStamp(time);
    if (!stamp) return noteSkip(skipped, 'badDate', row, time);

    const fingerStick = kind === 'strip';
    const column = fingerStick
      ? layout.glucoseColumns.find((each) => cells[each]?.trim())
      : layout.valueColumn;
    const word = cells[column ?? -1]?.trim() ?? '';
    const figure = FIGURE.exec(word) ?? FIGURE.exec(word.normalize('NFKC'));
    const mgdl = figure
      ? toMgdl(Number(figure[2] ? `${figure[1]}.${figure[2]}` : figure[1]), layout.unit)
      : NaN;
    const wordIsVouched =
      !figure && word !== '' && cells.filter((cell) => cell.trim() === word).length > 1;
    return { row, stamp, mgdl, word, wordIsVouched, fingerStick, timestamp: NaN, sourceName };
  };
}

/** Reads the file a chunk at a time, so that the screen stays alive. */
export function readEntries(
  text: string,
  layout: Layout,
  sourceName: string,
  skipped: Skipped,
  onProgress: Progress,
): Promise<Entry[]> {
  const readRow = rowReader(layout, sourceName, skipped);
  const entries: Entry[] = [];
  let row = 0;
  return new Promise((resolve, reject) => {
    const chunk = ({ data, errors, meta }: ParseResult<string[]>, parser: Parser): void => {
      // An open quote swallows the rows after it, and any low among them.
      const broken = errors.find(({ row: at = 0 }) =>
        data[at]?.some((cell) => cell.includes('\n')),
      );
      if (broken) {
        reject(new Refused('brokenQuote', { row: row + (broken.row ?? 0) + 1, text: '' }));
        return parser.abort();
      }
      for (const cells of data) {
        const entry = row++ > layout.headerRow && readRow(cells, row);
        if (entry) entries.push(entry);
      }
      onProgress(meta.cursor / text.length);
      parser.pause();
      void breathe().then(() => parser.resume());
    };
    const config = {
      delimiter: layout.delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk,
    } as const;
    parse<string[]>(text, { ...config, complete: () => resolve(entries) });
  });
}
