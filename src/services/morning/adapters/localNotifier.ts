import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { isNightDate } from '@/core/calendar/dates';
import { morningText } from '@/i18n/catalogue/morning';
import type { Notifier } from '../notifier';

const CHANNEL = 'morning';

// With the app open the night is already on screen, so it goes quietly to the list.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL, {
    name: morningText.channel,
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
  });
}

export const localNotifier: Notifier = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    await openChannel();
    await requestPermissionsAsync({ ios: { allowAlert: true } });
  },

  async show({ nightDate, title, body }) {
    await openChannel();
    await scheduleNotificationAsync({
      identifier: nightDate,
      content: { title, body, data: { nightDate } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  dismissAll: dismissAllNotificationsAsync,

  onOpen(listener) {
    const follow = (response: NotificationResponse | null): void => {
      const date = response?.notification.request.content.data?.nightDate;
      if (typeof date !== 'string' || !isNightDate(date)) return;
      clearLastNotificationResponse();
      listener(date);
    };
    follow(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
