import { deleteMediaFile, findMediaContent, insertMediaFile } from '../models/mediaFiles.js';

/**
 * Keeps photos and logos in PostgreSQL, so one backup holds everything. `db` is the caller's
 * transaction: a file commits with the row that names it, and is read under the same policies.
 */
export const createDatabaseMediaStore = () => ({
  saveFile: (file, db) => insertMediaFile(db, file),
  readFile: (file, db) => findMediaContent(db, file),
  deleteFile: (file, db) => deleteMediaFile(db, file),
});
