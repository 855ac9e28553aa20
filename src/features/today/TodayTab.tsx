import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { NightDate } from '@/core/calendar/dates';
import { SkyContent, SkyPage } from '@/design/components/SkyPage';
import { TitleBar } from '@/design/components/TitleBar';
import { useLayout } from '@/design/layout';
import { useLook } from '@/design/theme';
import { commonText } from '@/i18n/catalogue/common';
import { catchUp } from '@/state/lifecycle';
import { useDawnHaptic } from '../night/useDawnHaptic';
import { useApp, useAppState } from '../shell/appContext';
import { ReferencesButton } from '../shell/HeaderButtons';
import { SkyStatusBar } from '../shell/SkyStatusBar';
import { NightPager } from './NightPager';
import { NoNights } from './NoNights';
import { PagerHeader } from './PagerHeader';
import { ReadNotices } from './ReadNotices';

const PAGES = 5;

export function TodayTab(): ReactElement {
  const app = useApp();
  const { palette } = useLook();
  const { screenWidth } = useLayout();
  const dateLine = useAppState(({ format, today }) => format.date(today, 'long'));
  const nights = useAppState(useShallow((state) => state.nights.slice(-PAGES)));
  const dates = nights.map((night) => night.nightDate);
  const [pulled, setPulled] = useState(false);

  // A new night brings the pager back to the front.
  const newest = dates.at(-1);
  const [turned, setTurned] = useState<{ to: NightDate; newest?: NightDate }>();
  const turnedTo = turned && turned.newest === newest ? dates.indexOf(turned.to) : -1;
  const index = turnedTo < 0 ? dates.length - 1 : turnedTo;
  useDawnHaptic(nights[index] ?? null);

  function turn(to: number): void {
    if (to === index) return;
    app.services.haptics.play('pageTurn');
    setTurned({ to: dates[to], newest });
  }

  async function pull(): Promise<void> {
    setPulled(true);
    await catchUp(app);
    setPulled(false);
  }

  const header = newest ? (
    <PagerHeader dates={dates} index={index} onTurn={turn} />
  ) : (
    <TitleBar
      ink="onSky"
      title={commonText.tabs.index}
      caption={dateLine}
      trailing={<ReferencesButton tone="sky" />}
    />
  );
  return (
    <SkyPage
      header={header}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={palette.onSky} />
      }
    >
      <SkyStatusBar />
      {newest ? (
        <>
          <ReadNotices />
          <NightPager
            key={`${dates.join()} ${screenWidth}`}
            nights={nights}
            index={index}
            onTurn={turn}
          />
        </>
      ) : (
        <SkyContent>
          <NoNights />
        </SkyContent>
      )}
    </SkyPage>
  );
}
