import { UK_TIME_ZONE } from '@keyrail/domain/time';

const TOKEN_STORAGE_KEY = 'keyrail.token';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desk: { width: 1440, height: 900 },
};

const buildSignedInState = (origin, token) => ({
  cookies: [],
  origins: [{ origin, localStorage: [{ name: TOKEN_STORAGE_KEY, value: token }] }],
});

/**
 * A browser context with its own storage, signed in as `user` if one is given. `viewport` is a key
 * of VIEWPORTS. Other options go to Playwright's `newContext`.
 */
export const createDeviceContext = (browser, serverUrl, { user, viewport = 'phone', ...options }) =>
  browser.newContext({
    baseURL: serverUrl,
    viewport: VIEWPORTS[viewport],
    locale: 'en-GB',
    timezoneId: UK_TIME_ZONE,
    storageState: user ? buildSignedInState(serverUrl, user.token) : undefined,
    ...options,
  });
