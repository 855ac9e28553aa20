import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { SkyContent } from '@/design/components/SkyPage';
import { useLayout } from '@/design/layout';
import { NightDetails } from '../night/NightDetails';
import { useOpened } from '../shell/useOpened';
import type { Pager } from './usePager';

const TURN = { type: 'timing', duration: 260 } as const;
/** Of the window: a shorter page would cut off the taller one that slides in beside it. */
const LEAST_HEIGHT_SHARE = 0.75;

function leaveScrollingAlone(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-12, 12]).failOffsetY([-16, 16]);
  pan.config.touchAction = 'pan-y';
}

export function NightPager({ nights, index, onTurn }: Pager): ReactElement {
  const { screenWidth } = useLayout();
  const window = useWindowDimensions();
  const opened = useOpened();
  const still = useReducedMotion();
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const height = Math.max(heights[index] ?? window.height, window.height * LEAST_HEIGHT_SHARE);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) {
      carousel.current?.scrollTo({ index, animated: !still });
    }
  }, [index, still]);

  return (
    <Carousel
      ref={carousel}
      data={nights}
      loop={false}
      defaultIndex={firstIndex}
      animation={TURN}
      style={{ width: screenWidth, height }}
      onConfigurePanGesture={leaveScrollingAlone}
      onSnapToItem={onTurn}
      renderItem={({ item, index: at }) => (
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights((known) => ({ ...known, [at]: layout.height }))
          }
        >
          <SkyContent>{(opened || at === index) && <NightDetails night={item} />}</SkyContent>
        </View>
      )}
    />
  );
}
