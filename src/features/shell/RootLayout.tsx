import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLook } from '@/design/theme';
import { commonText } from '@/i18n/catalogue/common';
import { followScreen } from '@/state/lifecycle';
import { openApp } from '@/state/loading';
import { useApp, useAppState } from './appContext';
import { RecoveryScreen } from './RecoveryScreen';
import { StorageNotice } from './StorageNotice';
import { SystemLinks } from './SystemLinks';

void preventAutoHideAsync();

const FONTS = { Manrope_400Regular, Manrope_600SemiBold, Manrope_700Bold };

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootLayout(): ReactElement | null {
  const app = useApp();
  const { palette } = useLook();
  const phase = useAppState((state) => state.phase);
  const welcomed = useAppState((state) => state.welcomed);
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const ready = phase !== 'opening' && (fontsLoaded || fontsFailed !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => (ready && welcomed ? followScreen(app) : undefined), [app, ready, welcomed]);

  if (!ready) return null;
  if (phase === 'failed') {
    return <RecoveryScreen message={commonText.storageClosed} retry={() => openApp(app)} />;
  }
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      >
        <Stack.Protected guard={welcomed}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="night/[date]" />
          <Stack.Screen name="import" />
          <Stack.Screen name="data" />
          <Stack.Screen name="(sheets)/hours/[date]" options={SHEET} />
          <Stack.Screen name="(sheets)/journal/[date]" options={SHEET} />
          <Stack.Screen name="(sheets)/coach/[date]" options={SHEET} />
          <Stack.Screen name="(sheets)/tags" options={SHEET} />
        </Stack.Protected>
        <Stack.Protected guard={!welcomed}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Screen name="(sheets)/references" options={SHEET} />
      </Stack>
      <StorageNotice />
      <SystemLinks />
    </GestureHandlerRootView>
  );
}
