import { KeyrailError } from '@keyrail/domain/errors';

import { cacheLoaded, sessionEnded, stockCleared } from '../store/actions.js';
import { draftChanged } from '../store/draftSlice.js';
import { entriesStored } from '../store/outboxSlice.js';
import { profileReceived, selectProfile, selectUserId } from '../store/sessionSlice.js';
import { createRequester } from './requester.js';
import { createSerialQueue } from './scheduling.js';
import { readValue } from './storageAccess.js';
import { PROFILE_KEY } from './storageKeys.js';

const rejectAsSignedOut = async () => {
  throw new KeyrailError(401, 'signed_out', 'Sign in to carry on.');
};

/** The token in use, the profile that belongs to it, and that user's stored data. */
export const createSession = ({ services, store, cache, outbox, drafts, stopSignal }) => {
  const { api, storage, tokenStore } = services;
  const enqueue = createSerialQueue();
  let requester = null;
  let isProfileStale = true;

  const clearStockCopies = () =>
    Promise.all([cache.clearCache(), services.clearImageCache(), services.clearAlerts()]);

  /** Ends the session in this tab only. */
  const closeSession = (nextState) => {
    requester?.close();
    requester = null;
    store.dispatch(sessionEnded(nextState));
  };

  /** Removes the session and the cached stock from the device. Unsent work stays. */
  const endSession = async (nextState) => {
    closeSession(nextState);
    await tokenStore.deleteToken();
    await storage.removeItem(PROFILE_KEY);
    await clearStockCopies();
  };

  const openRequester = (token) => {
    requester?.close();
    const onUnauthorized = () => endSession({ hasExpired: true });
    requester = createRequester({ api, token, onUnauthorized });
    isProfileStale = true;
    if (stopSignal.aborted) requester.close();
    return requester;
  };

  const showProfile = async (profile, { assertOpen }) => {
    const userId = profile.user.id;
    if (userId !== selectUserId(store.getState())) {
      const [cached, draft] = await Promise.all([
        cache.readCache(userId),
        drafts.readDraft(userId),
      ]);
      const entries = await outbox.readEntries(userId);
      assertOpen();
      if (selectUserId(store.getState()) !== null) store.dispatch(sessionEnded());
      store.dispatch(cacheLoaded(cached));
      store.dispatch(draftChanged(draft));
      store.dispatch(entriesStored(entries));
    }
    assertOpen();
    store.dispatch(profileReceived(profile));
    if (profile.membership?.state === 'active') return;
    store.dispatch(stockCleared());
    await clearStockCopies();
  };

  const storeProfile = async (profile, owner) => {
    const text = JSON.stringify(profile);
    if (text === JSON.stringify(selectProfile(store.getState()))) return;
    await showProfile(profile, owner);
    owner.assertOpen();
    await cache
      .writeWithEviction(() => storage.setItem(PROFILE_KEY, text))
      .catch(services.reportError);
  };

  const getCurrentRequester = () => requester?.request ?? rejectAsSignedOut;

  const refreshProfile = async (signal) => {
    const owner = requester;
    const profile = await getCurrentRequester()({ url: '/me', signal });
    await enqueue(() => storeProfile(profile, owner));
    isProfileStale = false;
  };

  /** Opens the stored session without the network. A token with no profile waits for `/me`. */
  const restoreSession = async () => {
    const token = await tokenStore.readToken();
    const profile = token && (await readValue(storage, PROFILE_KEY));
    if (!profile) closeSession();
    if (!token) return;
    const owner = openRequester(token);
    if (profile) await enqueue(() => showProfile(profile, owner));
  };

  /** The old profile goes first, so that no launch can pair it with another user's token. */
  const beginSession = async (token) => {
    await storage.removeItem(PROFILE_KEY);
    await clearStockCopies();
    await tokenStore.writeToken(token);
    openRequester(token);
  };

  /** Follows a sign-in or sign-out in another tab. */
  const handleStorageChange = (key, text) => {
    if (key !== PROFILE_KEY) return;
    if (text === null) closeSession();
    else if (!selectProfile(store.getState())) restoreSession().catch(services.reportError);
  };

  stopSignal.addEventListener('abort', () => requester?.close());

  return {
    getCurrentRequester,
    request: (config) => getCurrentRequester()(config),
    getImageSource: (path) => requester?.getImageSource(path) ?? null,
    getToken: () => requester?.token ?? null,
    hasToken: () => requester !== null,
    isProfileStale: () => isProfileStale,
    markProfileStale: () => {
      isProfileStale = true;
    },
    refreshProfile,
    restoreSession,
    beginSession,
    closeSession,
    endSession,
    handleStorageChange,
  };
};
