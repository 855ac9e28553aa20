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
export const TAG_LIMIT = 30;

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

export function allTags(
  builtInNames: Record<BuiltInTag, string>,
  customTags: readonly CustomTag[],
): Tag[] {
  const own = customTags
    .filter((tag) => !tag.removed)
    .map(({ key, label }) => ({ key, label, builtIn: false }))
    .sort((a, b) => (a.label.toLowerCase() < b.label.toLowerCase() ? -1 : 1));
  return [
    ...BUILT_IN_TAGS.map((key) => ({ key, label: builtInNames[key], builtIn: true })),
    ...own,
  ];
}

export function tagLabels(entry: JournalEntry | undefined, tags: readonly Tag[]): string[] {
  return tags.filter(({ key }) => entry?.tags.includes(key)).map(({ label }) => label);
}

export function toggled<Key>(keys: readonly Key[], key: Key): Key[] {
  return keys.includes(key) ? keys.filter((each) => each !== key) : [...keys, key];
}
