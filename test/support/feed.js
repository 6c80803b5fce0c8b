import { createApiClient, readBody } from './apiClient.js';

export const readFeed = (user, cursor = '') => readBody(user.get('/sync').query({ cursor }));

/** Resolves to `{ response }`, a promise, once `server` is holding a poll by `user`. */
export const holdPoll = async (server, user) => {
  const { cursor } = await readFeed(user);
  const { changeListener } = server.context;
  const { waitForChange } = changeListener;
  const holdPromise = new Promise((resolve) => {
    changeListener.waitForChange = (...parameters) => {
      changeListener.waitForChange = waitForChange;
      resolve();
      return waitForChange(...parameters);
    };
  });
  const request = createApiClient(server.url, user.token).get('/sync').query({ cursor, wait: 5 });
  const response = Promise.resolve(request);
  await holdPromise;
  return { response };
};
