import { createIntegerSchema, createLineSchema } from '@keyrail/domain/schemas/primitives';
import { z } from 'zod/v3';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
const MAX_SEARCH_LENGTH = 200;

export const searchTextSchema = createLineSchema('A search', MAX_SEARCH_LENGTH);

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const decodeCursor = (cursor) => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
};

/** The query parameters `limit` and `cursor`. The cursor decodes to `positionShape`, or null. */
export const createPageSchema = (positionShape) =>
  z.object({
    limit: createIntegerSchema(
      1,
      MAX_PAGE_SIZE,
      `limit must be from 1 to ${MAX_PAGE_SIZE}.`,
    ).default(DEFAULT_PAGE_SIZE),
    cursor: z
      .string()
      .transform(decodeCursor)
      .pipe(z.object(positionShape))
      .nullable()
      .default(null),
  });

/** Calls `listRows({ after, limit })` for one row more than a page, to learn if a page follows. */
export const readPage = async ({ cursor, limit }, { listRows, getPosition }) => {
  const rows = await listRows({ after: cursor, limit: limit + 1 });
  const next = rows.length > limit ? encodeCursor(getPosition(rows[limit - 1])) : null;
  return { rows: rows.slice(0, limit), next };
};
