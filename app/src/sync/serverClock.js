import { selectEntries } from '../store/outboxSlice.js';
import { readValue } from './storageAccess.js';
import { CLOCK_OFFSET_KEY } from './storageKeys.js';

/** Latency moves the measured offset a little on every poll. Only a larger change is stored. */
const STORED_OFFSET_TOLERANCE_MS = 2000;

/** The server's time as estimated on this device, whose own clock may be wrong. */
export const createServerClock = ({ services, store }) => {
  const { storage, getDeviceTime } = services;
  let offset = 0;
  let storedOffset = 0;
  let lastCommandTime = 0;

  const loadOffset = async () => {
    storedOffset = (await readValue(storage, CLOCK_OFFSET_KEY)) ?? 0;
    offset = storedOffset;
  };

  const observeServerTime = (serverTime) => {
    offset = Date.parse(serverTime) - getDeviceTime();
    if (Math.abs(offset - storedOffset) <= STORED_OFFSET_TOLERANCE_MS) return;
    storedOffset = offset;
    // Times issued under the wrong offset must not keep later commands in the future.
    lastCommandTime = 0;
    storage.setItem(CLOCK_OFFSET_KEY, String(offset)).catch(services.reportError);
  };

  const getServerTime = () => getDeviceTime() + offset;

  /** Epoch milliseconds, later than every queued command even if the device clock went back. */
  const issueCommandTime = () => {
    const lastQueuedTime = selectEntries(store.getState()).at(-1)?.position ?? 0;
    lastCommandTime = Math.max(getServerTime(), lastCommandTime + 1, Math.ceil(lastQueuedTime) + 1);
    return lastCommandTime;
  };

  return { loadOffset, observeServerTime, getServerTime, issueCommandTime };
};
