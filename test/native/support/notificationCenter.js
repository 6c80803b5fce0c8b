const PERMISSIONS = {
  granted: { granted: true, canAskAgain: true },
  undetermined: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

const responseListeners = new Set();
let lastResponse = null;

/** The phone's side of expo-notifications: its `permission`, and the `banners` on display. */
export const notificationCenter = {
  permission: 'granted',
  banners: [],

  tapBanner: (banner) => {
    const response = { notification: { request: { content: banner } } };
    lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },

  reset: () => {
    Object.assign(notificationCenter, { permission: 'granted', banners: [] });
    lastResponse = null;
  },
};

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => PERMISSIONS[notificationCenter.permission],
  requestPermissionsAsync: async () => {
    notificationCenter.permission = 'granted';
    return PERMISSIONS.granted;
  },
  scheduleNotificationAsync: async ({ content }) => notificationCenter.banners.push(content),
  dismissAllNotificationsAsync: async () => notificationCenter.banners.splice(0),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => {
    lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
