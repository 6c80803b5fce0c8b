import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { SetupError, runMaintenanceQuery } from '../dev/database.js';
import { getChromiumLaunchOptions } from './support/chromium.js';

const NODE_TEST_DIRECTORIES = ['test/domain', 'test/services', 'test/api', 'test/device'];

const nodeTestFiles = NODE_TEST_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => `${directory}/${fileName}`),
);

// A concurrency of 2 keeps the tests within 40 database connections.
const COMMANDS = [
  `node --test --test-concurrency=2 --test-reporter=spec ${nodeTestFiles.join(' ')}`,
  'npm run test:native',
  'npm run build',
  'node dev/buildWeb.js',
  'npx playwright test',
];

const checkPrerequisites = async () => {
  try {
    getChromiumLaunchOptions();
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
};

await checkPrerequisites();
for (const command of COMMANDS) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
