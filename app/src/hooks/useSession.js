import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useSyncEngine } from '../context/SyncProvider.js';
import { selectProfile, selectSession } from '../store/sessionSlice.js';

/** starting, locked, signedOut, noWorkspace, pending, rejected, suspended or active. */
export const useSessionStatus = () => useSelector((state) => selectSession(state).status);

/** The status, with the fields of `GET /me` when someone is signed in. */
export const useSession = () => {
  const status = useSessionStatus();
  const profile = useSelector(selectProfile);
  const hasExpired = useSelector((state) => selectSession(state).hasExpired);
  const canUnlock = useSelector((state) => selectSession(state).canUnlock);
  return useMemo(
    () => ({ ...profile, status, hasExpired, canUnlock }),
    [profile, status, hasExpired, canUnlock],
  );
};

export const useSessionActions = () => useSyncEngine().sessionActions;
