import { showBanners } from './banners.js';
import { readNewNotifications } from './feedGateway.js';

/**
 * Defines what a closed app does when the system wakes it. An entry point calls this at module
 * scope. The task has only the feed token, so it needs no biometric prompt.
 */
export const defineBackgroundAlerts = (services) => {
  const { api, storage, backgroundFeed } = services;

  backgroundFeed.defineTask(async (token) => {
    const request = (config) => api.request({ ...config, token });
    try {
      await readNewNotifications({ storage, request }, (unread) => showBanners(services, unread));
    } catch (error) {
      // The session was ended from another device, or the member was suspended.
      if (error.status !== 401 && error.status !== 403) throw error;
      await services.clearAlerts();
    }
  });
};
