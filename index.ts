import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { onDeviceModel } from '@/services/coach/adapters/onDeviceModel';
import { phoneDevice } from '@/services/device/adapters/phoneDevice';
import { phoneDocuments } from '@/services/documents/adapters/phoneDocuments';
import { everythingFree } from '@/services/entitlements/adapters/everythingFree';
import { phoneHaptics } from '@/services/haptics/adapters/phoneHaptics';
import { localNotifier } from '@/services/morning/adapters/localNotifier';
import type { PlatformServices } from '@/services/services';
import { platformStore } from '@/services/sync/adapters/platformStore';
import { PhoneTimePicker } from '@/services/timePicker/adapters/PhoneTimePicker';
import { startDawnline } from '@/start';

/* eslint-disable @typescript-eslint/no-require-imports -- each platform loads only its own libraries */
const { platformServices }: { platformServices: PlatformServices } =
  Platform.OS === 'ios'
    ? require('@/services/platform/adapters/apple')
    : require('@/services/platform/adapters/android');

startDawnline(
  {
    ...platformServices(AsyncStorage),
    coachModel: onDeviceModel,
    device: phoneDevice,
    documents: phoneDocuments,
    entitlements: everythingFree,
    haptics: phoneHaptics,
    notifier: localNotifier,
    settingsSync: platformStore,
    storage: AsyncStorage,
  },
  PhoneTimePicker,
);
