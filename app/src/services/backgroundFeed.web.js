/** A closed tab runs nothing. A hidden one keeps polling, and reads the feed itself. */
export const backgroundFeed = {
  defineTask: () => {},
  start: async () => {},
  stop: async () => {},
};
