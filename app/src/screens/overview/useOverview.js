import { useEffect, useRef } from 'react';

import { useNow } from '../../hooks/useNow.js';
import { useServerQuery } from '../../hooks/useServerQuery.js';
import { useWorkspace } from '../../hooks/useTeam.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** Prep times come from the server. The other figures come from the device, and work offline. */
export const useOverview = (period) => {
  const vehicles = useVehicles();
  const workspace = useWorkspace();
  const now = useNow();
  const { data, error, retry } = useServerQuery('/reports/overview', {
    params: { weeks: period.value },
  });

  // Only a first sign-off changes the report.
  const signedOffCount = vehicles.filter(({ firstReadyAt }) => firstReadyAt !== null).length;
  const previousCountRef = useRef(signedOffCount);
  useEffect(() => {
    if (signedOffCount !== previousCountRef.current) retry();
    previousCountRef.current = signedOffCount;
  }, [signedOffCount, retry]);

  return {
    vehicles,
    now,
    period,
    targetDays: workspace?.targetDaysToReady,
    report: data,
    reportError: error,
    retryReport: retry,
  };
};
