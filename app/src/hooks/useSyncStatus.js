import { useSelector } from 'react-redux';

import { useSyncEngine } from '../context/SyncProvider.js';
import { selectProblemCount, selectUnsentCount } from '../store/outboxSelectors.js';
import { selectIsOffline } from '../store/sessionSlice.js';

/** True while the server is slow or unreachable. */
export const useIsOffline = () => useSelector(selectIsOffline);

export const useUnsentCount = () => useSelector(selectUnsentCount);

/** The number of unsent changes under "Needs attention". */
export const useProblemCount = () => useSelector(selectProblemCount);

/** Returns `syncNow()`, which resolves when a fresh poll has finished or failed. */
export const useSyncNow = () => useSyncEngine().syncNow;
