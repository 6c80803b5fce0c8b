import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  createStockRows,
  createWorkbook,
  readContent,
  readSample,
} from '../support/spreadsheets.js';

const CLEAN_TEXT = readSample('clean.csv').toString().replace('Two keys', 'Citroën’s mats – £25');
const [HEADINGS, ...ROWS] = Papa.parse(CLEAN_TEXT.trim()).data;

const readVehicles = async (content) => {
  const { rows } = await readContent(content);
  return rows.map(({ fields, arrivedAt, problems }) => ({ fields, arrivedAt, problems }));
};

const buildCsv = (config) => Papa.unparse([HEADINGS, ...ROWS], config);

const mapColumn = (heading, mapCell) => [
  HEADINGS,
  ...ROWS.map((row) =>
    row.map((cell, index) => (HEADINGS[index] === heading ? mapCell(cell) : cell)),
  ),
];

const buildCsvWithColumn = (heading, mapCell) => Papa.unparse(mapColumn(heading, mapCell));

const DATE_FORMATS = [
  'dd/MM/yyyy',
  'd/M/yy',
  'M/d/yyyy',
  'dd.MM.yyyy',
  'yyyy/MM/dd',
  'yyyyMMdd',
  'dd-MMM-yy',
  'EEEE do MMMM yyyy',
  'MMM d, yyyy',
  'dd/MM/yyyy HH:mm',
  "yyyy-MM-dd'T'HH:mm:ss",
];

const VARIANTS = {
  semicolons: buildCsv({ delimiter: ';' }),
  tabs: buildCsv({ delimiter: '\t' }),
  'vertical bars': buildCsv({ delimiter: '|' }),
  'a space after each comma': buildCsv({ delimiter: ', ' }),
  'every value quoted': buildCsv({ quotes: true }),
  'a sep= line': `sep=;\r\n${buildCsv({ delimiter: ';' })}`,
  'Windows line ends': buildCsv({ newline: '\r\n' }),
  'old Mac line ends': buildCsv({ newline: '\r' }),
  'mixed line ends': CLEAN_TEXT.replace('\n', '\r\n'),
  'a UTF-8 byte order mark': `\uFEFF${CLEAN_TEXT}`,
  'Windows-1252': iconv.encode(CLEAN_TEXT, 'windows-1252'),
  'UTF-16LE': iconv.encode(CLEAN_TEXT, 'utf-16le', { addBOM: true }),
  'UTF-16BE': iconv.encode(CLEAN_TEXT, 'utf-16be', { addBOM: true }),
  'decomposed accents': CLEAN_TEXT.normalize('NFD'),
  'upper-case headings': Papa.unparse([HEADINGS.map((text) => text.toUpperCase()), ...ROWS]),
  'reversed columns': Papa.unparse([HEADINGS, ...ROWS].map((row) => row.toReversed())),
  'spaced lower-case marks': buildCsvWithColumn('Reg', (mark) =>
    mark.toLowerCase().replace(/^..../, '$& '),
  ),
  'lower-case VINs': buildCsvWithColumn('VIN', (vin) => vin.toLowerCase()),
  'keys as text formulas': buildCsvWithColumn('Key', (key) => `="${key}"`),
  'keys as decimals': buildCsvWithColumn('Key', (key) => `${key}.0`),
  'thousands commas': buildCsvWithColumn('Mileage', (miles) => miles.replace(/...$/, ',$&')),
  'thousands no-break spaces': buildCsvWithColumn('Mileage', (miles) =>
    miles.replace(/...$/, '\u00A0$&'),
  ),
  'mileage with its unit': buildCsvWithColumn('Mileage', (miles) => `${miles}.00 miles`),
  'mileage as an exponent': buildCsvWithColumn('Mileage', (miles) => Number(miles).toExponential()),
  'years with thousands commas': buildCsvWithColumn('Year', (year) => year.replace(/...$/, ',$&')),
  'a title with commas above semicolons': `Stock, used, January\n\n${buildCsv({ delimiter: ';' })}`,
  'empty rows': CLEAN_TEXT.replaceAll('\n', '\n\n,,,,,,,,,\n  \n'),
  'repeated headings': Papa.unparse(ROWS.flatMap((row) => [HEADINGS, row])),
  'a total': `${CLEAN_TEXT}Total,,,,,,107364,,,\n`,
  'a workbook with date cells': await createWorkbook({
    Stock: mapColumn('Date in', (date) => new Date(date)),
  }),
  ...Object.fromEntries(
    DATE_FORMATS.map((dateFormat) => [
      `dates as ${dateFormat}`,
      buildCsvWithColumn('Date in', (date) => format(parseISO(date), dateFormat)),
    ]),
  ),
};

for (const [name, content] of Object.entries(VARIANTS)) {
  test(`clean.csv gives the same cars when saved with ${name}`, async () => {
    assert.deepEqual(await readVehicles(content), await readVehicles(CLEAN_TEXT));
  });
}

for (const encoding of ['utf-8', 'windows-1252']) {
  test(`a long ${encoding} file keeps an accent that first appears on its last line`, async () => {
    const rows = createStockRows(3000).map((row) => [row[0], row.at(-1)]);
    const content = iconv.encode(Papa.unparse([...rows, ['SN68KVO', 'Škoda mats']]), encoding);

    assert.equal((await readVehicles(content)).at(-1).fields.conditionNotes, 'Škoda mats');
  });
}
