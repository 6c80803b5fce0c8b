import { KeyrailError } from '@keyrail/domain/errors';
import { readStockFile } from './readStockFile.js';

/** A refusal is returned as data, because a thrown error loses its status between threads. */
export const readFile = async ({ bytes, options, now }) => {
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return { stockFile: await readStockFile(buffer, options, now) };
  } catch (error) {
    if (!(error instanceof KeyrailError)) throw error;
    return { refusal: { status: error.status, code: error.code, message: error.message } };
  }
};
