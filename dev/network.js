import { createRequire } from 'node:module';
import getPort, { portNumbers } from 'get-port';
import { SetupError } from './database.js';

// Expo finds its own address with this package, so the two agree. It has no ES module export.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const PORT_RANGE_SIZE = 50;

const getLanAddress = async () => {
  const { address, internal } = await lanNetwork();
  if (internal) throw new SetupError('No local network was found. Connect to one, or omit --lan.');
  return address;
};

/** `hostname` goes in URLs, and `listenHost` is the interface that the servers bind. */
export const resolveNetwork = async ({ lan }) =>
  lan
    ? { hostType: 'lan', hostname: await getLanAddress(), listenHost: '0.0.0.0' }
    : { hostType: 'localhost', hostname: 'localhost', listenHost: '127.0.0.1' };

/** The `port` and `url` of the first free port from `preferredPort` upwards. */
export const findFreeAddress = async ({ hostname }, preferredPort) => {
  const port = await getPort({ port: portNumbers(preferredPort, preferredPort + PORT_RANGE_SIZE) });
  return { port, url: `http://${hostname}:${port}` };
};
