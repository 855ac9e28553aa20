import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { SkyContent, SkyPage } from '@/design/components/SkyPage';
import { TitleBar } from '@/design/components/TitleBar';
import { useLayout } from '@/design/layout';
import { useLook } from '@/design/theme';
import { commonText } from '@/i18n/catalogue/common';
import { catchUp } from '@/state/lifecycle';
import { DawnHaptic } from '../night/DawnHaptic';
import { useApp, useAppState, useUnhurried } from '../shell/appContext';
import { ReferencesButton } from '../shell/HeaderButtons';
import { SkyStatusBar } from '../shell/SkyStatusBar';
import { NightPager } from './NightPager';
import { NoNights } from './NoNights';
import { PagerHeader } from './PagerHeader';
import { ReadNotices } from './ReadNotices';
import { usePager } from './usePager';

const PAGES = 5;

function PlainHeader(): ReactElement {
  const caption = useAppState(({ format, today }) => format.date(today, 'long'));
  return (
    <TitleBar
      ink="onSky"
      title={commonText.tabs.index}
      caption={caption}
      trailing={<ReferencesButton tone="sky" />}
    />
  );
}

export function TodayTab(): ReactElement {
  const app = useApp();
  const { palette } = useLook();
  const { screenWidth } = useLayout();
  const [pulled, setPulled] = useState(false);
  const nights = useUnhurried((state) => state.nights.slice(-PAGES));
  const pager = usePager(nights);

  async function pull(): Promise<void> {
    setPulled(true);
    await catchUp(app);
    setPulled(false);
  }

  return (
    <SkyPage
      header={nights.length > 0 ? <PagerHeader {...pager} /> : <PlainHeader />}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={palette.onSky} />
      }
    >
      <SkyStatusBar />
      {nights.length > 0 ? (
        <>
          <ReadNotices />
          <NightPager
            key={[screenWidth, ...nights.map((night) => night.nightDate)].join()}
            {...pager}
          />
          <DawnHaptic night={nights[pager.index]} />
        </>
      ) : (
        <SkyContent>
          <NoNights />
        </SkyContent>
      )}
    </SkyPage>
  );
}
