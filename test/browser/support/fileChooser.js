import sharp from 'sharp';

import { createImage } from '../../support/photos.js';
import { getButton } from './controls.js';

/** Clicks the locator `button`, and gives `files` to the file chooser that it opens. */
export const chooseFiles = async (button, files) => {
  const fileChooserPromise = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooserPromise).setFiles(files);
};

/** `images` are sharp pipelines. */
export const attachImages = async (scope, buttonName, images = [createImage()]) => {
  const buffers = await Promise.all(images.map((image) => image.jpeg().toBuffer()));
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await chooseFiles(getButton(scope, buttonName), files);
};

export const attachTransparentLogo = async (scope, buttonName) => {
  const create = { width: 800, height: 400, channels: 4, background: 'transparent' };
  const buffer = await sharp({ create }).png().toBuffer();
  const file = { name: 'logo.png', mimeType: 'image/png', buffer };
  await chooseFiles(getButton(scope, buttonName), file);
};
