import { createSlice } from '@reduxjs/toolkit';

/** The unfinished check-in. `isStored` is false when its last change could not be written. */
export const draftSlice = createSlice({
  name: 'checkInDraft',
  initialState: { draft: null, isStored: true },
  reducers: {
    draftChanged: (state, { payload: draft }) => {
      state.draft = draft;
    },
    draftWriteSettled: (state, { payload: { isStored } }) => {
      state.isStored = isStored;
    },
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectIsDraftStored: (state) => state.isStored,
  },
});

export const { draftChanged, draftWriteSettled } = draftSlice.actions;

export const { selectDraft, selectIsDraftStored } = draftSlice.selectors;
