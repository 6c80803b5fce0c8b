import { randomUUID } from 'node:crypto';
import { createInvalidError } from '@keyrail/domain/errors';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { allowBlank, uuidSchema } from '@keyrail/domain/schemas/primitives';
import { parseTaskId } from '@keyrail/domain/tasks';
import { z } from 'zod/v3';
import { findPhoto } from '../models/photos.js';
import { preparePhoto } from '../services/images.js';
import {
  buildPhotoFileName,
  buildThumbnailFileName,
  discardPhoto,
  storePhoto,
} from '../writes/photos.js';
import { getVehicleId, parsePathId, requireVehicle } from './support/requestRead.js';
import { buildCommand, runRequestWrite } from './support/requestWrite.js';
import { CACHE_FOREVER, sendImage } from './support/sendImage.js';

const uploadSchema = z.object({
  vehicleId: uuidSchema,
  id: allowBlank(uuidSchema).default(null),
  taskId: allowBlank(z.string().toLowerCase()).default(null),
  isIdentifier: z.enum(['true', 'false']).default('false'),
});

const getTaskType = ({ taskId, vehicleId }) => {
  if (taskId === null) return null;
  const task = parseTaskId(taskId);
  if (task?.vehicleId !== vehicleId) throw createInvalidError('That task isn’t on this car.');
  return task.taskType;
};

export const uploadPhoto = async (request, response) => {
  const form = parseInput(uploadSchema, request.body);
  const photoId = form.id ?? randomUUID();
  const command = buildCommand(request, {
    type: 'addPhoto',
    vehicleId: form.vehicleId,
    input: { photoId, taskType: getTaskType(form), isIdentifier: form.isIdentifier === 'true' },
  });
  // Decoding is slow, so it happens before the workspace is locked.
  const image = await preparePhoto(request.file.buffer);

  const photo = await runRequestWrite(request, {
    apply: async (write) => {
      await storePhoto(write, command, image);
      return { photoId };
    },
    readResponseBody: ({ db }, result) => findPhoto(db, result.photoId),
  });
  response.status(201).json(photo);
};

export const deletePhoto = async (request, response) => {
  const command = buildCommand(request, {
    type: 'removePhoto',
    vehicleId: getVehicleId(request),
    input: { photoId: parsePathId(request.params.photoId, 'photo') },
  });
  const vehicle = await runRequestWrite(request, {
    apply: (write) => discardPhoto(write, command),
    readResponseBody: ({ db }) => requireVehicle(db, request),
  });
  response.json(vehicle);
};

const createDownloadHandler = (buildFileName) => (request, response) => {
  const name = buildFileName(parsePathId(request.params.id, 'photo'));
  return sendImage(request, response, { name, cacheControl: CACHE_FOREVER });
};

export const getPhoto = createDownloadHandler(buildPhotoFileName);

export const getThumbnail = createDownloadHandler(buildThumbnailFileName);
