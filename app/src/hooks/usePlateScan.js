import { useEffect, useRef } from 'react';

import { NetworkError } from '../services/apiClient.js';
import { showToast } from '../utils/toast.js';
import { useAction } from './useAction.js';
import { useServerRequest } from './useServerRequest.js';

const SCAN_TIMEOUT_MS = 15_000;

export const SCAN_SUBJECTS = { plate: 'number plate', vin: 'VIN' };

/** `scanPhoto(photo)` reads a plate or VIN on the server. Nothing is reported after unmounting. */
export const usePlateScan = ({ kind, onRead, onFailure }) => {
  const { uploadPhoto } = useServerRequest();
  const subject = SCAN_SUBJECTS[kind];
  const handlersRef = useRef(null);

  // The result goes to the handlers of the latest render, which know what was typed meanwhile.
  useEffect(() => {
    handlersRef.current = { onRead, onFailure };
    return () => {
      handlersRef.current = null;
    };
  });

  const reportFailure = (message) => {
    if (!handlersRef.current) return;
    showToast(message, { type: 'error' });
    handlersRef.current.onFailure?.();
  };

  const scanPhoto = async (photo) => {
    const upload = { url: '/ocr', photo, fields: { kind }, timeout: SCAN_TIMEOUT_MS };
    const { text, candidates } = await uploadPhoto(upload);
    if (!text) reportFailure(`No ${subject} found in that photo – try again or type it`);
    else handlersRef.current?.onRead(text, candidates);
  };

  const handleError = (error) =>
    reportFailure(
      error instanceof NetworkError
        ? `Not enough signal to read the ${subject} – type it instead`
        : error.message,
    );

  const { run, isBusy } = useAction(scanPhoto, { onError: handleError });
  return { scanPhoto: run, isScanning: isBusy };
};
