import sql from 'sql-template-tag';
import { selectFields } from './columns.js';
import { listChangedVehicles } from './vehicles.js';

const PAGE_SIZE = 500;

/** The identifiers of each vehicle, live or archived, that shares one with any of `candidates`. */
export const listIdentifierMatches = async (db, workspaceId, candidates) => {
  const listValues = (field) => candidates.map((candidate) => candidate[field]).filter(Boolean);
  const { rows } = await db.query(sql`
    SELECT ${selectFields('v', ['id', 'vrm', 'vin', 'lastSix', 'keyNumber', 'stage'])}
    FROM vehicles v
    WHERE v.workspace_id = ${workspaceId} AND (
      v.vrm = ANY (${listValues('vrm')}) OR v.last_six = ANY (${listValues('lastSix')})
      OR (v.stage <> 'archived' AND v.key_number = ANY (${listValues('keyNumber')}))
    )`);
  return rows;
};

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
