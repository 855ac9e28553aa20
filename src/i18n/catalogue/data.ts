import type { NightDate } from '@/core/calendar/dates';
import { FILE_LIMIT_MB } from '@/core/importer/problems';
import { counted } from '../format';
import { commonText } from './common';

const NOT_AN_EXPORT =
  'This is not a file from “Export everything”. For a monitor’s CSV, use “Import readings”.';

export const dataText = {
  title: 'Your data',
  link: { title: 'Your data', detail: 'Export, restore or delete' },
  keep: {
    title: 'Keep a copy',
    caption:
      'Your nights and journal stay out of cloud backups, so they reach a new phone only through an export. The file is not encrypted: keep it somewhere private.',
  },
  exportAll: {
    title: 'Export everything',
    detail: 'Nights, journal, tags, corrections, chats and settings',
  },
  exportCsv: { title: 'Export nights as CSV', detail: 'One row a night, for a spreadsheet' },
  exportFile: (date: NightDate) => `Dawnline-export-${date}.json`,
  csvFile: (date: NightDate) => `Dawnline-nights-${date}.csv`,
  working: 'Working…',
  exportFailed: 'The file could not be made.',
  restore: {
    title: 'Restore from an export',
    detail: 'Adds to what is here; the newer entry wins',
  },
  restored: (nights: number, entries: number) =>
    `Restored ${counted(nights, 'day')} of readings and ${counted(entries, 'journal entry', 'journal entries')}.`,
  restoreProblem: {
    notAnExport: NOT_AN_EXPORT,
    unopened: NOT_AN_EXPORT,
    tooLarge: `This file is larger than ${FILE_LIMIT_MB} MB, so it cannot be restored.`,
    tooNew: 'This file comes from a newer Dawnline. Update the app, then restore it.',
    damaged: 'This export is damaged or incomplete. Nothing was changed.',
    notSaved: commonText.notSaved,
  },
  remove: { title: 'Delete', caption: 'Your health store is never changed.' },
  deletions: {
    journal: {
      label: 'Delete journal',
      question: 'Delete the tags and the note of every night? This cannot be undone.',
      done: 'Your journal was deleted.',
    },
    coach: {
      label: 'Delete coach history',
      question: 'Delete every chat with the coach? This cannot be undone.',
      done: 'Your coach history was deleted.',
    },
    everything: {
      label: 'Delete everything',
      question:
        'Delete all nights, your journal, chats and settings, and clear the widgets and the watch? This cannot be undone.',
      done: 'Everything was deleted.',
    },
  },
  confirmDeletion: 'Yes, delete',
};
