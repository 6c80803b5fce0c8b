import {
  inboxRestored,
  notificationsRead,
  notificationsReceived,
  preferencesChanged,
  selectAlertPreferences,
  selectInbox,
  selectNotifications,
} from '../store/inboxSlice.js';
import { selectIsActive } from '../store/sessionSlice.js';
import { createSerialQueue } from '../sync/scheduling.js';
import { readValue } from '../sync/storageAccess.js';
import { INBOX_KEY } from '../sync/storageKeys.js';
import { showBanners } from './banners.js';
import { watchNotifications } from './watchNotifications.js';

const PREFERENCES_URL = '/notifications/preferences';

/** The ids that are read in `stored` and unread in `fetched`. */
const listUnsentReadIds = (stored, fetched) => {
  const readIds = (stored ?? []).filter(({ isRead }) => isRead).map(({ id }) => id);
  return fetched.filter(({ id, isRead }) => !isRead && readIds.includes(id)).map(({ id }) => id);
};

/** The inbox, the alert preferences and the banners of the member who is signed in to `engine`. */
export const createAlerts = (engine) => {
  const { services, store, request } = engine;
  const { storage, reportError } = services;
  const gateway = services.createPushGateway(engine);
  // Requests run in order, so that an older response never replaces a newer one.
  const enqueue = createSerialQueue();

  const updateInbox = (action) => {
    if (!selectIsActive(store.getState())) return;
    store.dispatch(action);
    storage.setItem(INBOX_KEY, JSON.stringify(selectInbox(store.getState()))).catch(reportError);
  };

  const restoreInbox = async () => {
    const inbox = await readValue(storage, INBOX_KEY);
    if (inbox) updateInbox(inboxRestored(inbox));
  };

  /** Works offline: the next refresh sends the marks that did not reach the server. */
  const markRead = (ids) => {
    if (ids.length === 0) return;
    updateInbox(notificationsRead(ids));
    request({ method: 'post', url: '/notifications/read', data: { ids } }).catch(() => null);
  };

  const refreshInbox = () =>
    enqueue(async () => {
      const { notifications } = await request({ url: '/notifications' });
      const unsentIds = listUnsentReadIds(selectNotifications(store.getState()), notifications);
      updateInbox(notificationsReceived(notifications));
      markRead(unsentIds);
    });

  /** Marks an opened banner read, with every other notification about its vehicle. */
  const markBannerRead = async (target) => {
    await refreshInbox().catch(() => null);
    const isOpened = ({ id, vehicleId }) =>
      vehicleId ? vehicleId === target.vehicleId : id === target.id;
    const notifications = selectNotifications(store.getState()) ?? [];
    markRead(notifications.filter(isOpened).map(({ id }) => id));
  };

  const refreshPreferences = () =>
    enqueue(async () => updateInbox(preferencesChanged(await request({ url: PREFERENCES_URL }))));

  const setTopicEnabled = (topic, isEnabled) =>
    enqueue(async () => {
      const currentTopics = selectAlertPreferences(store.getState()).topics;
      const otherTopics = currentTopics.filter((other) => other !== topic);
      const topics = isEnabled ? [...otherTopics, topic] : otherTopics;
      await gateway.setTopics(topics);
      updateInbox(preferencesChanged({ topics }));
    });

  const setEmailEnabled = (isEmailEnabled) =>
    enqueue(async () => {
      await request({ method: 'patch', url: PREFERENCES_URL, data: { isEmailEnabled } });
      updateInbox(preferencesChanged({ isEmailEnabled }));
    });

  /** For an active member. Returns a function that stops delivery. */
  const start = () => {
    enqueue(restoreInbox).catch(reportError);
    gateway.onReceive((notifications) => showBanners(services, notifications));
    const stopFunctions = [gateway.register(), watchNotifications(engine, refreshInbox)];
    return () => stopFunctions.forEach((stop) => stop());
  };

  return {
    start,
    refreshInbox,
    markRead,
    markBannerRead,
    refreshPreferences,
    setTopicEnabled,
    setEmailEnabled,
  };
};
