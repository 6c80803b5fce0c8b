import { selectUserId, sessionLocked } from '../store/sessionSlice.js';
import { deleteOrphanedPhotos } from './photoStorage.js';
import { listKeys, removeKeys } from './storageAccess.js';
import { getUnsentPrefix, PROFILE_KEY } from './storageKeys.js';

/** What a user can do with a session. `services.sessionLock` is optional. */
export const createSessionActions = ({ services, store, session, poller }) => {
  const { api, storage, sessionLock } = services;

  const openStoredSession = async () => {
    await session.restoreSession();
    poller.syncNow();
  };

  /** Neither the token nor any stock is read until `sessionLock.authenticate` resolves true. */
  const unlock = async () => {
    store.dispatch(sessionLocked());
    if (await sessionLock.authenticate()) await openStoredSession();
    else session.closeSession({ canUnlock: true });
  };

  const startSession = async () => {
    const isLocked = (await sessionLock?.isEnabled()) && (await storage.getItem(PROFILE_KEY));
    await (isLocked ? unlock() : openStoredSession());
  };

  const requestCode = (email) =>
    api.request({ method: 'post', url: '/auth/request', data: { email } });

  const signInWithToken = async (token) => {
    await session.beginSession(token);
    await session.refreshProfile().finally(() => {
      poller.syncNow();
    });
  };

  const verifyCode = async (email, code) => {
    const data = { email, code };
    const { token } = await api.request({ method: 'post', url: '/auth/verify', data });
    await signInWithToken(token);
  };

  // Sent outside the session, which a held poll's 401 may close before this response arrives.
  const revokeToken = (method, url) => api.request({ method, url, token: session.getToken() });

  /** Works offline too: the token then leaves the device, and expires on the server. */
  const signOut = async () => {
    const revocation = revokeToken('post', '/auth/sign-out');
    await Promise.all([session.endSession(), revocation.catch(() => null)]);
  };

  const signOutEverywhere = async () => {
    await revokeToken('post', '/auth/sign-out-everywhere');
    await session.endSession();
  };

  const deleteAccount = async () => {
    const userId = selectUserId(store.getState());
    await revokeToken('delete', '/me');
    await session.endSession();
    await removeKeys(storage, await listKeys(storage, getUnsentPrefix(userId)));
    await deleteOrphanedPhotos(services, { minAgeMs: 0 });
  };

  return {
    startSession,
    unlock,
    requestCode,
    verifyCode,
    signInWithToken,
    signOut,
    signOutEverywhere,
    deleteAccount,
  };
};
