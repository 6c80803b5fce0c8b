import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MAKE_CATALOGUE } from '@keyrail/domain/makeCatalogue';
import writeExcelFile from 'write-excel-file/node';
import { readStockFile } from '../../server/src/services/spreadsheets/readStockFile.js';
import { readBody } from './apiClient.js';

/** The dates in the sample files are relative to this time. */
export const SAMPLE_TIME = '2027-01-08T15:00:00.000Z';

export const getSamplePath = (fileName) =>
  fileURLToPath(new URL(`../fixtures/stock/${fileName}`, import.meta.url));

export const readSample = (fileName) => readFileSync(getSamplePath(fileName));

/** Reads `content`, a string or a Buffer, as the server does before it looks at stored stock. */
export const readContent = (content, options = {}) =>
  readStockFile(
    Buffer.from(content),
    { mapping: {}, stage: 'arrived', ...options },
    Date.parse(SAMPLE_TIME),
  );

/** `rowsBySheet` maps each sheet's name to its rows of values. */
export const createWorkbook = (rowsBySheet) =>
  writeExcelFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

/** A header row and `vehicleCount` rows of distinct vehicles. */
export const createStockRows = (vehicleCount) => [
  ['Reg', 'VIN', 'Make', 'Model', 'Colour', 'Year', 'Mileage', 'Key', 'Date in', 'Status', 'Notes'],
  ...Array.from({ length: vehicleCount }, (_value, index) => {
    const { make, models } = MAKE_CATALOGUE[index % MAKE_CATALOGUE.length];
    const serial = String(index).padStart(6, '0');
    const arrivalDate = `${(index % 28) + 1}/${(index % 12) + 1}/2025`;
    const status = index % 3 === 0 ? 'In prep' : 'On sale';
    const details = [make, models[0], 'Blue', 2015 + (index % 10), 1000 + index * 7];
    return [
      `AB${serial}`,
      `WF0AXXGCHAK${serial}`,
      ...details,
      index + 1,
      arrivalDate,
      status,
      'Scuff on rear arch',
    ];
  }),
];

/** The request that uploads `content`. `fields` are the other multipart fields. */
export const uploadStockFile = (user, content, fields = {}) =>
  user.post('/imports').field(fields).attach('file', Buffer.from(content), 'stock');

export const commitStockFile = (user, content, fields = {}) =>
  readBody(uploadStockFile(user, content, { ...fields, commit: 'true' }));

export const downloadExport = (user, format, query = {}) =>
  readBody(user.get(`/exports/stock.${format}`).query(query).responseType('blob'));
