import supertest from 'supertest';

/** Each method takes a path under /api and an optional JSON body, and returns a supertest request. */
export const createApiClient = (serverUrl, token = undefined) => {
  const createMethod = (method) => (path, body) => {
    const request = supertest(serverUrl)[method](`/api${path}`);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
};

/** The body of a request that must succeed. */
export const readBody = async (request) => {
  const { ok, status, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} gave ${status}: ${body.message}`);
  return body;
};

/** Sends `requests` concurrently, and returns their statuses in ascending order. */
export const listStatuses = async (requests) => {
  const responses = await Promise.all(requests);
  return responses.map(({ status }) => status).sort((first, second) => first - second);
};
