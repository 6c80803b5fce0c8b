import { startSmtpInbox } from '../../dev/server/smtpInbox.js';
import { issueSession } from '../../server/src/services/sessions.js';
import { parseSettings } from '../../server/src/settings.js';
import { startServer } from '../../server/src/startServer.js';
import { createApiClient } from './apiClient.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

/** With two pools of three and the LISTEN connection, a server holds at most seven connections. */
export const TEST_ENVIRONMENT = {
  DATABASE_POOL_SIZE: '3',
  MAIL_FROM: 'Keyrail <keyrail@example.test>',
  PUBLIC_URL: 'http://127.0.0.1',
  PORT: '0',
  ALLOW_NEW_WORKSPACES: 'true',
  LOG_LEVEL: 'error',
};

/**
 * The production server on a free loopback port, with its own database, SMTP inbox and clock.
 * `environment` overrides settings and `services` overrides services. `stop` removes everything.
 */
export const startTestServer = async ({ environment = {}, services = {} } = {}) => {
  const database = environment.DATABASE_URL ? null : await createTestDatabase();
  const inbox = await startSmtpInbox();
  const { clock = createTestClock() } = services;
  const instances = [];

  /** Stops the server and its peers, and keeps the database, inbox and clock for `startPeer`. */
  const stopInstances = () => Promise.all(instances.map((instance) => instance.stop()));

  const stop = async () => {
    await stopInstances();
    await Promise.all([inbox.stop(), database?.drop()]);
  };

  /** A further server on the same database, inbox and clock. Its `stop` stops only itself. */
  const startPeer = async (peerEnvironment = {}) => {
    const settings = parseSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database?.url,
      SMTP_URL: inbox.url,
      ...environment,
      ...peerEnvironment,
    });
    const instance = await startServer({ settings, services: { ...services, clock } });
    instances.push(instance);
    const { system, runAsUser } = instance.context.database;
    return {
      ...instance,
      inbox,
      clock,
      databaseUrl: settings.databaseUrl,
      anonymous: createApiClient(instance.url),
      /** A bearer token for `email`. Sends no mail. */
      createToken: (email) => issueSession(instance.context, email),
      /** Advances the clock by `durationMs`, and then runs every job once. */
      runJobsAfter: (durationMs) => {
        clock.advanceBy(durationMs);
        return instance.runJobs();
      },
      /** Runs SQL as the table owner, outside the policies. */
      query: system.query,
      /** Runs SQL as a request by `user` would, under the policies and guards. */
      queryAs: (user, statement, values) => runAsUser(user.id, (db) => db.query(statement, values)),
    };
  };

  try {
    return { ...(await startPeer()), startPeer, stopInstances, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
