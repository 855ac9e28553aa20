import { TAG_LIMIT, type CustomTag, type Tag } from '@/core/journal/journal';
import { tagKind } from '@/db/kinds';
import { put } from '@/db/recordKind';
import { withStorage, type App } from './app';

export type TagFault = 'empty' | 'tooLong' | 'taken' | 'notSaved';

function tidy(label: string): string {
  return label.trim().replace(/\s+/g, ' ');
}

function tagNamed(app: App, label: string): Tag | undefined {
  const wanted = tidy(label).toLowerCase();
  return app.store.getState().tags.find((tag) => tag.label.toLowerCase() === wanted);
}

async function storeTag(app: App, change: Omit<CustomTag, 'updatedAt'>): Promise<TagFault | null> {
  const tag = { ...change, updatedAt: app.services.device.now() };
  const saved = await withStorage(app, async () => {
    await app.db.commit([put(tagKind, tag.key, tag)]);
    const others = app.store.getState().customTags.filter(({ key }) => key !== tag.key);
    app.store.update({ customTags: [...others, tag] });
  });
  return saved ? null : 'notSaved';
}

export async function nameTag(app: App, key: string, name: string): Promise<TagFault | null> {
  const label = tidy(name);
  if (label === '') return 'empty';
  if (label.length > TAG_LIMIT) return 'tooLong';
  if ((tagNamed(app, label)?.key ?? key) !== key) return 'taken';
  return storeTag(app, { key, label, removed: false });
}

/** Gives the key of the tag with that name, making the tag if there is none. */
export async function addTag(
  app: App,
  name: string,
): Promise<{ key: string } | { fault: TagFault }> {
  const existing = tagNamed(app, name);
  if (existing) return existing;
  const key = app.services.device.newId();
  const fault = await nameTag(app, key, name);
  return fault ? { fault } : { key };
}

/** The name goes too: it may say something that the user no longer wants kept. */
export function removeTag(app: App, key: string): Promise<TagFault | null> {
  return storeTag(app, { key, label: '', removed: true });
}
