import Constants from 'expo-constants';

/** The server's origin. The built web app has none configured and uses its own. */
export const getServerUrl = () => (Constants.expoConfig?.extra?.serverUrl || '').replace(/\/$/, '');

export const getSentryDsn = () => Constants.expoConfig?.extra?.sentryDsn || null;

export const getAppVersion = () => Constants.expoConfig?.version;
