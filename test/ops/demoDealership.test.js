import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { ROLES, STAGES, TASK_TYPES } from '@keyrail/domain/constants';
import { findNextFreeKeyNumber } from '@keyrail/domain/duplicates';
import { DAY_MS, getElapsedMs } from '@keyrail/domain/time';
import { isLive } from '@keyrail/domain/vehicle';

import { loadDemoDealership } from '../../dev/demo/loadDemoDealership.js';
import { planStock } from '../../dev/demo/stockPlan.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { listVehicles } from '../support/stock.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const NOW = '2027-06-12T13:30:00.000Z';

const collectValues = (items, field) => new Set(items.flatMap((item) => item[field]));

const getDaysBetween = (start, end) => getElapsedMs(start, end) / DAY_MS;

describe('demo dealership', () => {
  let server, admin, workspace, members, allCars, liveCars;

  before(async () => {
    server = await startTestServer({ services: { clock: createTestClock(NOW) } });
    const demo = await loadDemoDealership(server);
    admin = createApiClient(server.url, demo.members.admin.token);
    workspace = demo.workspace;
    ({ members } = await readBody(admin.get('/members')));
    allCars = await listVehicles(admin);
    liveCars = allCars.filter(isLive);
  });
  after(() => server.stop());

  it('has a logo', () => {
    assert.ok(workspace.logoUrl);
  });

  it('has an active member of every role and trade', () => {
    const activeMembers = members.filter(({ state }) => state === 'active');

    assert.deepEqual(collectValues(activeMembers, 'role'), new Set(ROLES));
    assert.deepEqual(collectValues(activeMembers, 'trades'), new Set(TASK_TYPES));
  });

  it('has a pending and a suspended member', () => {
    assert.deepEqual(collectValues(members, 'state'), new Set(['active', 'pending', 'suspended']));
  });

  it('has about 50 live cars', () => {
    assert.ok(Math.abs(liveCars.length - 50) <= 5, `${liveCars.length} live cars`);
  });

  it('has cars at every stage', () => {
    assert.deepEqual(collectValues(allCars, 'stage'), new Set(STAGES));
  });

  it('has a photo of every live car', () => {
    assert.ok(liveCars.every((car) => car.coverPhotoId));
  });

  const LIVE_CAR_STATES = {
    'that is new and has only a last six': (car) => car.isNew && !car.vrm && car.lastSix,
    'with no key': (car) => car.keyNumber === null,
    'whose key is out': (car) => car.keyHolderId,
    'needed within a day': (car) => car.neededBy > NOW && getDaysBetween(NOW, car.neededBy) < 1,
    'with a missed deadline': (car) => car.neededBy && car.neededBy < NOW,
    'with a rejected sign-off': (car) => car.signoffRejection,
    'with a task note': (car) => car.tasks.some((task) => task.note),
    'with a recall': (car) => car.hasRecall,
  };
  for (const [description, hasState] of Object.entries(LIVE_CAR_STATES)) {
    it(`has a car ${description}`, () => {
      assert.ok(liveCars.some(hasState));
    });
  }

  it('has cars in every location', () => {
    assert.deepEqual(collectValues(liveCars, 'location'), new Set(workspace.locations));
  });

  it('has a pending approval of every kind', async () => {
    const { approvals } = await readBody(admin.get('/approvals'));

    const expectedKinds = new Set(['membership', 'prep_signoff', 'mileage_correction']);
    assert.deepEqual(collectValues(approvals, 'kind'), expectedKinds);
  });

  it('has a comment that mentions the valeter', async () => {
    const { events } = await readBody(admin.get('/history?q=deposit'));

    const valeter = members.find(({ trades }) => trades.includes('valet'));
    assert.deepEqual(events[0].details.mentions, [valeter.id]);
  });

  it('has prep times that fall in each of the last three months', () => {
    const [lastMonth, secondMonth, firstMonth] = [0, 1, 2].map((monthsAgo) => {
      const prepDays = allCars
        .filter((car) => car.firstReadyAt)
        .filter((car) => Math.floor(getDaysBetween(car.firstReadyAt, NOW) / 30) === monthsAgo)
        .map((car) => getDaysBetween(car.createdAt, car.firstReadyAt));
      return prepDays.reduce((sum, days) => sum + days) / prepDays.length;
    });

    assert.ok(firstMonth > secondMonth && secondMonth > lastMonth);
  });

  it('leaves AB12CDE and K47291 free', () => {
    assert.ok(allCars.every((car) => car.vrm !== 'AB12CDE' && car.lastSix !== 'K47291'));
  });

  it('leaves 14 as the lowest free key', () => {
    assert.equal(findNextFreeKeyNumber(liveCars), '14');
  });
});

describe('demo stock plan', () => {
  it('is the same on every load', () => {
    const listFields = () => planStock(new Date(NOW)).map((step) => step.fields);

    assert.deepEqual(listFields(), listFields());
  });

  for (const loadTime of [
    '2027-03-28T01:30:00.000Z',
    '2027-10-31T08:00:00.000Z',
    '2027-12-31T23:59:00.000Z',
  ]) {
    it(`is in time order and in the past when loaded at ${loadTime}`, () => {
      const times = [...planStock(new Date(loadTime)).map((step) => step.madeAt), loadTime];

      assert.deepEqual(times, times.toSorted());
    });
  }
});
