import { KeyrailError, createInvalidError, createNotFoundError } from '@keyrail/domain/errors';
import { translateDatabaseError } from '../database/errors.js';

export const rejectUnknownRoute = () => {
  throw createNotFoundError('There is nothing at this address.');
};

const toKeyrailError = (error) => {
  if (error instanceof KeyrailError) return error;
  // Express and its body parser give a malformed request a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return createInvalidError('Keyrail couldn’t read that request.');
  }
  return (
    translateDatabaseError(error) ??
    new KeyrailError(500, 'internal', 'Something went wrong at our end. Try again.')
  );
};

/** Responds to every failure with `{ code, message }`. */
export const handleError = (error, request, response, _next) => {
  const keyrailError = toKeyrailError(error);
  if (keyrailError.status >= 500) {
    const level = keyrailError.status === 500 ? 'error' : 'warn';
    request.context.logger[level]({ error, route: request.route?.path }, 'Request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { retryAfterSeconds } = keyrailError.details;
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(keyrailError.status).json(keyrailError);
};
