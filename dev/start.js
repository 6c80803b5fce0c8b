import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { dropDatabase, hasDatabase, SetupError } from './database.js';
import { buildWebBundle, spawnExpo } from './expoServer.js';
import { findFreeAddress, resolveNetwork } from './network.js';
import { getMediaDirectory, startDevApi } from './server/devApi.js';
import { createDemoDatabase, getDevDatabaseName } from './server/devDatabase.js';
import { startToolsServer } from './server/toolsServer.js';

const PREFERRED_PORTS = { app: 8081, api: 4000, tools: 4100 };
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const parseOptions = () => {
  try {
    return parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\nUsage: npm run dev -- [--lan] [--reset]`);
  }
};

const prepareDatabase = async (databaseName, { reset }) => {
  if (reset) await dropDatabase(databaseName);
  if (!(await hasDatabase(databaseName))) await createDemoDatabase(databaseName);
};

const printAddresses = ({ app, api, tools }, { lan }) => {
  const phoneHint = lan
    ? `On a phone, open that address, or ${app.url.replace('http', 'exp')} in Expo Go. ` +
      'Anyone on this network can sign in.'
    : 'To open it on a phone, run: npm run dev -- --lan';
  console.log(`
Keyrail is ready at ${app.url}

  Sign in with a demo login, or with any address: its code is printed here.
  Inbox: ${tools.url}
  API:   ${api.url}/api
  ${phoneHint}
  Ctrl-C stops everything.
`);
};

const runDevelopment = async () => {
  const options = parseOptions();
  const network = await resolveNetwork(options);
  const databaseName = getDevDatabaseName(process.env);
  await prepareDatabase(databaseName, options);

  const app = await findFreeAddress(network, PREFERRED_PORTS.app);
  const api = await findFreeAddress(network, PREFERRED_PORTS.api);
  const tools = await findFreeAddress(network, PREFERRED_PORTS.tools);

  const apiServer = await startDevApi({
    databaseName,
    mediaDirectory: getMediaDirectory(databaseName),
    environment: {
      HOST: network.listenHost,
      PORT: String(api.port),
      PUBLIC_URL: app.url,
      CORS_ORIGINS: `${app.url},http://localhost:${app.port},http://127.0.0.1:${app.port}`,
    },
    onMessage: ({ to, subject }) => console.log(`Mail to ${to.join(', ')}: ${subject}`),
  });
  const toolsServer = await startToolsServer(apiServer, tools.port);

  const expo = spawnExpo(network.hostType, app.port, {
    EXPO_PUBLIC_DEV_API_URL: api.url,
    EXPO_PUBLIC_DEV_TOOLS_URL: tools.url,
  });
  // With --lan Expo reads Ctrl-C itself, so its exit is what stops the other servers.
  for (const event of [...STOP_SIGNALS, 'exit']) process.on(event, () => expo.kill());
  buildWebBundle(app.url).then(
    () => printAddresses({ app, api, tools }, options),
    (error) => console.error(`The page at ${app.url} is not ready: ${error.message}`),
  );

  const [exitCode] = await once(expo, 'exit');
  await Promise.all([toolsServer.stop(), apiServer.stop()]);
  return exitCode ?? 0;
};

try {
  process.exit(await runDevelopment());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
