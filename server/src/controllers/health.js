import { pingDatabase } from '../models/health.js';

export const getHealth = async (request, response) => {
  await pingDatabase(request.context.database.system);
  response.json({ status: 'ok' });
};
