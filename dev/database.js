import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MINIMUM_MAJOR_VERSION = 15;
const MAINTENANCE_DATABASE = 'postgres';
const DATABASE_NAME_PATTERN = /^keyrail_(dev|test|bench)(_[a-z0-9_]{1,49})?$/;
const EXAMPLE_URL = 'postgres://user:password@localhost:5432/postgres';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** A problem with the machine's set-up. The message gives the cause and the fix. */
export class SetupError extends Error {
  name = 'SetupError';
}

const buildDefaultServerUrl = ({ PGHOST, PGPORT, PGUSER, PGPASSWORD }) => {
  const url = new URL('postgres://localhost');
  // PGHOST may be a socket directory, which a URL can only hold as a parameter.
  if (PGHOST) url.searchParams.set('host', PGHOST);
  url.port = PGPORT || '5432';
  url.username = encodeURIComponent(PGUSER || userInfo().username);
  url.password = encodeURIComponent(PGPASSWORD ?? '');
  return url;
};

const getServerUrl = (environment) => {
  if (!environment.DATABASE_URL) return buildDefaultServerUrl(environment);
  const url = URL.parse(environment.DATABASE_URL);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL URL. Use the form ${EXAMPLE_URL}`);
  }
  return url;
};

/** The URL of `databaseName` on the configured server. DATABASE_URL's own database is ignored. */
export const getDatabaseUrl = (databaseName, environment = process.env) => {
  const url = getServerUrl(environment);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const describeConnectionFailure = (error, { host, port, user }) => {
  const isLoginRefused = error.code?.startsWith('28') || error.message.startsWith('SASL');
  const fix = isLoginRefused
    ? 'Set DATABASE_URL to a login that has a password and may create databases'
    : 'Start PostgreSQL, or set DATABASE_URL to a running server';
  return (
    `Cannot connect to PostgreSQL at ${host}:${port} as "${user}": ${error.message || error.code}\n` +
    `${fix}, in the form ${EXAMPLE_URL}\nThe README has the commands for Debian and Docker.`
  );
};

const assertSupportedVersion = async (client) => {
  const { rows } = await client.query('SHOW server_version');
  if (Number.parseInt(rows[0].server_version, 10) < MINIMUM_MAJOR_VERSION) {
    throw new SetupError(
      `PostgreSQL ${rows[0].server_version} is too old. ` +
        `Set DATABASE_URL to a server of version ${MINIMUM_MAJOR_VERSION} or later.`,
    );
  }
};

/** Runs one statement in the `postgres` database, on a connection of its own. */
export const runMaintenanceQuery = async (statement, environment = process.env) => {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE, environment),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error) => {
      throw new SetupError(describeConnectionFailure(error, client));
    });
    await assertSupportedVersion(client);
    return await client.query(statement);
  } finally {
    await client.end();
  }
};

/** The prefix check keeps these tools away from any database that holds real data. */
const quoteDatabaseName = (databaseName) => {
  if (!DATABASE_NAME_PATTERN.test(databaseName)) {
    throw new SetupError(
      `The database name "${databaseName}" is not allowed. Use keyrail_dev, keyrail_test or ` +
        'keyrail_bench, optionally followed by "_" and lower-case letters, digits or underscores.',
    );
  }
  return pg.escapeIdentifier(databaseName);
};

/** Creates an empty database and returns its URL. Fails if it exists. */
export const createDatabase = async (databaseName, environment = process.env) => {
  const statement = `CREATE DATABASE ${quoteDatabaseName(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`;
  try {
    await runMaintenanceQuery(statement, environment);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE_CODE) throw error;
    throw new SetupError(
      `This PostgreSQL login may not create the database ${databaseName}.\n` +
        'As a superuser, run: ALTER ROLE <login> CREATEDB;',
    );
  }
  return getDatabaseUrl(databaseName, environment);
};

/** Drops the database if it exists, ending any connection to it. */
export const dropDatabase = async (databaseName, environment = process.env) => {
  const statement = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseName)} WITH (FORCE)`;
  await runMaintenanceQuery(statement, environment);
};

export const hasDatabase = async (databaseName, environment = process.env) => {
  const query = { text: 'SELECT FROM pg_database WHERE datname = $1', values: [databaseName] };
  const { rowCount } = await runMaintenanceQuery(query, environment);
  return rowCount > 0;
};

export const renameDatabase = async (oldName, newName, environment = process.env) => {
  const statement = `ALTER DATABASE ${quoteDatabaseName(oldName)} RENAME TO ${quoteDatabaseName(newName)}`;
  await runMaintenanceQuery(statement, environment);
};
