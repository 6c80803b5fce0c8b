import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { createLogger } from '../../server/src/services/logger.js';
import { parseSettings } from '../../server/src/settings.js';
import { listStatuses, readBody } from '../support/apiClient.js';
import {
  KNOWN_VIN,
  KNOWN_VRM,
  startDvlaServer,
  startDvsaServer,
} from '../support/registerServers.js';
import { createTeam } from '../support/team.js';
import { startTestServer, TEST_ENVIRONMENT } from '../support/testServer.js';

describe('GET /lookup', () => {
  const logLines = [];
  let dvla, dvsa, server, team;

  before(async () => {
    [dvla, dvsa] = await Promise.all([startDvlaServer(), startDvsaServer()]);
    server = await startTestServer({
      environment: {
        DVLA_URL: dvla.settings.url,
        DVLA_API_KEY: dvla.settings.apiKey,
        DVSA_URL: dvsa.settings.url,
        DVSA_API_KEY: dvsa.settings.apiKey,
        DVSA_TOKEN_URL: dvsa.settings.tokenUrl,
        DVSA_CLIENT_ID: dvsa.settings.clientId,
        DVSA_CLIENT_SECRET: dvsa.settings.clientSecret,
      },
      services: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
    });
    team = await createTeam(server);
  });
  afterEach(() => {
    dvla.vehicleEndpoint.restoreHandler();
    dvsa.vehicleEndpoint.restoreHandler();
  });
  after(() => Promise.all([server.stop(), dvla.close(), dvsa.close()]));

  it('is announced in the capabilities of /me', async () => {
    const { capabilities } = await readBody(team.sales.get('/me'));

    assert.deepEqual(capabilities, { vrmLookup: true, vinLookup: true });
  });

  it('returns the merged record for a mark in any case and spacing', async () => {
    const { make, colour, year, model } = await readBody(team.sales.get('/lookup/vrm/ab12%20cde'));

    assert.deepEqual([make, colour, year, model], ['FORD', 'BLUE', 2019, 'FOCUS']);
  });

  it('returns the mark for a VIN', async () => {
    const record = await readBody(team.sales.get(`/lookup/vin/${KNOWN_VIN}`));

    assert.equal(record.vrm, KNOWN_VRM);
  });

  it('answers 404 for an unknown car', async () => {
    const { status, body } = await team.sales.get('/lookup/vrm/ZZ99ZZZ');

    assert.deepEqual([status, body.message], [404, 'No record – enter details manually']);
  });

  it('answers 502, and not 401, when the registers refuse the keys', async () => {
    dvla.vehicleEndpoint.respondWith(403);
    dvsa.vehicleEndpoint.respondWith(401);

    const { status, body } = await team.sales.get(`/lookup/vrm/${KNOWN_VRM}`);

    assert.deepEqual([status, body.code], [502, 'registry_refused']);
  });

  it('refuses a malformed identifier without querying a register', async () => {
    const requestCount = dvsa.vehicleEndpoint.requests.length;
    const paths = ['/lookup/vrm/A', '/lookup/vrm/AB%2F12', '/lookup/vin/K47291'];

    assert.deepEqual(
      await listStatuses(paths.map((path) => team.sales.get(path))),
      [400, 400, 400],
    );
    assert.equal(dvsa.vehicleEndpoint.requests.length, requestCount);
  });

  it('refuses prep staff', async () => {
    assert.equal((await team.prep.get(`/lookup/vrm/${KNOWN_VRM}`)).status, 403);
  });

  it('allows each person 120 lookups a minute', async () => {
    const path = `/lookup/vrm/${KNOWN_VRM}`;

    const statuses = await listStatuses(Array.from({ length: 121 }, () => team.manager.get(path)));

    assert.deepEqual(statuses, [...Array(120).fill(200), 429]);
    assert.equal((await team.sales.get(path)).status, 200);
  });

  it('logs a failed lookup without its mark', async () => {
    dvla.vehicleEndpoint.respondWith(500, { message: KNOWN_VRM });
    dvsa.vehicleEndpoint.respondWith(500, { errorMessage: KNOWN_VRM });

    await team.sales.get(`/lookup/vrm/${KNOWN_VRM}`);

    assert.match(logLines.join(''), /"register":"DVLA","reason":"unavailable"/);
    assert.doesNotMatch(logLines.join(''), /AB12CDE/);
  });
});

describe('register settings', () => {
  const parseRegisterSettings = (variables) =>
    parseSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: 'postgres://127.0.0.1/keyrail',
      SMTP_URL: 'smtp://127.0.0.1',
      ...variables,
    });

  it('configure no register by default', () => {
    const { dvla, dvsa } = parseRegisterSettings({});

    assert.deepEqual([dvla, dvsa], [null, null]);
  });

  it('default to the live DVLA endpoint', () => {
    assert.deepEqual(parseRegisterSettings({ DVLA_API_KEY: 'key' }).dvla, {
      apiKey: 'key',
      url: 'https://driver-vehicle-licensing.api.gov.uk/vehicle-enquiry/v1/vehicles',
    });
  });

  it('name the missing part of the DVSA credentials', () => {
    const variables = { DVSA_CLIENT_ID: 'id', DVSA_CLIENT_SECRET: 'secret', DVSA_API_KEY: 'key' };

    assert.throws(() => parseRegisterSettings(variables), /DVSA_TOKEN_URL is required/);
  });
});
