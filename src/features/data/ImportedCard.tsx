import { useEffect, useState, type ReactElement } from 'react';
import { RoundButton } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Confirm } from '@/design/components/Confirm';
import { InfoRow } from '@/design/components/Rows';
import { importText } from '@/i18n/catalogue/import';
import { listImports, removeImport, type StoredImport } from '@/state/imports';
import { useApp, useAppState, useFormat } from '../shell/appContext';

export function ImportedCard(): ReactElement | null {
  const app = useApp();
  const format = useFormat();
  const storedDates = useAppState((state) => state.storedDates);
  const [imports, setImports] = useState<StoredImport[]>([]);
  const [removing, setRemoving] = useState<StoredImport | null>(null);
  useEffect(() => void listImports(app).then(setImports), [app, storedDates]);

  if (imports.length === 0) return null;
  return (
    <Card icon="data" title={importText.imported}>
      {imports.map((each) => {
        const monitor = importText.monitors[each.origin];
        return (
          <InfoRow key={each.origin} title={monitor} detail={format.dates(each.dates)}>
            <RoundButton
              icon="delete"
              tone="danger"
              label={importText.remove(monitor)}
              onPress={() => setRemoving(each)}
            />
          </InfoRow>
        );
      })}
      {removing && (
        <Confirm
          {...importText.confirmRemove(importText.monitors[removing.origin])}
          onConfirm={() => removeImport(app, removing).then(() => setRemoving(null))}
          onCancel={() => setRemoving(null)}
        />
      )}
    </Card>
  );
}
