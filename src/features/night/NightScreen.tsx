import type { ReactElement } from 'react';
import { nightHeading } from '@/i18n/catalogue/nightStory';
import { useAppState, useFormat } from '../shell/appContext';
import { useRouteDate } from '../shell/navigation';
import { SubPage } from '../shell/SubPage';
import { useNight } from '../shell/useLoaded';
import { AbsentNight } from './AbsentNight';
import { DawnHaptic } from './DawnHaptic';
import { NightDetails } from './NightDetails';

export function NightScreen(): ReactElement {
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const date = useRouteDate();
  const night = useNight(date);
  return (
    <SubPage {...nightHeading(date, today, format)}>
      {typeof night === 'string' ? <AbsentNight why={night} /> : <NightDetails night={night} />}
      {typeof night !== 'string' && <DawnHaptic night={night} />}
    </SubPage>
  );
}
