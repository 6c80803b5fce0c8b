import { Image } from 'paddleocr';
import sharp from 'sharp';

import { getCorners } from './regions.js';

const BACKGROUND = '#808080';

/** The input height of the recognition model. */
const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 16;
const MAX_LINE_WIDTH = 1200;

/** An image is `{ data, width, height }` with 8-bit pixels, in RGB unless `channels` is 1. */
export const openImage = ({ data, width, height, channels = 3 }) =>
  sharp(data, { raw: { width, height, channels } });

const renderImage = async (pipeline) => {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
};

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

const scaleLength = (length, scale) => Math.max(1, Math.round(length * scale));

/** Rotates `image` so that text at `angle` radians becomes level. */
export const deskewImage = (image, angle) =>
  renderImage(openImage(image).rotate((-angle * 180) / Math.PI, { background: BACKGROUND }));

/** Resizes `image` by `scale`, deskews it by `angle`, and adds `margin` pixels on every side. */
export const createDetectionImage = async (image, { scale, angle, margin, blur = false }) => {
  const resized = await renderImage(
    openImage(image)
      .resize(scaleLength(image.width, scale), scaleLength(image.height, scale), { fit: 'fill' })
      .extend({ top: margin, bottom: margin, left: margin, right: margin, background: BACKGROUND })
      .blur(blur),
  );
  return deskewImage(resized, angle);
};

const getBounds = (image, corners) => {
  const xs = corners.map(({ x }) => clamp(Math.round(x), 0, image.width - 1));
  const ys = corners.map(({ y }) => clamp(Math.round(y), 0, image.height - 1));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left + 1, height: Math.max(...ys) - top + 1 };
};

/**
 * Crops `region` to a level line, LINE_HEIGHT pixels high. `padding` is added to each end, in line
 * heights; `heightScale` tightens or loosens the crop; `stretch` widens the characters.
 */
export const cropLine = async (image, region, variant = {}) => {
  const { padding = 0.1, heightScale = 1, shear = 0, stretch = 1, blur = false } = variant;
  const width = region.width + 2 * padding * region.height;
  const height = region.height * heightScale;
  const corners = getCorners({ ...region, width, height }, shear);
  const bounds = getBounds(image, corners);

  // cropRotated is slow and has no anti-aliasing, so its input is downscaled and greyscale.
  const scale = Math.min(1, LINE_HEIGHT / height);
  const source = await renderImage(
    openImage(image)
      .extract(bounds)
      .greyscale()
      .resize(scaleLength(bounds.width, scale), scaleLength(bounds.height, scale), { fit: 'fill' }),
  );
  const line = source.cropRotated(
    corners.map(({ x, y }) => ({ x: (x - bounds.left) * scale, y: (y - bounds.top) * scale })),
  );

  const lineWidth = scaleLength(LINE_HEIGHT, (stretch * width) / height);
  return renderImage(
    openImage(line)
      .resize(clamp(lineWidth, MIN_LINE_WIDTH, MAX_LINE_WIDTH), LINE_HEIGHT, { fit: 'fill' })
      .blur(blur)
      .normalise()
      .toColourspace('srgb'),
  );
};
