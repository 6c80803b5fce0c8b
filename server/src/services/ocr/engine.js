import { loadBarcodeReader } from './barcodes.js';
import { loadModels } from './models.js';
import { readPlate } from './plateReader.js';
import { readVin } from './vinReader.js';

const READERS = { plate: readPlate, vin: readVin };

const engine = { ...(await loadModels()), ...(await loadBarcodeReader()) };

export const readPhoto = ({ kind, photo }) => READERS[kind](engine, photo);
