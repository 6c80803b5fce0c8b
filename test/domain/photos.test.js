import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ACTORS, buildTime, buildVehicle, runCommand } from '../support/vehicleCommands.js';

const buildPhoto = (fields = {}) => ({
  id: randomUUID(),
  takenBy: ACTORS.sales.id,
  isIdentifier: false,
  ...fields,
});

const addPhoto = (photos, fields) => runCommand(buildVehicle(), 'addPhoto', fields, { photos });

const removePhoto = (photo, role) =>
  runCommand(buildVehicle(), 'removePhoto', { photoId: photo.id }, { role, photos: [photo] });

test('a plate photo is the cover while the vehicle has no other photo', () => {
  const photoId = randomUUID();
  assert.equal(addPhoto([], { photoId, isIdentifier: true }).vehicle.coverPhotoId, photoId);
});

test('another photo replaces a plate photo as the cover', () => {
  const photoId = randomUUID();
  assert.equal(
    addPhoto([buildPhoto({ isIdentifier: true })], { photoId }).vehicle.coverPhotoId,
    photoId,
  );
});

test('the photo taken first is the cover, even when it arrives second', () => {
  const photoId = randomUUID();
  const laterPhoto = buildPhoto({ takenAt: buildTime('12:01') });
  assert.equal(addPhoto([laterPhoto], { photoId }).vehicle.coverPhotoId, photoId);
});

test('a vehicle with 200 photos refuses another', () => {
  const photos = Array.from({ length: 200 }, () => buildPhoto());
  assert.throws(() => addPhoto(photos, { photoId: randomUUID() }), { code: 'photo_limit' });
});

for (const role of ['sales', 'manager']) {
  test(`${role} can remove a photo that sales took, and history records it`, () => {
    assert.deepEqual(
      removePhoto(buildPhoto(), role).events.map(({ summary }) => summary),
      ['Photo removed'],
    );
  });
}

test('prep staff cannot remove a photo that another member took', () => {
  assert.throws(() => removePhoto(buildPhoto(), 'prep'), { status: 403 });
});
