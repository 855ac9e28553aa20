import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { breathe, TIMED_OUT, within } from '@/core/async';
import { SECOND } from '@/core/calendar/durations';
import type { CachedFile, Documents, ShareAnchor } from '@/services/documents/documents';
import { useApp } from './appContext';

const TIME_LIMIT = 30 * SECOND;

type MakeFile = (documents: Documents) => Promise<CachedFile>;

export interface Sharing {
  status: 'idle' | 'working' | 'failed';
  start(): Promise<void>;
}

async function makeAndShare(
  documents: Documents,
  make: MakeFile,
  control: View | null,
): Promise<void> {
  let anchor: ShareAnchor | undefined;
  control?.measureInWindow((x, y, width, height) => (anchor = { x, y, width, height }));
  await breathe();
  const file = await within(TIME_LIMIT, make(documents));
  if (file === TIMED_OUT) throw new Error('The file took too long to make');
  await documents.share(file, anchor);
}

/** Makes a file and opens the share sheet, which on a tablet points at the control. */
export function useSharing(control: RefObject<View | null>, make: MakeFile): Sharing {
  const { documents } = useApp().services;
  const [status, setStatus] = useState<Sharing['status']>('idle');

  async function start(): Promise<void> {
    if (status === 'working') return;
    setStatus('working');
    await makeAndShare(documents, make, control.current).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { status, start };
}
