import { splitFoldedWords } from '@keyrail/domain/text';
import sql, { empty } from 'sql-template-tag';
import { insertRecords, selectFields } from './columns.js';
import { buildLikePatterns } from './searchPatterns.js';

const TRIGRAM_LENGTH = 3;

const EVENT_FIELDS = [
  'vehicleId',
  'commandId',
  'type',
  'summary',
  'actorId',
  'at',
  'receivedAt',
  'isOvertaken',
  'details',
];
const RESULT_VEHICLE_FIELDS = [
  'id',
  'vrm',
  'lastSix',
  'isNew',
  'make',
  'model',
  'colour',
  'year',
  'stage',
  'keyNumber',
  'coverPhotoId',
];
const EVENT_COLUMNS = sql`e.id::text, ${selectFields('e', EVENT_FIELDS)}`;

/** Folded words. Spaces beside a digit go, so "AB12CDE" finds "AB12 CDE" and "42310" "42,310". */
export const buildEventSearchText = (text) =>
  splitFoldedWords(text)
    .join(' ')
    .replace(/(?<=\d) | (?=\d)/g, '');

/** Each event needs `workspaceId`, `receivedAt` and `searchText` beside the domain's fields. */
export const insertEvents = (db, events) =>
  insertRecords(db, {
    table: 'history_events',
    fields: ['workspaceId', ...EVENT_FIELDS, 'searchText'],
    records: events,
  });

export const findCommandEvent = async (db, vehicleId, commandId) => {
  const { rows } = await db.query(sql`
    SELECT ${EVENT_COLUMNS} FROM history_events e
    WHERE e.vehicle_id = ${vehicleId} AND e.command_id = ${commandId}
    ORDER BY e.id DESC LIMIT 1`);
  return rows[0] ?? null;
};

export const listVehicleEvents = async (db, vehicleId, { after, limit }) => {
  const { rows } = await db.query(sql`
    SELECT ${EVENT_COLUMNS} FROM history_events e
    WHERE e.vehicle_id = ${vehicleId}
      ${after ? sql`AND (e.at, e.id) < (${after.time}, ${after.id})` : empty}
    ORDER BY e.at DESC, e.id DESC LIMIT ${limit}`);
  return rows;
};

/** The newest events that contain every word of `text`, each with a summary of its `vehicle`. */
export const searchEvents = async (db, { text, after, limit }) => {
  const words = splitFoldedWords(text);
  if (words.length === 0) return [];
  // The index cannot narrow a search made only of short words, so those are matched as a phrase.
  const hasIndexableWord = words.some((word) => word.length >= TRIGRAM_LENGTH);
  const patterns = buildLikePatterns(hasIndexableWord ? words : [buildEventSearchText(text)]);

  const { rows } = await db.query(sql`
    SELECT ${EVENT_COLUMNS}, (
      SELECT to_json(vehicle) FROM (
        SELECT ${selectFields('v', RESULT_VEHICLE_FIELDS)} FROM vehicles v WHERE v.id = e.vehicle_id
      ) vehicle
    ) AS vehicle
    FROM history_events e
    WHERE e.id = ANY (
      (SELECT search_history(${patterns}, ${after?.time}, ${after?.id}, ${limit}))::bigint[]
    )
    ORDER BY e.at DESC, e.id DESC`);
  return rows;
};
