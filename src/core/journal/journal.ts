import type { NightDate } from '../calendar/dates';

export const BUILT_IN_TAGS = [
  'lateDinner',
  'alcohol',
  'illness',
  'eveningExercise',
  'missedDose',
  'stress',
  'bedtimeSnack',
  'treatedLow',
  'injectionDay',
  'doseChange',
] as const;
export type BuiltInTag = (typeof BUILT_IN_TAGS)[number];

export const NOTE_LIMIT = 500;

export interface JournalEntry {
  id: string;
  nightDate: NightDate;
  /** Tag keys. */
  tags: string[];
  acceptedSuggestions: string[];
  note: string;
  updatedAt: number;
}

export type Journal = Readonly<Partial<Record<NightDate, JournalEntry>>>;

/** A tag of the user's own. Its key is random, so the key says nothing about its name. */
export interface CustomTag {
  key: string;
  label: string;
  /** Kept after removal, so that restoring an older export does not bring the tag back. */
  removed: boolean;
  updatedAt: number;
}

export interface Tag {
  key: string;
  label: string;
  builtIn: boolean;
}

export function isBuiltInTag(key: string): key is BuiltInTag {
  return (BUILT_IN_TAGS as readonly string[]).includes(key);
}
