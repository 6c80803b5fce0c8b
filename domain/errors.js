/** A refusal with an HTTP status, a stable code and a message that is shown to the user. */
export class KeyrailError extends Error {
  constructor(status, code, message, details = {}, options = undefined) {
    super(message, options);
    this.name = 'KeyrailError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** The response body of the HTTP API. */
  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** `fieldErrors` maps each invalid field name to its message. */
export const createInvalidError = (message, fieldErrors) =>
  new KeyrailError(400, 'invalid', message, { fieldErrors });

export const createForbiddenError = (message) => new KeyrailError(403, 'forbidden', message);

export const createNotFoundError = (message) => new KeyrailError(404, 'not_found', message);

export const createConflictError = (code, message, details) =>
  new KeyrailError(409, code, message, details);

export const createTooLargeError = (message) => new KeyrailError(413, 'too_large', message);
