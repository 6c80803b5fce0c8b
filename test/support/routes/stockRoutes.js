import { randomUUID } from 'node:crypto';
import { buildTaskId } from '@keyrail/domain/tasks';

import { addPhoto, JPEG_CONTENT } from '../photos.js';
import { checkIn, createVrm, finishTasks, updateVehicle } from '../stock.js';
import { decideApproval, findApproval } from '../team.js';

const PAGE_QUERY = { limit: 10, cursor: '' };
const PERIOD_QUERY = { weeks: 8, until: '2027-01-08' };
const EXPORT_QUERY = { filter: 'all', q: 'ford' };

/** A value for every editable field, with identifiers that no other car has. */
const createVehicleFields = () => {
  const vrm = createVrm();
  return {
    vrm,
    vin: `WF0AXXGCHA${vrm}`,
    lastSix: vrm.slice(1),
    keyNumber: vrm,
    isNew: false,
    make: 'Ford',
    model: 'Focus',
    colour: 'Blue',
    year: 2019,
    fuelType: 'Petrol',
    taxStatus: 'Taxed',
    taxDueDate: '2027-06-01',
    registryCheckedAt: '2027-01-08T09:00:00Z',
    motStatus: 'Valid',
    motExpiryDate: '2027-06-01',
    motMileage: 41_000,
    hasRecall: false,
    mileage: 50_000,
    conditionNotes: 'Scuff',
    location: 'Workshop',
    neededBy: '2027-01-09T15:00:00Z',
  };
};

/** A read of the caller's own workspace. */
const defineListRoute = (route, access, query = {}) => ({
  route,
  access,
  createInput: () => ({ query }),
});

/** A request about a new car of the team. `createInput(vehicle, team)` may replace `params`. */
const defineVehicleRoute = (row, createInput = () => ({})) => ({
  ...row,
  refusals: { otherWorkspace: 404 },
  createInput: async ({ team }) => {
    const vehicle = await checkIn(team.admin, { keyNumber: createVrm() });
    return { params: { id: vehicle.id }, ...(await createInput(vehicle, team)) };
  },
});

const createPhotoParams = async (vehicle, team) => ({
  params: { id: (await addPhoto(team.admin, vehicle)).id },
});

const createTaskInput = (vehicle, body) => ({
  params: { id: buildTaskId(vehicle.id, 'valet') },
  body,
});

