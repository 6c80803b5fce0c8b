import { NetworkError } from '../services/apiClient.js';

/** Makes API requests with one token. After `close`, no request starts and no response arrives. */
export const createRequester = ({ api, token, onUnauthorized }) => {
  const controllers = new Set();
  let isClosed = false;

  const assertOpen = () => {
    if (isClosed) throw new NetworkError('cancelled');
  };

  const request = async ({ signal, ...config }) => {
    assertOpen();
    const controller = new AbortController();
    controllers.add(controller);
    if (signal?.aborted) controller.abort();
    signal?.addEventListener('abort', () => controller.abort());
    try {
      const body = await api.request({ ...config, token, signal: controller.signal });
      assertOpen();
      return body;
    } catch (error) {
      if (error.status === 401 && !isClosed) await onUnauthorized();
      throw error;
    } finally {
      controllers.delete(controller);
    }
  };

  const close = () => {
    isClosed = true;
    controllers.forEach((controller) => controller.abort());
  };

  const getImageSource = (path) => ({
    uri: api.resolveUrl(path),
    headers: { Authorization: `Bearer ${token}` },
  });

  return { token, request, assertOpen, close, getImageSource };
};
