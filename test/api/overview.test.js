import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { readBody } from '../support/apiClient.js';
import { commitStockFile } from '../support/spreadsheets.js';
import { checkInAt, updateTask } from '../support/stock.js';
import { createWorkspace, decideApproval } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

// UK clocks went back on Sunday 25 October 2026. The expected values are worked out from this table.
//
// | Vehicle | Arrived          | First ready      | Days | Valet waiting | Valet working |
// | REOPEN  | Sat 17 Oct 00:30 | Mon 19 Oct 00:30 | 2    | 12 h + 6 h    | 6 h + 6 h     |
// | CLOCKS  | Fri 23 Oct 12:00 | Mon 26 Oct 12:00 | 3    | 6 h           | 12 h          |
// | OFFLINE | Mon 26 Oct 09:00 | Sun 1 Nov 09:00  | 6    | 24 h          | 36 h          |
// | IMPORT  | Thu 1 Oct        | imported as ready: excluded                             |

const clock = createTestClock('2026-10-16T09:00+01:00');
const server = await startTestServer({ services: { clock } });
after(server.stop);
const { admin } = await createWorkspace(server);

const setClock = (time) => clock.advanceBy(Date.parse(time) - clock.now());

/** Only the valet task is needed. A step is `[time, 'approved' or the valet's status]`. */
const replayVehicleHistory = async ({ vrm, madeAt, receivedAt = madeAt, steps }) => {
  setClock(receivedAt);
  const vehicle = await checkInAt(admin, madeAt, { vrm });
  for (const taskType of ['mpc', 'photos', 'bodywork'])
    await updateTask(admin, vehicle, taskType, { status: 'not_needed' });
  for (const [time, status] of steps) {
    setClock(time);
    if (status === 'approved') await decideApproval(admin, vehicle.id);
    else await updateTask(admin, vehicle, 'valet', { status });
  }
};

await replayVehicleHistory({
  vrm: 'REOPEN',
  madeAt: '2026-10-17T00:30+01:00',
  steps: [
    ['2026-10-17T12:30+01:00', 'in_progress'],
    ['2026-10-17T18:30+01:00', 'done'],
    ['2026-10-18T00:30+01:00', 'todo'],
    ['2026-10-18T06:30+01:00', 'in_progress'],
    ['2026-10-18T12:30+01:00', 'done'],
    ['2026-10-19T00:30+01:00', 'approved'], // Still Sunday in UTC.
  ],
});
await replayVehicleHistory({
  vrm: 'CLOCKS',
  madeAt: '2026-10-23T12:00+01:00',
  steps: [
    ['2026-10-23T18:00+01:00', 'in_progress'],
    ['2026-10-24T06:00+01:00', 'done'],
    ['2026-10-26T12:00Z', 'approved'], // 73 hours after arrival.
  ],
});
await replayVehicleHistory({
  vrm: 'OFFLINE',
  madeAt: '2026-10-26T09:00Z',
  receivedAt: '2026-10-26T17:00Z',
  steps: [
    ['2026-10-27T09:00Z', 'in_progress'],
    ['2026-10-28T21:00Z', 'done'],
    ['2026-11-01T09:00Z', 'approved'],
    ['2026-11-02T09:00Z', 'todo'], // A handover valet, after the first sign-off.
    ['2026-11-03T09:00Z', 'done'],
    ['2026-11-03T10:00Z', 'approved'],
  ],
});
await commitStockFile(admin, 'Reg,Status,Date in\nIM12PRT,Ready,01/10/2026');
setClock('2026-11-04T12:00Z');

const readOverview = (weekCount) => readBody(admin.get(`/reports/overview?weeks=${weekCount}`));

test('the median covers the vehicles that first became ready, without the imported one', async () => {
  const { medianDaysToReady, readyCount } = await readOverview(4);
  assert.deepEqual({ medianDaysToReady, readyCount }, { medianDaysToReady: 3, readyCount: 3 });
});

test('weeks start at UK midnight on Monday', async () => {
  assert.deepEqual((await readOverview(4)).weeks, [
    { startDate: '2026-10-12', medianDaysToReady: null, readyCount: 0 },
    { startDate: '2026-10-19', medianDaysToReady: 2, readyCount: 1 },
    { startDate: '2026-10-26', medianDaysToReady: 4.5, readyCount: 2 },
    { startDate: '2026-11-02', medianDaysToReady: null, readyCount: 0 },
  ]);
});

test('a shorter period leaves out earlier sign-offs', async () => {
  assert.equal((await readOverview(2)).medianDaysToReady, 4.5);
});

test('task times average the hours before the first sign-off', async () => {
  const { taskTimes } = await readOverview(4);
  const formatHours = (days) => (days * 24).toFixed(3);
  assert.deepEqual(
    taskTimes.map((row) => [row.type, formatHours(row.waitingDays), formatHours(row.workingDays)]),
    [['valet', '16.000', '20.000']],
  );
});

test('the vehicles of one week are listed slowest first', async () => {
  const { vehicles } = await readBody(
    admin.get('/reports/ready-vehicles?weeks=1&until=2026-10-26'),
  );
  assert.deepEqual(
    vehicles.map(({ vrm, daysToReady }) => `${vrm} ${daysToReady}`),
    ['OFFLINE 6', 'CLOCKS 3'],
  );
});

test('a new workspace has no median, and the default target', async () => {
  const otherAdmin = (await createWorkspace(server)).admin;
  const { medianDaysToReady, taskTimes, targetDaysToReady } = await readBody(
    otherAdmin.get('/reports/overview'),
  );
  assert.deepEqual([medianDaysToReady, taskTimes, targetDaysToReady], [null, [], 5]);
});

test('a week count of 0 is refused', async () => {
  assert.equal((await admin.get('/reports/overview?weeks=0')).status, 400);
});
