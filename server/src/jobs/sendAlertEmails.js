import {
  EMAIL_DELAY_MS,
  formatAlertEmail,
  isAlertRelevant,
  MIN_EMAIL_INTERVAL_MS,
} from '@keyrail/domain/alerts/email';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { findAlertPreferences } from '../models/alertPreferences.js';
import { findApproval } from '../models/approvals.js';
import { findMembership } from '../models/memberships.js';
import {
  dequeueAlertEmails,
  listEmailDueNotifications,
  listEmailRecipients,
  tryLockEmailRecipient,
} from '../models/notifications.js';
import { findVehicle } from '../models/vehicles.js';
import { findWorkspace } from '../models/workspaces.js';

const listIds = (notifications) => notifications.map(({ id }) => id);

const getCutoffs = (now) => ({
  maxCreatedAt: subMilliseconds(now, EMAIL_DELAY_MS),
  maxEmailedAt: subMilliseconds(now, MIN_EMAIL_INTERVAL_MS),
});

const checkRelevance = async (db, recipient, notification) => {
  const { topic, vehicleId, subjectId } = notification;
  const { workspaceId } = recipient;
  const vehicle = vehicleId && (await findVehicle(db, workspaceId, vehicleId));
  const approval = topic === 'approvals' ? await findApproval(db, workspaceId, subjectId) : null;
  return isAlertRelevant(notification, { recipient, vehicle, approval });
};

/** Those of `notifications` that still matter, and that the user wants by e-mail. */
const filterSendable = async (db, userId, notifications) => {
  const recipient = await findMembership(db, userId);
  const { topics, isEmailEnabled } = await findAlertPreferences(db, userId);
  if (recipient?.state !== 'active' || !isEmailEnabled) return [];

  const sendable = [];
  for (const notification of notifications.filter(({ topic }) => topics.includes(topic))) {
    if (await checkRelevance(db, recipient, notification)) sendable.push(notification);
  }
  return sendable;
};

const sendEmail = async ({ mailer, settings }, db, userId, notifications) => {
  const { email, workspaceId } = await findMembership(db, userId);
  const { name: workspaceName } = await findWorkspace(db, workspaceId);
  const content = formatAlertEmail(notifications, { workspaceName, publicUrl: settings.publicUrl });
  await mailer.sendMail({ to: email, ...content });
};

/** The queue changes only after SMTP accepts the e-mail, so a failure leaves it for the next run. */
const sendDueAlerts = (context, recipient) =>
  context.database.runAsSystem(async (db) => {
    if (!(await tryLockEmailRecipient(db, recipient.userId))) return;
    const now = context.clock.now();
    const due = await listEmailDueNotifications(db, recipient, getCutoffs(now));
    const sendable = await filterSendable(db, recipient.userId, due);
    if (sendable.length > 0) await sendEmail(context, db, recipient.userId, sendable);
    await dequeueAlertEmails(db, { dueIds: listIds(due), sentIds: listIds(sendable), sentAt: now });
  });

export const sendAlertEmails = async (context) => {
  const { database, clock, logger } = context;
  for (const recipient of await listEmailRecipients(database.system, getCutoffs(clock.now()))) {
    try {
      await sendDueAlerts(context, recipient);
    } catch (error) {
      if (error.code !== 'mail_unavailable') throw error;
      logger.warn({ error, userId: recipient.userId }, 'Alert e-mail not sent; it stays queued');
      // A reply code may concern one address. With no reply, every other e-mail would time out too.
      if (!error.cause?.responseCode) return;
    }
  }
};
