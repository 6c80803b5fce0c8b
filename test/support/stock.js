import { randomUUID } from 'node:crypto';
import { TASK_TYPES } from '@keyrail/domain/constants';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';
import { buildTaskId } from '@keyrail/domain/tasks';

import { executeCommands } from '../../server/src/writes/executeCommands.js';
import { writeAsMember } from '../../server/src/writes/transaction.js';
import { readBody } from './apiClient.js';

let vrmCount = 0;

export const createVrm = () => {
  vrmCount += 1;
  return `ZZ${String(vrmCount).padStart(5, '0')}`;
};

/** The request that checks a vehicle in, with a unique VRM unless `fields` has one. */
export const sendCheckIn = (user, fields = {}) =>
  user.post('/vehicles', { vrm: createVrm(), mileage: 42310, ...fields });

export const checkIn = (user, fields = {}) => readBody(sendCheckIn(user, fields));

/** Like `checkIn`, as if made offline at `madeAt`: an ISO string, a Date or epoch milliseconds. */
export const checkInAt = (user, madeAt, fields = {}) =>
  readBody(sendCheckIn(user, fields).set('Made-At', new Date(madeAt).toISOString()));

/** Creates a vehicle for each entry of `fieldSets` in one write by the team's admin. */
export const createVehicleBatch = async (server, { workspace, admin }, fieldSets) => {
  const commands = fieldSets.map((fields) => ({
    type: 'importVehicle',
    vehicleId: randomUUID(),
    fields: parseCommandFields('importVehicle', { vrm: createVrm(), ...fields }),
  }));
  const caller = { userId: admin.id, workspaceId: workspace.id };
  const outcomes = await writeAsMember(server.context, caller, (write) =>
    executeCommands(write, commands),
  );
  return outcomes.map(({ vehicle }) => vehicle);
};

export const listIds = (records) => records.map(({ id }) => id);

/** Live and archived vehicles. `query` holds the search parameters. */
export const listVehicles = async (user, query = {}) => {
  const { vehicles } = await readBody(user.get('/vehicles').query({ limit: 500, ...query }));
  return vehicles;
};

export const readVehicle = (user, vehicle) => readBody(user.get(`/vehicles/${vehicle.id}`));

export const readHistory = async (user, vehicle) => {
  const { events } = await readBody(user.get(`/vehicles/${vehicle.id}/history?limit=500`));
  return events;
};

/** `changes` are edited fields, or `{ stage }`. */
export const updateVehicle = (user, vehicle, changes) =>
  readBody(user.patch(`/vehicles/${vehicle.id}`, changes));

export const updateTask = (user, vehicle, taskType, changes) =>
  readBody(user.patch(`/tasks/${buildTaskId(vehicle.id, taskType)}`, changes));

/** Marks each of `taskTypes` done. Finishing all four requests sign-off. */
export const finishTasks = async (user, vehicle, taskTypes = TASK_TYPES) => {
  for (const taskType of taskTypes) await updateTask(user, vehicle, taskType, { status: 'done' });
};

/** A vehicle that the team's sales member checked in and its prep member finished. */
export const checkInAndPrepare = async ({ sales, prep }, fields = {}) => {
  const vehicle = await checkIn(sales, fields);
  await finishTasks(prep, vehicle);
  return vehicle;
};

export const takeKey = (user, vehicle) =>
  readBody(user.put(`/vehicles/${vehicle.id}/key-holder`, { holderId: user.id }));

export const addComment = (user, vehicle, text, mentions = undefined) =>
  readBody(user.post(`/vehicles/${vehicle.id}/comments`, { text, mentions }));
