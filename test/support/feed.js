import { createApiClient, readBody } from './apiClient.js';

export const readFeed = (user, cursor = '') => readBody(user.get('/sync').query({ cursor }));

/** Follows the pages after `cursor`, and returns all of their `vehicles` and the last `cursor`. */
export const readWholeFeed = async (user, cursor = '') => {
  const pages = [await readFeed(user, cursor)];
  while (pages.at(-1).more) pages.push(await readFeed(user, pages.at(-1).cursor));
  return { vehicles: pages.flatMap(({ vehicles }) => vehicles), cursor: pages.at(-1).cursor };
};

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
