import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { startLocalRegistry } from '../support/localRegistry.js';
import { DVLA_VEHICLE, KNOWN_VRM, startDvlaServer } from '../support/registerServers.js';

const NO_RECORD = { status: 404, message: 'No record – enter details manually' };

const ERROR_BODIES = {
  'an errors list': { errors: [{ title: 'Failed' }] },
  'a message': { message: 'Failed' },
  'an HTML page': '<html><body>Failed</body></html>',
};

describe('DVLA alone', () => {
  let registry, dvla, close;

  beforeEach(async () => {
    ({ registry, dvla, close } = await startLocalRegistry({ registers: ['dvla'] }));
  });
  afterEach(() => close());

  const lookUpWithResponse = (status, body) => {
    dvla.vehicleEndpoint.respondWith(status, body);
    return registry.lookUpVrm(KNOWN_VRM);
  };

  it('posts the mark as JSON with the API key', async () => {
    await registry.lookUpVrm(KNOWN_VRM);

    const [{ headers, body }] = dvla.vehicleEndpoint.requests;
    assert.deepEqual(body, { registrationNumber: 'AB12CDE' });
    assert.equal(headers['x-api-key'], dvla.settings.apiKey);
  });

  it('returns the record', async () => {
    assert.deepEqual(await registry.lookUpVrm(KNOWN_VRM), {
      vrm: 'AB12CDE',
      make: 'FORD',
      colour: 'BLUE',
      year: 2019,
      fuel: 'PETROL',
      tax: 'Untaxed',
      taxDueDate: '2026-11-02',
      mot: 'Valid',
      motExpiryDate: '2027-05-13',
    });
  });

  it('leaves out fields that are absent, null or empty', async () => {
    const body = { registrationNumber: KNOWN_VRM, make: null, taxDueDate: '', motExpiryDate: '' };

    assert.deepEqual(await lookUpWithResponse(200, body), { vrm: KNOWN_VRM });
  });

  for (const taxStatus of ['Taxed', 'Untaxed', 'SORN', 'Not Taxed for on Road Use']) {
    it(`returns the tax status "${taxStatus}"`, async () => {
      const record = await lookUpWithResponse(200, { ...DVLA_VEHICLE, taxStatus });

      assert.equal(record.tax, taxStatus);
    });
  }

  for (const motStatus of [
    'Valid',
    'Not valid',
    'No details held by DVLA',
    'No results returned',
  ]) {
    it(`returns the MOT status "${motStatus}"`, async () => {
      const record = await lookUpWithResponse(200, { ...DVLA_VEHICLE, motStatus });

      assert.equal(record.mot, motStatus);
    });
  }

  it('returns the fuel of an electric car as given', async () => {
    const record = await lookUpWithResponse(200, { ...DVLA_VEHICLE, fuelType: 'ELECTRICITY' });

    assert.equal(record.fuel, 'ELECTRICITY');
  });

  it('reports no record for an unknown mark', async () => {
    await assert.rejects(registry.lookUpVrm('ZZ99ZZZ'), NO_RECORD);
  });

  const EXPECTED_ERRORS = {
    400: NO_RECORD,
    403: { status: 502, code: 'registry_refused' },
    404: NO_RECORD,
    429: { status: 503, code: 'registry_throttled' },
    500: { status: 502, code: 'registry_unavailable' },
    503: { status: 502, code: 'registry_unavailable' },
  };
  for (const [status, expectedError] of Object.entries(EXPECTED_ERRORS)) {
    for (const [shape, body] of Object.entries(ERROR_BODIES)) {
      it(`maps ${status} with ${shape} to ${expectedError.code ?? 'no record'}`, async () => {
        await assert.rejects(lookUpWithResponse(Number(status), body), expectedError);
      });
    }
  }

  for (const [shape, body] of Object.entries(ERROR_BODIES)) {
    it(`treats 200 with ${shape} as an outage`, async () => {
      await assert.rejects(lookUpWithResponse(200, body), { code: 'registry_unavailable' });
    });
  }

  it('treats a dropped connection as an outage', async () => {
    dvla.vehicleEndpoint.setHandler((request) => request.socket.destroy());

    await assert.rejects(registry.lookUpVrm(KNOWN_VRM), { code: 'registry_unavailable' });
  });

  it('does not send the API key to the target of a redirect', async (context) => {
    const otherServer = await startDvlaServer();
    context.after(otherServer.close);
    dvla.vehicleEndpoint.setHandler((_request, response) =>
      response.redirect(307, otherServer.settings.url),
    );

    await assert.rejects(registry.lookUpVrm(KNOWN_VRM), { code: 'registry_unavailable' });
    assert.deepEqual(otherServer.vehicleEndpoint.requests, []);
  });
});
