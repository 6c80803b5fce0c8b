import { useMemo } from 'react';

import { useSyncEngine } from '../context/SyncProvider.js';
import { useAsyncResult } from './useAsyncResult.js';

/**
 * Reads `url` (under /api) whenever it or `params` changes. A null `url` reads nothing.
 * Returns `{ data, latestData, error, isLoading, retry }`.
 */
export const useServerQuery = (url, { params, debounceMs } = {}) => {
  const { request } = useSyncEngine();
  // Compared as text, so that a caller can pass `params` inline.
  const configText = url ? JSON.stringify({ url, params }) : null;
  const load = useMemo(
    () => configText && ((signal) => request({ ...JSON.parse(configText), signal })),
    [request, configText],
  );
  return useAsyncResult(load, debounceMs);
};
