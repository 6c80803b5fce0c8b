import sql from 'sql-template-tag';
import { selectFields } from './columns.js';

const IDENTIFIER_COLUMNS = selectFields('v', ['id', 'vrm', 'vin', 'lastSix', 'keyNumber', 'stage']);

const listValues = (candidates, field) =>
  candidates.map((candidate) => candidate[field]).filter(Boolean);

/** The identifiers of each live vehicle that shares a VRM, VIN or key with one of `candidates`. */
export const listLiveMatches = async (db, workspaceId, candidates) => {
  const { rows } = await db.query(sql`
    SELECT ${IDENTIFIER_COLUMNS}
    FROM vehicles v
    WHERE v.workspace_id = ${workspaceId} AND v.stage <> 'archived' AND (
      v.vrm = ANY (${listValues(candidates, 'vrm')}) OR v.vin = ANY (${listValues(candidates, 'vin')})
      OR v.key_number = ANY (${listValues(candidates, 'keyNumber')})
    )`);
  return rows;
};

/** The identifiers of each vehicle, live or archived, that shares one with any of `candidates`. */
export const listIdentifierMatches = async (db, workspaceId, candidates) => {
  const { rows } = await db.query(sql`
    SELECT ${IDENTIFIER_COLUMNS}
    FROM vehicles v
    WHERE v.workspace_id = ${workspaceId} AND (
      v.vrm = ANY (${listValues(candidates, 'vrm')}) OR v.last_six = ANY (${listValues(candidates, 'lastSix')})
      OR (v.stage <> 'archived' AND v.key_number = ANY (${listValues(candidates, 'keyNumber')}))
    )`);
  return rows;
};
