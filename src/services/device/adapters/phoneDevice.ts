import { requireOptionalNativeModule, type NativeModule } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';
import type { Device } from '../device';
import { phoneLocale } from './phoneLocale';

declare class PolicyLink extends NativeModule<{ onRequest(): void }> {
  /** True once for each time that Health Connect has opened the app for its policy. */
  takeRequest(): boolean;
}

/** Android only. */
const policyLink = requireOptionalNativeModule<PolicyLink>('PolicyLink');

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  now: Date.now,
  locale: phoneLocale,
  newId: randomUUID,
  openUrl: async (url) => void (await openURL(url)),
  openAppSettings: openSettings,

  onForeground(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => subscription.remove();
  },

  onPolicyRequest(listener) {
    const check = (): unknown => policyLink?.takeRequest() && listener();
    const subscription = policyLink?.addListener('onRequest', check);
    check();
    return () => subscription?.remove();
  },
};
