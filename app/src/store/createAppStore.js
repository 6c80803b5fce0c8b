import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { sessionEnded } from './actions.js';
import { detailsSlice } from './detailsSlice.js';
import { deviceSlice } from './deviceSlice.js';
import { draftSlice } from './draftSlice.js';
import { inboxSlice } from './inboxSlice.js';
import { outboxSlice } from './outboxSlice.js';
import { sessionSlice } from './sessionSlice.js';
import { stockSlice } from './stockSlice.js';

const combinedReducer = combineSlices(
  sessionSlice,
  stockSlice,
  detailsSlice,
  outboxSlice,
  draftSlice,
  inboxSlice,
  deviceSlice,
);

export const createAppStore = () =>
  configureStore({
    reducer: (state, action) =>
      combinedReducer(sessionEnded.match(action) ? undefined : state, action),
    // Both development checks visit every vehicle on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(
        createListenerMiddleware().middleware,
      ),
  });
