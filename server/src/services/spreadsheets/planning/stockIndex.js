import { isLive } from '@keyrail/domain/vehicle';

const INDEXED_FIELDS = ['vrm', 'vin', 'lastSix', 'keyNumber'];

/** Finds the first vehicle added with a given identifier or key, in constant time. */
const createVehicleIndex = () => {
  const vehiclesByValue = new Map();
  const getIndexKey = (vehicle, field) => `${field}:${vehicle[field]}`;
  return {
    addVehicle: (vehicle) => {
      for (const field of INDEXED_FIELDS.filter((name) => vehicle[name])) {
        const indexKey = getIndexKey(vehicle, field);
        if (!vehiclesByValue.has(indexKey)) vehiclesByValue.set(indexKey, vehicle);
      }
    },
    listMatches: (vehicle, fields = INDEXED_FIELDS) =>
      fields.flatMap((field) => vehiclesByValue.get(getIndexKey(vehicle, field)) ?? []),
  };
};

/** Indexes stored vehicles as `{ live, archived }`. */
export const createStockIndex = (vehicles) => {
  const live = createVehicleIndex();
  const archived = createVehicleIndex();
  for (const vehicle of vehicles) (isLive(vehicle) ? live : archived).addVehicle(vehicle);
  return { live, archived };
};
