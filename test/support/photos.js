import sharp from 'sharp';

import { readBody } from './apiClient.js';

/** A sharp pipeline for a single-colour image. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const JPEG_CONTENT = await createImage().jpeg().toBuffer();
export const PNG_CONTENT = await createImage().png().toBuffer();

/** The request that uploads `content`. `fields` are the other multipart fields. */
export const uploadPhoto = (user, vehicle, content, fields = {}) =>
  user
    .post('/photos')
    .field({ vehicleId: vehicle.id, ...fields })
    .attach('photo', content, 'photo.jpg');

export const addPhoto = (user, vehicle, fields = {}) =>
  readBody(uploadPhoto(user, vehicle, JPEG_CONTENT, fields));

/** Returns the updated workspace. */
export const uploadLogo = (admin) =>
  readBody(admin.put('/workspace/logo').attach('logo', PNG_CONTENT, 'logo.png'));
