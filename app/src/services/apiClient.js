import { createTooLargeError, KeyrailError } from '@keyrail/domain/errors';
import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 20_000;

/** No response came from the Keyrail server, so a write may or may not have been committed. */
export class NetworkError extends Error {
  constructor(code, options) {
    super('This needs a connection. Check your signal and try again.', options);
    this.name = 'NetworkError';
    this.code = code;
  }
}

/** True for a refusal or a missing response, as opposed to a fault in the app. */
export const isRequestError = (error) =>
  error instanceof NetworkError || error instanceof KeyrailError;

const hasContentType = (response, type) => String(response.headers['content-type']).includes(type);

const isApiSuccess = (response) => {
  if (response.status >= 300) return false;
  if (response.config.responseType === 'arraybuffer') return !hasContentType(response, 'html');
  return response.status === 204 || (response.data !== null && typeof response.data === 'object');
};

const readErrorBody = (response) => {
  if (!hasContentType(response, 'json')) return {};
  if (response.config.responseType !== 'arraybuffer') return response.data ?? {};
  return JSON.parse(new TextDecoder().decode(response.data));
};

/** A page from a proxy or a Wi-Fi captive portal is neither an acknowledgement nor a refusal. */
const readResponse = (response) => {
  if (isApiSuccess(response)) return response.data;
  const { code, message, ...details } = readErrorBody(response);
  if (code && message) throw new KeyrailError(response.status, code, message, details);
  if (response.status === 413) throw createTooLargeError('That file is too large to send.');
  throw new NetworkError('unreachable');
};

/** `request` takes an axios config and a `token`, and resolves with the response body. */
export const createApiClient = (serverUrl) => {
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  const request = async ({ token, headers, ...config }) => {
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await client
      .request({ ...config, headers: { ...authorization, ...headers } })
      .catch((cause) => {
        throw new NetworkError(cause.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', { cause });
      });
    return readResponse(response);
  };

  return { request, resolveUrl: (path) => `${serverUrl}${path}` };
};
