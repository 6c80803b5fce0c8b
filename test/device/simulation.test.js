import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { selectVehicles } from '../../app/src/store/vehicleSelectors.js';
import { UNSENT_PREFIX } from '../../app/src/sync/storageKeys.js';
import { readHistory, readVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';
import { runSimulation } from './support/simulation.js';

const WRITE_COUNT = Number(process.env.SIMULATION_WRITES ?? 200);
const SEED = process.env.SIMULATION_SEED ?? 'keyrail';

const { server, startDevice } = await setUpDeviceTests();

let simulation;
/** Each vehicle on the server, with its `photos`, its `events` and the `writes` made to it. */
const records = [];

before(async () => {
  simulation = await runSimulation({ server, startDevice, seed: SEED, writeCount: WRITE_COUNT });
  const { admin } = simulation;
  for (const { id } of (await startDevice(admin)).select(selectVehicles)) {
    const { photos, ...vehicle } = await readVehicle(admin, { id });
    const writes = simulation.writes.filter(({ vehicleId }) => vehicleId === id);
    records.push({ vehicle, photos, events: await readHistory(admin, vehicle), writes });
  }
});

const filterByType = (items, type) => items.filter((item) => item.type === type);

const getCachedFields = ({ fieldTimes, areNotesMissing, ...fields }) => fields;

const getLastValue = (writes, field) =>
  writes.findLast(({ fields }) => field in fields)?.fields[field];

test('every device converges on the server’s stock', (context) => {
  context.diagnostic(
    JSON.stringify({ writes: WRITE_COUNT, vehicles: records.length, ...simulation.counts }),
  );
  const expectedVehicles = records.map(({ vehicle }) => getCachedFields(vehicle));
  for (const device of simulation.devices) {
    assert.deepEqual(device.select(selectVehicles).map(getCachedFields), expectedVehicles);
  }
});

test('every write belongs to a car on the server', () => {
  assert.equal(records.flatMap(({ writes }) => writes).length, WRITE_COUNT);
});

test('every car is checked in once, and its history has the notes of each duplicate', () => {
  for (const { events, writes } of records) {
    assert.equal(filterByType(events, 'checked_in').length, 1);
    for (const { fields } of filterByType(writes, 'checkIn')) {
      assert.ok(events.some(({ summary }) => summary.includes(fields.conditionNotes)));
    }
  }
});

test('every photo is stored once', () => {
  for (const { photos, writes } of records) {
    assert.equal(photos.length, filterByType(writes, 'addPhoto').length);
  }
});

test('every edit, comment and photo is in history once', () => {
  for (const { events, writes } of records) {
    for (const { commandId } of ['editVehicle', 'addComment', 'addPhoto'].flatMap((type) =>
      filterByType(writes, type),
    )) {
      assert.equal(events.filter((event) => event.commandId === commandId).length, 1);
    }
  }
});

test('every field and task holds the value that was written last', () => {
  for (const { vehicle, writes } of records) {
    assert.equal(vehicle.colour, getLastValue(writes, 'colour') ?? null);
    assert.equal(vehicle.model, getLastValue(writes, 'model') ?? '');
    for (const task of vehicle.tasks) {
      const taskWrites = writes.filter(({ fields }) => fields.taskType === task.type);
      assert.equal(task.status, getLastValue(taskWrites, 'status') ?? 'todo');
    }
  }
});

test('every car that was checked in once has the key that was written last', () => {
  for (const { vehicle, writes } of records) {
    if (writes.some(({ isMerged }) => isMerged)) continue;
    assert.equal(vehicle.keyNumber, getLastValue(writes, 'keyNumber'));
  }
});

test('no device reports an error or keeps unsent work', () => {
  for (const device of simulation.devices) {
    assert.deepEqual(device.reportedErrors, []);
    assert.deepEqual(device.listStoredKeys(UNSENT_PREFIX), []);
  }
});
