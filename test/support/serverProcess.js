import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));
const ERROR_LOG_PREFIX = '{"level":50';
const POSTGRES_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

/**
 * Runs the production entry point with `environment` as its only settings. Resolves once it
 * listens. If it exits first, rejects with its `exitCode` and with its stderr as the message.
 */
export const startServerProcess = async (environment) => {
  // This directory has no .env file, so no production setting can reach the process.
  const options = { cwd: import.meta.dirname, env: { ...POSTGRES_VARIABLES, ...environment } };
  const child = spawn(process.execPath, [ENTRY_PATH], options);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  const exitPromise = Promise.all([once(child, 'close'), readText(child.stderr)]).then(
    ([[exitCode], stderr]) => {
      process.off('exit', killChild);
      return { exitCode, stderr };
    },
  );

  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith(ERROR_LOG_PREFIX)) console.error(line);
      const match = /listening on (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exitPromise.then(({ exitCode, stderr }) =>
      reject(Object.assign(new Error(stderr), { exitCode })),
    );
  });

  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    /** Sends `signal`, and resolves to `{ exitCode, stderr }` once the process has ended. */
    kill: (signal) => {
      child.kill(signal);
      return exitPromise;
    },
  };
};
