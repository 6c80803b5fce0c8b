import { VEHICLE_DEFAULTS } from '@keyrail/domain/commands/arrival';
import { buildSearchTokens } from '@keyrail/domain/search';
import { buildTaskId } from '@keyrail/domain/tasks';

// Field names, member ids and times repeat across vehicles. Storing each once makes the cache a
// quarter of the size of the same vehicles as plain JSON.

const encodeTable = (objects, getValueIndex) => {
  const columns = Object.keys(objects[0] ?? {});
  const rows = objects.map((object) => columns.map((column) => getValueIndex(object[column])));
  return { columns, rows };
};

const decodeTable = ({ columns, rows }, values) =>
  rows.map((row) => {
    const object = {};
    columns.forEach((column, index) => {
      object[column] = values[row[index]];
    });
    return object;
  });

/** `fieldTimes` is left out: the server decides which write wins. */
const getStoredVehicleFields = ({ tasks, searchTokens, fieldTimes, ...fields }) => ({
  ...fields,
  areNotesMissing: fields.areNotesMissing ?? false,
});

const getStoredTaskFields = ({ id, ...fields }) => fields;

/** Two tables whose cells are indexes into `values`. */
export const encodeVehicles = (vehicles) => {
  const valueIndexes = new Map();
  const getValueIndex = (value) => {
    if (!valueIndexes.has(value)) valueIndexes.set(value, valueIndexes.size);
    return valueIndexes.get(value);
  };
  const tasks = vehicles.flatMap((vehicle) => vehicle.tasks);
  return JSON.stringify({
    vehicles: encodeTable(vehicles.map(getStoredVehicleFields), getValueIndex),
    tasks: encodeTable(tasks.map(getStoredTaskFields), getValueIndex),
    values: [...valueIndexes.keys()],
  });
};

export const decodeVehicles = (text) => {
  const { vehicles, tasks, values } = JSON.parse(text);
  const tasksByVehicleId = {};
  for (const task of decodeTable(tasks, values)) {
    task.id = buildTaskId(task.vehicleId, task.type);
    (tasksByVehicleId[task.vehicleId] ??= []).push(task);
  }
  return decodeTable(vehicles, values).map((fields) => ({
    ...VEHICLE_DEFAULTS,
    ...fields,
    fieldTimes: {},
    searchTokens: buildSearchTokens(fields),
    tasks: tasksByVehicleId[fields.id],
  }));
};

export const removeNotes = (vehicle) => {
  if (vehicle.conditionNotes === '' && vehicle.tasks.every(({ note }) => !note)) return vehicle;
  const tasks = vehicle.tasks.map((task) => ({ ...task, note: null }));
  return { ...vehicle, conditionNotes: '', tasks, areNotesMissing: true };
};
