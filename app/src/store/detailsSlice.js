import { createSlice } from '@reduxjs/toolkit';

import { cacheLoaded, pageReceived, stockCleared } from './actions.js';
import { mergeEntryEvents, mergeEntryPhotos } from './outboxEntry.js';

/** `fetchedAt` is null while the details hold only what this device has added. */
const EMPTY_DETAILS = { photos: [], events: [], nextCursor: null, fetchedAt: null };

/** Keeps an entry's photo and events visible from leaving the outbox until the next fetch. */
const storeConfirmedEntry = (state, entry) => {
  const details = state[entry.command.vehicleId] ?? EMPTY_DETAILS;
  state[entry.command.vehicleId] = {
    ...details,
    photos: mergeEntryPhotos(details.photos, [entry]),
    events: mergeEntryEvents(details.events, [entry]),
  };
};

/** The photos and history of opened vehicles, by vehicle id. */
export const detailsSlice = createSlice({
  name: 'details',
  initialState: {},
  reducers: {
    detailsReceived: (state, { payload: { vehicleId, details } }) => {
      state[vehicleId] = details;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(pageReceived, (state, { payload: { confirmedEntries } }) => {
        for (const entry of confirmedEntries) storeConfirmedEntry(state, entry);
      })
      .addCase(cacheLoaded, (_state, { payload }) => payload.details)
      .addCase(stockCleared, () => ({}));
  },
  selectors: {
    selectDetailsById: (state) => state,
    selectDetails: (state, vehicleId) => state[vehicleId] ?? EMPTY_DETAILS,
  },
});

export const { detailsReceived } = detailsSlice.actions;

export const { selectDetailsById, selectDetails } = detailsSlice.selectors;
