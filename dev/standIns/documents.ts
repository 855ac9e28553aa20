import type { CachedFile, Documents, ShareAnchor, TextFile } from '@/services/documents/documents';
import { createListeners, type Listeners } from './listeners';

/** For a PDF, `text` is the HTML that the phone would print. */
export interface SharedFile extends TextFile {
  anchor?: ShareAnchor;
}

export interface DocumentsStandIn extends Documents {
  cache: Map<string, TextFile>;
  shared: SharedFile[];
  printing: 'works' | 'fails' | 'hangs';
  onShare: Listeners<SharedFile>['add'];
}

export function documentsStandIn(): DocumentsStandIn {
  const shares = createListeners<SharedFile>();
  async function keep(file: TextFile): Promise<CachedFile> {
    standIn.cache.set(file.fileName, file);
    return { uri: file.fileName, mimeType: file.mimeType };
  }

  const standIn: DocumentsStandIn = {
    cache: new Map(),
    shared: [],
    printing: 'works',
    onShare: shares.add,
    async makePdf({ fileName, html }) {
      if (standIn.printing === 'fails') throw new Error('Printing failed');
      if (standIn.printing === 'hangs') await new Promise(() => undefined);
      return keep({ fileName, mimeType: 'application/pdf', text: html });
    },
    makeTextFile: keep,
    async share({ uri }, anchor) {
      const file = { ...standIn.cache.get(uri)!, anchor };
      standIn.shared.push(file);
      shares.emit(file);
    },
    pick: async () => null,
    sweep: async () => standIn.cache.clear(),
  };
  return standIn;
}
