import { useSelector } from 'react-redux';

import {
  selectAlertPreferences,
  selectNotifications,
  selectUnreadIds,
} from '../store/inboxSlice.js';

/** The latest notifications, newest first, or null until they are loaded. */
export const useNotifications = () => useSelector(selectNotifications);

export const useUnreadIds = () => useSelector(selectUnreadIds);

/** `{ topics, isEmailEnabled }`. */
export const useAlertPreferences = () => useSelector(selectAlertPreferences);
