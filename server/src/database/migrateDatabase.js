import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SCHEMA_NAME, buildConnectionConfig } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const connectClient = async (databaseUrl) => {
  try {
    const client = new pg.Client(buildConnectionConfig(databaseUrl));
    // A lost connection also rejects the running query, which reports it.
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  }
};

/** Applies pending migrations in one transaction. Concurrent servers wait on an advisory lock. */
export const migrateDatabase = async (databaseUrl) => {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      schema: SCHEMA_NAME,
      createSchema: true,
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
};
