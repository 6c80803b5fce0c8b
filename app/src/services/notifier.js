import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  // Android shows no banner for a silent notification.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android neither asks for permission nor shows a banner until a channel exists. */
const ensureChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Arrivals, tasks and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const getPermissionStatus = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

export const notifier = {
  /** Resolves with granted, undetermined, denied or (in a browser) unsupported. */
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  requestPermission: async () => {
    await ensureChannel();
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  showBanner: async ({ title, body, target }) => {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: target.id,
      content: { title, body, data: target },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  /** Calls `listener(target)` for each tap, and for an earlier one that nothing has handled. */
  onBannerTap: (listener) => {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    };
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) handleResponse(pendingResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissBanners: () => Notifications.dismissAllNotificationsAsync(),
};
