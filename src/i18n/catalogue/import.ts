import {
  FILE_LIMIT_MB,
  type Example,
  type Refusal,
  type Skipped,
  type SkipReason,
} from '@/core/importer/problems';
import type { FileOrigin } from '@/core/night/trace';
import { counted, sentences } from '../format';

const KINDS = 'LibreView, Dexcom Clarity or Lingo';
const AGAIN = 'Download the file again, and import it without saving it from a spreadsheet.';
const LONGEST_QUOTE = 40;

const REFUSALS: Record<Refusal | 'unopened', string> = {
  tooLarge: `This file is larger than ${FILE_LIMIT_MB} MB. Export a shorter period.`,
  unopened: 'This file could not be opened as UTF-8 text.',
  empty: 'This file is empty.',
  notText: 'This is not a UTF-8 text file. From a spreadsheet, save it as “CSV UTF-8”.',
  unknownKind: `This file does not have the columns of a ${KINDS} CSV.`,
  noUnit: `No column heading names a glucose unit, mg/dL or mmol/L. Use a ${KINDS} CSV with its header row.`,
  noDates: 'No row under the header has a date with a time of day, such as 2027-01-07 06:30.',
  brokenQuote: `A quotation mark is never closed, which hides the rows after it. ${AGAIN}`,
  mixedDates: `Dates are written in two ways, so some may have day and month swapped. ${AGAIN}`,
  wrongUnit: `The values do not fit the unit in the column’s heading. ${AGAIN}`,
  lostDecimals: `The mmol/L values have lost their decimals. ${AGAIN}`,
  noReadings: 'This file has no sensor readings that can be used.',
};

const SKIPS: Record<SkipReason, string> = {
  badDate: 'with a date that cannot be read',
  badValue: 'with a value that cannot be read',
  errorCode: 'with an error code for a value',
  future: 'dated in the future',
  scan: 'of scans, which are not the sensor’s trace',
  otherRow: 'of notes, alerts, insulin and the like',
};

function pointTo({ row, text }: Example): string {
  return text === '' ? `row ${row}` : `row ${row}: “${text.slice(0, LONGEST_QUOTE)}”`;
}

export const importText = {
  title: 'Import readings',
  link: { title: 'Import readings', detail: `From a ${KINDS} file` },
  monitors: {
    libreview: 'FreeStyle Libre (LibreView file)',
    clarity: 'Dexcom (Clarity file)',
    lingo: 'Lingo (exported file)',
  } satisfies Record<FileOrigin, string>,
  invitation: {
    title: 'Bring your own readings',
    body: 'Pick the CSV that your monitor’s website or app exports. It is read on this device, and any name, birth date or serial number in it is not kept.',
  },
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  whereFrom: 'Where to get it',
  guides: [
    { title: 'LibreView', detail: 'Sign in to its website and download your glucose data.' },
    { title: 'Dexcom Clarity', detail: 'Sign in to its website, choose the dates, and export.' },
    { title: 'Lingo', detail: 'Export your glucose data from the Lingo app.' },
  ],
  reading: 'Reading the file',
  importing: 'Importing',
  refusal: (refusal: Refusal | 'unopened', example?: Example) =>
    sentences(REFUSALS[refusal], example && `See ${pointTo(example)}.`),
  whichDate: 'Which date is this?',
  ambiguity: (example: Example) =>
    `The file does not show whether the day or the month comes first. See ${pointTo(example)}.`,
  found: 'In this file',
  facts: {
    monitor: 'Monitor',
    dates: 'Dates',
    unit: 'Unit',
    readings: 'Readings',
    skipped: 'Rows skipped',
  },
  readingCount: (sensor: number, fingerSticks: number) =>
    counted(sensor, 'sensor reading') +
    (fingerSticks > 0 ? ` and ${counted(fingerSticks, 'finger-stick')}` : ''),
  noSkips: 'None',
  skips: (skipped: Skipped): string[] =>
    (Object.keys(SKIPS) as SkipReason[]).flatMap((reason) => {
      const skip = skipped[reason];
      if (!skip) return [];
      const isExpected = reason === 'scan' || reason === 'otherRow';
      return `${counted(skip.count, 'row')} ${SKIPS[reason]}${isExpected ? '' : ` (${pointTo(skip.first)})`}`;
    }),
  zone: (inPhoneZone: boolean) =>
    inPhoneZone
      ? 'The file’s times have no time zone, so they are read in this device’s zone on each date.'
      : 'The file’s times carry their own offset. Your usual hours follow this device’s zone.',
  confirm: 'Import',
  failed:
    'The readings could not be stored, and nothing was changed. Free some space, then try again.',
  done: (dates: string) => ({ title: 'Your readings are in', body: dates }),
  seeNights: 'See my nights',
  imported: 'Imported',
  remove: (monitor: string) => `Remove ${monitor}`,
  confirmRemove: (monitor: string) => ({
    question: `Remove all readings from ${monitor}? Your journal stays.`,
    confirmLabel: 'Remove readings',
  }),
};
