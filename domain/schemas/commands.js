import { z } from 'zod/v3';

import {
  ARCHIVE_REASONS,
  KEY_REASONS,
  LIMITS,
  STAGES,
  TASK_STATUSES,
  TASK_TYPES,
} from '../constants.js';
import { FIELD_LABELS } from '../labels.js';
import {
  keyNumberSchema,
  lastSixSchema,
  locationSchema,
  mentionsSchema,
  mileageSchema,
  vinSchema,
  vrmSchema,
  yearSchema,
} from './fields.js';
import { parseInput } from './parseInput.js';
import {
  allowBlank,
  allowNullAsEmpty,
  createLineSchema,
  createMultilineSchema,
  dateSchema,
  timeSchema,
  uuidSchema,
} from './primitives.js';
import { decisionSchema } from './requests.js';

export const MISSING_IDENTIFIER_MESSAGE = 'Enter a registration, a VIN or the last six.';

const createDetailSchema = (field) => createLineSchema(FIELD_LABELS[field], LIMITS.detailLength);

/** The schema of every vehicle field that a check-in or an edit can set. */
export const VEHICLE_FIELD_SCHEMAS = {
  vrm: allowBlank(vrmSchema),
  vin: allowBlank(vinSchema),
  lastSix: allowBlank(lastSixSchema),
  isNew: z.boolean(),
  make: allowNullAsEmpty(createDetailSchema('make')),
  model: allowNullAsEmpty(createDetailSchema('model')),
  colour: allowBlank(createDetailSchema('colour')),
  year: allowBlank(yearSchema),
  fuelType: allowBlank(createDetailSchema('fuelType')),
  taxStatus: allowBlank(createDetailSchema('taxStatus')),
  taxDueDate: allowBlank(dateSchema),
  motStatus: allowBlank(createDetailSchema('motStatus')),
  motExpiryDate: allowBlank(dateSchema),
  motMileage: allowBlank(mileageSchema),
  hasRecall: z.boolean().nullable(),
  registryCheckedAt: allowBlank(timeSchema),
  mileage: mileageSchema,
  conditionNotes: allowNullAsEmpty(createMultilineSchema('Condition notes', LIMITS.notesLength)),
  keyNumber: allowBlank(keyNumberSchema),
  location: allowBlank(locationSchema),
  neededBy: allowBlank(timeSchema),
};

const vehicleEditSchema = z.object(VEHICLE_FIELD_SCHEMAS).partial();

const createArrivalSchema = (extraFields) =>
  vehicleEditSchema.extend(extraFields).refine(({ vrm, vin, lastSix }) => vrm || vin || lastSix, {
    path: ['identifier'],
    message: MISSING_IDENTIFIER_MESSAGE,
  });

const COMMAND_FIELD_SCHEMAS = {
  checkIn: createArrivalSchema({ mileage: mileageSchema }),
  importVehicle: createArrivalSchema({
    mileage: allowBlank(mileageSchema).default(null),
    stage: z.enum(STAGES).default('arrived'),
  }),
  editVehicle: vehicleEditSchema,
  moveStage: z.object({ stage: z.enum(STAGES), archiveReason: z.enum(ARCHIVE_REASONS).nullish() }),
  setKey: z.object({ keyNumber: VEHICLE_FIELD_SCHEMAS.keyNumber }),
  setKeyHolder: z.object({
    holderId: uuidSchema.nullable(),
    reason: z.enum(KEY_REASONS).nullish(),
    location: VEHICLE_FIELD_SCHEMAS.location.optional(),
  }),
  updateTask: z.object({
    taskType: z.enum(TASK_TYPES),
    status: z.enum(TASK_STATUSES).optional(),
    assignee: uuidSchema.nullish(),
    note: allowBlank(createMultilineSchema('A note', LIMITS.notesLength)).optional(),
    mentions: mentionsSchema.optional(),
  }),
  addComment: z.object({
    text: createMultilineSchema('A comment', LIMITS.notesLength).pipe(
      z.string().min(1, 'Write a comment first.'),
    ),
    mentions: mentionsSchema.optional(),
  }),
  addPhoto: z.object({
    photoId: uuidSchema,
    taskType: z.enum(TASK_TYPES).nullish(),
    isIdentifier: z.boolean().default(false),
  }),
  removePhoto: z.object({ photoId: uuidSchema }),
  requestSignoff: z.object({}),
  decideApproval: decisionSchema.and(z.object({ approvalId: uuidSchema })),
};

/** Validates and normalises the fields of a command. Unknown and undefined fields are dropped. */
export const parseCommandFields = (commandType, input) => {
  const fields = parseInput(COMMAND_FIELD_SCHEMAS[commandType], input);
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
};
