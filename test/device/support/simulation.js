import { TASK_STATUSES, TASK_TYPES } from '@keyrail/domain/constants';
import { DAY_MS, MINUTE_MS } from '@keyrail/domain/time';

import { selectUnsentCount } from '../../../app/src/store/outboxSelectors.js';
import { selectEntries } from '../../../app/src/store/outboxSlice.js';
import { selectAttentionItems } from '../../../app/src/store/unsentChangeSelectors.js';
import { selectVehicles } from '../../../app/src/store/vehicleSelectors.js';
import { createRandom } from '../../../dev/demo/random.js';
import { createTeam } from '../../support/team.js';
import { dropReply, dropRequest } from './network.js';

const DROP_PROBABILITY = 0.08;
const RESTART_PROBABILITY = 0.03;
const SIGNAL_CHANGE_PROBABILITY = 0.08;
const MAX_ONLINE_UNSENT_COUNT = 5;
const CLOCK_SKEWS_MS = { admin: 0, manager: DAY_MS, sales: -DAY_MS };

/** A refusal that the device has enough information to fix. */
const findFixableItem = (state) =>
  selectAttentionItems(state).find(
    ({ canMerge, refusedField }) => canMerge || refusedField === 'keyNumber',
  );

/** Each builder returns a command type and its fields. `label` is unique to the write. */
const createWriteBuilders = (random) => {
  // Drawn near the number of cars in stock, so that offline devices often conflict.
  const pickNumber = (vehicleCount) => String(random.getInteger(vehicleCount, vehicleCount + 8));
  return [
    (label, vehicleCount) => [
      'checkIn',
      {
        vrm: `AB${pickNumber(vehicleCount)}`,
        keyNumber: pickNumber(vehicleCount * 3),
        conditionNotes: label,
      },
    ],
    (_label, vehicleCount) => ['setKey', { keyNumber: pickNumber(vehicleCount * 3) }],
    (label) => ['editVehicle', { colour: label }],
    (label) => ['editVehicle', { model: label }],
    (label) => ['addComment', { text: label }],
    () => [
      'updateTask',
      { taskType: random.pickItem(TASK_TYPES), status: random.pickItem(TASK_STATUSES) },
    ],
    () => ['addPhoto', {}],
  ];
};

const submitWrite = async (device, vehicle, type, fields) => {
  if (type === 'checkIn') return device.checkIn(fields);
  if (type === 'addPhoto') return device.commands.addPhotos(vehicle.id, await device.pickPhotos(1));
  return device.submit(type, vehicle, fields);
};

/**
 * Three people make `writeCount` changes a minute apart, on devices that lose their signal, lose
 * requests and replies, and are killed. Resolves when every device has synced, with the `writes`
 * that a device accepted, in the order that they were made.
 */
export const runSimulation = async ({ server, startDevice, seed, writeCount }) => {
  const random = createRandom(seed);
  const networkRandom = createRandom(`${seed}-network`);
  const writeBuilders = createWriteBuilders(random);
  const team = await createTeam(server);
  const writes = [];
  const counts = {
    droppedRequests: 0,
    droppedReplies: 0,
    restarts: 0,
    keyConflicts: 0,
    duplicates: 0,
  };
  const devices = await Promise.all(
    Object.entries(CLOCK_SKEWS_MS).map(([role, clockSkewMs]) =>
      startDevice(team[role], {
        services: { getDeviceTime: () => server.clock.now().getTime() + clockSkewMs },
      }),
    ),
  );

  const sendUnreliably = (send) => {
    if (networkRandom.getBoolean(DROP_PROBABILITY)) {
      counts.droppedRequests += 1;
      return dropRequest();
    }
    if (!networkRandom.getBoolean(DROP_PROBABILITY)) return send();
    counts.droppedReplies += 1;
    return dropReply(send);
  };

  const makeWrite = async (device) => {
    const vehicles = device.select(selectVehicles);
    const buildWrite = vehicles.length === 0 ? writeBuilders[0] : random.pickItem(writeBuilders);
    const [type, fields] = buildWrite(`Write ${writes.length}.`, vehicles.length);
    try {
      // Only the latest arrivals are changed, so that people often change the same field.
      const { id } = await submitWrite(device, random.pickItem(vehicles.slice(0, 8)), type, fields);
      const commandId = device.select(selectEntries).at(-1).command.id;
      writes.push({ commandId, type, vehicleId: id, fields });
    } catch (error) {
      if (error.status !== 409) throw error;
    }
  };

  const fixRefusal = async (device, { entry, canMerge, blockingVehicle }) => {
    const { vehicleId } = entry.command;
    const vehicleWrites = writes.filter((write) => write.vehicleId === vehicleId);
    if (canMerge) {
      counts.duplicates += 1;
      await device.fixes.mergeIntoExistingVehicle(entry);
      for (const write of vehicleWrites)
        Object.assign(write, { vehicleId: blockingVehicle.id, isMerged: true });
    } else {
      counts.keyConflicts += 1;
      await device.fixes.changeFields(entry, { keyNumber: null });
      vehicleWrites.find((write) => write.commandId === entry.command.id).fields.keyNumber = null;
    }
  };

  const reduceOutbox = async (device, maxUnsentCount) => {
    const isReduced = (state) => selectUnsentCount(state) <= maxUnsentCount;
    while (!device.select(isReduced)) {
      await device.waitUntil((state) => isReduced(state) || findFixableItem(state));
      const item = device.select(findFixableItem);
      if (item) await fixRefusal(device, item);
    }
  };

  for (const { network } of devices) {
    network.intercept = (_config, send) => (network.isOffline ? send() : sendUnreliably(send));
  }
  while (writes.length < writeCount) {
    const device = random.pickItem(devices);
    server.clock.advanceBy(MINUTE_MS);
    await makeWrite(device);
    if (random.getBoolean(SIGNAL_CHANGE_PROBABILITY))
      device.network.isOffline = !device.network.isOffline;
    if (random.getBoolean(RESTART_PROBABILITY)) {
      counts.restarts += 1;
      await device.launch();
    }
    if (!device.network.isOffline) await reduceOutbox(device, MAX_ONLINE_UNSENT_COUNT);
  }

  for (const device of devices) {
    device.network.intercept = (_config, send) => send();
    await device.goOnline();
    await reduceOutbox(device, 0);
  }
  for (const device of devices) await device.waitUntilSynced();
  return { admin: team.admin, devices, writes, counts };
};
