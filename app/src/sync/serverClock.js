import { selectEntries } from '../store/outboxSlice.js';
import { readValue } from './storageAccess.js';
import { CLOCK_OFFSET_KEY } from './storageKeys.js';

/** A smaller change of the offset is not worth a storage write. */
const STORED_OFFSET_TOLERANCE_MS = 2000;
/** A suspended phone can read a response hours after the server wrote it. */
const MAX_ROUND_TRIP_MS = 30_000;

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

  /** The server read `serverTime` at some moment between `requestTime`, a device time, and now. */
  const observeServerTime = (serverTime, requestTime) => {
    if (getDeviceTime() - requestTime > MAX_ROUND_TRIP_MS) return;

    const minOffset = Date.parse(serverTime) - getDeviceTime();
    const maxOffset = Date.parse(serverTime) - requestTime;
    // An offset within the bounds is kept, so that a slow response cannot make it less accurate.
    if (offset < minOffset || offset > maxOffset) offset = minOffset;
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
