import pino from 'pino';

// E-mail addresses contain "@". Marks, VINs, codes and tokens contain digits.
const SENSITIVE_CHARACTER = /[\d@]/;

const redactMessage = (message) =>
  message.replace(/\S+/g, (word) => (SENSITIVE_CHARACTER.test(word) ? '[redacted]' : word));

const listStackFrames = (stack = '') => stack.match(/(?<=^ {4}at ).*/gm) ?? [];

/** An allow-list: pg and nodemailer attach row values and recipients to their errors. */
const serializeError = (error) => ({
  name: error.name,
  code: error.code,
  message: redactMessage(String(error.message)),
  stack: listStackFrames(error.stack),
  cause: error.cause ? serializeError(error.cause) : undefined,
});

/** A JSON logger. Log a failure as `{ error }`, which is redacted. */
export const createLogger = (level, destination = undefined) =>
  pino(
    {
      level,
      errorKey: 'error',
      serializers: { error: serializeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
