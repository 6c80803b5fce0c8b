import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { parseSettings } from '../../server/src/settings.js';

const ENTRY_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://keyrail@localhost/keyrail',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Keyrail <keyrail@example.test>',
  PUBLIC_URL: 'https://keyrail.example.test',
};

const MALFORMED_VARIABLES = {
  DATABASE_URL: 'mysql://user:secret@localhost',
  SMTP_URL: 'localhost:25',
  PORT: '80a',
  TRUST_PROXY: 'perhaps',
  ALLOW_NEW_WORKSPACES: 'yes',
};

test('the defaults are loopback, no proxy and one workspace', () => {
  const { host, port, trustProxy, allowNewWorkspaces } = parseSettings(REQUIRED_VARIABLES);
  assert.deepEqual([host, port, trustProxy, allowNewWorkspaces], ['127.0.0.1', 4000, false, false]);
});

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`a missing ${name} is named`, () => {
    const environment = { ...REQUIRED_VARIABLES, [name]: '' };
    assert.throws(() => parseSettings(environment), new RegExp(`${name} is required`));
  });
}

for (const [name, value] of Object.entries(MALFORMED_VARIABLES)) {
  test(`a malformed ${name} is named, without its value`, () => {
    assert.throws(
      () => parseSettings({ ...REQUIRED_VARIABLES, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value),
    );
  });
}

test('the entry point reads .env, and exits with the name of a bad setting', async (context) => {
  const directory = await mkdtemp(join(tmpdir(), 'keyrail-settings-'));
  context.after(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, '.env'), 'PORT=eighty\n');
  const run = promisify(execFile)(process.execPath, [ENTRY_PATH], { cwd: directory, env: {} });
  await assert.rejects(run, { code: 1, stderr: /PORT must be an integer/ });
});
