import { buildTaskId } from '@keyrail/domain/tasks';

const createVehicleRequestBuilder =
  (method, path = '') =>
  ({ vehicleId, fields }) => ({ method, url: `/vehicles/${vehicleId}${path}`, data: fields });

/** The request for each command type that can be queued, apart from a photo upload. */
const REQUEST_BUILDERS = {
  checkIn: ({ vehicleId, fields }) => ({
    method: 'post',
    url: '/vehicles',
    data: { id: vehicleId, ...fields },
  }),
  editVehicle: createVehicleRequestBuilder('patch'),
  moveStage: createVehicleRequestBuilder('patch'),
  setKey: createVehicleRequestBuilder('put', '/key'),
  setKeyHolder: createVehicleRequestBuilder('put', '/key-holder'),
  addComment: createVehicleRequestBuilder('post', '/comments'),
  updateTask: ({ vehicleId, fields: { taskType, ...data } }) => ({
    method: 'patch',
    url: `/tasks/${buildTaskId(vehicleId, taskType)}`,
    data,
  }),
  removePhoto: ({ vehicleId, fields }) => ({
    method: 'delete',
    url: `/vehicles/${vehicleId}/photos/${fields.photoId}`,
  }),
};

export const canQueueCommand = (type) => type in REQUEST_BUILDERS;

export const buildCommandHeaders = ({ id, madeAt }) => ({
  'Idempotency-Key': id,
  'Made-At': madeAt,
});

export const buildCommandRequest = (command) => ({
  ...REQUEST_BUILDERS[command.type](command),
  headers: buildCommandHeaders(command),
});

export const buildPhotoFormFields = ({ vehicleId, fields }) => ({
  vehicleId,
  id: fields.photoId,
  isIdentifier: String(fields.isIdentifier),
  ...(fields.taskType && { taskId: buildTaskId(vehicleId, fields.taskType) }),
});
