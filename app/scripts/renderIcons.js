// Renders every icon from assets/mark.svg. Run `npm run icons -w app` after changing the mark.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import appConfig from '../app.config.js';

const BRAND_COLOR = appConfig.primaryColor;

/** `markScale` and `cornerScale` are fractions of `size`. No `fill` means a transparent icon. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, markScale: 0.6, fill: BRAND_COLOR },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.42 },
  { path: 'assets/mark.png', size: 512, markScale: 1 },
  { path: 'assets/notification-icon.png', size: 96, markScale: 0.88 },
  { path: 'assets/favicon.png', size: 96, markScale: 0.72, fill: BRAND_COLOR, cornerScale: 0.22 },
  { path: 'public/icon-192.png', size: 192, markScale: 0.58, fill: BRAND_COLOR },
  { path: 'public/icon-512.png', size: 512, markScale: 0.58, fill: BRAND_COLOR },
];

const resolveAppPath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const renderIcon = async ({ path, size, markScale, fill = 'none', cornerScale = 0 }) => {
  const mark = await sharp(resolveAppPath('assets/mark.svg'))
    .resize(Math.round(size * markScale))
    .toBuffer();
  const background = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * cornerScale}" fill="${fill}"/>
  </svg>`;

  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .toFile(resolveAppPath(path));
};

await Promise.all(ICONS.map(renderIcon));
