import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { on, once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { after, before, describe, it } from 'node:test';
import { expect } from '@playwright/test';
import { dropDatabase, hasDatabase } from '../../dev/database.js';
import { getMediaDirectory } from '../../dev/server/devApi.js';
import { createApiClient, readBody } from '../support/apiClient.js';

const DATABASE_NAME = `keyrail_dev_${randomBytes(8).toString('hex')}`;
const PREFERRED_APP_PORT = 8081;
const TIMEOUT_MS = 300_000;

/** Runs `npm run dev` in a process group of its own, which `sendInterrupt` signals as Ctrl-C does. */
const spawnDevCommand = () => {
  const child = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, KEYRAIL_DEV_DATABASE: DATABASE_NAME },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const lines = on(createInterface({ input: child.stdout }), 'line', { close: ['close'] });
  // 'close' is emitted once every process that inherited stdout has ended.
  const closePromise = once(child, 'close');

  /** The first capture group of the next output line that matches `pattern`. */
  const readOutput = async (pattern) => {
    const { done, value } = await lines.next();
    if (done) throw new Error(`npm run dev ended without printing ${pattern}`);
    return value[0].match(pattern)?.[1] ?? readOutput(pattern);
  };

  const sendInterrupt = async () => {
    if (child.stdout.readable) process.kill(-child.pid, 'SIGINT');
    await closePromise;
  };

  return { groupId: child.pid, readOutput, sendInterrupt };
};

const listRunningProcesses = (groupId) =>
  execFileSync('ps', ['-A', '-o', 'pgid=,stat=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => new RegExp(`^\\s*${groupId}\\s+[^Z\\s]`).test(line));

/** A listening server, or null if the address is in use. */
const tryListening = async (host, port) => {
  const server = createServer().listen(port, host).unref();
  return once(server, 'listening').then(
    () => server,
    () => null,
  );
};

describe('npm run dev', { timeout: TIMEOUT_MS }, () => {
  let devCommand, appUrl, toolsUrl, apiUrl;

  const signInAs = async (memberKey) => {
    const response = await fetch(`${toolsUrl}/sessions/${memberKey}`, { method: 'POST' });
    return createApiClient(apiUrl, (await response.json()).token);
  };

  after(async () => {
    await devCommand.sendInterrupt();
    await dropDatabase(DATABASE_NAME);
    await dropDatabase(`${DATABASE_NAME}_loading`);
    await rm(getMediaDirectory(DATABASE_NAME), { recursive: true, force: true });
  });

  it('leaves no database to serve when the demo load is interrupted', async () => {
    devCommand = spawnDevCommand();
    await devCommand.readOutput(/(Loading the demo dealership)/);

    await devCommand.sendInterrupt();

    assert.equal(await hasDatabase(DATABASE_NAME), false);
  });

  describe('on the next start', () => {
    before(async () => {
      await tryListening('127.0.0.1', PREFERRED_APP_PORT);
      devCommand = spawnDevCommand();
      appUrl = await devCommand.readOutput(/Keyrail is ready at (\S+)/);
      toolsUrl = await devCommand.readOutput(/Inbox: +(\S+)/);
      apiUrl = await devCommand.readOutput(/API: +(\S+)\/api/);
    });

    it('serves the page at the printed address', async () => {
      const response = await fetch(appUrl, { headers: { Accept: 'text/html' } });

      assert.match(await response.text(), /<title>Keyrail<\/title>/);
    });

    it('avoids a port that is in use', () => {
      assert.notEqual(Number(new URL(appUrl).port), PREFERRED_APP_PORT);
    });

    it('listens on loopback only', async () => {
      const externalInterface = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
      const otherAddress = externalInterface?.address ?? '127.0.0.2';

      for (const url of [appUrl, toolsUrl, apiUrl]) {
        assert.ok(
          await tryListening(otherAddress, new URL(url).port),
          `${url} binds every address`,
        );
      }
    });

    it('lets only the page read the API and the demo logins', async () => {
      const getAllowedOrigin = async (url, origin) => {
        const response = await fetch(url, { method: 'OPTIONS', headers: { Origin: origin } });
        return response.headers.get('Access-Control-Allow-Origin');
      };

      for (const url of [`${apiUrl}/api/me`, `${toolsUrl}/sessions/admin`]) {
        assert.equal(await getAllowedOrigin(url, appUrl), appUrl);
        assert.equal(await getAllowedOrigin(url, 'http://other.example'), null);
      }
    });

    it('serves the demo stock and its photos to a demo login', async () => {
      const valeter = await signInAs('valeter');
      const { vehicles } = await readBody(valeter.get('/vehicles?stage=ready'));

      const response = await valeter.get(`/photos/${vehicles[0].coverPhotoId}`);

      assert.deepEqual([response.status, response.type], [200, 'image/jpeg']);
    });

    it('shows a sign-in code in the terminal and on the inbox page', async () => {
      await readBody(createApiClient(apiUrl).post('/auth/request', { email: 'new@example.test' }));

      const code = await devCommand.readOutput(/Mail to new@example\.test: .*?(\d{6})/);

      const inboxPage = await fetch(toolsUrl);
      assert.ok((await inboxPage.text()).includes(`<h2>${code}</h2>`));
    });

    it('leaves no process running after SIGINT', async () => {
      assert.notDeepEqual(listRunningProcesses(devCommand.groupId), []);

      await devCommand.sendInterrupt();

      // Metro's workers can exit a moment after their parent.
      await expect.poll(() => listRunningProcesses(devCommand.groupId)).toEqual([]);
    });
  });
});
