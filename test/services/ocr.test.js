import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';

import { createOcr, MAX_PENDING_COUNT } from '../../server/src/services/ocr/createOcr.js';
import {
  drawBarcode,
  drawCarRear,
  drawLabel,
  drawPlate,
  drawTwoLinePlate,
  moveScene,
  renderPhoto,
} from '../support/ocr/photos.js';
import { drawText } from '../support/ocr/strokeFont.js';
import { createImage } from '../support/photos.js';

const VIN = 'WF0AXXGCHAKK47291';
const NO_READING = { text: null, candidates: [] };
const CAR = drawCarRear() + drawPlate('AB12 CDE');

const ocr = createOcr();
after(() => ocr.close());

const readImage = (kind, imageBuffer) => ocr.readText({ kind, imageBuffer });

const readScene = async (kind, scene, options) => {
  const { text } = await readImage(kind, await renderPhoto(scene, options));
  return text;
};

describe('plates', () => {
  const VIEWS = {
    level: {},
    tilted: { rotation: 18 },
    distant: { scale: 0.15 },
    'frame-filling': { scale: 1.9 },
    sideways: { rotation: 90 },
    'upside-down': { rotation: 180 },
  };
  for (const [name, options] of Object.entries(VIEWS)) {
    test(`reads the mark from a plate that is ${name}`, async () => {
      assert.equal(await readScene('plate', CAR, options), 'AB12CDE');
    });
  }

  test('tells O from 0 by position on a white plate', async () => {
    assert.equal(await readScene('plate', drawPlate('OE10 XKO', '#f4f4f0')), 'OE10XKO');
  });

  test('joins the lines of a two-line plate', async () => {
    assert.equal(await readScene('plate', drawTwoLinePlate('YK71', 'RZT')), 'YK71RZT');
  });

  test('prefers the plate to a larger model badge', async () => {
    const badge = drawText('320 D', { x: 0, y: -220, height: 130, colour: '#ddd' });
    assert.equal(await readScene('plate', CAR + badge), 'AB12CDE');
  });

  test('prefers the nearest car to one in the background', async () => {
    const otherPlate = moveScene(drawPlate('YK71 RZT'), { x: 520, y: -480, scale: 0.45 });
    assert.equal(await readScene('plate', drawPlate('J55 ABC') + otherPlate), 'J55ABC');
  });
});

describe('VINs', () => {
  for (const rotation of [0, 35, 90, 180, 270]) {
    test(`reads a label that is rotated by ${rotation} degrees`, async () => {
      assert.equal(await readScene('vin', drawLabel(VIN), { rotation }), VIN);
    });
  }

  test('reads a dot-punched VIN', async () => {
    const scene = drawText(VIN, { x: 0, y: 0, height: 80, strokeWidth: 1, dashArray: '0.01 1.6' });
    assert.equal(await readScene('vin', scene, { background: '#8a8d90' }), VIN);
  });

  for (const format of ['Code39', 'Code128', 'DataMatrix', 'QRCode']) {
    test(`reads a ${format} barcode that has no printed text`, async () => {
      assert.equal(await readScene('vin', await drawBarcode(`I${VIN}`, format)), VIN);
    });
  }

  test('prefers the printed VIN to a barcode that holds a 17-character part number', async () => {
    const barcode = await drawBarcode('CN15A123456780001', 'Code128');
    const printedVin = drawText(VIN, { x: 0, y: -320, height: 60, colour: '#eee' });
    assert.equal(await readScene('vin', barcode + printedVin), VIN);
  });

  test('finds no VIN on a label that has only other numbers', async () => {
    assert.equal(await readScene('vin', drawLabel('TYRES 205 55 R16 91V')), null);
  });
});

describe('images', () => {
  for (const kind of ['plate', 'vin']) {
    test(`finds no ${kind} in a photo with no text`, async () => {
      assert.deepEqual(await readImage(kind, await renderPhoto(drawCarRear())), NO_READING);
    });

    test(`finds no ${kind} in an image that is one pixel high`, async () => {
      const image = await createImage(1600, 1).png().toBuffer();
      assert.deepEqual(await readImage(kind, image), NO_READING);
    });
  }

  const ENCODERS = {
    'a greyscale JPEG': (image) => image.toColourspace('b-w').jpeg(),
    'a 16-bit PNG with alpha': (image) => image.ensureAlpha().toColourspace('rgb16').png(),
    'a JPEG that its EXIF orientation mirrors': (image) =>
      image.flop().withMetadata({ orientation: 2 }),
  };
  for (const [name, encodeImage] of Object.entries(ENCODERS)) {
    test(`reads ${name}`, async () => {
      const image = await encodeImage(sharp(await renderPhoto(CAR))).toBuffer();
      assert.equal((await readImage('plate', image)).text, 'AB12CDE');
    });
  }
});

describe('queue', () => {
  test('refuses a photo past the limit before any queued photo is read', async () => {
    const photo = await renderPhoto(await drawBarcode(VIN, 'Code39'));
    const accepted = Array.from({ length: MAX_PENDING_COUNT }, () => readImage('vin', photo));

    await assert.rejects(Promise.race([...accepted, readImage('vin', photo)]), {
      status: 503,
      code: 'ocr_busy',
    });
    for (const { text } of await Promise.all(accepted)) assert.equal(text, VIN);
  });

  test('frees the slot of a file that it rejects', async () => {
    for (let count = 0; count <= MAX_PENDING_COUNT; count += 1) {
      await assert.rejects(readImage('plate', Buffer.from('not an image')), { status: 400 });
    }
  });
});
