import { useState } from 'react';
import type { DateOrder } from '@/core/importer/dateOrder';
import type { ExportReading, MonitorExport } from '@/core/importer/readExport';
import { importText } from '@/i18n/catalogue/import';
import { importReadings, previewImport } from '@/state/imports';
import { pickFile } from '@/state/pickFile';
import { useApp } from '../shell/appContext';

export type ImportStep =
  | { name: 'choosing'; problem?: string }
  | { name: 'reading' | 'importing'; share: number }
  | { name: 'asking'; text: string; question: Extract<ExportReading, { outcome: 'ambiguous' }> }
  | { name: 'preview' | 'failed' | 'done'; found: MonitorExport };

export interface Importing {
  step: ImportStep;
  choose(): Promise<void>;
  read(text: string, order?: DateOrder): Promise<void>;
  confirm(found: MonitorExport): Promise<void>;
}

export function useImport(): Importing {
  const app = useApp();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

  async function read(text: string, order?: DateOrder): Promise<void> {
    setStep({ name: 'reading', share: 0 });
    const reading = await previewImport(app, text, order, (share) =>
      setStep({ name: 'reading', share }),
    );
    if (reading.outcome === 'read') setStep({ name: 'preview', found: reading.found });
    else if (reading.outcome === 'ambiguous') setStep({ name: 'asking', text, question: reading });
    else
      setStep({ name: 'choosing', problem: importText.refusal(reading.refusal, reading.example) });
  }

  async function choose(): Promise<void> {
    const picked = await pickFile(app);
    if (picked && 'text' in picked) await read(picked.text);
    else if (picked) setStep({ name: 'choosing', problem: importText.refusal(picked.problem) });
  }

  async function confirm(found: MonitorExport): Promise<void> {
    setStep({ name: 'importing', share: 0 });
    const stored = await importReadings(app, found, (share) =>
      setStep({ name: 'importing', share }),
    );
    setStep({ name: stored ? 'done' : 'failed', found });
  }

  return { step, choose, read, confirm };
}
