import { createTooLargeError, KeyrailError } from '@keyrail/domain/errors';

export const createUnreadableFileError = (message, cause) =>
  new KeyrailError(400, 'unreadable_file', message, {}, { cause });

export const createEmptyFileError = (message) => new KeyrailError(400, 'empty_file', message);

export const createRowLimitError = () =>
  createTooLargeError('This file has more than the limit of 10,000 rows. Import it in parts.');
