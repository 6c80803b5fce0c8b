import { UNIQUE_FIELDS } from '@keyrail/domain/duplicates';
import { listLiveMatches } from '../models/vehicleMatches.js';
import { listVehiclesByIds } from '../models/vehicles.js';

const listIndexKeys = (vehicle) =>
  UNIQUE_FIELDS.filter((field) => vehicle[field]).map((field) => `${field}:${vehicle[field]}`);

/**
 * Loads, in two queries, the vehicles that `commands` change and the live ones they could
 * duplicate. `setVehicle` keeps it current, so each command sees the effect of those before it.
 */
export const loadWorkingSet = async ({ db, workspace }, commands) => {
  const vehicleIds = [...new Set(commands.map(({ vehicleId }) => vehicleId))];
  const targets = await listVehiclesByIds(db, workspace.id, vehicleIds);
  const candidates = [...targets, ...commands.map(({ fields }) => fields)];
  const matches = await listLiveMatches(db, workspace.id, candidates);

  const vehiclesById = new Map();
  const idsByIndexKey = new Map();

  const setVehicle = (vehicle) => {
    vehiclesById.set(vehicle.id, vehicle);
    if (vehicle.stage === 'archived') return;
    for (const indexKey of listIndexKeys(vehicle)) idsByIndexKey.set(indexKey, vehicle.id);
  };
  [...matches, ...targets].forEach(setVehicle);

  return {
    setVehicle,
    getVehicle: (vehicleId) => vehiclesById.get(vehicleId) ?? null,
    /** May include a vehicle that has since given the value up: the domain compares again. */
    listPossibleDuplicates: (candidate) =>
      listIndexKeys(candidate)
        .filter((indexKey) => idsByIndexKey.has(indexKey))
        .map((indexKey) => vehiclesById.get(idsByIndexKey.get(indexKey))),
  };
};
