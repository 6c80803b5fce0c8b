import { redactText } from '@keyrail/domain/text';
import pino from 'pino';

const listStackFrames = (stack = '') => stack.match(/(?<=^ {4}at ).*/gm) ?? [];

/** An allow-list: pg and nodemailer attach row values and recipients to their errors. */
const serializeError = (error) => ({
  name: error.name,
  code: error.code,
  message: redactText(String(error.message)),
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
