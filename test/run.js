import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';

import { SetupError, runMaintenanceQuery } from '../dev/database.js';
import { getChromiumLaunchOptions } from './support/chromium.js';

const NODE_TEST_DIRECTORIES = ['test/domain', 'test/services', 'test/api', 'test/device'];

const nodeTestFiles = NODE_TEST_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => `${directory}/${fileName}`),
);

/** The phases run in order, and the commands of one phase run concurrently. */
const PHASES = [
  [
    // A concurrency of 2 keeps the tests within 40 database connections.
    `node --test --test-concurrency=2 --test-reporter=spec ${nodeTestFiles.join(' ')}`,
    'npm run build && node dev/buildWeb.js',
  ],
  // One process for each platform, because Jest's workers would all compile the same files.
  ['iOS', 'Android'].map(
    (project) => `npm run test:native -- --runInBand --selectProjects ${project}`,
  ),
  ['npx playwright test'],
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

/** Resolves to the exit code of `command`, or to null if a signal ended it. */
const runCommand = async (command) => {
  const [exitCode] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  return exitCode;
};

await checkPrerequisites();
for (const commands of PHASES) {
  const exitCodes = await Promise.all(commands.map(runCommand));
  if (exitCodes.some((exitCode) => exitCode !== 0)) process.exit(1);
}
