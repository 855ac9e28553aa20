import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { SkyContent } from '@/design/components/SkyPage';
import { useLayout } from '@/design/layout';
import { todayText } from '@/i18n/catalogue/today';
import { NightDetails } from '../night/NightDetails';
import { useOpened } from '../shell/useOpened';
import { RefreshButton } from './RefreshButton';
import type { Pager } from './usePager';

const TURN = { type: 'timing', duration: 260 } as const;
/** Of the window: a shorter page would cut off the taller one that slides in beside it. */
const LEAST_HEIGHT_SHARE = 0.75;

export function NightPager({ nights, index, onTurn }: Pager): ReactElement {
  const { screenWidth } = useLayout();
  const window = useWindowDimensions();
  const opened = useOpened();
  const [firstIndex] = useState(index);
  const offset = useSharedValue(-firstIndex * screenWidth);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const height = Math.max(heights[index] ?? window.height, window.height * LEAST_HEIGHT_SHARE);

  // Not `scrollTo`: it ignores the page that a turn is just passing, and the title would then lie.
  useEffect(() => offset.set(withTiming(-index * screenWidth, TURN)), [offset, index, screenWidth]);

  function configureSwipe(pan: CarouselPanGesture): void {
    const lastIndex = nights.length - 1;
    Object.assign(pan.config, { touchAction: 'pan-y' });
    pan.activeOffsetX([-12, 12]).failOffsetY([-16, 16]);
    // The carousel turns only on a flick, and would spring back from a slow drag however long.
    pan.onEnd(({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) <= screenWidth / 2) return;
      const to = clamp(Math.round(-offset.get() / screenWidth), 0, lastIndex);
      offset.set(
        withTiming(-to * screenWidth, TURN, (ended) => {
          if (ended) scheduleOnRN(onTurn, to);
        }),
      );
    });
  }

  return (
    <Carousel
      // Dates, which a refresh leaves alone: new data would stop a turn halfway.
      data={nights.map((night) => night.nightDate)}
      loop={false}
      defaultIndex={firstIndex}
      scrollOffsetValue={offset}
      animation={TURN}
      style={{ width: screenWidth, height }}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onTurn}
      renderItem={({ index: at }) => (
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights((known) => ({ ...known, [at]: layout.height }))
          }
        >
          {(opened || at === index) && (
            <SkyContent>
              <NightDetails night={nights[at]} />
              <RefreshButton tone="quiet" label={todayText.checkAgain} />
            </SkyContent>
          )}
        </View>
      )}
    />
  );
}
