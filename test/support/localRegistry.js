import { createRegistry } from '../../server/src/services/registry/createRegistry.js';
import { startDvlaServer, startDvsaServer } from './registerServers.js';

// Before the sample car's MOT expires, so that its status does not depend on the day of the run.
const FIXED_CLOCK = { now: () => new Date('2027-01-08T12:00:00Z') };

/**
 * The production registry, connected to local servers for the named `registers`.
 * `environment` holds the settings that connect a server process to both.
 */
export const startLocalRegistry = async ({
  registers = ['dvla', 'dvsa'],
  clock = FIXED_CLOCK,
} = {}) => {
  const [dvla, dvsa] = await Promise.all([startDvlaServer(), startDvsaServer()]);
  const logEntries = [];
  const registry = createRegistry({
    dvla: registers.includes('dvla') ? dvla.settings : null,
    dvsa: registers.includes('dvsa') ? dvsa.settings : null,
    logger: { warn: (fields, message) => logEntries.push({ ...fields, message }) },
    clock,
  });
  const close = () => Promise.all([dvla.close(), dvsa.close()]);
  const environment = {
    DVLA_URL: dvla.settings.url,
    DVLA_API_KEY: dvla.settings.apiKey,
    DVSA_URL: dvsa.settings.url,
    DVSA_TOKEN_URL: dvsa.settings.tokenUrl,
    DVSA_API_KEY: dvsa.settings.apiKey,
    DVSA_CLIENT_ID: dvsa.settings.clientId,
    DVSA_CLIENT_SECRET: dvsa.settings.clientSecret,
  };
  return { registry, environment, dvla, dvsa, logEntries, close };
};
