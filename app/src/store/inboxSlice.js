import { DEFAULT_ALERT_PREFERENCES } from '@keyrail/domain/alerts/topics';
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { stockCleared } from './actions.js';

const initialState = {
  /** The latest notifications, newest first. Null until read from the cache or the server. */
  notifications: null,
  preferences: DEFAULT_ALERT_PREFERENCES,
};

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    inboxRestored: (_state, { payload }) => payload,
    notificationsReceived: (state, { payload: notifications }) => {
      state.notifications = notifications;
    },
    notificationsRead: (state, { payload: ids }) => {
      for (const notification of state.notifications ?? []) {
        if (ids.includes(notification.id)) notification.isRead = true;
      }
    },
    preferencesChanged: (state, { payload: changes }) => {
      Object.assign(state.preferences, changes);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(stockCleared, () => initialState);
  },
  selectors: {
    selectInbox: (state) => state,
    selectNotifications: (state) => state.notifications,
    selectAlertPreferences: (state) => state.preferences,
  },
});

export const { inboxRestored, notificationsReceived, notificationsRead, preferencesChanged } =
  inboxSlice.actions;

export const { selectInbox, selectNotifications, selectAlertPreferences } = inboxSlice.selectors;

export const selectUnreadIds = createSelector([selectNotifications], (notifications) =>
  (notifications ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id),
);
