import { z } from 'zod/v3';

/** Registers send null, an empty string or nothing for an unknown value. Each parses to undefined. */
export const allowUnknown = (schema) => schema.optional().catch(undefined);

export const textField = allowUnknown(z.string().trim().min(1));

export const dateField = allowUnknown(z.string().date());

/** DVLA sends integers as numbers, and DVSA as strings. */
export const integerField = allowUnknown(
  z.union([z.number().int().nonnegative(), z.string().regex(/^\d+$/).transform(Number)]),
);

export const omitUnknownFields = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));
