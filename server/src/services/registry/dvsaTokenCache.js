import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod/v3';
import { parseResponse, RegisterError, sendRequest } from './registerRequest.js';

const SCOPE = 'https://tapi.dvsa.gov.uk/.default';
const EXPIRY_MARGIN_SECONDS = 30;

const tokenSchema = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number() });

/** Holds DVSA's OAuth access token until it expires. Concurrent lookups share one token request. */
export const createDvsaTokenCache = ({ tokenUrl, clientId, clientSecret }, clock) => {
  let cachedToken = null;
  let pendingRequest = null;

  const requestToken = async (signal) => {
    const response = await sendRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: clientId,
        client_secret: clientSecret,
        scope: SCOPE,
      }),
      signal,
    });
    // OAuth reports an unknown client as 400.
    if (response.status === 400) throw new RegisterError('refused', 'HTTP 400');
    const token = parseResponse(response, tokenSchema);
    cachedToken = {
      value: token.access_token,
      expiresAt: addSeconds(clock.now(), token.expires_in - EXPIRY_MARGIN_SECONDS),
    };
    return cachedToken.value;
  };

  return {
    getToken: async (signal) => {
      if (cachedToken && clock.now() < cachedToken.expiresAt) return cachedToken.value;
      pendingRequest ??= requestToken(signal).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    /** Keeps the cache if another lookup has already replaced `expiredToken`. */
    discardToken: (expiredToken) => {
      if (cachedToken?.value === expiredToken) cachedToken = null;
    },
  };
};
