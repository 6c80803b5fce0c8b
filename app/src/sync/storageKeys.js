export const PROFILE_KEY = 'keyrail.profile';
export const CLOCK_OFFSET_KEY = 'keyrail.clockOffset';

/** Keys under this prefix hold disposable copies of server data, and go at sign-out. */
export const CACHE_PREFIX = 'keyrail.cache.';

export const INBOX_KEY = `${CACHE_PREFIX}inbox`;
export const ALERT_CURSOR_KEY = `${CACHE_PREFIX}alertCursor`;
export const SHOWN_ALERTS_KEY = `${CACHE_PREFIX}shownAlerts`;

export const getDeviceSettingsKey = (userId) => `keyrail.settings.${userId}`;

/** Keys under this prefix hold work that exists nowhere else. They survive sign-out. */
export const UNSENT_PREFIX = 'keyrail.unsent.';

export const getUnsentPrefix = (userId) => `${UNSENT_PREFIX}${userId}.`;

export const getOutboxPrefix = (userId) => `${getUnsentPrefix(userId)}outbox.`;

export const getDraftKey = (userId) => `${getUnsentPrefix(userId)}draft`;

export const getCaptureKey = (userId) => `${getUnsentPrefix(userId)}capture`;
