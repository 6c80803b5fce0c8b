export const ALERT_TOPICS = ['arrivals', 'task_assigned', 'key_reminders', 'approvals', 'mentions'];

export const DEFAULT_ALERT_PREFERENCES = { topics: ALERT_TOPICS, isEmailEnabled: true };

export const listOtherTopics = (topics) => ALERT_TOPICS.filter((topic) => !topics.includes(topic));
