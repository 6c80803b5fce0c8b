import { randomUUID } from 'node:crypto';

import { applyCommand } from '@keyrail/domain/commands/applyCommand';
import { DEFAULT_LOCATIONS, ROLES, TASK_TYPES } from '@keyrail/domain/constants';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';

/** One actor for each role, keyed by role. */
export const ACTORS = Object.fromEntries(ROLES.map((role) => [role, { id: randomUUID(), role }]));

/** An ISO time on 4 January 2027, from "HH:mm". */
export const buildTime = (clockTime) => `2027-01-04T${clockTime}:00.000Z`;

/** Parses and applies one command, without a server. Returns `{vehicle, events, approvals}`. */
export const runCommand = (vehicle, type, fields = {}, options = {}) => {
  const { role = 'sales', madeAt = buildTime('12:00'), ...context } = options;
  const command = {
    id: randomUUID(),
    type,
    vehicleId: vehicle?.id ?? randomUUID(),
    madeAt,
    fields: parseCommandFields(type, fields),
  };
  return applyCommand(vehicle, command, {
    actor: ACTORS[role],
    receivedAt: buildTime('23:00'),
    activeMemberIds: Object.values(ACTORS).map(({ id }) => id),
    locations: DEFAULT_LOCATIONS,
    otherVehicles: [],
    photos: [],
    ...context,
  });
};

/** Applies `[type, fields, options]` steps in order and returns the final vehicle. */
export const runCommands = (vehicle, steps) =>
  steps.reduce((current, step) => runCommand(current, ...step).vehicle, vehicle);

export const buildVehicle = (fields = {}) =>
  runCommand(
    null,
    'checkIn',
    { vrm: 'AB12CDE', mileage: 42_310, ...fields },
    { madeAt: buildTime('08:00') },
  ).vehicle;

/** A vehicle with all four tasks done and its sign-off pending. */
export const buildPreparedVehicle = (fields) =>
  runCommands(
    buildVehicle(fields),
    TASK_TYPES.map((taskType) => ['updateTask', { taskType, status: 'done' }, { role: 'prep' }]),
  );

export const decideFirstApproval = (vehicle, decision, options = {}) =>
  runCommand(
    vehicle,
    'decideApproval',
    { approvalId: vehicle.pendingApprovals[0].id, ...decision },
    { role: 'manager', ...options },
  );

export const buildReadyVehicle = (fields) =>
  decideFirstApproval(buildPreparedVehicle(fields), { state: 'approved' }).vehicle;

export const moveToStage = (vehicle, stage, options) =>
  runCommand(vehicle, 'moveStage', { stage }, options).vehicle;
