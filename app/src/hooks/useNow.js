import { MINUTE_MS } from '@keyrail/domain/time';
import { useEffect, useState } from 'react';

import { useSyncEngine } from '../context/SyncProvider.js';

/** The server-corrected time in epoch milliseconds, updated every minute. */
export const useNow = () => {
  const { getServerTime } = useSyncEngine();
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [getServerTime]);

  return now;
};
