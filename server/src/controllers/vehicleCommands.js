import { randomUUID } from 'node:crypto';
import { createInvalidError } from '@keyrail/domain/errors';
import { VEHICLE_FIELD_SCHEMAS } from '@keyrail/domain/schemas/commands';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { uuidSchema } from '@keyrail/domain/schemas/primitives';
import { parseTaskId } from '@keyrail/domain/tasks';
import { z } from 'zod/v3';
import { findVehicle } from '../models/vehicles.js';
import { executeCommands } from '../writes/executeCommands.js';
import { getVehicleId, parsePathId, requireFound } from './support/requestRead.js';
import { buildCommand, runRequestWrite } from './support/requestWrite.js';

const objectSchema = z.object({}).passthrough();
const vehicleIdSchema = z.object({ id: uuidSchema.nullish() });

/** Runs one command, and resolves to the vehicle as it now stands. */
const runVehicleCommand = (request, { type, vehicleId, input = request.body }) => {
  const command = buildCommand(request, { type, vehicleId, input });
  return runRequestWrite(request, {
    apply: async (write) => {
      await executeCommands(write, [command]);
      return { vehicleId };
    },
    readResponseBody: ({ db, workspace }, result) =>
      findVehicle(db, workspace.id, result.vehicleId),
  });
};

export const checkInVehicle = async (request, response) => {
  const vehicleId = parseInput(vehicleIdSchema, request.body).id ?? randomUUID();
  response.status(201).json(await runVehicleCommand(request, { type: 'checkIn', vehicleId }));
};

const getPatchCommandType = (body) => {
  if (body.stage === undefined) return 'editVehicle';
  if (Object.keys(VEHICLE_FIELD_SCHEMAS).some((field) => body[field] !== undefined)) {
    throw createInvalidError('Change the stage separately from the car’s details.');
  }
  return 'moveStage';
};

export const updateVehicle = async (request, response) => {
  const vehicleId = getVehicleId(request);
  const type = getPatchCommandType(parseInput(objectSchema, request.body));
  response.json(await runVehicleCommand(request, { type, vehicleId }));
};

export const setKey = async (request, response) => {
  const vehicleId = getVehicleId(request);
  response.json(await runVehicleCommand(request, { type: 'setKey', vehicleId }));
};

export const setKeyHolder = async (request, response) => {
  const vehicleId = getVehicleId(request);
  response.json(await runVehicleCommand(request, { type: 'setKeyHolder', vehicleId }));
};

export const updateTask = async (request, response) => {
  const task = requireFound(parseTaskId(request.params.id), 'task');
  const vehicleId = parsePathId(task.vehicleId, 'task');
  const input = { ...parseInput(objectSchema, request.body), taskType: task.taskType };
  response.json(await runVehicleCommand(request, { type: 'updateTask', vehicleId, input }));
};
