import { startSmtpInbox } from '../../dev/server/smtpInbox.js';
import { createDatabase } from '../../server/src/database/createDatabase.js';
import { createLogger } from '../../server/src/services/logger.js';
import { createApiClient, readBody } from './apiClient.js';
import { startServerProcess } from './serverProcess.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';
import { TEST_ENVIRONMENT } from './testServer.js';

const DIRECT_POOL_SIZE = 3;

/** Returns the token that `email` gets by entering the code from its mail. */
const signInByEmail = async ({ anonymous, inbox }, email, headers) => {
  await readBody(anonymous.post('/auth/request', { email }).set(headers));
  const { code } = inbox.listMessages(email).at(-1);
  const { token } = await readBody(anonymous.post('/auth/verify', { email, code }).set(headers));
  return token;
};

/**
 * An empty database and an SMTP inbox, on which `startServer` runs production processes.
 * `stop` ends the processes and removes everything.
 */
export const createDeployment = async ({ createEmptyDatabase = createTestDatabase } = {}) => {
  const { url: databaseUrl, name: databaseName, drop } = await createEmptyDatabase();
  const inbox = await startSmtpInbox();
  const poolSettings = { databaseUrl, databasePoolSize: DIRECT_POOL_SIZE };
  const database = createDatabase(poolSettings, createLogger('silent'));
  const processes = [];

  const startServer = async (environment = {}) => {
    const serverProcess = await startServerProcess({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      LOG_LEVEL: 'info',
      ...environment,
    });
    processes.push(serverProcess);
    const anonymous = createApiClient(serverProcess.url);
    return {
      ...serverProcess,
      anonymous,
      inbox,
      /** Lets this process use the write path on the server's database. */
      context: { database, clock: createTestClock() },
      createToken: (email, headers = {}) => signInByEmail({ anonymous, inbox }, email, headers),
    };
  };

  /** A process runs every job as it starts, and a graceful stop waits for those runs. */
  const runJobs = async () => {
    const server = await startServer();
    await readBody(server.anonymous.get('/health'));
    await server.kill('SIGTERM');
  };

  const stop = async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.kill('SIGKILL')));
    await Promise.all([inbox.stop(), database.close()]);
    await drop();
  };

  return { databaseName, inbox, query: database.system.query, startServer, runJobs, stop };
};
