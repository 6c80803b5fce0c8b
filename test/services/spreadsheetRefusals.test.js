import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { createOversizedArchive } from '../support/oversizedArchive.js';
import {
  createStockRows,
  createWorkbook,
  readContent,
  readSample,
} from '../support/spreadsheets.js';

const WORKBOOK = readSample('new-cars.xlsx');

/** Returns new-cars.xlsx with `rowXml` after the last row of its stock sheet. */
const appendRow = (rowXml) => {
  const path = 'xl/worksheets/sheet2.xml';
  const entries = unzipSync(WORKBOOK);
  const xml = strFromU8(entries[path]).replace('</sheetData>', `${rowXml}$&`);
  return zipSync({ ...entries, [path]: strToU8(xml) });
};

const createMarkRows = (vehicleCount) => createStockRows(vehicleCount).map(([mark]) => [mark]);

const REFUSALS = [
  ['an empty file', '', 400, /empty/],
  ['a file of separators', ',,,\n,,,\n', 400, /empty/],
  ['headings with no rows', 'Reg,Make\n', 400, /no rows under the headings/],
  [
    'an unclosed quotation mark',
    'Reg,Notes\nAB12CDE,"Dent\nCD34EFG,',
    400,
    /^Line 2 has a quotation mark/,
  ],
  ['a PDF', '%PDF-1.7\n', 400, /PDF/],
  ['an old .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /old Excel file \(\.xls\)/],
  ['a web page saved as .xls', '<html><table><tr><td>Reg', 400, /web page/],
  ['a photo', Buffer.from('ffd8ffe000104a46', 'hex'), 400, /picture/],
  ['a truncated workbook', WORKBOOK.subarray(0, 1500), 400, /damaged/],
  [
    'an archive that is no workbook',
    zipSync({ 'content.xml': strToU8('<a/>') }),
    400,
    /not an Excel workbook/,
  ],
  ['10,001 rows of CSV', Papa.unparse(createMarkRows(10_001)), 413, /10,000 rows/],
  ['two million rows of CSV', `Reg\n${'AB12CDE\n'.repeat(2_000_000)}`, 413, /10,000 rows/],
  [
    '11,000 rows in a workbook',
    await createWorkbook({ Stock: createMarkRows(11_000) }),
    413,
    /10,000 rows/,
  ],
  ['a workbook that unpacks to 3 GB', createOversizedArchive(), 413, /200 MB/],
  ['a 3 GB workbook whose header says 1 kB', createOversizedArchive(1024), 413, /200 MB/],
  ['a 3 GB workbook whose header gives no size', createOversizedArchive(0), 413, /200 MB/],
  [
    'a workbook that repeats one text to 300 MB',
    await createWorkbook({ Stock: Array(100).fill(Array(200).fill('x'.repeat(15_000))) }),
    413,
    /200 MB/,
  ],
  [
    'a value in Excel’s last cell',
    appendRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    413,
    /cell XFD1048576/,
  ],
  ['a row past Excel’s last', appendRow('<row r="4000000000"/>'), 413, /10,000 rows/],
];

for (const [name, content, status, message] of REFUSALS) {
  test(`refuses ${name}, and says why`, () =>
    assert.rejects(readContent(content), { status, message }));
}

test('accepts 10,000 rows under a title', async () => {
  const { rows } = await readContent(`Stock\n\n${Papa.unparse(createMarkRows(10_000))}`);

  assert.equal(rows.length, 10_000);
});

test('accepts a distant cell that has a style but no value', async () => {
  const { rows } = await readContent(appendRow('<row r="65536"><c r="XFD65536" s="1"/></row>'));

  assert.equal(rows.length, 3);
});
