import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../context/SyncProvider.js';
import { selectUserId } from '../store/sessionSlice.js';

/** Gives crash reports the id of whoever is signed in. */
export const useCrashReportUser = () => {
  const { setReportedUserId } = useServices();
  const userId = useSelector(selectUserId);

  useEffect(() => setReportedUserId(userId), [setReportedUserId, userId]);
};
