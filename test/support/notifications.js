import { readBody } from './apiClient.js';
import { listIds } from './stock.js';

/** One page of the feed: `{ notifications, cursor, more }`. */
export const readNotifications = (user, after = undefined) =>
  readBody(user.get('/notifications').query({ after }));

/** The user's latest notifications of `topic`, newest first. */
export const listTopicNotifications = async (user, topic) => {
  const { notifications } = await readNotifications(user);
  return notifications.filter((notification) => notification.topic === topic);
};

export const listTitles = async (user, topic) =>
  (await listTopicNotifications(user, topic)).map(({ title }) => title);

export const markRead = (user, notifications) =>
  readBody(user.post('/notifications/read', { ids: listIds(notifications) }));

export const setAlertPreferences = (user, changes) =>
  readBody(user.patch('/notifications/preferences', changes));
