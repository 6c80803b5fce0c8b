import { TASK_TYPES } from '@keyrail/domain/constants';
import { buildTaskId } from '@keyrail/domain/tasks';
import sharp from 'sharp';
import { readBody } from './apiClient.js';

let vrmCount = 0;

export const createVrm = () => {
  vrmCount += 1;
  return `ZZ${String(vrmCount).padStart(5, '0')}`;
};

/** Checks a vehicle in as `user`, with a unique VRM unless `fields` has one, and returns it. */
export const checkIn = (user, fields = {}) =>
  readBody(user.post('/vehicles', { vrm: createVrm(), mileage: 42310, ...fields }));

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
