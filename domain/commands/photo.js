import { LIMITS } from '../constants.js';
import { createConflictError } from '../errors.js';
import { TASK_TYPE_LABELS } from '../labels.js';
import { assertPermission } from '../permissions.js';
import { canRemovePhoto, chooseCoverPhoto } from '../photos.js';
import { recordEvent } from './change.js';

const updatePhotoFields = (vehicle, photos) => {
  vehicle.photoCount = photos.length;
  vehicle.coverPhotoId = chooseCoverPhoto(photos)?.id ?? null;
};

export const addPhoto = (change) => {
  const { photoId, taskType = null, isIdentifier } = change.command.fields;
  const { photos } = change.context;
  if (photos.length >= LIMITS.photosPerVehicle) {
    const message = `A car holds up to ${LIMITS.photosPerVehicle} photos. Remove one first.`;
    throw createConflictError('photo_limit', message);
  }

  // Photos upload two at a time, so one may arrive after another that was taken later.
  const laterPhotos = photos.filter(({ takenAt }) => takenAt > change.command.madeAt);
  const earlierPhotos = photos.filter((photo) => !laterPhotos.includes(photo));
  updatePhotoFields(change.vehicle, [
    ...earlierPhotos,
    { id: photoId, isIdentifier },
    ...laterPhotos,
  ]);
  recordEvent(change, {
    type: 'photo_added',
    summary: taskType ? `Photo added to the ${TASK_TYPE_LABELS[taskType]} task` : 'Photo added',
    details: { photoId, taskType },
  });
};

/** Removing a photo that is already removed succeeds and changes nothing. */
export const removePhoto = (change) => {
  const { vehicle, actor, command, context } = change;
  const photo = context.photos.find(({ id }) => id === command.fields.photoId);
  if (!photo) return;
  if (!canRemovePhoto(actor, photo)) assertPermission(actor.role, 'removeAnyPhoto');

  const remainingPhotos = context.photos.filter(({ id }) => id !== photo.id);
  updatePhotoFields(vehicle, remainingPhotos);
  recordEvent(change, {
    type: 'photo_removed',
    summary: 'Photo removed',
    details: { photoId: photo.id },
  });
};
