import { createConflictError } from '../errors.js';
import { findTask } from '../tasks.js';
import { getSignoffBlocker, isImportedAsPrepared } from '../vehicle.js';
import { closeApproval, openSignoff } from './approvalRecords.js';
import { writeTaskStatus } from './task.js';

export const createAlreadyDecidedError = () =>
  createConflictError('already_decided', 'This has already been decided or withdrawn.');

export const requestSignoff = (change) => {
  const blocker = getSignoffBlocker(change.vehicle);
  if (blocker) throw createConflictError('signoff_not_allowed', blocker);
  openSignoff(change);
};

const approveSignoff = ({ vehicle, command }, approval) => {
  // A device with a slow clock must not date a sign-off before its request or the arrival.
  vehicle.signedOffAt = [command.madeAt, approval.createdAt, vehicle.createdAt].sort().pop();
  if (!isImportedAsPrepared(vehicle)) vehicle.firstReadyAt ??= vehicle.signedOffAt;
};

const rejectSignoff = (change) => {
  const { vehicle, command } = change;
  vehicle.signoffRejection = command.fields.reason;
  for (const taskType of command.fields.reopenTasks) {
    writeTaskStatus(change, findTask(vehicle, taskType), 'todo');
  }
};

const approveMileageCorrection = ({ vehicle }, approval) => {
  vehicle.mileage = approval.mileage;
  vehicle.fieldTimes.mileage = approval.createdAt;
};

export const decideApproval = (change) => {
  const { approvalId, state, reason } = change.command.fields;
  const approval = change.vehicle.pendingApprovals.find(({ id }) => id === approvalId);
  if (!approval) throw createAlreadyDecidedError();

  closeApproval(change, approval, state, reason);
  if (approval.kind === 'prep_signoff') {
    if (state === 'approved') approveSignoff(change, approval);
    else rejectSignoff(change);
  } else if (state === 'approved') {
    approveMileageCorrection(change, approval);
  }
};
