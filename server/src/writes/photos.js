import { createConflictError } from '@keyrail/domain/errors';
import { findPhoto, insertPhoto, markPhotoRemoved } from '../models/photos.js';
import { executeCommands } from './executeCommands.js';

export const buildPhotoFileName = (photoId) => `${photoId}.jpg`;

export const buildThumbnailFileName = (photoId) => `${photoId}-thumbnail.jpg`;

/** Runs an addPhoto command with `image` from preparePhoto. A known photo id changes nothing. */
export const storePhoto = async (write, command, image) => {
  const { context, db, workspace, actor } = write;
  const { photoId, taskType, isIdentifier } = command.fields;
  const storedPhoto = await findPhoto(db, photoId);
  if (storedPhoto?.vehicleId === command.vehicleId) return;
  if (storedPhoto) throw createConflictError('already_exists', 'That photo is on another car.');

  const [outcome] = await executeCommands(write, [command]);
  await insertPhoto(db, {
    id: photoId,
    workspaceId: workspace.id,
    vehicleId: command.vehicleId,
    taskType,
    isIdentifier,
    width: image.width,
    height: image.height,
    takenBy: actor.id,
    takenAt: outcome.command.madeAt,
  });
  const saveFile = (name, content) =>
    context.mediaStore.saveFile({ workspaceId: workspace.id, name, content }, db);
  await saveFile(buildPhotoFileName(photoId), image.content);
  await saveFile(buildThumbnailFileName(photoId), image.thumbnail);
};

/** Runs a removePhoto command, and deletes the photo's files. */
export const discardPhoto = async (write, command) => {
  const { context, db, workspace, receivedAt } = write;
  const { vehicleId } = command;
  const { photoId } = command.fields;
  await executeCommands(write, [command]);

  const wasRemoved = await markPhotoRemoved(db, { vehicleId, photoId, removedAt: receivedAt });
  if (!wasRemoved) return;
  for (const name of [buildPhotoFileName(photoId), buildThumbnailFileName(photoId)]) {
    await context.mediaStore.deleteFile({ workspaceId: workspace.id, name }, db);
  }
};
