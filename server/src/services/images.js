import { KeyrailError, createTooLargeError } from '@keyrail/domain/errors';
import { LOGO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX } from '@keyrail/domain/photos';
import pLimit from 'p-limit';

const MAX_MEGAPIXELS = 50;
// SVG is excluded: it is a document that can reference other files.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const THUMBNAIL_LONG_EDGE_PX = 400;
// Above the app's 70, so that encoding a second time adds no visible loss.
const JPEG_QUALITY = 78;

// Bounds the memory that decoded images hold, and leaves threads for DNS and compression.
const limitDecoding = pLimit(2);

const createInvalidImageError = (message) => new KeyrailError(400, 'invalid_image', message);

/** sharp is imported on first use, since a process that only serves polls never needs it. */
const importSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
};

/** Reads only the header. Throws 400 for a file that is no image, and 413 for too many pixels. */
export const assertAcceptedImage = async (content) => {
  const sharp = await importSharp();
  const readMetadata = async () => sharp(content, { limitInputPixels: false }).metadata();
  const { format, width, height } = await readMetadata().catch(() => ({}));
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createInvalidImageError('That file isn’t an image. Use a JPEG, PNG or WebP.');
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw createTooLargeError(`An image can be up to ${MAX_MEGAPIXELS} megapixels.`);
  }
};

/** Turns the image upright and shrinks it to fit. sharp writes no metadata unless asked to. */
const convertImage = async (content, longEdgePx, setFormat) => {
  const sharp = await importSharp();
  const pipeline = sharp(content, { autoOrient: true, failOn: 'error' }).resize({
    width: longEdgePx,
    height: longEdgePx,
    fit: 'inside',
    withoutEnlargement: true,
  });
  try {
    return await limitDecoding(() => setFormat(pipeline).toBuffer({ resolveWithObject: true }));
  } catch {
    throw createInvalidImageError('That image is damaged or incomplete. Try another one.');
  }
};

const setJpegFormat = (pipeline) =>
  pipeline.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY });

/** Checks an uploaded photo, and returns `{ content, thumbnail, width, height }` as JPEG. */
export const preparePhoto = async (upload) => {
  await assertAcceptedImage(upload);
  const { data, info } = await convertImage(upload, PHOTO_LONG_EDGE_PX, setJpegFormat);
  const thumbnail = await convertImage(data, THUMBNAIL_LONG_EDGE_PX, setJpegFormat);
  return { content: data, thumbnail: thumbnail.data, width: info.width, height: info.height };
};

const setRgbFormat = (pipeline) =>
  pipeline.flatten({ background: 'white' }).toColourspace('srgb').raw();

/** Returns an image that passed assertAcceptedImage as `{ data, width, height }` in 8-bit RGB. */
export const decodePixels = async (upload) => {
  const { data, info } = await convertImage(upload, PHOTO_LONG_EDGE_PX, setRgbFormat);
  return { data, width: info.width, height: info.height };
};

/** Checks an uploaded logo, and returns it as PNG, which keeps its transparency. */
export const prepareLogo = async (upload) => {
  await assertAcceptedImage(upload);
  const { data } = await convertImage(upload, LOGO_LONG_EDGE_PX, (pipeline) => pipeline.png());
  return data;
};
