import { KeyrailError } from '@keyrail/domain/errors';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { assertAcceptedImage, decodePixels } from '../images.js';

/** The photo being read and those waiting. Any more would wait longer than typing takes. */
export const MAX_PENDING_COUNT = 8;
const RETRY_AFTER_SECONDS = 5;
const ENGINE_URL = import.meta.resolve('./engine.js');

const createBusyError = () =>
  new KeyrailError(
    503,
    'ocr_busy',
    'Photo reading is busy. Try again in a moment, or type it in.',
    {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    },
  );

const createUnavailableError = (cause) =>
  new KeyrailError(
    503,
    'ocr_unavailable',
    'Photo reading isn’t available. Type it in instead.',
    {},
    { cause },
  );

/** Reads plates and VINs, one photo at a time, in a worker thread that starts on first use. */
export const createOcr = ({ engineUrl = ENGINE_URL } = {}) => {
  // Set on the main thread, because native code cannot see a worker's copy of process.env.
  process.env.ORT_DISABLE_TELEMETRY = '1';

  const pool = new Piscina({
    filename: import.meta.resolve('./worker.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    // A worker that is blocked in Atomics.wait cannot free the buffers of its last photo.
    atomics: 'disabled',
    // A small young generation is collected often, which frees tensors sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  const runExclusively = pLimit(1);
  let pendingCount = 0;

  const readInWorker = async ({ kind, imageBuffer }) => {
    const photo = await decodePixels(imageBuffer);
    try {
      return await pool.run({ engineUrl, kind, photo });
    } catch (error) {
      throw createUnavailableError(error);
    }
  };

  const readText = async (request) => {
    if (pendingCount >= MAX_PENDING_COUNT) throw createBusyError();
    pendingCount += 1;
    try {
      await assertAcceptedImage(request.imageBuffer);
      return await runExclusively(() => readInWorker(request));
    } finally {
      pendingCount -= 1;
    }
  };

  // Terminating the worker inside native code can abort the process, so this waits for the queue.
  const close = () => runExclusively(() => pool.destroy());

  return { readText, close };
};
