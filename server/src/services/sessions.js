import { randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  findFeedSessionHash,
  insertSession,
  listCallers,
  updateFeedTokenHash,
  updateSessionLastUse,
} from '../models/sessions.js';
import { upsertUser } from '../models/users.js';
import { createUnauthenticatedError } from './accessErrors.js';
import { hashSecret } from './hashing.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

const TOKEN_BYTE_COUNT = 32;
const FEED_TOKEN_PREFIX = 'feed_';
// Recording every use would turn each poll into a database write.
const LAST_USE_RESOLUTION_MS = millisecondsInHour;
const MAX_BATCH_SIZE = 200;

const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('hex');

/** Returns a new bearer token for the normalised address `email`, creating the user if needed. */
export const issueSession = ({ database, clock }, email) =>
  database.runAsSystem(async (db) => {
    const now = clock.now();
    const token = generateToken();
    const userId = await upsertUser(db, email, now);
    await insertSession(db, { tokenHash: hashSecret(token), userId, now });
    return token;
  });

/** Returns a token that reads only the caller's notifications. It replaces the session's last one. */
export const issueFeedToken = async ({ database }, caller) => {
  const token = `${FEED_TOKEN_PREFIX}${generateToken()}`;
  await updateFeedTokenHash(database.system, caller.tokenHash, hashSecret(token));
  return token;
};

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

  const getIdleMs = (caller) => clock.now().getTime() - Date.parse(caller.lastUsedAt);

  const loadUnexpiredCaller = async (tokenHash) => {
    const caller = tokenHash && (await callerLoader.load(tokenHash));
    if (!caller || getIdleMs(caller) >= SESSION_IDLE_TIMEOUT_MS) throw createUnauthenticatedError();
    return caller;
  };

  const authenticateToken = async (token) => {
    const caller = await loadUnexpiredCaller(token && hashSecret(token));
    if (getIdleMs(caller) >= LAST_USE_RESOLUTION_MS) {
      await updateSessionLastUse(database.system, caller.tokenHash, clock.now());
    }
    return caller;
  };

  /** Takes a session token or a feed token. Using a feed token does not keep its session alive. */
  const authenticateFeedReader = async (token) => {
    if (!token?.startsWith(FEED_TOKEN_PREFIX)) return authenticateToken(token);
    return loadUnexpiredCaller(await findFeedSessionHash(database.system, hashSecret(token)));
  };

  return { authenticateToken, authenticateFeedReader };
};
