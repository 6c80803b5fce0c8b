import { TASK_TYPES } from './constants.js';

export const isLive = (vehicle) => vehicle.stage !== 'archived';

export const isAwaitingPrep = ({ stage }) => stage === 'arrived' || stage === 'in_prep';

export const isPrepComplete = (vehicle) => vehicle.prepDone === TASK_TYPES.length;

/** True when the vehicle shows the "No key" badge. */
export const isMissingKey = (vehicle) => isLive(vehicle) && vehicle.keyNumber === null;

/** True when the vehicle counts in the header's "no key" total. */
export const isKeyOutstanding = (vehicle) => isMissingKey(vehicle) && isAwaitingPrep(vehicle);

/** True for a vehicle imported as ready, sold or archived. Prep times exclude these. */
export const isImportedAsPrepared = ({ importedStage }) =>
  importedStage !== null && !isAwaitingPrep({ stage: importedStage });

export const findPendingApproval = (vehicle, kind) =>
  vehicle.pendingApprovals.find((approval) => approval.kind === kind) ?? null;

/** The stage that the tasks and sign-off imply, ignoring `sold` and `archived`. */
export const getPrepStage = (vehicle) => {
  if (vehicle.signedOffAt !== null) return 'ready';
  const hasPrepStarted =
    vehicle.tasks.some(({ status }) => status !== 'todo') ||
    vehicle.signoffRejection !== null ||
    vehicle.firstReadyAt !== null ||
    (vehicle.importedStage !== null && vehicle.importedStage !== 'arrived');
  return hasPrepStarted ? 'in_prep' : 'arrived';
};

/** The sentence that says why sign-off cannot be requested, or null when it can. */
export const getSignoffBlocker = (vehicle) => {
  if (vehicle.signedOffAt !== null) return 'This car is already signed off.';
  if (findPendingApproval(vehicle, 'prep_signoff')) return 'Sign-off has already been requested.';
  if (!isPrepComplete(vehicle)) return 'Sign-off is requested when all four tasks finish.';
  return null;
};

/** The default order of the board: the latest arrival first. */
export const compareByArrival = (first, second) => {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
};
