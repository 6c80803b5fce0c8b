import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { uuidSchema } from '@keyrail/domain/schemas/primitives';
import { alertPreferencesSchema } from '@keyrail/domain/schemas/requests';
import { z } from 'zod/v3';
import { findAlertPreferences, saveAlertPreferences } from '../models/alertPreferences.js';
import { markMembersNotified } from '../models/memberships.js';
import {
  listLatestNotifications,
  listNotificationsAfter,
  markNotificationsRead,
} from '../models/notifications.js';
import { issueFeedToken } from '../services/sessions.js';
import { readAsCaller } from './support/requestRead.js';
import { runRequestWrite } from './support/requestWrite.js';

const PAGE_SIZE = 100;
const CURSOR_PATTERN = /^(\w+)-(\d{1,15})$/;

const feedQuerySchema = z.object({ after: z.string().default('') });
const readRequestSchema = z.object({ ids: z.array(uuidSchema).max(PAGE_SIZE) });

/** Null for a cursor from another epoch, since a database restore reuses sequence numbers. */
const parseSequence = (cursor, epoch) => {
  const match = CURSOR_PATTERN.exec(cursor);
  return match?.[1] === epoch ? Number(match[2]) : null;
};

export const listNotifications = async (request, response) => {
  const { caller } = request;
  const { after } = parseInput(feedQuerySchema, request.query);
  const afterSequence = parseSequence(after, caller.feed.epoch);
  const rows = await readAsCaller(request, (db) =>
    afterSequence === null
      ? listLatestNotifications(db, caller, PAGE_SIZE)
      : listNotificationsAfter(db, caller, afterSequence, PAGE_SIZE),
  );
  response.json({
    notifications: rows.map(({ sequence, subjectId, ...notification }) => notification),
    cursor: `${caller.feed.epoch}-${rows[0]?.sequence ?? afterSequence ?? 0}`,
    more: afterSequence !== null && rows.length === PAGE_SIZE,
  });
};

export const markRead = async (request, response) => {
  const { ids } = parseInput(readRequestSchema, request.body);
  await runRequestWrite(request, {
    apply: async ({ db, workspace, actor }) => {
      const markedCount = await markNotificationsRead(db, ids);
      // The member's other devices then update their unread count.
      if (markedCount > 0) await markMembersNotified(db, workspace.id, [actor.id]);
    },
  });
  response.status(204).end();
};

export const getPreferences = async (request, response) => {
  const { userId } = request.caller;
  response.json(await readAsCaller(request, (db) => findAlertPreferences(db, userId)));
};

export const updatePreferences = async (request, response) => {
  const changes = parseInput(alertPreferencesSchema, request.body);
  const preferences = await runRequestWrite(request, {
    apply: async ({ db, actor }) => {
      const storedPreferences = await findAlertPreferences(db, actor.id);
      await saveAlertPreferences(db, actor.id, { ...storedPreferences, ...changes });
    },
    readResponseBody: ({ db, actor }) => findAlertPreferences(db, actor.id),
  });
  response.json(preferences);
};

export const createFeedToken = async ({ context, caller }, response) => {
  response.status(201).json({ token: await issueFeedToken(context, caller) });
};
