import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

import { assertIncludes } from '../support/assertIncludes.js';
import {
  commitStockFile,
  createStockRows,
  downloadExport,
  readSample,
  SAMPLE_TIME,
} from '../support/spreadsheets.js';
import { checkIn, checkInAt, listVehicles, updateVehicle } from '../support/stock.js';
import { addPendingMember, createWorkspace } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const EDGE_CASE_TEXTS = [
  '=1+1',
  "'=1+1",
  '="7"',
  '+44',
  '-',
  '@A1',
  'N/A',
  '012',
  '14.0',
  'D',
  'Ford Ka',
  'a,"b";c',
  '_x0041_',
  '<b>&amp;',
];

const server = await startTestServer({ services: { clock: createTestClock(SAMPLE_TIME) } });
after(server.stop);

const readCsvExport = async (user, query) => {
  const content = await downloadExport(user, 'csv', query);
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
};

const listExportedMarks = async (user, query) =>
  (await readCsvExport(user, query)).map((row) => row.Reg);

test('an export follows the board’s filter, search and order', async () => {
  const { admin } = await createWorkspace(server);
  await commitStockFile(
    admin,
    'Reg,Key,Date in\nAB14CDE,,2027-01-03\nCD34EFG,14,2027-01-01\nEF56GHJ,,2027-01-02',
  );

  assert.deepEqual(await listExportedMarks(admin), ['AB14CDE', 'EF56GHJ', 'CD34EFG']);
  assert.deepEqual(await listExportedMarks(admin, { filter: 'no_key' }), ['AB14CDE', 'EF56GHJ']);
  assert.deepEqual(await listExportedMarks(admin, { q: '14' }), ['CD34EFG', 'AB14CDE']);
});

test('an export omits archived cars and those of other dealerships', async () => {
  const { admin } = await createWorkspace(server);
  await updateVehicle(admin, await checkIn(admin), { stage: 'archived' });
  await checkIn((await createWorkspace(server)).admin);

  assert.deepEqual(await listExportedMarks(admin), []);
});

test('the Archived filter exports archived cars alone', async () => {
  const { admin } = await createWorkspace(server);
  await commitStockFile(admin, 'Reg,Status\nAB12CDE,Archived\nCD34EFG,Sold');

  assert.deepEqual(await listExportedMarks(admin, { filter: 'archived' }), ['AB12CDE']);
});

test('an export holds every car of a stock that is read in several pages', async () => {
  const { admin } = await createWorkspace(server);
  await commitStockFile(admin, Papa.unparse(createStockRows(1001)));

  assert.equal(new Set(await listExportedMarks(admin)).size, 1001);
});

test('a pending member cannot export', async () => {
  const pendingMember = await addPendingMember(server, await createWorkspace(server));

  await pendingMember.get('/exports/stock.xlsx').expect(403);
});

test('a CSV export is a dated attachment with the byte order mark that Excel needs', async () => {
  const { admin } = await createWorkspace(server);

  const { headers, body } = await admin.get('/exports/stock.csv').responseType('blob');

  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(headers['content-disposition'], 'attachment; filename="Stock 8 Jan 2027.csv"');
  assert.deepEqual([...body.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
});

test('a CSV export stops text being run as a formula', async () => {
  const { admin } = await createWorkspace(server);
  await checkIn(admin, { model: '@SUM(A1)', keyNumber: '-1', conditionNotes: '=1+1\nDent' });

  const [row] = await readCsvExport(admin);

  assertIncludes(row, { Model: "'@SUM(A1)", Key: "'-1", Notes: "'=1+1\nDent" });
});

test('an XLSX export stores text as text, and mileage and arrival as a number and a date', async () => {
  const { admin } = await createWorkspace(server);
  await checkIn(admin, { lastSix: '1E0042', keyNumber: '004729', conditionNotes: '=1+1' });

  const [headings, values] = await readSheet(await downloadExport(admin, 'xlsx'));

  assertIncludes(Object.fromEntries(headings.map((heading, index) => [heading, values[index]])), {
    'Last six': '1E0042',
    Key: '004729',
    Notes: '=1+1',
    Mileage: 42310,
    Arrived: new Date(SAMPLE_TIME),
  });
});

const createEdgeCaseStock = async () => {
  const { admin } = await createWorkspace(server);
  await commitStockFile(admin, readSample('office-key-list.csv'));
  await commitStockFile(admin, 'Reg\nAB12CDE');
  await checkIn(admin, {
    vrm: null,
    lastSix: '004729',
    location: 'Showroom',
    motExpiryDate: '2027-06-30',
  });
  await checkIn(admin, { vrm: 'NEW' });
  await checkInAt(admin, '2026-07-01T23:30:15Z', { vrm: 'J55ABC', mileage: 0 });
  for (const text of EDGE_CASE_TEXTS) {
    await checkIn(admin, { model: text, fuelType: text, keyNumber: text, conditionNotes: text });
  }
  for (const text of fc.sample(fc.string({ unit: 'grapheme' }), { seed: 7, numRuns: 25 })) {
    await checkIn(admin, { make: text, colour: text, conditionNotes: `${text}\n${text}` });
  }
  return admin;
};

for (const format of ['csv', 'xlsx']) {
  test(`the ${format} export imports into an empty workspace with the same values`, async () => {
    const sourceAdmin = await createEdgeCaseStock();
    const vehicles = await listVehicles(sourceAdmin);
    const { admin } = await createWorkspace(server);

    const { rows } = await commitStockFile(admin, await downloadExport(sourceAdmin, format));

    assert.equal(rows.length, vehicles.length);
    rows.forEach(({ vehicle }, index) => assertIncludes(vehicles[index], vehicle));
  });
}
