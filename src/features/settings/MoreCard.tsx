import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Divider } from '@/design/components/Card';
import { InfoRow, LinkRow } from '@/design/components/Rows';
import { dataText } from '@/i18n/catalogue/data';
import { importText } from '@/i18n/catalogue/import';
import { aboutText } from '@/i18n/catalogue/legal';
import { settingsText } from '@/i18n/catalogue/settings';
import { useApp, useAppState } from '../shell/appContext';

export function MoreCard(): ReactElement {
  const { settingsSync } = useApp().services;
  const reachable = useAppState((state) => state.syncReachable);
  const { title, detail } = settingsText.sync[settingsSync.kind];
  return (
    <Card>
      <LinkRow icon="import" {...importText.link} onPress={() => router.navigate('/import')} />
      <LinkRow icon="data" {...dataText.link} onPress={() => router.navigate('/data')} />
      <LinkRow icon="info" {...aboutText.link} onPress={() => router.navigate('/about')} />
      <Divider />
      <InfoRow
        icon="sync"
        title={title}
        detail={reachable ? detail : settingsText.syncUnreachable}
      />
    </Card>
  );
}
