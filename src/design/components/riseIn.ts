import type { ComponentProps } from 'react';
import { css, type default as Animated } from 'react-native-reanimated';
import { space } from '../tokens';

const STAGGER_MS = 50;

const KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: space.base }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** Fades in from below. `order` is its turn among things that appear together. */
export function riseIn(order: number): ComponentProps<typeof Animated.View>['style'] {
  return {
    animationName: KEYFRAMES,
    animationDelay: order * STAGGER_MS,
    animationDuration: 280,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  };
}
