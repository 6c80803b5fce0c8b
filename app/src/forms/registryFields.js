import { findLiveMatch } from '@keyrail/domain/duplicates';

import { filterFields, isBlank, parseField } from './formValues.js';

/** A refresh fills these only while they are empty. It replaces every other field. */
const FILL_ONLY_FIELDS = ['vrm', 'make', 'model', 'colour', 'year', 'fuelType'];

/** Converts a lookup response to vehicle fields. A value that would fail a save is left out. */
export const mapRegistryRecord = (record, checkedAt) => {
  const fields = {
    vrm: record.vrm,
    make: record.make,
    model: record.model,
    colour: record.colour,
    year: record.year,
    fuelType: record.fuel,
    ...(record.tax && { taxStatus: record.tax, taxDueDate: record.taxDueDate ?? null }),
    ...(record.mot && { motStatus: record.mot, motExpiryDate: record.motExpiryDate ?? null }),
    motMileage: record.motMileage,
    hasRecall: record.hasRecall,
    registryCheckedAt: checkedAt,
  };
  return filterFields(
    fields,
    (value, field) => value !== undefined && parseField(field, value).success,
  );
};

/** `kind` is 'vrm', 'vin' or 'lastSix'. `capabilities` comes from `GET /me`. */
export const isLookupSupported = (kind, capabilities) =>
  Boolean({ vrm: capabilities?.vrmLookup, vin: capabilities?.vinLookup }[kind]);

/** The `{ kind, identifier }` that refreshes `vehicle`, or null. The registers hold no new car. */
export const getRefreshQuery = ({ vrm, vin, isNew }, capabilities) => {
  if (vrm && isLookupSupported('vrm', capabilities)) return { kind: 'vrm', identifier: vrm };
  if (vin && !isNew && isLookupSupported('vin', capabilities)) {
    return { kind: 'vin', identifier: vin };
  }
  return null;
};

/** The edit that applies `registryFields` to `vehicle`. A VRM on another live vehicle is left out. */
export const buildRefreshChanges = (vehicle, registryFields, vehicles) =>
  filterFields(registryFields, (value, field) => {
    if (field === 'vrm' && findLiveMatch({ vrm: value }, 'vrm', vehicles)) return false;
    return FILL_ONLY_FIELDS.includes(field) ? isBlank(vehicle[field]) : value !== vehicle[field];
  });

/** Adds a null date for each status in `changes`: a register's date is for its own status only. */
export const clearStatusDates = (changes) => ({
  ...changes,
  ...('taxStatus' in changes && { taxDueDate: null }),
  ...('motStatus' in changes && { motExpiryDate: null }),
});
