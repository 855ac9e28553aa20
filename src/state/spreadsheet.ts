import { unparse } from 'papaparse';
import { breathe } from '@/core/async';
import { tagLabels } from '@/core/journal/journal';
import { createAnalyzer } from '@/core/night/analyzer';
import { spreadsheetColumns } from '@/i18n/catalogue/spreadsheet';
import type { App } from './app';
import { inSlices, readDates } from './loading';

/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_KEPT_AS_TEXT = /^\s*[=+\-@]|^[\d\s.,:/%e-]*\d[\s.%]*$|^(?:true|false)$/i;
/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\ufeff';

function asText(text: string): string {
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

/** A CSV of every stored night, oldest first, in the user's unit. */
export function nightsAsCsv(app: App): Promise<string> {
  return app.queues.storage(async () => {
    const { storedDates, settings, format, tags } = app.store.getState();
    const columns = spreadsheetColumns(format.unit);
    const analyze = createAnalyzer();
    const data: unknown[][] = [];
    for (const dates of inSlices(storedDates)) {
      const { journal, ...stored } = await readDates(app, dates);
      for (const night of analyze({ ...stored, settings, now: app.services.device.now() })) {
        const entry = journal[night.nightDate];
        const written = {
          tags: asText(tagLabels(entry, tags).join(', ')),
          note: asText(entry?.note ?? ''),
        };
        data.push(columns.map(([, cell]) => cell(night, written)));
      }
      await breathe();
    }
    const quotes = (cell: unknown): boolean => typeof cell === 'string';
    return BYTE_ORDER_MARK + unparse({ fields: columns.map(([name]) => name), data }, { quotes });
  });
}
