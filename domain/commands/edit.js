import { createInvalidError } from '../errors.js';
import { getLastSix } from '../identifiers.js';
import { assertPermission, hasPermission } from '../permissions.js';
import { MISSING_IDENTIFIER_MESSAGE } from '../schemas/commands.js';
import { findPendingApproval } from '../vehicle.js';
import { openApproval, withdrawApproval } from './approvalRecords.js';
import { isFieldOvertaken, recordEvent } from './change.js';
import { writeKeyNumber } from './keys.js';
import { buildFieldEvent, writeLocation, writeVehicleField } from './vehicleFields.js';

/** True when `role` setting `mileage` opens a correction for a manager instead of applying. */
export const needsMileageApproval = (vehicle, mileage, role) =>
  vehicle.mileage !== null && mileage < vehicle.mileage && !hasPermission(role, 'lowerMileage');

const writeMileage = (change, mileage) => {
  const { vehicle, command, actor } = change;
  const correction = findPendingApproval(vehicle, 'mileage_correction');
  const hasLaterCorrection = correction !== null && correction.createdAt > command.madeAt;
  const isLatestEdit = !hasLaterCorrection && !isFieldOvertaken(change, 'mileage');
  if (isLatestEdit) withdrawApproval(change, 'mileage_correction');

  if (!needsMileageApproval(vehicle, mileage, actor.role)) {
    writeVehicleField(change, 'mileage', mileage);
  } else if (isLatestEdit) {
    openApproval(change, 'mileage_correction', mileage);
  } else {
    recordEvent(change, { ...buildFieldEvent(change, 'mileage', mileage), isOvertaken: true });
  }
};

const FIELD_WRITERS = { mileage: writeMileage, keyNumber: writeKeyNumber, location: writeLocation };

export const editVehicle = (change) => {
  const { vehicle, command, actor } = change;
  const isKeyOnlyEdit = Object.keys(command.fields).join() === 'keyNumber';
  assertPermission(actor.role, isKeyOnlyEdit ? 'setKey' : 'editVehicle');

  const { lastSix, ...otherFields } = command.fields;
  for (const [field, value] of Object.entries(otherFields)) {
    if (field in FIELD_WRITERS) FIELD_WRITERS[field](change, value);
    else writeVehicleField(change, field, value);
  }

  if (vehicle.vin !== null) vehicle.lastSix = getLastSix(vehicle.vin);
  else if (lastSix !== undefined) writeVehicleField(change, 'lastSix', lastSix);

  if (vehicle.vrm === null && vehicle.lastSix === null) {
    throw createInvalidError(MISSING_IDENTIFIER_MESSAGE, {
      identifier: MISSING_IDENTIFIER_MESSAGE,
    });
  }
};
