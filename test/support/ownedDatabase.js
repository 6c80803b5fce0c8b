import { randomBytes } from 'node:crypto';
import { runMaintenanceQuery } from '../../dev/database.js';
import { createTestDatabase } from './testDatabase.js';

/**
 * An empty database owned by a new login that has no other privilege. `url` connects as that
 * login, and `drop` removes both. The test's own login needs CREATEROLE.
 */
export const createOwnedDatabase = async () => {
  const database = await createTestDatabase();
  const roleName = `${database.name}_owner`;
  const password = randomBytes(16).toString('hex');
  await runMaintenanceQuery(`
    CREATE ROLE ${roleName} LOGIN PASSWORD '${password}';
    GRANT ${roleName} TO CURRENT_USER;
    ALTER DATABASE ${database.name} OWNER TO ${roleName}`);

  const url = new URL(database.url);
  url.username = roleName;
  url.password = password;
  const drop = async () => {
    await database.drop();
    await runMaintenanceQuery(`DROP ROLE ${roleName}`);
  };
  return { name: database.name, url: url.href, drop };
};
