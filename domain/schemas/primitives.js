import { z } from 'zod/v3';

import { formatNumber } from '../formatting.js';

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
const isStorableText = (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

const createLengthSchema = (label, maxLength) =>
  z.string().max(maxLength, `${label} can be up to ${formatNumber(maxLength)} characters.`);

export const textSchema = z
  .string()
  .refine(isStorableText, 'This text has a character that can’t be saved.');

export const createLineSchema = (label, maxLength) =>
  textSchema.transform(collapseWhitespace).pipe(createLengthSchema(label, maxLength));

export const createMultilineSchema = (label, maxLength) =>
  textSchema
    .transform((text) => text.replace(/\r\n?/g, '\n').trim())
    .pipe(createLengthSchema(label, maxLength));

/** Accepts null, and converts a blank string to null. */
export const allowBlank = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());

/** Converts null to an empty string. */
export const allowNullAsEmpty = (schema) => z.preprocess((value) => value ?? '', schema);

/** Converts "42310", "42,310" and "42 310" to a number. Any other value is returned unchanged. */
const parseGroupedDigits = (value) =>
  typeof value === 'string' && /^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(value.trim())
    ? Number(value.replace(/\D/g, ''))
    : value;

export const createIntegerSchema = (minimum, maximum, message) =>
  z.preprocess(
    parseGroupedDigits,
    z.custom((value) => Number.isInteger(value) && value >= minimum && value <= maximum, {
      message,
      fatal: false,
    }),
  );

export const uuidSchema = z.string().uuid().toLowerCase();

const isSupportedYear = (isoText) => isoText >= '1900' && isoText < '2200';

/** An ISO time with any offset, normalised to UTC so that times compare as strings. */
export const timeSchema = z
  .string()
  .datetime({ offset: true, message: 'Give the time in ISO format, such as 2027-01-08T15:00:00Z.' })
  .refine(
    (text) => isSupportedYear(text) && !Number.isNaN(Date.parse(text)),
    'The time must be between the years 1900 and 2199.',
  )
  .transform((text) => new Date(text).toISOString());

export const dateSchema = z
  .string()
  .date('Give the date as YYYY-MM-DD.')
  .refine(isSupportedYear, 'The date must be between the years 1900 and 2199.');
