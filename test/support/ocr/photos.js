import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { drawText } from './strokeFont.js';

const WIDTH = 1600;
const HEIGHT = 1200;

/** In a scene, (0, 0) is the centre of the photo, and every shape is positioned by its centre. */
const drawRectangle = ({ x = 0, y = 0, width, height, colour }) =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="12" fill="${colour}"/>`;

/** A JPEG of `scene`, of the size and quality that the app uploads. `rotation` is in degrees. */
export const renderPhoto = (scene, { rotation = 0, scale = 1, background = '#27405c' } = {}) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${rotation}) scale(${scale})">${scene}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
};

export const moveScene = (scene, { x, y, scale }) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${scene}</g>`;

/** The lights, window and bumper of a car, with no text. */
export const drawCarRear = () =>
  [
    drawRectangle({ y: -450, width: 1100, height: 240, colour: '#10161c' }),
    drawRectangle({ x: -620, y: -140, width: 260, height: 130, colour: '#b3121b' }),
    drawRectangle({ x: 620, y: -140, width: 260, height: 130, colour: '#b3121b' }),
    drawRectangle({ y: 330, width: 1500, height: 170, colour: '#1b1b1b' }),
  ].join('');

/** A one-line plate with a national flash and a dealer's name. */
export const drawPlate = (mark, colour = '#f5c518') =>
  [
    drawRectangle({ width: 820, height: 180, colour }),
    drawRectangle({ x: -370, width: 80, height: 180, colour: '#123a9c' }),
    drawText('UK', { x: -370, y: 45, height: 36, colour: '#fff' }),
    drawText(mark, { x: 40, y: -8, height: 112, strokeWidth: 1.7 }),
    drawText('NORTH MOTORS LS12 6AB', { x: 40, y: 75, height: 14 }),
  ].join('');

export const drawTwoLinePlate = (firstLine, secondLine) =>
  [
    drawRectangle({ width: 460, height: 340, colour: '#f5c518' }),
    drawText(firstLine, { x: 0, y: -78, height: 112, strokeWidth: 1.7 }),
    drawText(secondLine, { x: 0, y: 78, height: 112, strokeWidth: 1.7 }),
  ].join('');

/** A manufacturer's label, with `vinLine` among its other lines. */
export const drawLabel = (vinLine) =>
  drawRectangle({ width: 1100, height: 620, colour: '#151515' }) +
  ['NORTH MOTOR COMPANY', 'E11 2007 46 0242 15', vinLine, '1845 KG', '3145 KG']
    .map((line, index) =>
      drawText(line, { x: 0, y: (index - 2) * 110, height: 52, colour: '#eee' }),
    )
    .join('');

/** A barcode on a white label, with no printed text. */
export const drawBarcode = async (payload, format) => {
  const wasmUrl = new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });
  const { svg } = await writeBarcode(payload, { format });
  const symbol = moveScene(svg.slice(svg.indexOf('<svg')), { x: -580, y: -120, scale: 4 });
  return drawRectangle({ width: 1300, height: 400, colour: '#fff' }) + symbol;
};
