import type { NightDate } from '@/core/calendar/dates';
import { NOTE_LIMIT, type JournalEntry } from '@/core/journal/journal';
import { journalKind } from '@/db/kinds';
import { drop, put } from '@/db/recordKind';
import { withStorage, type App } from './app';

export type JournalDraft = Pick<JournalEntry, 'tags' | 'acceptedSuggestions' | 'note'>;

export const EMPTY_DRAFT: JournalDraft = { tags: [], acceptedSuggestions: [], note: '' };

/** Says whether it was stored. An empty draft deletes the night's entry. */
export async function saveJournal(
  app: App,
  nightDate: NightDate,
  draft: JournalDraft,
): Promise<boolean> {
  const { device } = app.services;
  const { tags } = draft;
  const note = draft.note.trim();
  if (note.length > NOTE_LIMIT) return false;

  return withStorage(app, async () => {
    const { [nightDate]: earlier, ...others } = app.store.getState().journal;
    const entry: JournalEntry = {
      id: earlier?.id ?? device.newId(),
      nightDate,
      tags,
      acceptedSuggestions: draft.acceptedSuggestions.filter((tag) => tags.includes(tag)),
      note,
      updatedAt: device.now(),
    };
    const isEmpty = tags.length === 0 && note === '';
    await app.db.commit([
      isEmpty ? drop(journalKind, nightDate) : put(journalKind, nightDate, entry),
    ]);
    app.store.update({ journal: isEmpty ? others : { ...others, [nightDate]: entry } });
  });
}
