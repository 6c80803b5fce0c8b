import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { addSeconds } from 'date-fns/addSeconds';
import { startLocalRegistry } from '../support/localRegistry.js';
import { DVSA_MOT_TEST, DVSA_VEHICLE, KNOWN_VIN, KNOWN_VRM } from '../support/registerServers.js';

describe('DVSA alone', () => {
  let registry, dvsa, close, currentTime;

  beforeEach(async () => {
    currentTime = new Date('2027-01-08T12:00:00Z');
    const clock = { now: () => currentTime };
    ({ registry, dvsa, close } = await startLocalRegistry({ registers: ['dvsa'], clock }));
  });
  afterEach(() => close());

  const lookUpKnownCar = () => registry.lookUpVrm(KNOWN_VRM);

  const lookUpWithFields = (fields) => {
    dvsa.vehicleEndpoint.respondWith(200, { ...DVSA_VEHICLE, ...fields });
    return lookUpKnownCar();
  };

  const buildMotTest = (year, fields) => ({
    ...DVSA_MOT_TEST,
    completedDate: `${year}-05-08T10:21:04.000Z`,
    expiryDate: `${year + 1}-05-13`,
    ...fields,
  });

  describe('record', () => {
    it('is found by mark', async () => {
      assert.deepEqual(await lookUpKnownCar(), {
        vrm: 'AB12CDE',
        make: 'FORD',
        model: 'FOCUS',
        colour: 'Blue',
        year: 2019,
        fuel: 'Petrol',
        mot: 'Valid',
        motExpiryDate: '2027-05-13',
        motMileage: 41207,
      });
      assert.equal(
        dvsa.vehicleEndpoint.requests[0].path,
        '/v1/trade/vehicles/registration/AB12CDE',
      );
    });

    it('is found by VIN', async () => {
      const record = await registry.lookUpVin(KNOWN_VIN);

      assert.equal(record.vrm, KNOWN_VRM);
      assert.equal(dvsa.vehicleEndpoint.requests[0].path, `/v1/trade/vehicles/vin/${KNOWN_VIN}`);
    });

    it('leaves out fields that are null or absent', async () => {
      const body = { registration: KNOWN_VRM, make: null, manufactureDate: null, motTests: null };
      dvsa.vehicleEndpoint.respondWith(200, body);

      assert.deepEqual(await lookUpKnownCar(), { vrm: KNOWN_VRM });
    });

    it('gives the year and first MOT date of a car that was never tested', async () => {
      const body = {
        registration: KNOWN_VRM,
        manufactureYear: '2025',
        motTestDueDate: '2028-03-01',
      };
      dvsa.vehicleEndpoint.respondWith(200, body);

      assert.deepEqual(await lookUpKnownCar(), {
        vrm: KNOWN_VRM,
        year: 2025,
        mot: 'Not yet due',
        motExpiryDate: '2028-03-01',
      });
    });

    it('takes the mileage from the latest test, whatever the order', async () => {
      const motTests = [
        buildMotTest(2024, { odometerValue: '20000' }),
        buildMotTest(2026, { odometerValue: '40000' }),
        buildMotTest(2025, { odometerValue: '30000' }),
      ];

      assert.equal((await lookUpWithFields({ motTests })).motMileage, 40000);
    });

    it('converts kilometres to miles', async () => {
      const motTests = [buildMotTest(2026, { odometerValue: '100000', odometerUnit: 'KM' })];

      assert.equal((await lookUpWithFields({ motTests })).motMileage, 62137);
    });

    it('ignores an odometer that was not read', async () => {
      const motTests = [
        buildMotTest(2026, { odometerValue: '0', odometerResultType: 'UNREADABLE' }),
        buildMotTest(2025, { odometerValue: '30000' }),
      ];

      assert.equal((await lookUpWithFields({ motTests })).motMileage, 30000);
    });

    it('takes the expiry date from the latest pass', async () => {
      const failedTest = buildMotTest(2026, { testResult: 'FAILED', expiryDate: null });

      const record = await lookUpWithFields({ motTests: [failedTest, buildMotTest(2025)] });

      assert.deepEqual([record.mot, record.motExpiryDate], ['Not valid', '2026-05-13']);
    });

    it('keeps an MOT valid until midnight in the UK on its expiry date', async () => {
      currentTime = new Date('2027-05-13T23:59:00+01:00');
      assert.equal((await lookUpKnownCar()).mot, 'Valid');

      currentTime = new Date('2027-05-14T00:01:00+01:00');
      assert.equal((await lookUpKnownCar()).mot, 'Not valid');
    });

    const EXPECTED_RECALLS = { Yes: true, No: false, Unknown: undefined, Unavailable: undefined };
    for (const [hasOutstandingRecall, expected] of Object.entries(EXPECTED_RECALLS)) {
      it(`maps the recall status ${hasOutstandingRecall} to ${expected}`, async () => {
        assert.equal((await lookUpWithFields({ hasOutstandingRecall })).hasRecall, expected);
      });
    }
  });

  describe('errors', () => {
    for (const [status, errorCode, expectedCode] of [
      [404, 'MOTH-NF-01', 'not_found'],
      [404, 'MOTH-NF-02', 'registry_unavailable'],
      [404, undefined, 'registry_unavailable'],
      [401, undefined, 'registry_refused'],
      [403, undefined, 'registry_refused'],
      [429, 'MOTH-RL-01', 'registry_throttled'],
      [429, 'MOTH-RL-02', 'registry_throttled'],
      [500, undefined, 'registry_unavailable'],
    ]) {
      it(`maps ${status} with ${errorCode ?? 'no error code'} to ${expectedCode}`, async () => {
        dvsa.vehicleEndpoint.respondWith(status, { errorCode });

        await assert.rejects(lookUpKnownCar(), { code: expectedCode });
      });
    }

    it('treats 200 without a vehicle as an outage', async () => {
      dvsa.vehicleEndpoint.respondWith(200, { message: 'Down for maintenance' });

      await assert.rejects(lookUpKnownCar(), { code: 'registry_unavailable' });
    });
  });

  describe('access token', () => {
    it('is requested with the client credentials', async () => {
      await lookUpKnownCar();

      assert.deepEqual(dvsa.tokenEndpoint.requests[0].body, {
        grant_type: 'client_credentials',
        client_id: dvsa.settings.clientId,
        client_secret: dvsa.settings.clientSecret,
        scope: 'https://tapi.dvsa.gov.uk/.default',
      });
    });

    it('is shared by concurrent lookups', async () => {
      await Promise.all(Array.from({ length: 10 }, lookUpKnownCar));

      assert.equal(dvsa.tokenEndpoint.requests.length, 1);
    });

    it('is reused until expires_in has passed', async () => {
      await lookUpKnownCar();

      currentTime = addSeconds(currentTime, 1100);
      await lookUpKnownCar();
      assert.equal(dvsa.tokenEndpoint.requests.length, 1);

      currentTime = addSeconds(currentTime, 99);
      await lookUpKnownCar();
      assert.equal(dvsa.tokenEndpoint.requests.length, 2);
    });

    it('is renewed once for all lookups when DVSA reports it expired', async () => {
      await lookUpKnownCar();
      dvsa.expireTokens();

      const records = await Promise.all(Array.from({ length: 5 }, lookUpKnownCar));

      assert.ok(records.every((record) => record.model === 'FOCUS'));
      assert.equal(dvsa.tokenEndpoint.requests.length, 2);
    });

    it('is not renewed twice in one lookup', async () => {
      dvsa.vehicleEndpoint.respondWith(403, { errorCode: 'MOTH-FB-02' });

      await assert.rejects(lookUpKnownCar(), { code: 'registry_refused' });
      assert.equal(dvsa.vehicleEndpoint.requests.length, 2);
    });

    for (const [status, expectedCode] of [
      [200, 'registry_unavailable'],
      [400, 'registry_refused'],
      [401, 'registry_refused'],
      [404, 'registry_unavailable'],
      [500, 'registry_unavailable'],
    ]) {
      it(`maps ${status} without a token to ${expectedCode}`, async () => {
        dvsa.tokenEndpoint.respondWith(status, { error: 'failed' });

        await assert.rejects(lookUpKnownCar(), { code: expectedCode });
      });
    }

    it('is requested again after a failed request', async () => {
      dvsa.tokenEndpoint.respondWith(500);
      await assert.rejects(lookUpKnownCar());
      dvsa.tokenEndpoint.restoreHandler();

      assert.equal((await lookUpKnownCar()).model, 'FOCUS');
    });
  });
});
