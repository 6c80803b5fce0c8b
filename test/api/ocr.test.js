import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createOcr } from '../../server/src/services/ocr/createOcr.js';
import { RATE_LIMITS } from '../../server/src/services/rateLimiter.js';
import { readBody } from '../support/apiClient.js';
import { drawCarRear, drawLabel, drawPlate, renderPhoto } from '../support/ocr/photos.js';
import { requestReading } from '../support/ocr/requests.js';
import { createImage } from '../support/photos.js';
import { addPendingMember, createTeam } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const team = await createTeam(server);
const platePhoto = await renderPhoto(drawCarRear() + drawPlate('AB12 CDE'));

const createTeamWithOcr = async (context, ocr) => {
  const otherServer = await startTestServer({ services: { ocr } });
  context.after(() => otherServer.stop());
  return createTeam(otherServer);
};

test('the production engine reads a plate for prep staff', async () => {
  const { text, candidates } = await readBody(requestReading(team.prep, 'plate', platePhoto));
  assert.equal(text, 'AB12CDE');
  assert.equal(candidates[0], text);
});

test('the production engine reads a sideways VIN label', async () => {
  const photo = await renderPhoto(drawLabel('SJNFAAJ11U2004729'), { rotation: 90 });
  const { text } = await readBody(requestReading(team.sales, 'vin', photo));
  assert.equal(text, 'SJNFAAJ11U2004729');
});

test('a photo with no text is a success with no reading', async () => {
  const photo = await renderPhoto(drawCarRear());
  await requestReading(team.sales, 'plate', photo).expect(200, { text: null, candidates: [] });
});

test('a request with no token gets 401', async () => {
  await server.anonymous.post('/ocr').expect(401);
});

test('a pending member gets 403', async () => {
  const pendingMember = await addPendingMember(server, team);
  await pendingMember.post('/ocr').expect(403);
});

test('an unknown kind gets 400 that names the kinds', async () => {
  await requestReading(team.sales, 'tyre', platePhoto).expect(400, /plate, vin/);
});

test('a request with no photo gets 400', async () => {
  await team.sales
    .post('/ocr')
    .field({ kind: 'plate' })
    .expect(400, /Choose a photo/);
});

test('a file that is no image gets 400', async () => {
  await requestReading(team.sales, 'plate', Buffer.from('AB12 CDE')).expect(400, /isn’t an image/);
});

test('a truncated image gets 400', async () => {
  const truncatedPhoto = platePhoto.subarray(0, platePhoto.length / 2);
  await requestReading(team.sales, 'plate', truncatedPhoto).expect(400, /damaged or incomplete/);
});

test('a file over 15 MB gets 413 that states the limit', async () => {
  const file = Buffer.alloc(15 * 1024 * 1024 + 1);
  await requestReading(team.sales, 'plate', file).expect(413, /15 MB/);
});

test('an image over 50 megapixels gets 413 that states the limit', async () => {
  const image = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();
  await requestReading(team.sales, 'plate', image).expect(413, /50 megapixels/);
});

test('the rate limit applies to each person separately', async () => {
  const { sales, manager } = await createTeam(server);
  // Real uploads could take longer than the limit's window on a slow machine.
  for (let count = 1; count < RATE_LIMITS.ocr.points; count += 1) {
    await server.context.rateLimiter.consumeAttempt('ocr', sales.id);
  }

  await requestReading(sales, 'plate', platePhoto).expect(200);
  await sales.post('/ocr').expect(429);
  await requestReading(manager, 'plate', platePhoto).expect(200);
});

test('an engine that cannot load gives 503 each time, and the server stays up', async (context) => {
  const engineUrl = import.meta.resolve('../support/ocr/unloadableEngine.js');
  const { sales } = await createTeamWithOcr(context, createOcr({ engineUrl }));

  await requestReading(sales, 'plate', platePhoto).expect(503, /ocr_unavailable/);
  await requestReading(sales, 'plate', platePhoto).expect(503, /Type it in/);
  await sales.get('/health').expect(200);
});
