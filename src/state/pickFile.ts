import { FILE_LIMIT_MB } from '@/core/importer/problems';
import type { App } from './app';

export type Picked = { text: string } | { problem: 'tooLarge' | 'unopened' };

/** Null when the user cancels. A file that is too large is never read. */
export async function pickFile(app: App): Promise<Picked | null> {
  const file = await app.services.documents.pick();
  if (!file) return null;
  try {
    return file.bytes > FILE_LIMIT_MB * 1e6 ? { problem: 'tooLarge' } : { text: await file.text() };
  } catch {
    return { problem: 'unopened' };
  } finally {
    file.release?.();
  }
}
