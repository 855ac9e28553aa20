import type { ReactElement } from 'react';
import { RoundButton } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { SkyContent } from '@/design/components/SkyPage';
import { commonText } from '@/i18n/catalogue/common';
import { healthText } from '@/i18n/catalogue/health';
import { todayText } from '@/i18n/catalogue/today';
import { catchUp } from '@/state/lifecycle';
import { isSettled } from '@/state/refresh';
import { useApp, useAppState } from '../shell/appContext';
import { DeniedCard } from '../welcome/DeniedCard';

/** What stood in the way of the latest read, above the nights that are stored. */
export function ReadNotices(): ReactElement | null {
  const app = useApp();
  const { health } = app.services;
  const glucose = useAppState((state) => state.lastRead?.glucose);
  const sleep = useAppState((state) => state.lastRead?.sleep);
  const refreshing = useAppState((state) => state.refreshing);
  const wantsSleep = useAppState((state) => state.settings.sleepSource === 'health');
  const fromFile = useAppState((state) => state.nights.at(-1)?.trace.origin !== 'health');
  const isBehind = useAppState(({ nights, today }) => (nights.at(-1)?.nightDate ?? '') < today);
  const isUnderWay = useAppState((state) => state.storedDates.at(-1) === state.today);
  if (!glucose || !sleep) return null;

  const retry = (
    <RoundButton
      icon="retry"
      tone="main"
      label={commonText.retry}
      disabled={refreshing}
      onPress={() => catchUp(app)}
    />
  );
  const settings = (
    <RoundButton
      icon="settings"
      tone="main"
      label={commonText.openSettings}
      onPress={() => health.openSettings()}
    />
  );

  let notice: ReactElement | null = null;
  if (glucose === 'denied' && !fromFile) {
    notice = <DeniedCard />;
  } else if (!isSettled(glucose) || (glucose === 'unavailable' && !fromFile)) {
    notice = (
      <Notice text={todayText.showingStored(healthText.problem(glucose, health.store).title)}>
        {retry}
      </Notice>
    );
  } else if (wantsSleep && !isSettled(sleep)) {
    notice = <Notice text={todayText.sleepFailed}>{retry}</Notice>;
  } else if (isBehind && !isUnderWay && !fromFile) {
    notice = <Notice text={todayText.nothingNew(health.store)}>{settings}</Notice>;
  } else if (wantsSleep && sleep === 'denied') {
    notice = <Notice text={todayText.sleepDenied}>{settings}</Notice>;
  }
  return notice && <SkyContent>{notice}</SkyContent>;
}
