import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { SetupError } from '../../dev/database.js';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

const listCandidatePaths = () =>
  process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );

/** Playwright launch options for the installed browser. Throws SetupError when there is none. */
export const getChromiumLaunchOptions = () => {
  const executablePath = listCandidatePaths().find((path) => existsSync(path));
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Put Chromium or Chrome on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  // Every host name except loopback fails to resolve, so no browser traffic leaves the machine.
  const args = ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'];
  return { executablePath, args };
};
