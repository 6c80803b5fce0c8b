import { KeyrailError } from '@keyrail/domain/errors';
import { useCallback } from 'react';

import { useSyncEngine } from '../context/SyncProvider.js';
import { mapRegistryRecord } from '../forms/registryFields.js';

const LOOKUP_TIMEOUT_MS = 8000;

const createTimeoutError = () =>
  new KeyrailError(504, 'lookup_timeout', 'The lookup took too long – enter details manually');

/** Returns `lookUpVehicle({ kind, identifier })`, which resolves with vehicle fields. */
export const useRegistryLookup = () => {
  const { request, getServerTime } = useSyncEngine();

  return useCallback(
    async ({ kind, identifier }) => {
      // A total deadline: on iOS a request's own timeout restarts whenever data arrives.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
      try {
        const url = `/lookup/${kind}/${identifier}`;
        const record = await request({ url, signal: controller.signal });
        return mapRegistryRecord(record, new Date(getServerTime()).toISOString());
      } catch (error) {
        throw controller.signal.aborted ? createTimeoutError() : error;
      } finally {
        clearTimeout(timer);
      }
    },
    [request, getServerTime],
  );
};
