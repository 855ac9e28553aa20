import type { TextFile } from '@/services/documents/documents';
import { button, element, showDialog } from './dom';

/** A report opens ready to print or save as a PDF. Any other file is downloaded. */
export function showShared({ fileName, mimeType, text }: TextFile): void {
  if (mimeType === 'application/pdf') {
    const style = 'width:100%;height:70vh;border:1px solid #ccc';
    const frame = element('iframe', { title: fileName, srcdoc: text, style });
    const print = button('Print or save as PDF', () => frame.contentWindow?.print());
    showDialog(fileName, 780, frame, print);
  } else {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    element('a', { href, download: fileName }).click();
  }
}
