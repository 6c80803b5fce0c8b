import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { buildExportFileName, EXPORT_FILTERS } from '@keyrail/domain/spreadsheets';
import { rankVehicles } from '@keyrail/domain/search';
import { compareByArrival } from '@keyrail/domain/vehicle';
import { z } from 'zod/v3';
import { listAllVehicles, listLiveVehicles } from '../models/stockFiles.js';
import { searchTextSchema } from './support/paging.js';
import { readAsCaller } from './support/requestRead.js';

const exportQuerySchema = z.object({
  filter: z.enum(Object.keys(EXPORT_FILTERS)).default('all'),
  q: searchTextSchema.default(''),
});

/** Returns the handler that sends the board, filtered and in its own order, as 'csv' or 'xlsx'. */
export const createExportHandler = (format) => async (request, response) => {
  const { spreadsheets, clock } = request.context;
  const { filter, q } = parseInput(exportQuerySchema, request.query);
  const listVehicles = filter === 'archived' ? listAllVehicles : listLiveVehicles;
  const storedVehicles = await readAsCaller(request, listVehicles);
  const vehicles = storedVehicles.filter(EXPORT_FILTERS[filter].isMatch).sort(compareByArrival);
  const content = await spreadsheets.writeStockFile(rankVehicles(vehicles, q), format, clock.now());
  response.attachment(buildExportFileName(format, clock.now())).send(content);
};
