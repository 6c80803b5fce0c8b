import { randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { insertSession, listCallers, updateSessionLastUse } from '../models/sessions.js';
import { upsertUser } from '../models/users.js';
import { createUnauthenticatedError } from './accessErrors.js';
import { hashSecret } from './hashing.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

const TOKEN_BYTE_COUNT = 32;
// Recording every use would turn each poll into a database write.
const LAST_USE_RESOLUTION_MS = millisecondsInHour;
const MAX_BATCH_SIZE = 200;

/** Returns a new bearer token for the normalised address `email`, creating the user if needed. */
export const issueSession = ({ database, clock }, email) =>
  database.runAsSystem(async (db) => {
    const now = clock.now();
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const userId = await upsertUser(db, email, now);
    await insertSession(db, { tokenHash: hashSecret(token), userId, now });
    return token;
  });

/**
 * Resolves bearer tokens to callers. Requests that arrive in one event-loop turn share one query.
 * Nothing is cached, so a sign-out, suspension or role change applies to the next request.
 */
export const createAuthenticator = (database, clock) => {
  const loadCallers = async (tokenHashes) => {
    const callers = await listCallers(database.system, [...new Set(tokenHashes)]);
    const callersByHash = new Map(callers.map((caller) => [caller.tokenHash, caller]));
    return tokenHashes.map((tokenHash) => callersByHash.get(tokenHash));
  };
  const callerLoader = new DataLoader(loadCallers, {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
    maxBatchSize: MAX_BATCH_SIZE,
  });

  const authenticateToken = async (token) => {
    const caller = token && (await callerLoader.load(hashSecret(token)));
    if (!caller) throw createUnauthenticatedError();

    const now = clock.now();
    const idleMs = now.getTime() - Date.parse(caller.lastUsedAt);
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw createUnauthenticatedError();
    if (idleMs >= LAST_USE_RESOLUTION_MS) {
      await updateSessionLastUse(database.system, caller.tokenHash, now);
    }
    return caller;
  };

  return { authenticateToken };
};
