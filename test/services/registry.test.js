import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { inspect } from 'node:util';
import { startLocalRegistry } from '../support/localRegistry.js';
import { DVLA_VEHICLE, DVSA_VEHICLE, KNOWN_VIN, KNOWN_VRM } from '../support/registerServers.js';

const startRegistry = async (context, options) => {
  const localRegistry = await startLocalRegistry(options);
  context.after(localRegistry.close);
  return localRegistry;
};

// Concurrent, so that the tests that wait for the production timeout wait together.
describe('registry', { concurrency: true }, () => {
  for (const [registers, expected] of [
    [[], { vrmLookup: false, vinLookup: false }],
    [['dvla'], { vrmLookup: true, vinLookup: false }],
    [['dvsa'], { vrmLookup: true, vinLookup: true }],
    [['dvla', 'dvsa'], { vrmLookup: true, vinLookup: true }],
  ]) {
    it(`reports its capabilities with ${registers.join(' and ') || 'no register'}`, async (context) => {
      const { registry } = await startRegistry(context, { registers });

      assert.deepEqual(registry.capabilities, expected);
    });
  }

  it('refuses a lookup by mark with no register', async (context) => {
    const { registry } = await startRegistry(context, { registers: [] });

    await assert.rejects(registry.lookUpVrm(KNOWN_VRM), { code: 'registry_not_configured' });
  });

  it('refuses a lookup by VIN without DVSA', async (context) => {
    const { registry } = await startRegistry(context, { registers: ['dvla'] });

    await assert.rejects(registry.lookUpVin(KNOWN_VIN), { code: 'registry_not_configured' });
  });

  it('merges both records, with the DVLA value where both give a field', async (context) => {
    const { registry } = await startRegistry(context);

    assert.deepEqual(await registry.lookUpVrm(KNOWN_VRM), {
      vrm: 'AB12CDE',
      make: 'FORD',
      model: 'FOCUS',
      colour: 'BLUE',
      year: 2019,
      fuel: 'PETROL',
      tax: 'Untaxed',
      taxDueDate: '2026-11-02',
      mot: 'Valid',
      motExpiryDate: '2027-05-13',
      motMileage: 41207,
    });
  });

  it('queries both registers before either has responded', async (context) => {
    const { registry, dvla, dvsa } = await startRegistry(context);
    const pendingResponses = [];
    const respondAfterBothRequests = (body) => (_request, response) => {
      pendingResponses.push(() => response.json(body));
      if (pendingResponses.length === 2) pendingResponses.forEach((send) => send());
    };
    dvla.vehicleEndpoint.setHandler(respondAfterBothRequests(DVLA_VEHICLE));
    dvsa.vehicleEndpoint.setHandler(respondAfterBothRequests(DVSA_VEHICLE));

    const record = await registry.lookUpVrm(KNOWN_VRM);

    assert.deepEqual([record.tax, record.model], ['Untaxed', 'FOCUS']);
  });

  it('adds the tax status from DVLA to a car found by VIN', async (context) => {
    const { registry } = await startRegistry(context);

    assert.equal((await registry.lookUpVin(KNOWN_VIN)).tax, 'Untaxed');
  });

  const FAULTS = {
    fails: (endpoint) => endpoint.respondWith(500),
    'answers 404': (endpoint) => endpoint.respondWith(404, { errorCode: 'MOTH-NF-01' }),
    hangs: (endpoint) => endpoint.stopResponding(),
    'hangs mid-response': (endpoint) =>
      endpoint.setHandler((_request, response) => response.write('{')),
  };
  for (const [fault, injectFault] of Object.entries(FAULTS)) {
    it(`returns the DVSA record when DVLA ${fault}`, async (context) => {
      const { registry, dvla } = await startRegistry(context);
      injectFault(dvla.vehicleEndpoint);

      assert.equal((await registry.lookUpVrm(KNOWN_VRM)).model, 'FOCUS');
    });

    it(`returns the DVSA record for a VIN when DVLA ${fault}`, async (context) => {
      const { registry, dvla } = await startRegistry(context);
      injectFault(dvla.vehicleEndpoint);

      assert.equal((await registry.lookUpVin(KNOWN_VIN)).model, 'FOCUS');
    });

    for (const endpointName of ['vehicleEndpoint', 'tokenEndpoint']) {
      it(`returns the DVLA record when the DVSA ${endpointName} ${fault}`, async (context) => {
        const { registry, dvsa } = await startRegistry(context);
        injectFault(dvsa[endpointName]);

        assert.equal((await registry.lookUpVrm(KNOWN_VRM)).tax, 'Untaxed');
      });
    }
  }

  it('reports no record when neither register has the car', async (context) => {
    const { registry } = await startRegistry(context);

    await assert.rejects(registry.lookUpVrm('ZZ99ZZZ'), { status: 404 });
  });

  for (const register of ['dvla', 'dvsa']) {
    it(`reports an outage of ${register} when the other register has no record`, async (context) => {
      const localRegistry = await startRegistry(context);
      localRegistry[register].vehicleEndpoint.respondWith(503);

      await assert.rejects(localRegistry.registry.lookUpVrm('ZZ99ZZZ'), { status: 502 });
    });
  }

  it('times out when both registers hang', async (context) => {
    const { registry, dvla, dvsa } = await startRegistry(context);
    dvla.vehicleEndpoint.stopResponding();
    dvsa.vehicleEndpoint.stopResponding();

    await assert.rejects(registry.lookUpVrm(KNOWN_VRM), { status: 504, code: 'registry_timeout' });
  });

  it('logs a refused key although the other register answered', async (context) => {
    const { registry, dvla, logEntries } = await startRegistry(context);
    dvla.vehicleEndpoint.respondWith(403);

    await registry.lookUpVrm(KNOWN_VRM);

    const message = 'Vehicle register lookup failed';
    assert.deepEqual(logEntries, [
      { register: 'DVLA', reason: 'refused', detail: 'HTTP 403', message },
    ]);
  });

  it('keeps the mark and the credentials out of errors and logs', async (context) => {
    const { registry, dvla, dvsa, logEntries } = await startRegistry(context);
    dvla.vehicleEndpoint.respondWith(200, `${KNOWN_VRM} is not JSON`);
    dvsa.vehicleEndpoint.respondWith(500, { errorMessage: `Failed for ${KNOWN_VRM}` });

    const error = await registry.lookUpVrm(KNOWN_VRM).catch((lookupError) => lookupError);

    assert.equal(logEntries.length, 2);
    assert.doesNotMatch(
      inspect([error, logEntries], { depth: null }),
      /AB12CDE|api-key|dvsa-token/,
    );
  });
});
