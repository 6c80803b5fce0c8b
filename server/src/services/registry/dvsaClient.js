import { buildDvsaRecord, dvsaVehicleSchema } from './dvsaRecord.js';
import { createDvsaTokenCache } from './dvsaTokenCache.js';
import { parseResponse, sendRequest } from './registerRequest.js';

const EXPIRED_TOKEN_CODE = 'MOTH-FB-02';
// A 404 with any other code means that the URL is wrong, and says nothing about the car.
const NO_RECORD_CODE = 'MOTH-NF-01';

/** A client of the DVSA MOT History API. A lookup gives null when there is no such car. */
export const createDvsaClient = ({ url, apiKey, ...credentials }, clock) => {
  const tokenCache = createDvsaTokenCache(credentials, clock);

  const sendAuthorizedRequest = async (path, signal) => {
    const sendWithToken = (token) =>
      sendRequest(new URL(`/v1/trade/vehicles/${path}`, url), {
        headers: { Authorization: `Bearer ${token}`, 'X-API-Key': apiKey },
        signal,
      });

    const token = await tokenCache.getToken(signal);
    const response = await sendWithToken(token);
    if (response.body?.errorCode !== EXPIRED_TOKEN_CODE) return response;
    tokenCache.discardToken(token);
    return sendWithToken(await tokenCache.getToken(signal));
  };

  const findVehicle = async (path, signal) => {
    const response = await sendAuthorizedRequest(path, signal);
    if (response.body?.errorCode === NO_RECORD_CODE) return null;
    return buildDvsaRecord(parseResponse(response, dvsaVehicleSchema), clock.now());
  };

  return {
    name: 'DVSA',
    findByVrm: (vrm, signal) => findVehicle(`registration/${encodeURIComponent(vrm)}`, signal),
    findByVin: (vin, signal) => findVehicle(`vin/${encodeURIComponent(vin)}`, signal),
  };
};
