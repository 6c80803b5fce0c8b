import { loadStock } from './loadStock.js';
import { loadTeam } from './loadTeam.js';

/**
 * Loads the demo dealership into a running server, dated from the server's clock.
 *
 * @param server `{ url, context }`, as returned by startServer.
 * @returns `{ workspace, members }`. `members` is TEAM, with an `id` and a `token` for each.
 */
export const loadDemoDealership = async (server) => {
  const team = await loadTeam(server);
  await loadStock(server.context, team);
  return team;
};
