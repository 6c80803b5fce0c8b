import { useSyncEngine } from '../context/SyncProvider.js';

/** Requests that need a connection. Each rejects with an error whose message suits a toast. */
export const useServerRequest = () => {
  const { request, uploadPhoto } = useSyncEngine();
  return { request, uploadPhoto };
};
