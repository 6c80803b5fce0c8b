import { ALERT_CURSOR_KEY } from '../sync/storageKeys.js';
import { watchNotifications } from './watchNotifications.js';

const fetchPages = async (request, after) => {
  const page = await request({ url: '/notifications', params: { after } });
  return page.more ? [...(await fetchPages(request, page.cursor)), page] : [page];
};

/** Passes the unread notifications after this device's cursor to `handler`, and then advances it. */
export const readNewNotifications = async ({ storage, request }, handler) => {
  const storedCursor = await storage.getItem(ALERT_CURSOR_KEY);
  const pages = await fetchPages(request, storedCursor);
  const unread = pages.flatMap((page) => page.notifications).filter(({ isRead }) => !isRead);
  if (unread.length > 0) await handler(unread);

  const [{ cursor }] = pages;
  if (cursor !== storedCursor) await storage.setItem(ALERT_CURSOR_KEY, cursor);
};

/**
 * The production PushGateway, which reads the server's notification feed. A PushGateway has:
 * - `register()`: starts delivery for the signed-in member, and returns a function that stops it.
 * - `onReceive(handler)`: sets the handler of each batch of notifications, newest first.
 * - `setTopics(list)`: chooses the topics to receive.
 */
export const createFeedGateway = (engine) => {
  const { services, request } = engine;
  const { storage, backgroundFeed } = services;
  let receiveHandler = null;

  const issueFeedToken = async () => {
    const { token } = await request({ method: 'post', url: '/notifications/token' });
    return token;
  };

  const register = () => {
    let isBackgroundFeedStarted = false;
    return watchNotifications(engine, async () => {
      await readNewNotifications({ storage, request }, receiveHandler);
      if (!isBackgroundFeedStarted) await backgroundFeed.start(issueFeedToken);
      isBackgroundFeedStarted = true;
    });
  };

  return {
    register,
    onReceive: (handler) => {
      receiveHandler = handler;
    },
    setTopics: (topics) =>
      request({ method: 'patch', url: '/notifications/preferences', data: { topics } }),
  };
};
