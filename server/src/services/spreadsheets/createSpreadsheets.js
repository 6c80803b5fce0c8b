import { createTooLargeError, KeyrailError } from '@keyrail/domain/errors';
import { Piscina } from 'piscina';
import { EXPORT_COLUMNS } from './writing/stockColumns.js';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const READ_TIMEOUT_MS = 60_000;
const MAX_HEAP_MEGABYTES = 1024;

const READ_TASK = { filename: import.meta.resolve('./readTask.js'), name: 'readFile' };
const WRITE_TASK = {
  filename: import.meta.resolve('./writing/writeStockFile.js'),
  name: 'writeStockFile',
};

const isResourceLimitError = (error) =>
  error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';

/** Reads and writes spreadsheets in worker threads, which start on first use. */
export const createSpreadsheets = () => {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  const readStockFile = async (bytes, options, now) => {
    const { stockFile, refusal } = await pool
      .run(
        { bytes, options, now: now.getTime() },
        { ...READ_TASK, signal: AbortSignal.timeout(READ_TIMEOUT_MS) },
      )
      .catch((error) => {
        if (!isResourceLimitError(error)) throw error;
        throw createTooLargeError(
          'This file is too complex to read. Copy the stock to a new file.',
        );
      });
    if (refusal) throw new KeyrailError(refusal.status, refusal.code, refusal.message);
    return stockFile;
  };

  const writeStockFile = async (vehicles, format, now) => {
    const rows = vehicles.map((vehicle) =>
      EXPORT_COLUMNS.map(({ getValue }) => getValue(vehicle, now)),
    );
    return Buffer.from(await pool.run({ rows, format }, WRITE_TASK));
  };

  return { readStockFile, writeStockFile, close: () => pool.destroy() };
};
