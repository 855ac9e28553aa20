import type { KeyValueStore } from '@/services/storage/keyValueStore';

export interface MemoryStorage extends KeyValueStore {
  entries: Map<string, string>;
  /** Characters that fit. A write that would pass this fails. */
  capacity: number;
  /** Keys that can still be written or removed before the app is "killed". */
  writesLeft: number;
  failsReads: boolean;
  keysRead: string[];
}

/** Like AsyncStorage on iOS, it writes key by key, so a batch can stop halfway. */
export function memoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const spendWrite = (): void => {
    if (storage.writesLeft-- <= 0) throw new Error('The app was killed');
  };
  const sizeWith = (key: string, text: string): number =>
    [...storage.entries].reduce(
      (sum, [at, old]) => sum + (at === key ? 0 : old.length),
      text.length,
    );

  const storage: MemoryStorage = {
    entries: new Map(entries),
    capacity: Infinity,
    writesLeft: Infinity,
    failsReads: false,
    keysRead: [],
    getAllKeys: async () => [...storage.entries.keys()],
    async multiGet(keys) {
      if (storage.failsReads) throw new Error('The disk did not answer');
      storage.keysRead.push(...keys);
      return keys.map((key) => [key, storage.entries.get(key) ?? null]);
    },
    async multiSet(written) {
      for (const [key, text] of written) {
        spendWrite();
        if (storage.capacity < Infinity && sizeWith(key, text) > storage.capacity) {
          throw new Error('The disk is full');
        }
        storage.entries.set(key, text);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        spendWrite();
        storage.entries.delete(key);
      }
    },
  };
  return storage;
}

/** One scenario's corner of a real store. */
export function storageUnder(prefix: string, store: KeyValueStore): KeyValueStore {
  const full = (key: string): string => prefix + key;
  const bare = (key: string): string => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await store.getAllKeys()).filter((key) => key.startsWith(prefix)).map(bare),
    multiGet: async (keys) =>
      (await store.multiGet(keys.map(full))).map(([key, text]) => [bare(key), text]),
    multiSet: (entries) => store.multiSet(entries.map(([key, text]) => [full(key), text])),
    multiRemove: (keys) => store.multiRemove(keys.map(full)),
  };
}

/** A store that answers only once it has been prepared. */
export function storageAfter(prepared: Promise<void>, store: KeyValueStore): KeyValueStore {
  return {
    getAllKeys: () => prepared.then(() => store.getAllKeys()),
    multiGet: (keys) => prepared.then(() => store.multiGet(keys)),
    multiSet: (entries) => prepared.then(() => store.multiSet(entries)),
    multiRemove: (keys) => prepared.then(() => store.multiRemove(keys)),
  };
}
