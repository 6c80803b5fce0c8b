import { z } from 'zod/v3';

import { ALERT_TOPICS } from '../alerts/topics.js';
import { LIMITS, ROLES } from '../constants.js';
import {
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  locationSchema,
  reasonSchema,
  signInCodeSchema,
  taskTypesSchema,
  workspaceNameSchema,
} from './fields.js';
import { allowBlank, createIntegerSchema } from './primitives.js';

const hasUniqueNames = (names) =>
  new Set(names.map((name) => name.toLowerCase())).size === names.length;

const locationsSchema = z
  .array(locationSchema.pipe(z.string().min(1, 'Enter a name for the location.')))
  .max(LIMITS.locationCount, `A dealership can have up to ${LIMITS.locationCount} locations.`)
  .refine(hasUniqueNames, 'That location is already on the list.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const profileUpdateSchema = z.object({ displayName: displayNameSchema });

export const workspaceCreationSchema = z.object({
  name: workspaceNameSchema,
  displayName: displayNameSchema,
});

export const workspaceUpdateSchema = z
  .object({
    name: workspaceNameSchema,
    locations: locationsSchema,
    targetDaysToReady: createIntegerSchema(1, 60, 'Enter a target from 1 to 60 days.'),
  })
  .partial();

export const joinRequestSchema = z.object({
  inviteCode: inviteCodeSchema,
  displayName: displayNameSchema,
});

export const memberUpdateSchema = z
  .object({ role: z.enum(ROLES), state: z.enum(['active', 'suspended']), trades: taskTypesSchema })
  .partial();

/** `role` and `trades` apply to a membership approval, `reopenTasks` to a rejected sign-off. */
export const decisionSchema = z
  .object({
    state: z.enum(['approved', 'rejected']),
    reason: allowBlank(reasonSchema).default(null),
    role: z.enum(ROLES).optional(),
    trades: taskTypesSchema.optional(),
    reopenTasks: taskTypesSchema.default([]),
  })
  .refine(({ state, reason }) => state === 'approved' || reason !== null, {
    path: ['reason'],
    message: 'Give a reason for rejecting this.',
  });

export const alertPreferencesSchema = z
  .object({ topics: z.array(z.enum(ALERT_TOPICS)), isEmailEnabled: z.boolean() })
  .partial();
