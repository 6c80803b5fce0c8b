import { buildPhotoUrl, buildThumbnailUrl } from '@keyrail/domain/photos';
import { buildTaskId } from '@keyrail/domain/tasks';

// Derived properties of one outbox entry. docs/offline.md describes its fields.

export const isCheckInEntry = ({ command }) => command.type === 'checkIn';

export const isPhotoEntry = ({ command }) => command.type === 'addPhoto';

export const listRemovedPhotoIds = (entries) =>
  entries
    .filter(({ command, refusal }) => command.type === 'removePhoto' && refusal === null)
    .map(({ command }) => command.fields.photoId);

/** The Photo that an `addPhoto` entry becomes on the server. */
export const buildEntryPhoto = ({ command, photo, authorId }) => {
  const { photoId, taskType, isIdentifier } = command.fields;
  return {
    id: photoId,
    vehicleId: command.vehicleId,
    taskId: taskType ? buildTaskId(command.vehicleId, taskType) : null,
    url: buildPhotoUrl(photoId),
    thumbnailUrl: buildThumbnailUrl(photoId),
    width: photo.width,
    height: photo.height,
    takenBy: authorId,
    takenAt: command.madeAt,
    isIdentifier,
    uploadState: 'done',
  };
};

/** `photos` after the additions and removals in `entries`, oldest first. */
export const mergeEntryPhotos = (photos, entries, buildPhoto = buildEntryPhoto) => {
  const knownIds = new Set(photos.map(({ id }) => id));
  const removedIds = listRemovedPhotoIds(entries);
  const addedPhotos = entries
    .filter((entry) => isPhotoEntry(entry) && !knownIds.has(entry.command.fields.photoId))
    .map((entry) => buildPhoto(entry));
  return [...photos, ...addedPhotos].filter(({ id }) => !removedIds.includes(id));
};

export const buildEntryEvents = ({ command, events }) =>
  events.map((event, index) => ({ ...event, id: `${command.id}_${index}` }));

/** `events` with those of the `entries` that it does not include yet, newest first. */
export const mergeEntryEvents = (events, entries, buildEvents = buildEntryEvents) => {
  const knownCommandIds = new Set(events.map(({ commandId }) => commandId));
  const addedEvents = entries
    .filter(({ command }) => !knownCommandIds.has(command.id))
    .flatMap((entry) => buildEvents(entry));
  return [...addedEvents.reverse(), ...events];
};
