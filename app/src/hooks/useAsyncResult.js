import { useEffect, useMemo, useReducer, useState } from 'react';

import { useIsOffline } from './useSyncStatus.js';

/**
 * Runs `load(signal)` whenever its identity changes, and cancels the previous run. A null `load`
 * runs nothing. A run that failed while offline is repeated when the connection returns.
 */
export const useAsyncResult = (load, debounceMs = 0) => {
  const isOffline = useIsOffline();
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  const run = useMemo(() => load && { load, retryCount }, [load, retryCount]);
  const [result, setResult] = useState({ run: null, data: null, error: null });

  useEffect(() => {
    if (!run) return undefined;
    const controller = new AbortController();
    const settleRun = (data, error) => controller.signal.aborted || setResult({ run, data, error });
    const startRun = () =>
      run.load(controller.signal).then(
        (data) => settleRun(data, null),
        (error) => settleRun(null, error),
      );
    const timer = setTimeout(startRun, debounceMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [run, debounceMs]);

  const isSettled = result.run === run;
  const error = isSettled ? result.error : null;
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (error && !isOffline) retry();
  }

  return {
    data: isSettled ? result.data : null,
    /** The last result, kept while the next one loads. */
    latestData: run ? result.data : null,
    error,
    isLoading: Boolean(run) && !isSettled,
    retry,
  };
};
