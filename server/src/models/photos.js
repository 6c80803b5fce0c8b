import { buildPhotoUrl, buildThumbnailUrl } from '@keyrail/domain/photos';
import { buildTaskId } from '@keyrail/domain/tasks';
import sql from 'sql-template-tag';
import { insertRecords, selectFields } from './columns.js';

const PHOTO_FIELDS = [
  'id',
  'vehicleId',
  'taskType',
  'width',
  'height',
  'isIdentifier',
  'takenBy',
  'takenAt',
];

const toPhoto = ({ taskType, ...row }) => ({
  ...row,
  taskId: taskType && buildTaskId(row.vehicleId, taskType),
  url: buildPhotoUrl(row.id),
  thumbnailUrl: buildThumbnailUrl(row.id),
  uploadState: 'done',
});

/** Also finds a removed photo. */
export const findPhoto = async (db, photoId) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('p', PHOTO_FIELDS)} FROM photos p WHERE p.id = ${photoId}`);
  return rows[0] ? toPhoto(rows[0]) : null;
};

/** Oldest first. */
export const listVehiclePhotos = async (db, vehicleId) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('p', PHOTO_FIELDS)} FROM photos p
    WHERE p.vehicle_id = ${vehicleId} AND p.removed_at IS NULL
    ORDER BY p.taken_at, p.upload_order`);
  return rows.map(toPhoto);
};

export const insertPhoto = (db, photo) =>
  insertRecords(db, {
    table: 'photos',
    fields: ['workspaceId', ...PHOTO_FIELDS],
    records: [photo],
  });

/** Resolves to false when the vehicle has no such photo, or it is already removed. */
export const markPhotoRemoved = async (db, { vehicleId, photoId, removedAt }) => {
  const { rowCount } = await db.query(sql`
    UPDATE photos SET removed_at = ${removedAt}
    WHERE id = ${photoId} AND vehicle_id = ${vehicleId} AND removed_at IS NULL`);
  return rowCount > 0;
};
