import { DEFAULT_ALERT_PREFERENCES, listOtherTopics } from '@keyrail/domain/alerts/topics';
import sql from 'sql-template-tag';

// The table holds the muted topics, so that a topic added later is on for everyone.

/** A Map from each of `userIds` to their `{ topics, isEmailEnabled }`. */
export const mapAlertPreferences = async (db, userIds) => {
  const { rows } = await db.query(sql`
    SELECT user_id, muted_topics, is_email_enabled FROM alert_preferences
    WHERE user_id = ANY (${userIds})`);
  const preferencesByUserId = new Map(userIds.map((userId) => [userId, DEFAULT_ALERT_PREFERENCES]));
  for (const row of rows) {
    const topics = listOtherTopics(row.muted_topics);
    preferencesByUserId.set(row.user_id, { topics, isEmailEnabled: row.is_email_enabled });
  }
  return preferencesByUserId;
};

export const findAlertPreferences = async (db, userId) =>
  (await mapAlertPreferences(db, [userId])).get(userId);

export const saveAlertPreferences = (db, userId, { topics, isEmailEnabled }) =>
  db.query(sql`
    INSERT INTO alert_preferences (user_id, muted_topics, is_email_enabled)
    VALUES (${userId}, ${listOtherTopics(topics)}, ${isEmailEnabled})
    ON CONFLICT (user_id) DO UPDATE
    SET muted_topics = excluded.muted_topics, is_email_enabled = excluded.is_email_enabled`);
