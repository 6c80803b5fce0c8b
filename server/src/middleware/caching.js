/** The default for the API: stock must not remain in a browser's or a proxy's cache. */
export const disableCaching = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
