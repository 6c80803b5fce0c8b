import { isAnyOf } from '@reduxjs/toolkit';

import { isPhotoEntry } from '../store/outboxEntry.js';
import { selectUnsentEntries } from '../store/outboxSelectors.js';
import {
  entriesRemoved,
  entriesStored,
  isStalled,
  selectFailureCounts,
} from '../store/outboxSlice.js';
import { connectionRestored, profileReceived, selectIsActive } from '../store/sessionSlice.js';
import { createDelivery } from './delivery.js';
import { createLoop, getRetryDelay } from './scheduling.js';
import { listSendableEntries } from './sendOrder.js';

const QUEUES = [
  { lockName: 'keyrail.commands', concurrency: 1, includesEntry: (entry) => !isPhotoEntry(entry) },
  { lockName: 'keyrail.photos', concurrency: 2, includesEntry: isPhotoEntry },
];

/** Sends the outbox: commands one at a time in order, and beside them photos two at a time. */
export const startSender = (context) => {
  const { services, store, timing, stopSignal, onAction } = context;
  const deliverEntry = createDelivery(context);
  /** The timer of each stalled entry that waits for its next attempt, by command id. */
  const deferralTimers = new Map();

  const getDelay = (failureCount) =>
    getRetryDelay(failureCount, timing.minRetryDelay, timing.maxRetryDelay);

  const endDeferral = (commandId) => {
    clearTimeout(deferralTimers.get(commandId));
    deferralTimers.delete(commandId);
  };

  const deferEntry = (commandId, delay) => {
    const retryEntry = () => {
      endDeferral(commandId);
      wakeQueues();
    };
    deferralTimers.set(commandId, setTimeout(retryEntry, delay));
  };

  /** Resolves with false when the whole queue must back off. A stalled entry backs off alone. */
  const attemptEntry = async (entry) => {
    if (await deliverEntry(entry).catch(services.reportError)) return true;
    const failureCounts = selectFailureCounts(store.getState());
    if (!isStalled(entry, failureCounts) || stopSignal.aborted) return false;
    deferEntry(entry.command.id, getDelay(failureCounts[entry.command.id]));
    return true;
  };

  const createQueueLoop = ({ lockName, concurrency, includesEntry }) => {
    const attempts = new Map();
    let failureCount = 0;
    let mustBackOff = false;

    const listNextEntries = () => {
      const state = store.getState();
      if (mustBackOff || stopSignal.aborted || !selectIsActive(state)) return [];
      return listSendableEntries(selectUnsentEntries(state), deferralTimers)
        .filter((entry) => includesEntry(entry) && !attempts.has(entry.command.id))
        .slice(0, concurrency - attempts.size);
    };

    const runAttempt = async (entry) => {
      if (await attemptEntry(entry)) failureCount = 0;
      else mustBackOff = true;
      attempts.delete(entry.command.id);
    };

    const startAttempts = () => {
      for (const entry of listNextEntries()) attempts.set(entry.command.id, runAttempt(entry));
    };

    const drainQueue = async () => {
      startAttempts();
      while (attempts.size > 0) {
        await Promise.race(attempts.values());
        startAttempts();
      }
    };

    return createLoop(context, async () => {
      mustBackOff = false;
      if (listNextEntries().length > 0) await services.tabs.runExclusive(lockName, drainQueue);
      if (!mustBackOff) return null;
      failureCount += 1;
      return getDelay(failureCount);
    });
  };

  const queueLoops = QUEUES.map(createQueueLoop);
  const wakeQueues = () => queueLoops.forEach((wake) => wake());

  onAction(entriesStored.match, (entries) =>
    entries.forEach(({ command }) => endDeferral(command.id)),
  );
  onAction(isAnyOf(entriesStored, entriesRemoved, connectionRestored, profileReceived), wakeQueues);
  stopSignal.addEventListener('abort', () => [...deferralTimers.keys()].forEach(endDeferral));
};
