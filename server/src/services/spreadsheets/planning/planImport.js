import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { applyCommand } from '@keyrail/domain/commands/applyCommand';
import { isLive } from '@keyrail/domain/vehicle';
import { findDuplicateProblem, listMatchWarnings } from './matches.js';
import { createStockIndex } from './stockIndex.js';

const ROWS_PER_EVENT_LOOP_TURN = 250;

const REPORTED_FIELDS = [
  'vrm',
  'vin',
  'lastSix',
  'isNew',
  'make',
  'model',
  'colour',
  'year',
  'fuelType',
  'mileage',
  'keyNumber',
  'location',
  'stage',
  'createdAt',
  'motExpiryDate',
  'conditionNotes',
];

/** Returns the optional field that a refusal is about, or null when it concerns the whole car. */
const getRefusedField = (error) => {
  if (error.code === 'key_in_use') return 'keyNumber';
  return error.details?.fieldErrors?.location ? 'location' : null;
};

/** Runs the domain's rules. A refused key or location is dropped, and becomes a problem. */
const dryRunCommand = (command, context, problems = []) => {
  try {
    return { command, vehicle: applyCommand(null, command, context).vehicle, problems };
  } catch (error) {
    const field = getRefusedField(error);
    if (!field) throw error;
    const fields = { ...command.fields, [field]: null };
    return dryRunCommand({ ...command, fields }, context, [...problems, error.message]);
  }
};

const planRow = ({ line, source, fields, arrivedAt, problems }, stock, context) => {
  if (!fields) return { line, source, action: 'skip', vehicle: null, problems };

  const dryRun = dryRunCommand(
    { type: 'importVehicle', vehicleId: randomUUID(), madeAt: arrivedAt, fields },
    { ...context, otherVehicles: stock.live.listMatches(fields) },
  );
  const warnings = listMatchWarnings(fields, stock);
  const vehicle = Object.fromEntries(
    REPORTED_FIELDS.map((field) => [field, dryRun.vehicle[field]]),
  );
  return {
    line,
    source,
    action: 'create',
    command: dryRun.command,
    vehicle,
    problems: [...problems, ...dryRun.problems, ...warnings],
  };
};

const rejectDuplicate = (row, stock) => {
  const problem = row.fields && findDuplicateProblem(row.fields, stock);
  return problem ? { ...row, fields: null, problems: [problem] } : row;
};

/**
 * Decides what importing each row of `readStockFile` would do, without writing anything.
 *
 * @param storedVehicles Every live or archived vehicle that shares an identifier or key with a row.
 * @param context `{ actor, receivedAt, locations }`, as for applyCommand.
 * @returns `[{ line, source, action, vehicle, problems, command? }]`
 */
export const planImport = async (rows, storedVehicles, context) => {
  const stock = createStockIndex(storedVehicles);
  const plannedRows = [];
  for (const row of rows) {
    const plannedRow = planRow(rejectDuplicate(row, stock), stock, context);
    const { line, vehicle } = plannedRow;
    if (vehicle && isLive(vehicle)) stock.live.addVehicle({ ...vehicle, line });
    plannedRows.push(plannedRow);
    if (plannedRows.length % ROWS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
  }
  return plannedRows;
};
