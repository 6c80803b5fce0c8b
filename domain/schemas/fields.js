import { z } from 'zod/v3';

import { INVITE_CODE_LENGTH, LIMITS, SIGN_IN_CODE_LENGTH, TASK_TYPES } from '../constants.js';
import {
  LAST_SIX_PATTERN,
  VIN_PATTERN,
  VRM_PATTERN,
  normalizeIdentifier,
  normalizeKeyNumber,
} from '../identifiers.js';
import {
  createIntegerSchema,
  createLineSchema,
  createMultilineSchema,
  textSchema,
  uuidSchema,
} from './primitives.js';

const removeRepeats = (values) => [...new Set(values)];

const createIdentifierSchema = (constraints) =>
  textSchema.transform(normalizeIdentifier).pipe(constraints);

export const vrmSchema = createIdentifierSchema(
  z.string().regex(VRM_PATTERN, 'A registration is 2 to 8 letters and digits.'),
);

export const vinSchema = createIdentifierSchema(
  z
    .string()
    .length(17, 'A VIN is exactly 17 characters.')
    .regex(VIN_PATTERN, 'A VIN has only letters and digits, and never I, O or Q.'),
);

export const lastSixSchema = createIdentifierSchema(
  z.string().regex(LAST_SIX_PATTERN, 'The last six is exactly 6 letters and digits.'),
);

export const keyNumberSchema = textSchema
  .transform(normalizeKeyNumber)
  .pipe(createLineSchema('A key number', LIMITS.keyNumberLength));

export const mileageSchema = createIntegerSchema(
  0,
  LIMITS.mileage,
  'Enter the mileage as a whole number from 0 to 999,999.',
);

export const yearSchema = createIntegerSchema(1885, 2100, 'Enter the year in full, such as 2019.');

export const locationSchema = createLineSchema('A location', LIMITS.locationLength);

export const reasonSchema = createMultilineSchema('The reason', LIMITS.notesLength);

export const taskTypesSchema = z.array(z.enum(TASK_TYPES)).transform(removeRepeats);

export const mentionsSchema = z.array(uuidSchema).max(LIMITS.mentionCount).transform(removeRepeats);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.string().email('Enter an email address, such as you@dealership.co.uk.'));

export const signInCodeSchema = createIdentifierSchema(
  z
    .string()
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`,
    ),
);

export const inviteCodeSchema = createIdentifierSchema(
  z.string().length(INVITE_CODE_LENGTH, `An invite code is ${INVITE_CODE_LENGTH} characters.`),
);

export const displayNameSchema = createLineSchema('Your name', LIMITS.nameLength).pipe(
  z.string().min(1, 'Enter your name.'),
);

export const workspaceNameSchema = createLineSchema('The dealership name', LIMITS.nameLength).pipe(
  z.string().min(2, 'The dealership name needs at least 2 characters.'),
);
