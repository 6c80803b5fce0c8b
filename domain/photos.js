import { hasPermission } from './permissions.js';

export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;
export const LOGO_LONG_EDGE_PX = 512;

export const buildPhotoUrl = (photoId) => `/api/photos/${photoId}`;

export const buildThumbnailUrl = (photoId) => `${buildPhotoUrl(photoId)}/thumbnail`;

/** The first of `photos` (oldest first). A plate or VIN photo is chosen only when it has no other. */
export const chooseCoverPhoto = (photos) =>
  photos.find(({ isIdentifier }) => !isIdentifier) ?? photos[0] ?? null;

export const canRemovePhoto = (actor, photo) =>
  photo.takenBy === actor.id || hasPermission(actor.role, 'removeAnyPhoto');
