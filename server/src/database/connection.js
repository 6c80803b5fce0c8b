import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

export const SCHEMA_NAME = 'keyrail';

const CONNECTION_TIMEOUT_MS = 10_000;
// Detects a connection that a firewall dropped silently. The system default is two hours.
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_PARAMETERS = {
  search_path: SCHEMA_NAME,
  timezone: 'UTC',
  datestyle: 'ISO',
  // Compilation takes longer than any query here runs.
  jit: 'off',
  // Releases the workspace lock of a server that lost its network mid-transaction.
  idle_in_transaction_session_timeout: '60s',
};

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows use the domain's representations: ISO strings for times and dates, numbers for counters.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

/** The pg configuration for `databaseUrl`. `parameters` are set when the session starts. */
export const buildConnectionConfig = (databaseUrl, parameters = {}) => {
  const config = parseIntoClientConfig(databaseUrl);
  const options = Object.entries({ ...SESSION_PARAMETERS, ...parameters }).map(
    ([name, value]) => `-c ${name}=${value}`,
  );
  return {
    application_name: 'keyrail',
    ...config,
    user: config.user || process.env.PGUSER || userInfo().username,
    // These come last, so that options in the URL cannot replace the restricted role.
    options: [config.options ?? '', ...options].join(' '),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
  };
};
