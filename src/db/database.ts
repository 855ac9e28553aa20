import type { KeyValueStore } from '@/services/storage/keyValueStore';
import { fromEnvelope, ONLY, type Change, type RecordKind } from './recordKind';

export interface Database {
  /** Sorted. Reads no record. */
  ids(kind: RecordKind<unknown>): Promise<string[]>;
  /** Leaves out records that are missing or unreadable. */
  read<Value>(kind: RecordKind<Value>, ids: readonly string[]): Promise<Map<string, Value>>;
  readOne<Value>(kind: RecordKind<Value>, id?: string): Promise<Value | undefined>;
  /** Makes every change or, as far as storage allows, none. */
  commit(changes: readonly Change[]): Promise<void>;
  /** Removes a kind's records, or all records, with any of them that were set aside. */
  erase(kind?: RecordKind<unknown>): Promise<void>;
}

const SET_ASIDE = 'unreadable/';

function keyOf(kind: RecordKind<unknown>, id: string): string {
  return `${kind.name}/${id}`;
}

export function openDatabase(storage: KeyValueStore, onUnreadable: () => void): Database {
  async function textsOf(keys: string[]): Promise<Map<string, string | null>> {
    return new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  }

  /** Writes before it removes, so that an interruption loses nothing. */
  async function store(entries: readonly (readonly [string, string | null])[]): Promise<void> {
    const written = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    const removed = entries.filter(([, text]) => text === null).map(([key]) => key);
    if (written.length > 0) await storage.multiSet(written);
    if (removed.length > 0) await storage.multiRemove(removed);
  }

  async function keysUnder(...prefixes: string[]): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return prefixes.flatMap((prefix) => keys.filter((key) => key.startsWith(prefix)));
  }

  async function setAside(key: string, text: string): Promise<void> {
    onUnreadable();
    const prefix = `${SET_ASIDE}${key}/`;
    const earlier = await keysUnder(prefix);
    await store([
      [`${prefix}${earlier.length}`, text],
      [key, null],
    ]);
  }

  const read: Database['read'] = async (kind, ids) => {
    const texts = await textsOf(ids.map((id) => keyOf(kind, id)));
    const values = new Map();
    for (const id of ids) {
      const text = texts.get(keyOf(kind, id));
      if (text === null || text === undefined) continue;
      try {
        values.set(id, fromEnvelope(kind, id, JSON.parse(text)));
      } catch {
        // With no room to move it, it stays where it is, and `commit` will not write over it.
        await setAside(keyOf(kind, id), text).catch(() => undefined);
      }
    }
    return values;
  };

  return {
    read,

    readOne: async (kind, id = ONLY) => (await read(kind, [id])).get(id),

    async ids(kind) {
      const prefix = keyOf(kind, '');
      return (await keysUnder(prefix)).map((key) => key.slice(prefix.length)).sort();
    },

    async commit(changes) {
      const before = await textsOf(changes.map(({ kind, id }) => keyOf(kind, id)));
      const forward: [string, string | null][] = [];
      const backward: [string, string | null][] = [];
      for (const { kind, id, text } of changes) {
        const key = keyOf(kind, id);
        let old = before.get(key) ?? null;
        if (old === text) continue;
        try {
          if (old !== null) fromEnvelope(kind, id, JSON.parse(old));
        } catch {
          await setAside(key, old!);
          old = null;
        }
        forward.push([key, text]);
        backward.push([key, old]);
      }
      try {
        await store(forward);
      } catch (error) {
        // `multiSet` is not atomic on iOS. Removing the new keys first makes room for the old text.
        await store(backward.filter(([, old]) => old === null));
        await store(backward.filter(([, old]) => old !== null));
        throw error;
      }
    },

    async erase(kind) {
      const prefixes = kind ? [keyOf(kind, ''), SET_ASIDE + keyOf(kind, '')] : [''];
      await store((await keysUnder(...prefixes)).map((key) => [key, null]));
    },
  };
}
