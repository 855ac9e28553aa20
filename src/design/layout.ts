import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './tokens';

const TABLET_WIDTH = 700;
const WIDEST_CONTENT = 1080;
const ROOMY_COLUMN = 320;

/** Widths follow from the window, so that a chart draws at once and waits for no measuring. */
export interface Layout {
  isTablet: boolean;
  /** A tablet held upright: a chart that matters most can run across both columns. */
  isTall: boolean;
  /** The window, less its safe area. */
  screenWidth: number;
  contentWidth: number;
  /** The room inside a card that fills one column. */
  cardInnerWidth: number;
  /** A column has room for two cards side by side, at the user's text size. */
  isRoomy: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const screenWidth = width - 2 * Math.max(left, right);
  const isTablet = screenWidth >= TABLET_WIDTH;
  const margin = isTablet ? space.wide : space.base;
  const contentWidth = Math.min(WIDEST_CONTENT, screenWidth - 2 * margin);
  const columnWidth = isTablet ? (contentWidth - space.base) / 2 : contentWidth;
  return {
    isTablet,
    isTall: isTablet && height > width,
    screenWidth,
    contentWidth,
    cardInnerWidth: columnWidth - 2 * space.base,
    isRoomy: columnWidth / fontScale >= ROOMY_COLUMN,
    fontScale,
  };
}

export const flow = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tight },
  /** Two ends of a line, which drop onto two lines when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.tight,
    rowGap: space.hair,
  },
  close: { gap: space.hair },
  stack: { gap: space.tight },
  sections: { gap: space.base },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
