import { createContext, useContext, useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createAlerts } from '../alerts/createAlerts.js';
import { selectIsActive, selectUserId } from '../store/sessionSlice.js';
import { useSyncEngine } from './SyncProvider.js';

const AlertsContext = createContext(null);

export const useAlerts = () => useContext(AlertsContext);

/** Delivers alerts while an active member is signed in. */
const AlertsProvider = ({ children }) => {
  const engine = useSyncEngine();
  const alerts = useMemo(() => createAlerts(engine), [engine]);
  const activeUserId = useSelector((state) => (selectIsActive(state) ? selectUserId(state) : null));

  useEffect(() => (activeUserId ? alerts.start() : undefined), [alerts, activeUserId]);

  return <AlertsContext value={alerts}>{children}</AlertsContext>;
};

export default AlertsProvider;
