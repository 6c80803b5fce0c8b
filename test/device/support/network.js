import { createApiClient, NetworkError } from '../../../app/src/services/apiClient.js';

export const dropRequest = async () => {
  throw new NetworkError('unreachable');
};

/** The server handles the request, and the device never learns of it. */
export const dropReply = (send) => send().then(dropRequest, dropRequest);

export const isWrite = (config) => (config.method ?? 'get') !== 'get';

/**
 * The app's API client behind a network that a test controls. `intercept(config, send)` decides
 * what happens to each request, and `requests` lists those that reached the server.
 */
export const createNetwork = (serverUrl) => {
  const client = createApiClient(serverUrl);
  const network = { isOffline: false, requests: [], intercept: (_config, send) => send() };

  const sendRequest = async (config) => {
    if (network.isOffline) return dropRequest();
    network.requests.push(config);
    return client.request(config).finally(() => network.isOffline && dropRequest());
  };

  network.api = {
    ...client,
    request: (config) => network.intercept(config, () => sendRequest(config)),
  };
  return network;
};
