import { readFile } from 'node:fs/promises';

import { parseBarcodeVin } from '@keyrail/domain/readings/vins';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { openImage } from './images.js';

const READER_OPTIONS = { formats: ['Code39', 'Code128', 'DataMatrix', 'QRCode', 'PDF417'] };

/** Without `wasmBinary`, zxing-wasm downloads its binary from a CDN. */
export const loadBarcodeReader = async () => {
  const wasmUrl = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  const wasmBinary = await readFile(wasmUrl);
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });

  /** The VIN-shaped payloads of the barcodes in `image`. */
  const readBarcodeVins = async (image) => {
    const data = await openImage(image).ensureAlpha().raw().toBuffer();
    const { width, height } = image;
    const barcodes = await readBarcodes({ data, width, height }, READER_OPTIONS);
    return barcodes.map(({ text }) => parseBarcodeVin(text)).filter(Boolean);
  };

  return { readBarcodeVins };
};
