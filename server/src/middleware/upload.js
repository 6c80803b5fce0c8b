import { promisify } from 'node:util';
import { createInvalidError, createTooLargeError } from '@keyrail/domain/errors';
import multer from 'multer';

const MAX_IMAGE_MEGABYTES = 15;
const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 64 * 1024;

/**
 * Reads a multipart body with one required file in `fieldName`.
 * The content is left in `request.file.buffer` and the text fields in `request.body`.
 */
export const acceptFile = ({ fieldName, maxBytes, tooLargeMessage }) => {
  const limits = {
    files: 1,
    fileSize: maxBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  const parseMultipart = promisify(multer({ limits }).single(fieldName));

  return async (request, response, next) => {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      if (error.code === 'LIMIT_FILE_SIZE') throw createTooLargeError(tooLargeMessage);
      throw createInvalidError(`That upload couldn’t be read. Send one file as “${fieldName}”.`);
    }
    if (!request.file) throw createInvalidError(`Choose a ${fieldName} to upload.`);
    next();
  };
};

export const acceptImage = (fieldName) =>
  acceptFile({
    fieldName,
    maxBytes: MAX_IMAGE_MEGABYTES * 1024 * 1024,
    tooLargeMessage: `An image can be up to ${MAX_IMAGE_MEGABYTES} MB.`,
  });
