import { createInvalidError } from '../errors.js';
import { FIELD_LABELS } from '../labels.js';
import { isFieldOvertaken, writeField } from './change.js';
import { summarizeFieldChange } from './summaries.js';

export const buildFieldEvent = (change, field, value) => {
  // The value that an overtaken edit replaced is unknown: the current one was set after it.
  const oldValue = isFieldOvertaken(change, field) ? null : change.vehicle[field];
  return {
    type: field === 'keyNumber' ? 'key_set' : 'edited',
    summary: summarizeFieldChange(field, oldValue, value),
    details: { field },
  };
};

/** A field without a label (`registryCheckedAt`) is written without a history event. */
export const writeVehicleField = (change, field, value) => {
  const { vehicle } = change;
  writeField(change, {
    field,
    currentValue: vehicle[field],
    value,
    event: field in FIELD_LABELS ? buildFieldEvent(change, field, value) : null,
    assignValue: () => {
      vehicle[field] = value;
    },
  });
};

/** The workspace's spelling of `location`. Throws when it is not on the workspace's list. */
export const resolveLocation = (change, location) => {
  if (location === null) return null;
  const listedLocation = change.context.locations.find(
    (name) => name.toLowerCase() === location.toLowerCase(),
  );
  if (listedLocation) return listedLocation;
  const message = `${location} is not one of this dealership’s locations.`;
  throw createInvalidError(message, { location: message });
};

export const writeLocation = (change, location) =>
  writeVehicleField(change, 'location', resolveLocation(change, location));
