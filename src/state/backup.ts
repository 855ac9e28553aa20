import * as z from 'zod/mini';
import { breathe } from '@/core/async';
import { isNightDate, rangeAround } from '@/core/calendar/dates';
import type { CoachMessage } from '@/core/coach/message';
import { mergeRecords } from '@/core/night/mergeRecords';
import { FILE_ORIGINS } from '@/core/night/trace';
import { mergeChoices } from '@/core/settings';
import {
  chatKind,
  choicesKind,
  correctionKind,
  importKind,
  journalKind,
  tagKind,
} from '@/db/kinds';
import { nightKind } from '@/db/nightKind';
import { fromEnvelope, ONLY, put, toEnvelope, type Change, type RecordKind } from '@/db/recordKind';
import { withStorage, type App } from './app';
import { inSlices, loadAfresh } from './loading';

const FORMAT = 'dawnline-export';
const VERSION = 1;

/** A kind of record that travels in an export. */
interface Portable<Value> {
  kind: RecordKind<Value>;
  belongsAt(id: string, value: Value): boolean;
  merge(ours: Value, theirs: Value): Value;
}

function portable<Value>(entry: Portable<Value>): Portable<unknown> {
  return entry;
}

function newer<Value extends { updatedAt: number }>(ours: Value, theirs: Value): Value {
  return theirs.updatedAt > ours.updatedAt ? theirs : ours;
}

function bothChats(ours: CoachMessage[], theirs: CoachMessage[]): CoachMessage[] {
  const missing = theirs.filter(({ id }) => ours.every((message) => message.id !== id));
  return missing.length > 0
    ? [...missing, ...ours].sort((a, b) => a.createdAt - b.createdAt)
    : ours;
}

const PORTABLE = [
  portable({ kind: journalKind, belongsAt: (id, entry) => id === entry.nightDate, merge: newer }),
  portable({ kind: tagKind, belongsAt: (id, tag) => id === tag.key, merge: newer }),
  portable({ kind: correctionKind, belongsAt: isNightDate, merge: newer }),
  portable({ kind: chatKind, belongsAt: isNightDate, merge: bothChats }),
  portable({ kind: choicesKind, belongsAt: (id) => id === ONLY, merge: mergeChoices }),
  portable({
    kind: importKind,
    belongsAt: (id) => FILE_ORIGINS.some((origin) => origin === id),
    merge: rangeAround,
  }),
  portable({ kind: nightKind, belongsAt: isNightDate, merge: mergeRecords }),
];

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const bodySchema = z.object({ records: z.record(z.string(), z.record(z.string(), z.unknown())) });

export type RestoreProblem = 'notAnExport' | 'tooNew' | 'damaged' | 'notSaved';
export type RestoreOutcome = { problem: RestoreProblem } | { nights: number; entries: number };

export function exportEverything({ db, queues, services }: App): Promise<string> {
  return queues.storage(async () => {
    const records: Record<string, Record<string, unknown>> = {};
    for (const { kind } of PORTABLE) {
      records[kind.name] = {};
      for (const ids of inSlices(await db.ids(kind))) {
        for (const [id, value] of await db.read(kind, ids))
          records[kind.name][id] = toEnvelope(kind, value);
        await breathe();
      }
    }
    const exportedAt = new Date(services.device.now()).toISOString();
    return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, records });
  });
}

function recordsOf(text: string): z.infer<typeof bodySchema>['records'] | RestoreProblem {
  let file: unknown;
  try {
    file = JSON.parse(text.trim());
  } catch {
    return text.slice(0, 100).includes(FORMAT) ? 'damaged' : 'notAnExport';
  }
  const head = headSchema.safeParse(file);
  if (!head.success) return 'notAnExport';
  if (head.data.version > VERSION) return 'tooNew';
  return bodySchema.safeParse(file).data?.records ?? 'damaged';
}

function validValue(
  { kind, belongsAt }: Portable<unknown>,
  id: string,
  envelope: unknown,
): unknown {
  try {
    const value = fromEnvelope(kind, id, envelope);
    return belongsAt(id, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Checks the whole file before it stores anything, and merges it with what is here. */
export async function restoreEverything(app: App, text: string): Promise<RestoreOutcome> {
  const records = recordsOf(text);
  if (typeof records === 'string') return { problem: records };
  const idsOf = (kind: RecordKind<unknown>): string[] => Object.keys(records[kind.name] ?? {});

  let damaged = false;
  const saved = await withStorage(app, async () => {
    const changes: Change[] = [];
    for (const each of PORTABLE) {
      for (const ids of inSlices(idsOf(each.kind))) {
        const ours = await app.db.read(each.kind, ids);
        for (const id of ids) {
          const theirs = validValue(each, id, records[each.kind.name][id]);
          damaged = theirs === undefined;
          if (damaged) return;
          changes.push(
            put(each.kind, id, ours.has(id) ? each.merge(ours.get(id), theirs) : theirs),
          );
        }
        await breathe();
      }
    }
    await app.db.commit(changes);
    await loadAfresh(app);
  });
  if (damaged || !saved) return { problem: damaged ? 'damaged' : 'notSaved' };
  return { nights: idsOf(nightKind).length, entries: idsOf(journalKind).length };
}
