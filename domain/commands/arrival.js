import { TASK_TYPES } from '../constants.js';
import { getLastSix } from '../identifiers.js';
import { buildTaskId } from '../tasks.js';
import { isImportedAsPrepared } from '../vehicle.js';
import { recordEvent } from './change.js';
import { summarizeArrival } from './summaries.js';
import { resolveLocation } from './vehicleFields.js';

/** The value of each optional vehicle field when nothing has set it. */
export const VEHICLE_DEFAULTS = {
  workspaceId: null,
  revision: 0,
  vrm: null,
  vin: null,
  lastSix: null,
  isNew: false,
  make: '',
  model: '',
  colour: null,
  year: null,
  fuelType: null,
  mileage: null,
  conditionNotes: '',
  taxStatus: null,
  taxDueDate: null,
  motStatus: null,
  motExpiryDate: null,
  motMileage: null,
  hasRecall: null,
  registryCheckedAt: null,
  keyNumber: null,
  keyHolderId: null,
  keyTakenAt: null,
  keyReason: null,
  location: null,
  neededBy: null,
  stage: 'arrived',
  signedOffAt: null,
  firstReadyAt: null,
  signoffRejection: null,
  archivedAt: null,
  archiveReason: null,
  importedStage: null,
  photoCount: 0,
  coverPhotoId: null,
};

const createTask = ({ command, actor }, type) => ({
  id: buildTaskId(command.vehicleId, type),
  vehicleId: command.vehicleId,
  type,
  status: 'todo',
  assignee: null,
  note: null,
  updatedBy: actor.id,
  updatedAt: command.madeAt,
  statusChangedAt: command.madeAt,
  statusChangedBy: null,
  waitingSeconds: 0,
  workingSeconds: 0,
});

const createVehicle = (change) => {
  const { vehicleId, madeAt, fields } = change.command;
  const vehicle = {
    id: vehicleId,
    ...VEHICLE_DEFAULTS,
    ...fields,
    createdBy: change.actor.id,
    createdAt: madeAt,
    fieldTimes: {},
    pendingApprovals: [],
    tasks: TASK_TYPES.map((type) => createTask(change, type)),
  };
  if (vehicle.vin !== null) vehicle.lastSix = getLastSix(vehicle.vin);
  vehicle.location = resolveLocation(change, vehicle.location);
  return vehicle;
};

const recordArrival = (change, vehicle) => {
  change.vehicle = vehicle;
  recordEvent(change, { type: 'checked_in', summary: summarizeArrival(vehicle) });
};

export const checkInVehicle = (change) => recordArrival(change, createVehicle(change));

export const importVehicle = (change) => {
  const { receivedAt } = change.context;
  const vehicle = createVehicle(change);
  vehicle.importedStage = vehicle.stage;
  if (isImportedAsPrepared(vehicle)) {
    vehicle.signedOffAt = receivedAt;
    vehicle.tasks = vehicle.tasks.map((task) => ({ ...task, status: 'not_needed' }));
  }
  if (vehicle.stage === 'archived') vehicle.archivedAt = receivedAt;
  recordArrival(change, vehicle);
};
