import { requireNativeModule, type NativeModule } from 'expo';
import { Platform } from 'react-native';
import type { SettingsSync } from '../settingsSync';

declare class SettingsStore extends NativeModule<{ onChange(): void }> {
  read: SettingsSync['read'];
  write: SettingsSync['write'];
  clear: SettingsSync['clear'];
}

const native = requireNativeModule<SettingsStore>('SettingsStore');

export const platformStore: SettingsSync = {
  kind: Platform.OS === 'ios' ? 'live' : 'backup',
  read: () => native.read(),
  write: (entries) => native.write(entries),
  clear: () => native.clear(),
  onChange(listener) {
    const subscription = native.addListener('onChange', listener);
    return () => subscription.remove();
  },
};
