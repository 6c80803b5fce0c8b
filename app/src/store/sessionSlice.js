import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './actions.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** starting, locked, signedOut, noWorkspace, or the state of the membership. */
    status: 'starting',
    /** The last response of `GET /me`. */
    profile: null,
    hasExpired: false,
    /** True while a token is stored behind a lock that the user did not open. */
    canUnlock: false,
    isOffline: false,
  },
  reducers: {
    sessionLocked: (state) => {
      state.status = 'locked';
    },
    profileReceived: (state, { payload: profile }) => {
      state.status = profile.membership?.state ?? 'noWorkspace';
      state.profile = profile;
      state.hasExpired = false;
      state.canUnlock = false;
    },
    connectionLost: (state) => {
      state.isOffline = true;
    },
    connectionRestored: (state) => {
      state.isOffline = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload }) => ({
      ...state,
      status: 'signedOut',
      ...payload,
    }));
  },
  selectors: {
    selectSession: (state) => state,
    selectProfile: (state) => state.profile,
    selectUserId: (state) => state.profile?.user.id ?? null,
    selectIsActive: (state) => state.status === 'active',
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { sessionLocked, profileReceived, connectionLost, connectionRestored } =
  sessionSlice.actions;

export const { selectSession, selectProfile, selectUserId, selectIsActive, selectIsOffline } =
  sessionSlice.selectors;
