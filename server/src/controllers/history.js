import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { timeSchema } from '@keyrail/domain/schemas/primitives';
import { z } from 'zod/v3';
import { findCommandEvent, listVehicleEvents, searchEvents } from '../models/historyEvents.js';
import { executeCommands } from '../writes/executeCommands.js';
import { createPageSchema, readPage, searchTextSchema } from './support/paging.js';
import { getVehicleId, readAsCaller, requireVehicle } from './support/requestRead.js';
import { buildCommand, runRequestWrite } from './support/requestWrite.js';

const pageSchema = createPageSchema({ time: timeSchema, id: z.string().regex(/^\d{1,18}$/) });

const searchSchema = pageSchema.extend({
  q: searchTextSchema.pipe(z.string().min(3, 'Type at least three characters to search history.')),
});

const readEventPage = async (query, listRows) => {
  const getPosition = ({ at, id }) => ({ time: at, id });
  const { rows, next } = await readPage(query, { listRows, getPosition });
  return { events: rows, next };
};

export const getVehicleHistory = async (request, response) => {
  const query = parseInput(pageSchema, request.query);
  const page = await readAsCaller(request, async (db) => {
    const vehicle = await requireVehicle(db, request);
    return readEventPage(query, (range) => listVehicleEvents(db, vehicle.id, range));
  });
  response.json(page);
};

export const searchHistory = async (request, response) => {
  const query = parseInput(searchSchema, request.query);
  const page = await readAsCaller(request, (db) =>
    readEventPage(query, (range) => searchEvents(db, { text: query.q, ...range })),
  );
  response.json(page);
};

export const addComment = async (request, response) => {
  const vehicleId = getVehicleId(request);
  const command = buildCommand(request, { type: 'addComment', vehicleId, input: request.body });
  const event = await runRequestWrite(request, {
    apply: async (write) => {
      const [outcome] = await executeCommands(write, [command]);
      return { commandId: outcome.command.id };
    },
    readResponseBody: ({ db }, { commandId }) => findCommandEvent(db, vehicleId, commandId),
  });
  response.status(201).json(event);
};
