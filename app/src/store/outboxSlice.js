import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { pageReceived } from './actions.js';

/** After this many failures while the server is reachable, an entry stops holding up others. */
const STALLED_FAILURE_COUNT = 4;

const adapter = createEntityAdapter({
  selectId: (entry) => entry.command.id,
  sortComparer: (first, second) => first.position - second.position,
});

const removeEntries = (state, commandIds) => {
  if (commandIds.length > 0) adapter.removeMany(state, commandIds);
  for (const commandId of commandIds) delete state.failureCounts[commandId];
};

export const outboxSlice = createSlice({
  name: 'outbox',
  /** `failureCounts` and `uploadProgress` (0 to 1) are keyed by command id, and are not stored. */
  initialState: adapter.getInitialState({ failureCounts: {}, uploadProgress: {} }),
  reducers: {
    entriesStored: (state, { payload: entries }) => {
      adapter.setMany(state, entries);
      for (const { command } of entries) delete state.failureCounts[command.id];
    },
    entriesRemoved: (state, { payload: commandIds }) => removeEntries(state, commandIds),
    attemptFailed: (state, { payload: commandId }) => {
      state.failureCounts[commandId] = (state.failureCounts[commandId] ?? 0) + 1;
    },
    uploadProgressed: (state, { payload: { commandId, progress } }) => {
      state.uploadProgress[commandId] = progress;
    },
    uploadEnded: (state, { payload: commandId }) => {
      delete state.uploadProgress[commandId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pageReceived, (state, { payload: { confirmedEntries } }) =>
      removeEntries(state, confirmedEntries.map(adapter.selectId)),
    );
  },
  selectors: {
    selectFailureCounts: (state) => state.failureCounts,
    selectUploadProgress: (state) => state.uploadProgress,
  },
});

export const { entriesStored, entriesRemoved, attemptFailed, uploadProgressed, uploadEnded } =
  outboxSlice.actions;

export const { selectFailureCounts, selectUploadProgress } = outboxSlice.selectors;

export const { selectAll: selectEntries, selectById: selectEntry } = adapter.getSelectors(
  outboxSlice.selectSlice,
);

export const isStalled = (entry, failureCounts) =>
  failureCounts[entry.command.id] >= STALLED_FAILURE_COUNT;
