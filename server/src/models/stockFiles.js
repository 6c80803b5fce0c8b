import { listChangedVehicles } from './vehicles.js';

const PAGE_SIZE = 500;

/** Reads in pages, so that no single result blocks the event loop while it is parsed. */
const listVehiclesInPages = async (db, workspaceId, baseRevision) => {
  const vehicles = [];
  let page;
  do {
    const position = { vehicleRevision: vehicles.at(-1)?.revision ?? 0, baseRevision };
    page = await listChangedVehicles(db, workspaceId, position, PAGE_SIZE);
    vehicles.push(...page);
  } while (page.length === PAGE_SIZE);
  return vehicles;
};

export const listAllVehicles = (db, workspaceId) => listVehiclesInPages(db, workspaceId, 0);

export const listLiveVehicles = (db, workspaceId) =>
  listVehiclesInPages(db, workspaceId, Number.MAX_SAFE_INTEGER);
