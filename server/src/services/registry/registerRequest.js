/**
 * A request to a register failed. `reason` is 'refused', 'throttled', 'timeout' or 'unavailable'.
 * It holds no URL, body or cause, because each of those can contain a registration mark.
 */
export class RegisterError extends Error {
  constructor(reason, detail) {
    super(`Register request failed: ${reason} (${detail})`);
    this.name = 'RegisterError';
    this.reason = reason;
    this.detail = detail;
  }
}

const REASONS_BY_STATUS = { 401: 'refused', 403: 'refused', 429: 'throttled' };

const createStatusError = (status) =>
  new RegisterError(REASONS_BY_STATUS[status] ?? 'unavailable', `HTTP ${status}`);

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Resolves to `{ status, body }` for any HTTP status. `body` is null unless it is JSON. */
export const sendRequest = async (url, options) => {
  try {
    // Following a redirect would send the API key to another address.
    const response = await fetch(url, { ...options, redirect: 'manual' });
    return { status: response.status, body: parseJson(await response.text()) };
  } catch (error) {
    if (options.signal.aborted) throw new RegisterError('timeout', 'no response');
    throw new RegisterError('unavailable', error.cause?.code ?? error.name);
  }
};

/** The body of a 200 response, parsed by `schema`. Anything else throws a RegisterError. */
export const parseResponse = ({ status, body }, schema) => {
  if (status !== 200) throw createStatusError(status);
  const result = schema.safeParse(body);
  if (!result.success) throw new RegisterError('unavailable', 'unexpected response body');
  return result.data;
};
