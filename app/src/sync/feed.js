import { pageReceived } from '../store/actions.js';
import { selectEntries } from '../store/outboxSlice.js';
import { selectIsActive } from '../store/sessionSlice.js';
import { selectStock } from '../store/stockSlice.js';

export const listSentEntries = (state) => selectEntries(state).filter(({ isSent }) => isSent);

export const hasChanges = ({ reset, vehicles, members, approvals, workspace }) =>
  reset || Boolean(workspace) || vehicles.length + members.length + approvals.length > 0;

/** Returns `readPage`, which fetches the next page of the change feed and stores it. */
export const createFeed = ({ services, store, session, cache, clock, outbox }) => {
  let isCacheOutdated = false;
  let wasReset = false;

  const updateCache = async (confirmedEntries) => {
    if (wasReset) await cache.replaceStock();
    else if (isCacheOutdated) await cache.saveStock();
    if (wasReset || confirmedEntries.length > 0) await cache.saveDetails();
    isCacheOutdated = false;
    wasReset = false;
  };

  return async ({ wait, ...requestConfig }) => {
    const state = store.getState();
    // The server committed these before this request began, so its last page includes them.
    const sentEntries = listSentEntries(state);
    const params = { cursor: selectStock(state).cursor, wait };
    const requestTime = services.getDeviceTime();
    const page = await session.request({ url: '/sync', params, ...requestConfig });
    if (!selectIsActive(store.getState())) return page;

    const confirmedEntries = page.more ? [] : sentEntries;
    clock.observeServerTime(page.serverTime, requestTime);
    store.dispatch(pageReceived({ page, confirmedEntries }));
    isCacheOutdated ||= hasChanges(page);
    wasReset ||= page.reset;
    if (page.more) return page;

    // In this order, a relaunch finds each change in the cache, the outbox or both.
    await updateCache(confirmedEntries);
    await outbox.deleteStoredEntries(confirmedEntries);
    return page;
  };
};
