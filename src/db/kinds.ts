import * as z from 'zod/mini';
import { REPLY_KINDS, type CoachMessage } from '@/core/coach/message';
import type { CustomTag, JournalEntry } from '@/core/journal/journal';
import { hoursFault, type Correction } from '@/core/night/sleepWindow';
import { choicesSchema, clockTimeSchema, hasPossibleHours, type Choices } from '@/core/settings';
import { nightDateSchema } from './nightKind';
import { plainKind } from './recordKind';

export const journalKind = plainKind<JournalEntry>(
  'journal',
  1,
  z.object({
    id: z.string(),
    nightDate: nightDateSchema,
    tags: z.array(z.string()),
    acceptedSuggestions: z.array(z.string()),
    note: z.string(),
    updatedAt: z.number(),
  }),
);

export const tagKind = plainKind<CustomTag>(
  'tag',
  1,
  z.object({ key: z.string(), label: z.string(), removed: z.boolean(), updatedAt: z.number() }),
);

const hoursSchema = z
  .object({ bed: clockTimeSchema, wake: clockTimeSchema })
  .check(z.refine((hours) => hoursFault(hours) === null));

export const correctionKind = plainKind<Correction>(
  'correction',
  1,
  z.object({ hours: z.nullable(hoursSchema), updatedAt: z.number() }),
);

export const chatKind = plainKind<CoachMessage[]>(
  'chat',
  1,
  z.array(
    z.object({
      id: z.string(),
      nightDate: nightDateSchema,
      role: z.enum(['user', 'coach']),
      text: z.string(),
      createdAt: z.number(),
      kind: z.optional(z.enum(REPLY_KINDS)),
      nights: z.optional(z.array(nightDateSchema)),
      offersPresets: z.optional(z.boolean()),
    }),
  ),
);

export const choicesKind = plainKind<Choices>(
  'settings',
  1,
  choicesSchema.check(z.refine(hasPossibleHours)),
);

/** When the user accepted the disclaimer. */
export const welcomeKind = plainKind('welcome', 1, z.number());

/** The time of the newest sample of each type that has been read and stored. */
export interface ReadMarks {
  glucose?: number;
  sleep?: number;
}

export const readMarksKind = plainKind<ReadMarks>(
  'readMarks',
  1,
  z.object({ glucose: z.optional(z.number()), sleep: z.optional(z.number()) }),
);

/** The latest night that a notification announced. */
export const announcedKind = plainKind('announced', 1, nightDateSchema);

/** The JSON of the snapshot that the widgets and the watch hold. */
export const snapshotKind = plainKind('snapshot', 1, z.string());

/** The dates that one kind of file has brought, under the name of that kind. */
export const importKind = plainKind(
  'import',
  1,
  z.object({ from: nightDateSchema, to: nightDateSchema }),
);

/** When Health Connect was first seen to grant a permission. */
export const firstGrantKind = plainKind('firstGrant', 1, z.number());
