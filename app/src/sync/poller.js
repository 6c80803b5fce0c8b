import { isRequestError } from '../services/apiClient.js';
import { selectUnsentCount } from '../store/outboxSelectors.js';
import { entriesStored } from '../store/outboxSlice.js';
import {
  connectionLost,
  connectionRestored,
  profileReceived,
  selectIsActive,
  selectIsOffline,
} from '../store/sessionSlice.js';
import { selectStock } from '../store/stockSlice.js';
import { createFeed, hasChanges, listSentEntries } from './feed.js';
import { createLoop, getRetryDelay } from './scheduling.js';

/**
 * Polls the change feed for an active member and `/me` for anyone else who is signed in. Its
 * requests alone decide whether the app is offline.
 */
export const createPoller = (context) => {
  const { services, store, timing, session, stopSignal, onAction } = context;
  const readPage = createFeed(context);
  let currentPoll = null;
  const syncResolvers = [];
  let failureCount = 0;
  let isCaughtUp = false;
  let isReplaying = false;
  let expectsFullPage = false;

  const isOffline = () => selectIsOffline(store.getState());
  const markOffline = () => session.hasToken() && !isOffline() && store.dispatch(connectionLost());
  const markOnline = () => isOffline() && store.dispatch(connectionRestored());
  const getIdleDelay = (delay) =>
    services.visibility.isVisible() ? delay : timing.hiddenPollInterval;

  const pollProfile = async ({ controller }) => {
    isCaughtUp = false;
    await session.refreshProfile(controller.signal);
    return selectIsActive(store.getState()) ? 0 : getIdleDelay(timing.unheldPollInterval);
  };

  const pollFeed = async ({ wait, isIdle, controller }) => {
    const isLarge = expectsFullPage || selectStock(store.getState()).cursor === null;
    const timeout = isLarge ? timing.fullPageTimeout : timing.pollTimeout;
    isReplaying &&= listSentEntries(store.getState()).length > 0;
    const startTime = performance.now();
    const page = await readPage({ wait, timeout, signal: controller.signal });
    isCaughtUp = !page.more;
    expectsFullPage = page.more;
    if (page.more || session.isProfileStale()) return 0;
    if (isReplaying) return timing.replayPollInterval;
    if (isIdle && wait === 0) return getIdleDelay(timing.unheldPollInterval);
    // A server that is shutting down ends held polls at once, which must not become a busy loop.
    const minInterval = wait > 0 && !hasChanges(page) ? timing.minRetryDelay : 0;
    return getIdleDelay(Math.max(0, minInterval - (performance.now() - startTime)));
  };

  const handleFailure = (error) => {
    if (!isRequestError(error)) throw error;
    if (error.status === 403) session.markProfileStale();
    else markOffline();
    isCaughtUp = false;
    expectsFullPage ||= error.code === 'timeout';
    failureCount += 1;
    if (error.status === 403 && failureCount === 1) return 0;
    return getRetryDelay(
      failureCount,
      timing.minRetryDelay,
      getIdleDelay(timing.maxPollRetryDelay),
    );
  };

  // Stock comes first at launch: the stored profile is refreshed once the feed has caught up.
  const shouldPollProfile = () =>
    !selectIsActive(store.getState()) ||
    (session.isProfileStale() && (isCaughtUp || failureCount > 0));

  const isWaitingForChanges = () =>
    isCaughtUp &&
    !shouldPollProfile() &&
    syncResolvers.length === 0 &&
    services.visibility.isVisible() &&
    listSentEntries(store.getState()).length === 0;

  const runPoll = async (canHold) => {
    const isIdle = isWaitingForChanges();
    const wait = isIdle && canHold ? timing.pollHoldSeconds : 0;
    const slowTimer = setTimeout(markOffline, wait * 1000 + timing.slowResponseDelay);
    const poll = { wait, isIdle, slowTimer, controller: new AbortController() };
    currentPoll = poll;
    try {
      const delay = await (shouldPollProfile() ? pollProfile(poll) : pollFeed(poll));
      failureCount = 0;
      markOnline();
      return { delay, isSettled: isCaughtUp || !selectIsActive(store.getState()) };
    } catch (error) {
      if (poll.controller.signal.aborted) return { delay: 0, isSettled: false };
      return { delay: handleFailure(error), isSettled: true };
    } finally {
      clearTimeout(slowTimer);
      currentPoll = null;
    }
  };

  // A browser opens six connections to a server, so only one of its tabs may hold a poll open.
  const runNextPoll = () =>
    isWaitingForChanges()
      ? services.tabs.tryExclusive('keyrail.heldPoll', runPoll)
      : runPoll(false);

  const wake = createLoop(context, async () => {
    const resolverCount = syncResolvers.length;
    let result = { delay: null, isSettled: true };
    try {
      if (session.hasToken()) result = await runNextPoll();
      return result.delay;
    } finally {
      if (result.isSettled) syncResolvers.splice(0, resolverCount).forEach((resolve) => resolve());
    }
  });

  /** Resolves when a poll that begins after this call has caught up or failed. Never rejects. */
  const syncNow = () =>
    new Promise((resolve) => {
      syncResolvers.push(resolve);
      if (currentPoll?.wait > 0) currentPoll.controller.abort();
      wake();
    });

  /** A request that began before the app was suspended or the network changed may never settle. */
  const handleVisibilityChange = () => {
    if (isOffline()) currentPoll?.controller.abort();
    syncNow();
  };

  /** While a queue is replayed, one poll for each command would compete with it for the signal. */
  const confirmSentEntries = (entries) => {
    if (!entries.some(({ isSent }) => isSent)) return;
    const wasReplaying = isReplaying;
    isReplaying = selectUnsentCount(store.getState()) > 0;
    if (!wasReplaying || !isReplaying || currentPoll?.isIdle) syncNow();
  };

  onAction(profileReceived.match, wake);
  onAction(entriesStored.match, confirmSentEntries);
  stopSignal.addEventListener('abort', () => clearTimeout(currentPoll?.slowTimer));

  return { syncNow, handleVisibilityChange };
};
