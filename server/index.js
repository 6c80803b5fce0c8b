import { existsSync } from 'node:fs';
import { parseSettings } from './src/settings.js';
import { startServer } from './src/startServer.js';

const ENVIRONMENT_FILE = '.env';

try {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  const server = await startServer({ settings: parseSettings(process.env) });
  process.once('SIGINT', server.stop);
  process.once('SIGTERM', server.stop);
} catch (error) {
  console.error(`Keyrail could not start. ${error.message}`);
  process.exitCode = 1;
}
