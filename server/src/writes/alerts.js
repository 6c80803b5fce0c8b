import { isEmailedKind } from '@keyrail/domain/alerts/email';
import { mapAlertPreferences } from '../models/alertPreferences.js';
import { markMembersNotified } from '../models/memberships.js';
import { insertNotifications, markClosedRequestsRead } from '../models/notifications.js';

/** One record for each recipient who has the alert's topic on. */
const listNotificationRecords = async ({ db, workspace, receivedAt }, alerts) => {
  const memberIds = [...new Set(alerts.flatMap(({ recipientIds }) => recipientIds))];
  if (memberIds.length === 0) return [];

  const preferencesById = await mapAlertPreferences(db, memberIds);
  return alerts.flatMap(({ recipientIds, ...alert }) =>
    recipientIds
      .filter((recipientId) => preferencesById.get(recipientId).topics.includes(alert.topic))
      .map((recipientId) => ({
        ...alert,
        recipientId,
        workspaceId: workspace.id,
        createdAt: receivedAt,
        isEmailPending: isEmailedKind(alert.kind),
      })),
  );
};

/**
 * Stores `alerts` in the write's transaction, and clears the unread requests for those of
 * `approvals` that the write closed. The next poll of each affected member reports it.
 */
export const recordAlerts = async (write, alerts, approvals = []) => {
  const { db, workspace } = write;
  const closedIds = approvals.filter(({ state }) => state !== 'pending').map(({ id }) => id);
  const approverIds = await markClosedRequestsRead(db, closedIds);
  const records = await listNotificationRecords(write, alerts);
  await insertNotifications(db, records);

  const memberIds = new Set([...approverIds, ...records.map(({ recipientId }) => recipientId)]);
  if (memberIds.size > 0) await markMembersNotified(db, workspace.id, [...memberIds]);
};
