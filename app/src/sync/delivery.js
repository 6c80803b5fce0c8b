import { KeyrailError } from '@keyrail/domain/errors';
import { createAction } from '@reduxjs/toolkit';

import { isPhotoEntry } from '../store/outboxEntry.js';
import { attemptFailed, uploadEnded, uploadProgressed } from '../store/outboxSlice.js';
import { selectIsActive, selectIsOffline } from '../store/sessionSlice.js';
import {
  buildCommandHeaders,
  buildCommandRequest,
  buildPhotoFormFields,
} from './commandRequests.js';
import { buildPhotoForm } from './photoStorage.js';

/** Dispatched with the refused entry, in the tab that sent it. */
export const entryRefused = createAction('outbox/entryRefused');

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns `deliverEntry`, which makes one attempt and resolves with false if it needs another. */
export const createDelivery = ({ services, store, timing, session, outbox, poller }) => {
  const markSent = (command) => outbox.recordOutcome(command.id, { isSent: true });

  const sendCommand = async ({ command }) => {
    await session.request(buildCommandRequest(command));
    await markSent(command);
  };

  const uploadPhoto = async ({ command, photo }) => {
    // Bound before the file is read, so that a change of user meanwhile cancels the upload.
    const request = session.getCurrentRequester();
    let isUploading = true;
    const showProgress = ({ progress = 0 }) => {
      if (isUploading) store.dispatch(uploadProgressed({ commandId: command.id, progress }));
    };
    try {
      // While offline a photo stays "queued" unless bytes are in fact sent.
      if (!selectIsOffline(store.getState())) showProgress({ progress: 0 });
      await request({
        method: 'post',
        url: '/photos',
        headers: buildCommandHeaders(command),
        data: await buildPhotoForm(services, photo, buildPhotoFormFields(command)),
        timeout: timing.uploadTimeout,
        onUploadProgress: showProgress,
      });
      await markSent(command);
    } finally {
      isUploading = false;
      store.dispatch(uploadEnded(command.id));
    }
  };

  /** A 403 is a refusal of this command only if its author is still an active member. */
  const isRefusal = async (error) => {
    if (!(error instanceof KeyrailError)) return false;
    if (error.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.status)) return false;
    if (error.status !== 403) return true;
    return session.refreshProfile().then(
      () => selectIsActive(store.getState()),
      () => false,
    );
  };

  const recordRefusal = async (entry, { code, message, details }) => {
    const refusal = { code, message, details };
    await outbox.recordOutcome(entry.command.id, { refusal });
    store.dispatch(entryRefused({ ...entry, refusal }));
  };

  const recordFailure = ({ command }) => {
    if (selectIsOffline(store.getState()) || !outbox.getEntry(command.id)) return;
    store.dispatch(attemptFailed(command.id));
    // The poll finds out whether the connection is down, or only this entry is failing.
    poller.syncNow();
  };

  return async (queuedEntry) => {
    const entry = await outbox.reloadEntry(queuedEntry);
    if (!entry || entry.isSent || entry.refusal) return true;
    try {
      await (isPhotoEntry(entry) ? uploadPhoto(entry) : sendCommand(entry));
      return true;
    } catch (error) {
      const isRefused = await isRefusal(error);
      if (isRefused) await recordRefusal(entry, error);
      else recordFailure(entry);
      return isRefused;
    }
  };
};
