import { createAction } from '@reduxjs/toolkit';

// Actions that more than one slice handles.

/** Resets the whole store. The payload is the next session state, such as `{ hasExpired }`. */
export const sessionEnded = createAction('session/ended');

/** The member is no longer active, so no stock may remain on the device. */
export const stockCleared = createAction('stock/cleared');

export const cacheLoaded = createAction('stock/cacheLoaded');

/** `{ page, confirmedEntries }`: a page of the feed, and the sent outbox entries that it covers. */
export const pageReceived = createAction('stock/pageReceived');
