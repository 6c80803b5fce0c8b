import { randomUUID } from 'node:crypto';
import { TASK_TYPES } from '@keyrail/domain/constants';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';
import { buildTaskId } from '@keyrail/domain/tasks';
import sharp from 'sharp';
import { executeCommands } from '../../server/src/writes/executeCommands.js';
import { writeAsMember } from '../../server/src/writes/transaction.js';
import { readBody } from './apiClient.js';

let vrmCount = 0;

export const createVrm = () => {
  vrmCount += 1;
  return `ZZ${String(vrmCount).padStart(5, '0')}`;
};

/** Checks a vehicle in as `user`, with a unique VRM unless `fields` has one, and returns it. */
export const checkIn = (user, fields = {}) =>
  readBody(user.post('/vehicles', { vrm: createVrm(), mileage: 42310, ...fields }));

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

/** A sharp pipeline for a plain image. Finish it with, for example, `.jpeg().toBuffer()`. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

/** The request that uploads `content`. `fields` are the other multipart fields. */
export const uploadPhoto = (user, vehicle, content, fields = {}) =>
  user
    .post('/photos')
    .field({ vehicleId: vehicle.id, ...fields })
    .attach('photo', content, 'photo.jpg');

export const addPhoto = async (user, vehicle, fields = {}) =>
  readBody(uploadPhoto(user, vehicle, await createImage().jpeg().toBuffer(), fields));
