import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { MessageCard } from '@/design/components/MessageCard';
import { InfoRow } from '@/design/components/Rows';
import { commonText } from '@/i18n/catalogue/common';
import { healthText } from '@/i18n/catalogue/health';
import { importText } from '@/i18n/catalogue/import';
import { todayText } from '@/i18n/catalogue/today';
import { useApp, useAppState } from '../shell/appContext';
import { DeniedCard, PermissionSteps } from '../welcome/DeniedCard';
import { RefreshButton } from './RefreshButton';

function Situation(): ReactElement {
  const { store } = useApp().services.health;
  const status = useAppState((state) => (state.refreshing ? undefined : state.lastRead?.glucose));
  const hasReadings = useAppState((state) => state.storedDates.length > 0);

  if (!status) return <MessageCard title={healthText.reading(store)} />;
  if (status === 'denied') return <DeniedCard />;
  if (status !== 'ok') {
    return (
      <MessageCard icon="warning" {...healthText.problem(status, store)}>
        <RefreshButton label={commonText.retry} />
      </MessageCard>
    );
  }
  if (hasReadings) return <MessageCard icon="sleep" {...todayText.firstNightAhead} />;
  return (
    <>
      <MessageCard icon="glucose" {...todayText.empty}>
        <RefreshButton label={todayText.checkAgain} />
      </MessageCard>
      {store === 'appleHealth' && (
        <Card icon="lock" order={1} {...todayText.hiddenDenial}>
          <PermissionSteps tone="quiet" />
        </Card>
      )}
    </>
  );
}

export function NoNights(): ReactElement {
  const { store } = useApp().services.health;
  const needsHelp = useAppState(
    (state) => state.lastRead !== null && state.storedDates.length === 0,
  );
  const help = (
    <Card icon="health" title={todayText.monitorHelp} order={2}>
      {todayText.monitors(store).map((monitor) => (
        <InfoRow key={monitor.title} {...monitor} />
      ))}
      <Button
        tone="quiet"
        icon="import"
        label={importText.title}
        onPress={() => router.navigate('/import')}
      />
    </Card>
  );
  return needsHelp ? <Columns first={<Situation />} second={help} /> : <Situation />;
}
