import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/database.js';

/** An empty database with a random name. `drop` removes it. */
export const createTestDatabase = async () => {
  const name = `keyrail_test_${randomBytes(8).toString('hex')}`;
  return { name, url: await createDatabase(name), drop: () => dropDatabase(name) };
};
