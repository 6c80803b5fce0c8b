import { createDvlaClient } from './dvlaClient.js';
import { createDvsaClient } from './dvsaClient.js';
import { createLookupError, createNoRecordError } from './lookupErrors.js';
import { RegisterError } from './registerRequest.js';

// The app gives up after 8 s. The other 2 s are for the phone's own connection.
const LOOKUP_TIMEOUT_MS = 6000;

/** Merges the records in `outcomes`, later over earlier. "No record" needs every register to say so. */
const mergeOutcomes = (outcomes) => {
  const records = outcomes.map((outcome) => outcome.record).filter(Boolean);
  if (records.length > 0) return Object.assign({}, ...records);
  const failure = outcomes.findLast((outcome) => outcome.failureReason);
  throw failure ? createLookupError(failure.failureReason) : createNoRecordError();
};

/**
 * Vehicle lookup in the DVLA and DVSA registers. `dvla` and `dvsa` are their settings, or null
 * for a register that the dealer has no keys for. A lookup gives a record or throws a KeyrailError.
 */
export const createRegistry = ({ dvla, dvsa, clock, logger }) => {
  const dvlaClient = dvla && createDvlaClient(dvla);
  const dvsaClient = dvsa && createDvsaClient(dvsa, clock);
  // DVLA is last so that its values override DVSA's.
  const clients = [dvsaClient, dvlaClient].filter(Boolean);

  const getOutcome = async (client, pendingRecord) => {
    try {
      return { record: await pendingRecord };
    } catch (error) {
      if (!(error instanceof RegisterError)) throw error;
      const { reason, detail } = error;
      logger.warn({ register: client.name, reason, detail }, 'Vehicle register lookup failed');
      return { failureReason: reason };
    }
  };

  const lookUpVrm = async (vrm) => {
    if (clients.length === 0) throw createLookupError('not_configured');
    const signal = AbortSignal.timeout(LOOKUP_TIMEOUT_MS);
    const outcomes = clients.map((client) => getOutcome(client, client.findByVrm(vrm, signal)));
    return mergeOutcomes(await Promise.all(outcomes));
  };

  /** Only DVSA accepts a VIN. The mark that it returns is then looked up at DVLA, for the tax. */
  const lookUpVin = async (vin) => {
    if (!dvsaClient) throw createLookupError('not_configured');
    const signal = AbortSignal.timeout(LOOKUP_TIMEOUT_MS);
    const outcomes = [await getOutcome(dvsaClient, dvsaClient.findByVin(vin, signal))];
    const vrm = outcomes[0].record?.vrm;
    if (dvlaClient && vrm) {
      outcomes.push(await getOutcome(dvlaClient, dvlaClient.findByVrm(vrm, signal)));
    }
    return mergeOutcomes(outcomes);
  };

  return {
    capabilities: { vrmLookup: clients.length > 0, vinLookup: Boolean(dvsaClient) },
    lookUpVrm,
    lookUpVin,
  };
};
