import sql, { join, raw } from 'sql-template-tag';

// Table and field names here are constants of the calling model, never input.

// Bounds the time for which serialising one statement blocks the event loop.
const ROWS_PER_STATEMENT = 1000;

const toColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** A select list that gives each column of `alias` its camel-case field name. */
export const selectFields = (alias, fields) =>
  raw(fields.map((field) => `${alias}.${toColumnName(field)} AS "${field}"`).join(', '));

/** A SET list for those of `fields` that are defined in `changes`. */
export const assignFields = (fields, changes) =>
  join(
    fields
      .filter((field) => changes[field] !== undefined)
      .map((field) => sql`${raw(toColumnName(field))} = ${changes[field]}`),
  );

/** Runs `buildStatement(recordSet)` for each chunk of `records`, passed as one JSON parameter. */
const runForChunks = async (db, { table, fields, records }, buildStatement) => {
  const columnNames = fields.map(toColumnName);
  const toRow = (record) =>
    Object.fromEntries(fields.map((field, index) => [columnNames[index], record[field]]));
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(records.slice(start, start + ROWS_PER_STATEMENT).map(toRow));
    await db.query(buildStatement(sql`json_populate_recordset(NULL::${raw(table)}, ${json})`));
  }
};

export const insertRecords = (db, { table, fields, records }) => {
  const columns = raw(fields.map(toColumnName).join(', '));
  return runForChunks(
    db,
    { table, fields, records },
    (recordSet) => sql`INSERT INTO ${raw(table)} (${columns}) SELECT ${columns} FROM ${recordSet}`,
  );
};

/** Sets `fields` on the rows that match each record's `keyFields`. */
export const updateRecords = (db, { table, keyFields, fields, records }) => {
  const assignments = fields.map(toColumnName).map((name) => `${name} = source.${name}`);
  const conditions = keyFields.map(toColumnName).map((name) => `target.${name} = source.${name}`);
  return runForChunks(
    db,
    { table, fields: [...keyFields, ...fields], records },
    // LIMIT tells the planner how few rows the record set has.
    (recordSet) => sql`
      UPDATE ${raw(table)} target SET ${raw(assignments.join(', '))}
      FROM (SELECT * FROM ${recordSet} LIMIT ${records.length}) source
      WHERE ${raw(conditions.join(' AND '))}`,
  );
};
