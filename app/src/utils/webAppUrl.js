/** A phone has no page address. Its server also serves the web app. */
export const getWebAppUrl = (api) => api.resolveUrl('/');
