import { createNotFoundError } from '@keyrail/domain/errors';
import { uuidSchema } from '@keyrail/domain/schemas/primitives';
import { findVehicle } from '../../models/vehicles.js';

/** Runs `callback(db, workspaceId)` in a read-only transaction under the caller's policies. */
export const readAsCaller = ({ context, caller }, callback) =>
  context.database.readAsUser(caller.userId, (db) => callback(db, caller.workspaceId));

/** Returns `value`, or throws the 404 error "That <noun> could not be found." */
export const requireFound = (value, noun) => {
  if (!value) throw createNotFoundError(`That ${noun} could not be found.`);
  return value;
};

/** A malformed id in a path names nothing, so it is a 404 like any other unknown id. */
export const parsePathId = (text, noun) => requireFound(uuidSchema.safeParse(text).data, noun);

export const getVehicleId = (request) => parsePathId(request.params.id, 'car');

/** The vehicle that the path names, or a 404 error. */
export const requireVehicle = async (db, request) =>
  requireFound(await findVehicle(db, request.caller.workspaceId, getVehicleId(request)), 'car');
