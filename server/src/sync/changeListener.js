import { EventEmitter } from 'node:events';
import { listenForWorkspaceChanges } from '../models/workspaces.js';

const RECONNECT_DELAY_MS = 500;

/** Wakes held polls when any server process commits a write, over one LISTEN connection. */
export const createChangeListener = (database, logger) => {
  const waiters = new EventEmitter().setMaxListeners(0);
  // Notifications are numbered, so a poll can detect one that arrived while it was reading.
  const sequencesByWorkspace = new Map();
  let sequence = 0;
  let broadcastSequence = 0;
  let client;
  let reconnectTimeout;
  let isStopped = false;

  const wakeWorkspace = (workspaceId) => {
    sequence += 1;
    sequencesByWorkspace.set(workspaceId, sequence);
    waiters.emit(workspaceId);
  };

  const wakeAllWorkspaces = () => {
    sequence += 1;
    broadcastSequence = sequence;
    waiters.eventNames().forEach((workspaceId) => waiters.emit(workspaceId));
  };

  const logConnectionError = (error) => logger.warn({ error }, 'LISTEN connection failed');

  const scheduleReconnect = () => {
    if (isStopped) return;
    reconnectTimeout = setTimeout(
      () => startListening().catch(logConnectionError),
      RECONNECT_DELAY_MS,
    );
  };

  const startListening = async () => {
    const newClient = database.createClient();
    client = newClient;
    newClient.on('notification', ({ payload }) => wakeWorkspace(payload));
    newClient.on('error', logConnectionError);
    newClient.once('end', scheduleReconnect);
    try {
      await newClient.connect();
      await listenForWorkspaceChanges(newClient);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    // Notifications sent while there was no connection are lost.
    wakeAllWorkspaces();
  };

  /**
   * Resolves to true once the workspace has changed after `sinceSequence`.
   * Resolves to false after `timeoutMs`, or when the server stops.
   */
  const waitForChange = async (workspaceId, { sinceSequence, timeoutMs }) => {
    if (isStopped || timeoutMs <= 0) return false;
    const lastSequence = Math.max(sequencesByWorkspace.get(workspaceId) ?? 0, broadcastSequence);
    if (lastSequence > sinceSequence) return true;

    return new Promise((resolve) => {
      const handleChange = () => {
        clearTimeout(timeout);
        resolve(!isStopped);
      };
      const timeout = setTimeout(() => {
        waiters.off(workspaceId, handleChange);
        resolve(false);
      }, timeoutMs);
      waiters.once(workspaceId, handleChange);
    });
  };

  const stop = async () => {
    isStopped = true;
    clearTimeout(reconnectTimeout);
    wakeAllWorkspaces();
    await client?.end();
  };

  return { start: startListening, stop, getSequence: () => sequence, waitForChange };
};
