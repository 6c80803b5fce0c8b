import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';

import { listStatuses, readBody } from '../support/apiClient.js';
import { addPhoto, createImage, uploadPhoto } from '../support/photos.js';
import { checkIn, readHistory, readVehicle } from '../support/stock.js';
import { createTeam } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { manager, sales, prep } = await createTeam(server);
const vehicle = await checkIn(sales);
after(server.stop);

const uploadJpeg = async (image) =>
  readBody(uploadPhoto(prep, vehicle, await image.jpeg().toBuffer()));

const readMetadata = async (path) => sharp(await readBody(sales.get(path))).metadata();

const removePhoto = (user, photo) => user.delete(`/vehicles/${photo.vehicleId}/photos/${photo.id}`);

test('a 4000×3000 photo with EXIF orientation 6 is stored upright at 1200×1600', async () => {
  const photo = await uploadJpeg(createImage(4000, 3000).withMetadata({ orientation: 6 }));
  const { width, height, orientation } = await readMetadata(`/photos/${photo.id}`);
  assert.deepEqual([photo.width, photo.height], [1200, 1600]);
  assert.deepEqual([width, height, orientation], [1200, 1600, undefined]);
});

test('metadata is stripped', async () => {
  const photo = await uploadJpeg(createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } }));
  assert.equal((await readMetadata(`/photos/${photo.id}`)).exif, undefined);
});

test('a small image is not enlarged', async () => {
  const { width, height } = await uploadJpeg(createImage(64, 48));
  assert.deepEqual([width, height], [64, 48]);
});

test('a thumbnail has a long edge of 400 px', async () => {
  const photo = await uploadJpeg(createImage(800, 600));
  const { width, height } = await readMetadata(`/photos/${photo.id}/thumbnail`);
  assert.deepEqual([width, height], [400, 300]);
});

const NON_IMAGES = {
  'a text file named .jpg': 'Reg,Make\nAB12CDE,Ford',
  'an empty file': '',
  'an SVG document': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
};
for (const [name, text] of Object.entries(NON_IMAGES)) {
  test(`${name} is refused`, async () => {
    await uploadPhoto(prep, vehicle, Buffer.from(text)).expect(400, /isn’t an image/);
  });
}

test('a cut-off JPEG is refused', async () => {
  const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
  const truncatedJpeg = jpeg.subarray(0, jpeg.length / 2);
  await uploadPhoto(prep, vehicle, truncatedJpeg).expect(400, /damaged or incomplete/);
});

test('a file over 15 MB is refused with the limit', async () => {
  await uploadPhoto(prep, vehicle, Buffer.alloc(16 * 1024 * 1024)).expect(413, /15 MB/);
});

test('an image over 50 megapixels is refused with the limit', async () => {
  const content = await createImage(7200, 7000).jpeg({ optimiseCoding: false }).toBuffer();
  await uploadPhoto(prep, vehicle, content).expect(413, /50 megapixels/);
});

test('an upload with no file is refused', async () => {
  await prep.post('/photos').field('vehicleId', vehicle.id).expect(400);
});

test('a photo can belong only to a task of its own car', async () => {
  const taskId = vehicle.tasks[0].id;
  assert.equal((await addPhoto(prep, vehicle, { taskId })).taskId, taskId);
  await assert.rejects(addPhoto(prep, await checkIn(sales), { taskId }), /400/);
});

test('a plate photo is the cover only until the car has another', async () => {
  const newVehicle = await checkIn(sales);
  await addPhoto(sales, newVehicle, { isIdentifier: true });
  const photo = await addPhoto(sales, newVehicle);
  const { coverPhotoId, photoCount } = await readVehicle(sales, newVehicle);
  assert.deepEqual([coverPhotoId, photoCount], [photo.id, 2]);
});

test('a photo is cached privately, for each token', async () => {
  const { id } = await addPhoto(prep, vehicle);
  await sales
    .get(`/photos/${id}`)
    .expect('Cache-Control', /^private, max-age/)
    .expect('Vary', /Authorization/);
});

test('a photo needs a token', async () => {
  const { id } = await addPhoto(prep, vehicle);
  await server.anonymous.get(`/photos/${id}`).expect(401);
});

test('only the person who took a photo, or a manager, removes it', async () => {
  const photos = [await addPhoto(prep, vehicle), await addPhoto(prep, vehicle)];
  await removePhoto(sales, photos[0]).expect(403);
  await removePhoto(prep, photos[0]).expect(200);
  await removePhoto(manager, photos[1]).expect(200);
});

test('a removed photo’s files are deleted, and history says so', async () => {
  const photo = await addPhoto(prep, vehicle);
  await removePhoto(prep, photo).expect(200);
  const downloads = [`/photos/${photo.id}`, `/photos/${photo.id}/thumbnail`].map((path) =>
    prep.get(path),
  );
  assert.deepEqual(await listStatuses(downloads), [404, 404]);
  assert.equal((await readHistory(prep, vehicle))[0].summary, 'Photo removed');
});
