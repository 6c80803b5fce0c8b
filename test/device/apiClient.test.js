import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { createApiClient } from '../../app/src/services/apiClient.js';

/** Makes one request to a loopback server that answers with `handleRequest`. */
const sendRequest = async (handleRequest, config = {}) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const api = createApiClient(`http://127.0.0.1:${server.address().port}`);
    return await api.request({ method: 'post', url: '/vehicles', ...config });
  } finally {
    server.close();
    server.closeAllConnections();
  }
};

const createHandler = (status, contentType, body) => (_request, response) =>
  response.writeHead(status, { 'Content-Type': contentType }).end(body);

const REFUSAL = { code: 'key_in_use', message: 'Key 14 is on AB12CDE', stage: 'sold' };

for (const responseType of ['json', 'arraybuffer']) {
  test(`a refusal of a request for ${responseType} becomes a KeyrailError`, async () => {
    const handleRequest = createHandler(409, 'application/json', JSON.stringify(REFUSAL));
    await assert.rejects(sendRequest(handleRequest, { responseType }), {
      name: 'KeyrailError',
      status: 409,
      code: REFUSAL.code,
      message: REFUSAL.message,
      details: { stage: 'sold' },
    });
  });
}

for (const status of [200, 401, 403, 404, 502]) {
  test(`a captive portal’s or proxy’s ${status} page is a network error`, async () => {
    const handleRequest = createHandler(status, 'text/html', '<h1>Welcome to guest Wi-Fi</h1>');
    await assert.rejects(sendRequest(handleRequest), { name: 'NetworkError', code: 'unreachable' });
  });
}

test('a proxy’s 413 page is a refusal, since sending the file again cannot succeed', async () => {
  await assert.rejects(sendRequest(createHandler(413, 'text/html', 'Too large')), {
    code: 'too_large',
  });
});

test('a request that is never answered times out', async () => {
  await assert.rejects(
    sendRequest(() => {}, { timeout: 20 }),
    { name: 'NetworkError', code: 'timeout' },
  );
});
