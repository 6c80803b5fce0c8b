import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { z } from 'zod/v3';
import { authorizeRequest } from '../middleware/access.js';
import { readChanges } from '../sync/readChanges.js';

const MAX_WAIT_SECONDS = 5;

const pollQuerySchema = z.object({
  cursor: z.string().default(''),
  wait: z.coerce.number().nonnegative().default(0),
});

/** Writes the shared `vehiclesJson` into the answer as it is, with no copy for each device. */
const sendChanges = (response, { fields, vehiclesJson }, serverTime) => {
  const prefix = `${JSON.stringify({ ...fields, serverTime }).slice(0, -1)},"vehicles":`;
  const suffix = '}';
  const byteCount = Buffer.byteLength(prefix) + vehiclesJson.length + suffix.length;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', byteCount);
  response.write(prefix);
  response.write(vehiclesJson);
  response.end(suffix);
};

/** Must precede authorisation, which reads the counter: a write after that read wakes the poll. */
export const recordChangeSequence = (request, _response, next) => {
  request.changeSequence = request.context.changeListener.getSequence();
  next();
};

export const pollChanges = async (request, response) => {
  const { context } = request;
  const { changeListener, clock } = context;
  const { cursor, wait } = parseInput(pollQuerySchema, request.query);
  const deadline = performance.now() + Math.min(wait, MAX_WAIT_SECONDS) * 1000;

  let sinceSequence = request.changeSequence;
  let changes = await readChanges(context, request.caller, cursor);
  while (changes.isEmpty) {
    const hasChanged = await changeListener.waitForChange(request.caller.workspaceId, {
      sinceSequence,
      timeoutMs: Math.floor(deadline - performance.now()),
    });
    if (!hasChanged) break;

    sinceSequence = changeListener.getSequence();
    await authorizeRequest(request, 'viewStock');
    changes = await readChanges(context, request.caller, changes.fields.cursor);
  }
  sendChanges(response, changes, clock.now().toISOString());
};
