import { showToast } from '../utils/toast.js';

const PERMISSION_STATUSES = { granted: 'granted', default: 'undetermined', denied: 'denied' };

const openBanners = new Set();
const tapListeners = new Set();

const isSupported = () => window.isSecureContext && 'Notification' in window;

const emitTap = (target) => tapListeners.forEach((listener) => listener(target));

const openBanner = ({ title, body, target }) => {
  // Banners with one tag replace each other, should two tabs show the same one.
  const banner = new Notification(title, { body, tag: target.id, icon: '/icon-192.png' });
  openBanners.add(banner);
  banner.onclose = () => openBanners.delete(banner);
  banner.onclick = () => {
    window.focus();
    emitTap(target);
    banner.close();
  };
};

export const notifier = {
  getPermission: async () =>
    isSupported() ? PERMISSION_STATUSES[Notification.permission] : 'unsupported',

  requestPermission: async () => PERMISSION_STATUSES[await Notification.requestPermission()],

  showBanner: async (banner) => {
    try {
      openBanner(banner);
    } catch {
      // Browsers on phones grant the permission, but do not let a page construct a notification.
      const action = { label: 'Open', onPress: () => emitTap(banner.target) };
      showToast(banner.title, { type: 'info', action });
    }
  },

  onBannerTap: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  dismissBanners: async () => openBanners.forEach((banner) => banner.close()),
};
