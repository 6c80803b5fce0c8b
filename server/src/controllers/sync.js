import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { z } from 'zod/v3';
import { authorizeRequest } from '../middleware/access.js';
import { readChanges } from '../sync/readChanges.js';
import { sendWithSharedPrefix } from '../sync/sharedPrefix.js';

const MAX_WAIT_SECONDS = 5;

const pollQuerySchema = z.object({
  cursor: z.string().default(''),
  wait: z.coerce.number().nonnegative().default(0),
});

/** `prefix` opens the JSON object and holds its vehicles. The caller's own fields complete it. */
const sendChanges = (request, response, { prefix, fields }) => {
  const serverTime = request.context.clock.now().toISOString();
  const suffixText = `,${JSON.stringify({ ...fields, serverTime }).slice(1)}`;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  return sendWithSharedPrefix(request, response, prefix, suffixText);
};

/** Must precede authorisation, which reads the counter: a write after that read wakes the poll. */
export const recordChangeSequence = (request, _response, next) => {
  request.changeSequence = request.context.changeListener.getSequence();
  next();
};

export const pollChanges = async (request, response) => {
  const { context } = request;
  const { changeListener } = context;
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
  await sendChanges(request, response, changes);
};
