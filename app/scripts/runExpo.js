import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI in the app's project, without network access. Resolves to its stdout. */
export const runExpo = async (cliArguments) => {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return stdout;
};
