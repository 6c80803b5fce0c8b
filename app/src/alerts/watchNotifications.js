import { isRequestError } from '../services/apiClient.js';
import { createSerialQueue } from '../sync/scheduling.js';

/**
 * Runs `readFeed` now, whenever a poll reports notifications, and at the first poll after a
 * failure. Returns a function that stops it.
 */
export const watchNotifications = ({ services, onSyncPage }, readFeed) => {
  const enqueue = createSerialQueue();
  let isStale = true;

  const readIfStale = async () => {
    if (!isStale) return;
    isStale = false;
    try {
      await readFeed();
    } catch (error) {
      isStale = true;
      if (!isRequestError(error)) services.reportError(error);
    }
  };

  enqueue(readIfStale);
  return onSyncPage(({ hasNotifications, reset }) => {
    isStale ||= hasNotifications || reset;
    enqueue(readIfStale);
  });
};
