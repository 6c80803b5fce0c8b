import { createContext, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { createSyncEngine } from '../sync/createSyncEngine.js';

const SyncContext = createContext(null);

export const useSyncEngine = () => useContext(SyncContext);

export const useServices = () => useSyncEngine().services;

/** Runs the sync engine on `services` while it is mounted, and provides it and its store. */
const SyncProvider = ({ services, children }) => {
  const [engine, setEngine] = useState(null);

  useEffect(() => {
    const startedEngine = createSyncEngine(services);
    startedEngine.start();
    // A stopped engine cannot restart, so each run of this effect provides its own.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    setEngine(startedEngine);
    return startedEngine.stop;
  }, [services]);

  if (!engine) return null;
  return (
    <SyncContext value={engine}>
      <Provider store={engine.store}>{children}</Provider>
    </SyncContext>
  );
};

export default SyncProvider;