/** The rows of ROUTE_TABLE for cars, their prep, photos and history. */
export const STOCK_ROUTES = [
  defineListRoute('GET /sync', 'prep', { cursor: '', wait: 0 }),
  defineListRoute('GET /vehicles', 'prep', { ...PAGE_QUERY, q: 'zz', stage: 'arrived' }),
  defineListRoute('GET /history', 'prep', { ...PAGE_QUERY, q: 'checked in' }),
  defineListRoute('GET /approvals', 'manager'),
  defineListRoute('GET /exports/stock.csv', 'prep', EXPORT_QUERY),
  defineListRoute('GET /exports/stock.xlsx', 'prep', EXPORT_QUERY),
  defineListRoute('GET /reports/overview', 'manager', PERIOD_QUERY),
  defineListRoute('GET /reports/ready-vehicles', 'manager', PERIOD_QUERY),
  {
    route: 'POST /vehicles',
    access: 'sales',
    status: 201,
    createInput: () => ({ body: { id: randomUUID(), ...createVehicleFields() } }),
  },
  defineVehicleRoute({ route: 'GET /vehicles/:id', access: 'prep' }),
  defineVehicleRoute({ route: 'GET /vehicles/:id/history', access: 'prep' }, () => ({
    query: PAGE_QUERY,
  })),
  defineVehicleRoute({ route: 'PATCH /vehicles/:id', access: 'sales' }, () => ({
    body: createVehicleFields(),
  })),
  defineVehicleRoute({ route: 'PATCH /vehicles/:id', variant: 'archive', access: 'sales' }, () => ({
    body: { stage: 'archived', archiveReason: 'gone' },
  })),
  defineVehicleRoute(
    { route: 'PATCH /vehicles/:id', variant: 'restore', access: 'manager' },
    async (vehicle, team) => {
      await updateVehicle(team.admin, vehicle, { stage: 'archived' });
      return { body: { stage: 'arrived' } };
    },
  ),
  defineVehicleRoute({ route: 'PUT /vehicles/:id/key', access: 'prep' }, () => ({
    body: { keyNumber: createVrm() },
  })),
  defineVehicleRoute({ route: 'PUT /vehicles/:id/key-holder', access: 'prep' }, () => ({
    body: { holderId: null, location: 'Workshop' },
  })),
  defineVehicleRoute(
    { route: 'PUT /vehicles/:id/key-holder', variant: 'hand over', access: 'sales' },
    (_vehicle, team) => ({ body: { holderId: team.admin.id, reason: 'valet' } }),
  ),
  defineVehicleRoute({ route: 'PATCH /tasks/:id', access: 'prep' }, (vehicle, team) =>
    createTaskInput(vehicle, { status: 'done', note: 'Dog hair', mentions: [team.admin.id] }),
  ),
  defineVehicleRoute(
    { route: 'PATCH /tasks/:id', variant: 'assign', access: 'sales' },
    (vehicle, team) => createTaskInput(vehicle, { assignee: team.admin.id }),
  ),
  defineVehicleRoute(
    { route: 'POST /vehicles/:id/comments', access: 'sales', status: 201 },
    (_vehicle, team) => ({ body: { text: 'Viewing on Saturday', mentions: [team.admin.id] } }),
  ),
  defineVehicleRoute(
    { route: 'POST /approvals', access: 'prep', status: 201 },
    async (vehicle, team) => {
      await finishTasks(team.admin, vehicle);
      await decideApproval(team.admin, vehicle.id, { state: 'rejected', reason: 'Smears' });
      return { params: {}, body: { kind: 'prep_signoff', targetId: vehicle.id } };
    },
  ),
  defineVehicleRoute(
    { route: 'POST /approvals/:id/decision', access: 'manager' },
    async (vehicle, team) => {
      await finishTasks(team.admin, vehicle);
      const { id } = await findApproval(team.admin, vehicle.id);
      const body = { state: 'rejected', reason: 'Smears', reopenTasks: ['valet'] };
      return { params: { id }, body };
    },
  ),
  defineVehicleRoute({ route: 'POST /photos', access: 'prep', status: 201 }, ({ id }) => ({
    params: {},
    form: { vehicleId: id, id: randomUUID(), taskId: buildTaskId(id, 'mpc'), isIdentifier: false },
    files: { photo: JPEG_CONTENT },
  })),
  defineVehicleRoute({ route: 'GET /photos/:id', access: 'prep' }, createPhotoParams),
  defineVehicleRoute({ route: 'GET /photos/:id/thumbnail', access: 'prep' }, createPhotoParams),
  defineVehicleRoute(
    { route: 'DELETE /vehicles/:id/photos/:photoId', variant: 'a colleague’s', access: 'manager' },
    async (vehicle, team) => ({
      params: { id: vehicle.id, photoId: (await addPhoto(team.admin, vehicle)).id },
    }),
  ),
  {
    route: 'GET /lookup/vrm/:vrm',
    access: 'sales',
    createInput: () => ({ params: { vrm: 'AB12CDE' } }),
  },
  {
    route: 'GET /lookup/vin/:vin',
    access: 'sales',
    createInput: () => ({ params: { vin: 'WF0AXXGCHAKK47291' } }),
  },
  {
    route: 'POST /ocr',
    access: 'prep',
    createInput: () => ({ form: { kind: 'plate' }, files: { photo: JPEG_CONTENT } }),
  },
  {
    route: 'POST /imports',
    access: 'manager',
    createInput: () => ({
      form: { mapping: '{"vrm":"Reg"}', stage: 'ready', headerLine: 1, commit: true },
      files: { file: Buffer.from(`Reg,Make\n${createVrm()},Ford`) },
    }),
  },
];
