import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { Card } from '@/design/components/Card';
import { Notice } from '@/design/components/Notice';
import { LinkRow } from '@/design/components/Rows';
import { dataText } from '@/i18n/catalogue/data';
import { exportEverything, restoreEverything } from '@/state/backup';
import { pickFile } from '@/state/pickFile';
import { nightsAsCsv } from '@/state/spreadsheet';
import { useApp } from '../shell/appContext';
import { SharingRetry } from '../shell/SharingRetry';
import { useSharing } from '../shell/useSharing';

const EXPORTS = {
  everything: {
    icon: 'data',
    words: dataText.exportAll,
    nameFor: dataText.exportFile,
    mimeType: 'application/json',
    write: exportEverything,
  },
  nights: {
    icon: 'table',
    words: dataText.exportCsv,
    nameFor: dataText.csvFile,
    mimeType: 'text/csv',
    write: nightsAsCsv,
  },
} as const;

function ExportRow({ kind }: { kind: keyof typeof EXPORTS }): ReactElement {
  const app = useApp();
  const { icon, words, nameFor, mimeType, write } = EXPORTS[kind];
  const row = useRef<View>(null);
  const sharing = useSharing(row, async (documents) =>
    documents.makeTextFile({
      fileName: nameFor(app.store.getState().today),
      mimeType,
      text: await write(app),
    }),
  );
  const detail = sharing.status === 'working' ? dataText.working : words.detail;
  return (
    <>
      <LinkRow
        ref={row}
        icon={icon}
        end="share"
        title={words.title}
        detail={detail}
        onPress={sharing.start}
      />
      <SharingRetry sharing={sharing} text={dataText.exportFailed} />
    </>
  );
}

function RestoreRow(): ReactElement {
  const app = useApp();
  const [notice, setNotice] = useState<{ text: string; tone?: 'problem' }>();

  async function restore(): Promise<void> {
    const picked = await pickFile(app);
    if (!picked) return;
    setNotice({ text: dataText.working });
    const outcome = 'text' in picked ? await restoreEverything(app, picked.text) : picked;
    if ('problem' in outcome)
      setNotice({ tone: 'problem', text: dataText.restoreProblem[outcome.problem] });
    else setNotice({ text: dataText.restored(outcome.nights, outcome.entries) });
  }

  return (
    <>
      <LinkRow icon="import" {...dataText.restore} onPress={restore} />
      {notice && <Notice {...notice} />}
    </>
  );
}

export function KeepCard(): ReactElement {
  return (
    <Card {...dataText.keep}>
      <ExportRow kind="everything" />
      <RestoreRow />
      <ExportRow kind="nights" />
    </Card>
  );
}
