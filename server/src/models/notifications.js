import { formatAlertBody } from '@keyrail/domain/alerts/messages';
import { FORMER_MEMBER_NAME } from '@keyrail/domain/labels';
import sql from 'sql-template-tag';
import { insertRecords, selectFields } from './columns.js';

const ALERT_FIELDS = ['kind', 'topic', 'title', 'detail', 'vehicleId', 'subjectId', 'createdAt'];
const INSERT_FIELDS = [...ALERT_FIELDS, 'workspaceId', 'recipientId', 'actorId', 'isEmailPending'];
const NOTIFICATION_COLUMNS = selectFields('n', ['id', 'sequence', ...ALERT_FIELDS, 'isRead']);

export const insertNotifications = (db, records) =>
  insertRecords(db, { table: 'notifications', fields: INSERT_FIELDS, records });

/** `clauses` continue the WHERE clause, which selects the rows of `userId` under the alias `n`. */
const selectNotifications = async (db, { userId, workspaceId }, clauses) => {
  const { rows } = await db.query(sql`
    SELECT ${NOTIFICATION_COLUMNS}, m.display_name AS "actorName"
    FROM notifications n
    LEFT JOIN memberships m ON m.workspace_id = n.workspace_id AND m.id = n.actor_id
    WHERE n.recipient_id = ${userId} AND n.workspace_id = ${workspaceId} ${clauses}`);
  return rows.map(({ detail, actorName, ...notification }) => ({
    ...notification,
    body: formatAlertBody({ kind: notification.kind, detail }, actorName ?? FORMER_MEMBER_NAME),
  }));
};

/** Newest first. */
export const listLatestNotifications = (db, recipient, limit) =>
  selectNotifications(db, recipient, sql`ORDER BY n.sequence DESC LIMIT ${limit}`);

/** The first `limit` notifications that follow `sequence`, newest first. */
export const listNotificationsAfter = async (db, recipient, sequence, limit) => {
  const clauses = sql`AND n.sequence > ${sequence} ORDER BY n.sequence LIMIT ${limit}`;
  return (await selectNotifications(db, recipient, clauses)).reverse();
};

/** Returns how many of the caller's notifications were unread. */
export const markNotificationsRead = async (db, notificationIds) => {
  const { rowCount } = await db.query(sql`
    UPDATE notifications SET is_read = true, is_email_pending = false
    WHERE id = ANY (${notificationIds}) AND NOT is_read`);
  return rowCount;
};

/** Returns the ids of the members whose unread count changed. */
export const markClosedRequestsRead = async (db, approvalIds) => {
  if (approvalIds.length === 0) return [];
  const { rows } = await db.query(sql`SELECT mark_closed_requests_read(${approvalIds}) AS id`);
  return rows.map(({ id }) => id);
};

const buildEmailDueCondition = ({ maxCreatedAt, maxEmailedAt }) => sql`
  n.is_email_pending AND n.created_at <= ${maxCreatedAt} AND NOT EXISTS (
    SELECT FROM notifications sent
    WHERE sent.recipient_id = n.recipient_id AND sent.emailed_at > ${maxEmailedAt}
  )`;

/** `{ userId, workspaceId }` of each person with an e-mail due within the `cutoffs`. */
export const listEmailRecipients = async (db, cutoffs) => {
  const { rows } = await db.query(sql`
    SELECT DISTINCT n.recipient_id AS "userId", n.workspace_id AS "workspaceId"
    FROM notifications n WHERE ${buildEmailDueCondition(cutoffs)}`);
  return rows;
};

/** Oldest first. */
export const listEmailDueNotifications = (db, recipient, cutoffs) =>
  selectNotifications(
    db,
    recipient,
    sql`AND ${buildEmailDueCondition(cutoffs)} ORDER BY n.sequence`,
  );

/** False when another transaction is e-mailing `userId`. The lock lasts until this one ends. */
export const tryLockEmailRecipient = async (db, userId) => {
  const { rows } = await db.query(sql`
    SELECT pg_try_advisory_xact_lock(hashtext('keyrail.alert_email'), hashtext(${userId})) AS "isLocked"`);
  return rows[0].isLocked;
};

/** Takes `dueIds` off the e-mail queue, and records that those in `sentIds` went at `sentAt`. */
export const dequeueAlertEmails = (db, { dueIds, sentIds, sentAt }) =>
  db.query(sql`
    UPDATE notifications
    SET is_email_pending = false,
      emailed_at = CASE WHEN id = ANY (${sentIds}) THEN ${sentAt}::timestamptz END
    WHERE id = ANY (${dueIds})`);

/** A notification that is waiting for SMTP is kept, however old it is. */
export const deleteNotificationsBefore = (db, time) =>
  db.query(sql`DELETE FROM notifications WHERE created_at < ${time} AND NOT is_email_pending`);
