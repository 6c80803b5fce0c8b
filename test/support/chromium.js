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

// Each browser context would otherwise start a renderer for its address bar, which takes as much
// CPU as the app does. This list replaces Playwright's, so it repeats the entries that matter here.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

const LAUNCH_ARGUMENTS = [
  // Every host name except loopback fails to resolve, so no browser traffic leaves the machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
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
  return { executablePath, args: LAUNCH_ARGUMENTS };
};
