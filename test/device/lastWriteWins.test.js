import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@keyrail/domain/time';

import { selectVehicle } from '../../app/src/store/vehicleSelectors.js';
import { checkIn, readHistory, readVehicle } from '../support/stock.js';
import { addMember, createWorkspace } from '../support/team.js';
import { setUpDeviceTests } from './support/device.js';

const { server, startDevice, startAdminDevice } = await setUpDeviceTests();

const CLOCK_SKEWS_MS = {
  'correct clocks': [0, 0],
  'the earlier device a day fast': [DAY_MS, 0],
  'the later device a day slow': [0, -DAY_MS],
};

/** Relaunched offline, so that only the stored offset can correct its clock. */
const startOfflineDevice = async (user, clockSkewMs) => {
  const getDeviceTime = () => server.clock.now().getTime() + clockSkewMs;
  const device = await startDevice(user, { services: { getDeviceTime } });
  await device.goOffline();
  await device.launch();
  return device;
};

/** Two people edit one car five hours apart. The edit that was made later is sent first. */
const editConcurrently = async (clockSkewsMs, earlierFields, laterFields) => {
  const team = await createWorkspace(server);
  const vehicle = await checkIn(team.admin, { colour: 'Red', model: 'Ka' });
  const earlierDevice = await startOfflineDevice(team.admin, clockSkewsMs[0]);
  const laterDevice = await startOfflineDevice(await addMember(server, team), clockSkewsMs[1]);

  await earlierDevice.submit('editVehicle', vehicle, earlierFields);
  server.clock.advanceBy(5 * HOUR_MS);
  await laterDevice.submit('editVehicle', vehicle, laterFields);
  server.clock.advanceBy(HOUR_MS);
  for (const device of [laterDevice, earlierDevice]) {
    await device.goOnline();
    await device.waitUntilSynced();
  }
  const events = await readHistory(team.admin, vehicle);
  const edits = events.filter(({ type }) => type === 'edited');
  return { vehicle: earlierDevice.select(selectVehicle, vehicle.id), edits };
};

for (const [description, clockSkewsMs] of Object.entries(CLOCK_SKEWS_MS)) {
  test(`edits to different fields both stand, with ${description}`, async () => {
    const { vehicle } = await editConcurrently(
      clockSkewsMs,
      { colour: 'Blue' },
      { model: 'Fiesta' },
    );
    assert.deepEqual([vehicle.colour, vehicle.model], ['Blue', 'Fiesta']);
  });

  test(`the edit made later wins and history has both, with ${description}`, async () => {
    const { vehicle, edits } = await editConcurrently(
      clockSkewsMs,
      { colour: 'Blue' },
      { colour: 'Green' },
    );
    assert.equal(vehicle.colour, 'Green');
    assert.deepEqual(
      edits.map(({ isOvertaken }) => isOvertaken),
      [false, true],
    );
    assert.match(edits[1].summary, /Blue/);
  });
}

test('a device’s own edits keep their order when its clock is put back between them', async () => {
  let clockSkewMs = 0;
  const services = { getDeviceTime: () => Date.now() + clockSkewMs };
  const { admin, device } = await startAdminDevice({ services });
  await device.goOffline();
  const vehicle = await device.checkIn();
  await device.submit('editVehicle', vehicle, { colour: 'Blue' });
  clockSkewMs = -HOUR_MS;
  await device.launch();
  await device.submit('editVehicle', vehicle, { colour: 'Green' });

  await device.goOnline();
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, vehicle)).colour, 'Green');
});
