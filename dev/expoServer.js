import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PUBLIC_DIRECTORY = '.data/public';
const RETRY_INTERVAL_MS = 250;

const buildExpoEnvironment = (hostType) => ({
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
  // Headless mode omits what only a phone needs: the QR code, Bonjour and the debugger download.
  EXPO_UNSTABLE_HEADLESS: hostType === 'lan' ? '0' : '1',
});

/** Starts Expo on the development entry point. `hostType` is 'localhost' or 'lan'. */
export const spawnExpo = (hostType, port, environment) => {
  // Expo refuses a public directory outside its project, so the app's HTML template is copied in.
  cpSync(new URL('../app/public', import.meta.url), new URL(PUBLIC_DIRECTORY, import.meta.url), {
    recursive: true,
  });

  const cliArguments = [EXPO_CLI_PATH, 'start', '--host', hostType, '--port', String(port)];
  return spawn(process.execPath, cliArguments, {
    cwd: import.meta.dirname,
    env: { ...process.env, ...buildExpoEnvironment(hostType), ...environment },
    // Expo shows its QR code and reads its keyboard shortcuts only when it has the terminal.
    stdio: 'inherit',
  });
};

const fetchWhenListening = async (url) => {
  for (;;) {
    const response = await fetch(url, { headers: { Accept: 'text/html' } }).catch(() => null);
    if (response) return response;
    await delay(RETRY_INTERVAL_MS);
  }
};

/** Requests the page and its script, because Metro builds the bundle on the first request. */
export const buildWebBundle = async (appUrl) => {
  const page = await fetchWhenListening(appUrl);
  const scriptPath = (await page.text()).match(/<script src="([^"]+)"/)?.[1];
  if (!scriptPath) throw new Error(`Expo answered HTTP ${page.status} without a script.`);
  const bundle = await fetch(new URL(scriptPath, appUrl));
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error('The bundle failed to build. Fix the error above and reload.');
};
