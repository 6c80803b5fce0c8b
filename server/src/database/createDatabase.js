import pLimit from 'p-limit';
import pg from 'pg';
import { buildConnectionConfig } from './connection.js';
import { createDatabaseUnavailableError, isTransientFailure } from './errors.js';
import { createKeyedQueue } from './keyedQueue.js';

// Owns no table, so every policy applies to it. A superuser and a plain database owner can both
// assume it without CREATE ROLE.
const RESTRICTED_ROLE = 'pg_database_owner';
const IDLE_TIMEOUT_MS = 60_000;
// Without it, a write on a silently dropped connection blocks its workspace until TCP gives up.
const QUERY_TIMEOUT_MS = 30_000;

const createPool = (config, logger) => {
  const pool = new pg.Pool({
    ...config,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  // The pool listens only to idle clients, and an unhandled error event would end the process.
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  pool.on('error', logConnectionError);
  return pool;
};

/** Calls `callback` with a `db` handle: `{ query }` on one pooled connection. */
const runWithConnection = async (pool, callback) => {
  const client = await pool.connect().catch((error) => {
    throw createDatabaseUnavailableError(error);
  });
  let connectionError;
  const query = async (statement, values) => {
    // A failed connection is closed on release, which also rolls its transaction back.
    if (connectionError) throw createDatabaseUnavailableError(connectionError);
    return client.query(statement, values).catch((error) => {
      if (!isTransientFailure(error)) throw error;
      connectionError = error;
      throw createDatabaseUnavailableError(error);
    });
  };
  try {
    return await callback({ query });
  } finally {
    client.release(connectionError);
  }
};

const runTransaction = (pool, beginStatement, callback) =>
  runWithConnection(pool, async (db) => {
    try {
      await db.query(beginStatement);
      const result = await callback(db);
      await db.query('COMMIT');
      return result;
    } catch (error) {
      await db.query('ROLLBACK');
      throw error;
    }
  });

/** Two pools: a restricted one for members' requests, and the owner's for sign-in and jobs. */
export const createDatabase = ({ databaseUrl, databasePoolSize }, logger) => {
  const systemConfig = buildConnectionConfig(databaseUrl);
  const requestConfig = buildConnectionConfig(databaseUrl, { role: RESTRICTED_ROLE });
  const systemPool = createPool({ ...systemConfig, max: databasePoolSize }, logger);
  const requestPool = createPool({ ...requestConfig, max: databasePoolSize }, logger);

  // Two statements in one round trip cannot take parameters, so `userId` is escaped instead.
  const runUserTransaction = (beginStatement, userId, callback) => {
    const setCaller = `SET LOCAL keyrail.user_id = ${pg.escapeLiteral(userId)}`;
    return runTransaction(requestPool, `${beginStatement}; ${setCaller}`, callback);
  };

  return {
    /** Runs `callback(db)` in a transaction under the policies and guards for `userId`. */
    runAsUser: (userId, callback) => runUserTransaction('BEGIN', userId, callback),
    /** Like `runAsUser`, but read-only, with one snapshot for all of its statements. */
    readAsUser: (userId, callback) =>
      runUserTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', userId, callback),
    /** Runs `callback(db)` in a transaction that bypasses row-level security. */
    runAsSystem: (callback) => runTransaction(systemPool, 'BEGIN', callback),
    /** A `db` handle for single statements that bypass row-level security. */
    system: {
      query: (statement, values) =>
        runWithConnection(systemPool, (db) => db.query(statement, values)),
    },
    /** Serialises a workspace's writers in this process, so waiting ones hold no connection. */
    enqueueWriter: createKeyedQueue(),

    /** Keeps half of the request pool free when every device reloads, as after a restore. */
    enqueueReload: pLimit(Math.floor(databasePoolSize / 2)),
    /** An unconnected client outside both pools, for LISTEN. */
    createClient: () => new pg.Client(systemConfig),
    close: () => Promise.all([systemPool.end(), requestPool.end()]),
  };
};
