import { useColorScheme, type ViewStyle } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './tokens';

export interface Look {
  dark: boolean;
  palette: Palette;
  /** What lifts a card off the page. */
  lift: ViewStyle;
}

const LIGHT: Look = {
  dark: false,
  palette: lightPalette,
  lift: { boxShadow: '0 6px 16px rgba(55, 48, 163, 0.08)' },
};

const DARK: Look = {
  dark: true,
  palette: darkPalette,
  lift: {
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: darkPalette.line,
  },
};

export function useLook(): Look {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
