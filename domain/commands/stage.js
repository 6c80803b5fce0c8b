import { findLiveMatch } from '../duplicates.js';
import { createConflictError } from '../errors.js';
import { assertPermission } from '../permissions.js';
import { getPrepStage } from '../vehicle.js';
import { closeApproval } from './approvalRecords.js';
import { isFieldOvertaken, recordEvent, writeField } from './change.js';
import { clearKeyHolder } from './keys.js';
import { summarizeStageChange } from './summaries.js';
import { unassignInactiveMember } from './task.js';
import { buildFieldEvent } from './vehicleFields.js';

const isManualStage = (stage) => stage === 'sold' || stage === 'archived';

const buildStageEvent = (oldStage, newStage, archiveReason = null) => {
  const title = summarizeStageChange(oldStage, newStage);
  return {
    type: 'stage_changed',
    summary: archiveReason ? `${title} (${archiveReason})` : title,
    details: { from: oldStage, to: newStage },
  };
};

/** Moves the vehicle to the stage that its tasks and sign-off imply, unless it is sold or archived. */
export const updatePrepStage = (change) => {
  const { vehicle } = change;
  const prepStage = getPrepStage(vehicle);
  if (isManualStage(vehicle.stage) || vehicle.stage === prepStage) return;
  recordEvent(change, buildStageEvent(vehicle.stage, prepStage));
  vehicle.stage = prepStage;
};

const archiveVehicle = (change, archiveReason) => {
  const { vehicle, command } = change;
  Object.assign(vehicle, { archivedAt: command.madeAt, archiveReason, neededBy: null });
  clearKeyHolder(vehicle);
  for (const approval of vehicle.pendingApprovals) closeApproval(change, approval, 'withdrawn');
};

const restoreVehicle = (change) => {
  const { vehicle, actor, context } = change;
  assertPermission(actor.role, 'restoreVehicle');
  Object.assign(vehicle, { archivedAt: null, archiveReason: null });
  for (const task of vehicle.tasks) unassignInactiveMember(change, task);
  if (findLiveMatch(vehicle, 'keyNumber', context.otherVehicles)) {
    recordEvent(change, buildFieldEvent(change, 'keyNumber', null));
    vehicle.keyNumber = null;
  }
};

/** A request for arrived, in_prep or ready returns a sold or archived vehicle to its prep stage. */
const resolveStage = (change) => {
  const { vehicle, command } = change;
  const { stage } = command.fields;
  if (isManualStage(stage)) return stage;

  const prepStage = getPrepStage(vehicle);
  if (stage === prepStage || isFieldOvertaken(change, 'stage')) return prepStage;
  if (isManualStage(vehicle.stage)) return prepStage;
  throw createConflictError(
    'stage_not_allowed',
    stage === 'ready'
      ? 'A car becomes ready when a manager approves its sign-off.'
      : 'This stage follows the prep tasks. Start or reopen a task to change it.',
  );
};

export const moveStage = (change) => {
  const { vehicle, command } = change;
  const oldStage = vehicle.stage;
  const stage = resolveStage(change);
  const defaultReason = oldStage === 'sold' ? 'sold' : 'gone';
  const archiveReason =
    stage === 'archived' ? (command.fields.archiveReason ?? defaultReason) : null;

  writeField(change, {
    field: 'stage',
    currentValue: oldStage,
    value: stage,
    event: buildStageEvent(oldStage, stage, archiveReason),
    assignValue: () => {
      vehicle.stage = stage;
      if (stage === 'archived') archiveVehicle(change, archiveReason);
      if (oldStage === 'archived') restoreVehicle(change);
    },
  });
};
