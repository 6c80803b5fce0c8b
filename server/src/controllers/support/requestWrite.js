import { parseCommandFields } from '@keyrail/domain/schemas/commands';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { timeSchema, uuidSchema } from '@keyrail/domain/schemas/primitives';
import { z } from 'zod/v3';
import { applyOnce, writeAsMember } from '../../writes/transaction.js';

const writeHeadersSchema = z.object({
  'idempotency-key': uuidSchema.optional(),
  'made-at': timeSchema.optional(),
});

const parseWriteHeaders = ({ headers, context }) => {
  // A future Made-At means now, however far ahead it is.
  const isFuture = Date.parse(headers['made-at']) > context.clock.now().getTime();
  const values = parseInput(writeHeadersSchema, {
    'idempotency-key': headers['idempotency-key'],
    'made-at': isFuture ? undefined : headers['made-at'],
  });
  return { idempotencyKey: values['idempotency-key'], madeAt: values['made-at'] };
};

/** The argument of applyOnce for this request. */
export const getIdempotency = (request) => ({
  userId: request.caller.userId,
  key: parseWriteHeaders(request).idempotencyKey,
  operation: `${request.method} ${request.path.toLowerCase()}`,
});

/** A validated command, with its id from Idempotency-Key and its time from Made-At. */
export const buildCommand = (request, { type, vehicleId, input }) => {
  const { idempotencyKey, madeAt } = parseWriteHeaders(request);
  return { id: idempotencyKey, type, vehicleId, madeAt, fields: parseCommandFields(type, input) };
};

/**
 * Runs `apply(write)` as the caller, once for each Idempotency-Key. Then, for a repeat too,
 * resolves to `readResponseBody(write, result)`, where `result` is what `apply` returned.
 */
export const runRequestWrite = (
  request,
  { apply, readResponseBody = (_write, result) => result },
) => {
  const idempotency = getIdempotency(request);
  return writeAsMember(request.context, request.caller, async (write) => {
    const result = await applyOnce(write.db, idempotency, () => apply(write));
    return readResponseBody(write, result);
  });
};
