import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { userInfo } from 'node:os';
import { describe, it } from 'node:test';
import pg from 'pg';
import { dropDatabase, getDatabaseUrl, hasDatabase } from '../../dev/database.js';
import { getDevDatabaseName } from '../../dev/server/devDatabase.js';

const resolveConnection = (environment) =>
  new pg.Client({ connectionString: getDatabaseUrl('keyrail_dev', environment) });

describe('development and test databases', () => {
  it('take the server and login from DATABASE_URL, and never its database', () => {
    const environment = {
      DATABASE_URL: 'postgres://ann:secret@db.example:6543/live?sslmode=disable',
    };

    assert.equal(
      getDatabaseUrl('keyrail_dev', environment),
      'postgres://ann:secret@db.example:6543/keyrail_dev?sslmode=disable',
    );
  });

  it('default to localhost:5432 and the current user', () => {
    const { host, port, user } = resolveConnection({});

    assert.deepEqual([host, port, user], ['localhost', 5432, userInfo().username]);
  });

  it('follow the PG variables, a socket directory included', () => {
    const environment = {
      PGHOST: '/run/postgresql',
      PGPORT: '5433',
      PGUSER: 'ann',
      PGPASSWORD: 'p@ss/%',
    };

    const { host, port, user, password } = resolveConnection(environment);

    assert.deepEqual([host, port, user, password], ['/run/postgresql', 5433, 'ann', 'p@ss/%']);
  });

  it('name DATABASE_URL when it is malformed', () => {
    assert.throws(() => resolveConnection({ DATABASE_URL: 'localhost:5432' }), /DATABASE_URL/);
  });

  it('give the cause and the fix when the connection fails', async (context) => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    context.after(() => server.close());
    await once(server, 'listening');
    const environment = { DATABASE_URL: `postgres://ann@127.0.0.1:${server.address().port}` };

    await assert.rejects(hasDatabase('keyrail_dev', environment), {
      name: 'SetupError',
      message: /Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ as "ann".*\nStart PostgreSQL/,
    });
  });

  it('refuse to drop a database without a development or test name', async () => {
    await assert.rejects(dropDatabase('keyrail_absent_database'), /is not allowed/);
  });

  it('refuse a KEYRAIL_DEV_DATABASE that could hold real data', () => {
    assert.throws(() => getDevDatabaseName({ KEYRAIL_DEV_DATABASE: 'keyrail' }), /keyrail_dev_/);
  });
});
