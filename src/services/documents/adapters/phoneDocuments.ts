import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createQueue } from '@/core/async';
import type { Documents, Paper } from '../documents';

const PAPER_POINTS: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** In the cache, which no backup takes. expo-print writes to its own folder first. */
const OUTBOX = 'Outbox';
const PRINT_FOLDER = 'Print';

/** Android refuses a second share sheet while one is open. */
const oneAtATime = createQueue();

function emptyPlaceFor(fileName: string): File {
  const folder = new Directory(Paths.cache, OUTBOX);
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  if (file.exists) file.delete();
  return file;
}

export const phoneDocuments: Documents = {
  async makePdf({ fileName, html, paper, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = await printToFileAsync({ html, margins, ...PAPER_POINTS[paper] });
    // One failure on iOS resolves instead of rejecting.
    if (!printed?.uri) throw new Error('Printing gave no file');
    const file = emptyPlaceFor(fileName);
    await new File(printed.uri).move(file);
    return { uri: file.uri, mimeType: 'application/pdf' };
  },

  async makeTextFile({ fileName, mimeType, text }) {
    const file = emptyPlaceFor(fileName);
    file.create();
    file.write(text);
    return { uri: file.uri, mimeType };
  },

  share: ({ uri, mimeType }, anchor) => oneAtATime(() => shareAsync(uri, { mimeType, anchor })),

  async pick() {
    // Any type: Android's providers give a CSV half a dozen different ones.
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    // iOS hands over a copy, names and all. Android hands over the user's own file.
    const release = Platform.OS === 'ios' ? () => file.delete() : undefined;
    return { bytes: file.size, text: () => file.text(), release };
  },

  async sweep() {
    for (const name of [OUTBOX, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
