import { STAGES } from '@keyrail/domain/constants';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { timeSchema, uuidSchema } from '@keyrail/domain/schemas/primitives';
import { SEARCH_RANKS } from '@keyrail/domain/search';
import { z } from 'zod/v3';
import { listVehiclePhotos } from '../models/photos.js';
import { searchVehicles } from '../models/vehicles.js';
import { createPageSchema, readPage, searchTextSchema } from './support/paging.js';
import { readAsCaller, requireVehicle } from './support/requestRead.js';

const listQuerySchema = createPageSchema({
  rank: z.nativeEnum(SEARCH_RANKS),
  time: timeSchema,
  id: uuidSchema,
}).extend({
  q: searchTextSchema.default(''),
  stage: z.enum(STAGES).nullable().default(null),
});

export const getVehicles = async (request, response) => {
  const query = parseInput(listQuerySchema, request.query);
  const { rows, next } = await readAsCaller(request, (db) =>
    readPage(query, {
      listRows: (range) => searchVehicles(db, { text: query.q, stage: query.stage, ...range }),
      getPosition: ({ searchRank, createdAt, id }) => ({ rank: searchRank, time: createdAt, id }),
    }),
  );
  response.json({ vehicles: rows.map(({ searchRank, ...vehicle }) => vehicle), next });
};

export const getVehicle = async (request, response) => {
  const body = await readAsCaller(request, async (db) => {
    const vehicle = await requireVehicle(db, request);
    return { ...vehicle, photos: await listVehiclePhotos(db, vehicle.id) };
  });
  response.json(body);
};
