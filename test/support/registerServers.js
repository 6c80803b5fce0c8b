import { once } from 'node:events';
import express from 'express';

export const KNOWN_VRM = 'AB12CDE';
export const KNOWN_VIN = 'WF0AXXGCHAKK47291';

export const DVLA_VEHICLE = {
  registrationNumber: KNOWN_VRM,
  make: 'FORD',
  colour: 'BLUE',
  yearOfManufacture: 2019,
  fuelType: 'PETROL',
  taxStatus: 'Untaxed',
  taxDueDate: '2026-11-02',
  motStatus: 'Valid',
  motExpiryDate: '2027-05-13',
};

export const DVSA_MOT_TEST = {
  completedDate: '2026-05-08T10:21:04.000Z',
  testResult: 'PASSED',
  expiryDate: '2027-05-13',
  odometerValue: '41207',
  odometerUnit: 'MI',
  odometerResultType: 'READ',
};

export const DVSA_VEHICLE = {
  registration: KNOWN_VRM,
  make: 'FORD',
  model: 'FOCUS',
  primaryColour: 'Blue',
  fuelType: 'Petrol',
  manufactureDate: '2019-05-14',
  hasOutstandingRecall: 'Unknown',
  motTests: [DVSA_MOT_TEST],
};

/** An Express handler that records its requests, and whose behaviour a test can replace. */
const createEndpoint = (defaultHandler) => {
  const requests = [];
  let currentHandler = defaultHandler;
  const setHandler = (handler) => {
    currentHandler = handler;
  };

  return {
    requests,
    setHandler,
    respondWith: (status, body) =>
      setHandler((_request, response) => response.status(status).send(body)),
    stopResponding: () => setHandler(() => {}),
    restoreHandler: () => setHandler(defaultHandler),
    handleRequest: (request, response) => {
      requests.push({ path: request.path, headers: request.headers, body: request.body });
      return currentHandler(request, response);
    },
  };
};

const listenOnLoopback = async (app) => {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
};

/** A local DVLA Vehicle Enquiry Service. `vehicles` maps a mark to its response body. */
export const startDvlaServer = async (vehicles = { [KNOWN_VRM]: DVLA_VEHICLE }) => {
  const path = '/vehicle-enquiry/v1/vehicles';
  const apiKey = 'dvla-api-key';

  const vehicleEndpoint = createEndpoint((request, response) => {
    if (request.get('x-api-key') !== apiKey) {
      return response.status(403).json({ message: 'Forbidden' });
    }
    const vehicle = vehicles[request.body.registrationNumber];
    if (vehicle) return response.json(vehicle);
    const errors = [{ status: '404', code: '404', title: 'Vehicle Not Found' }];
    return response.status(404).json({ errors });
  });

  const app = express().post(path, express.json(), vehicleEndpoint.handleRequest);
  const { origin, close } = await listenOnLoopback(app);
  return { settings: { url: origin + path, apiKey }, vehicleEndpoint, close };
};

/** A local DVSA MOT History API with its token service. `vehicles` maps a mark or VIN to its body. */
export const startDvsaServer = async (
  vehicles = { [KNOWN_VRM]: DVSA_VEHICLE, [KNOWN_VIN]: DVSA_VEHICLE },
) => {
  const credentials = { clientId: 'dvsa-client', clientSecret: 'a+b&c=d', apiKey: 'dvsa-api-key' };
  const validAuthorizations = new Set();

  const tokenEndpoint = createEndpoint(({ body }, response) => {
    if (
      body.client_id !== credentials.clientId ||
      body.client_secret !== credentials.clientSecret
    ) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    const token = `dvsa-token-${tokenEndpoint.requests.length}`;
    validAuthorizations.add(`Bearer ${token}`);
    return response.json({ token_type: 'Bearer', expires_in: 1199, access_token: token });
  });

  const vehicleEndpoint = createEndpoint((request, response) => {
    const sendError = (status, errorCode) =>
      response.status(status).json({ errorCode, errorMessage: request.path, requestId: '1' });
    if (request.get('X-API-Key') !== credentials.apiKey) return sendError(403);
    if (!validAuthorizations.has(request.get('Authorization'))) return sendError(403, 'MOTH-FB-02');
    const vehicle = vehicles[request.params.identifier];
    return vehicle ? response.json(vehicle) : sendError(404, 'MOTH-NF-01');
  });

  const app = express()
    .post('/token', express.urlencoded(), tokenEndpoint.handleRequest)
    .get('/v1/trade/vehicles/registration/:identifier', vehicleEndpoint.handleRequest)
    .get('/v1/trade/vehicles/vin/:identifier', vehicleEndpoint.handleRequest);
  const { origin, close } = await listenOnLoopback(app);
  return {
    settings: { url: origin, tokenUrl: `${origin}/token`, ...credentials },
    tokenEndpoint,
    vehicleEndpoint,
    expireTokens: () => validAuthorizations.clear(),
    close,
  };
};
