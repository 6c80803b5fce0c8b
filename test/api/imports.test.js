import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import Papa from 'papaparse';

import { readBody } from '../support/apiClient.js';
import { assertIncludes } from '../support/assertIncludes.js';
import {
  commitStockFile,
  createStockRows,
  readSample,
  uploadStockFile,
} from '../support/spreadsheets.js';
import { checkIn, listVehicles, readHistory, updateVehicle } from '../support/stock.js';
import { createTeam, createWorkspace } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const CLEAN_FILE = readSample('clean.csv');

const server = await startTestServer();
after(server.stop);

const createAdmin = async () => (await createWorkspace(server)).admin;
const listActions = ({ rows }) => rows.map(({ action }) => action);
const listProblems = ({ rows }) => rows.flatMap(({ problems }) => problems);

test('only managers and admins may import', async () => {
  const { manager, sales, prep } = await createTeam(server);

  await uploadStockFile(manager, CLEAN_FILE, { commit: 'true', stage: 'ready' }).expect(200);
  await uploadStockFile(sales, CLEAN_FILE).expect(403);
  await uploadStockFile(prep, CLEAN_FILE).expect(403);
});

test('a preview writes nothing', async () => {
  const admin = await createAdmin();

  const report = await readBody(uploadStockFile(admin, CLEAN_FILE));

  assert.deepEqual(listActions(report), ['create', 'create', 'create']);
  assert.deepEqual(await listVehicles(admin), []);
});

test('an import records the arrival in history', async () => {
  const admin = await createAdmin();
  await commitStockFile(admin, 'Reg,Date in\nAB12CDE,13/12/2025');

  const events = await readHistory(admin, (await listVehicles(admin))[0]);

  assert.equal(events.length, 1);
  assertIncludes(events[0], {
    type: 'checked_in',
    actorId: admin.id,
    at: '2025-12-13T12:00:00.000Z',
  });
});

test('a missing mileage is flagged and stored as not recorded', async () => {
  const admin = await createAdmin();

  const report = await commitStockFile(admin, 'Reg\nAB12CDE');

  assert.deepEqual(listProblems(report), ['No mileage: it will show as not recorded.']);
  assert.equal((await listVehicles(admin))[0].mileage, null);
});

test('a car on sale comes in ready, with no open task and no sign-off request', async () => {
  const admin = await createAdmin();
  await commitStockFile(admin, 'Reg,Status\nAB12CDE,On sale');

  assertIncludes((await listVehicles(admin))[0], {
    stage: 'ready',
    prepDone: 4,
    pendingApprovals: [],
  });
});

test('the chosen stage applies only to rows that give none', async () => {
  const content = 'Reg,Status\nAB12CDE,\nCD34EFG,Sold';

  const { rows } = await commitStockFile(await createAdmin(), content, { stage: 'ready' });

  assert.deepEqual(
    rows.map(({ vehicle }) => vehicle.stage),
    ['ready', 'sold'],
  );
});

test('importing a file again adds nothing, and says why for each row', async () => {
  const admin = await createAdmin();
  const content = 'Reg,Chassis,Status\nAB12CDE,,\n,K47291,\nCD34EFG,,Archived\n,583120,Gone';
  await commitStockFile(admin, content);

  const report = await commitStockFile(admin, content);

  assert.deepEqual(listProblems(report), [
    'AB12CDE is already in stock.',
    'K47291 is already in stock.',
    'CD34EFG is already in the archive.',
    '583120 is already in the archive.',
  ]);
  assert.match(report.message, /nothing to import/);
  assert.equal((await listVehicles(admin)).length, 4);
});

test('two imports of one file at once create each car once', async () => {
  const admin = await createAdmin();
  const content = 'Last six\nK47291\nK47292';

  await Promise.all([commitStockFile(admin, content), commitStockFile(admin, content)]);

  assert.equal((await listVehicles(admin)).length, 2);
});

const commitWithKey = (user, content, key) =>
  uploadStockFile(user, content, { commit: 'true' }).set('Idempotency-Key', key);

test('a repeat with the same Idempotency-Key reports what the first request did', async () => {
  const [admin, key] = [await createAdmin(), randomUUID()];
  await commitWithKey(admin, CLEAN_FILE, key);

  const report = await readBody(commitWithKey(admin, CLEAN_FILE, key));

  assert.deepEqual(listActions(report), ['create', 'create', 'create']);
  assert.equal((await listVehicles(admin)).length, 3);
});

test('an Idempotency-Key is refused for a different file', async () => {
  const [admin, key] = [await createAdmin(), randomUUID()];
  await commitWithKey(admin, CLEAN_FILE, key);

  await commitWithKey(admin, 'Reg\nCD34EFG', key).expect(409);
});

test('a failure while the last row is saved leaves no car behind', async (context) => {
  const admin = await createAdmin();
  context.mock.method(server.context.logger, 'error', () => {});
  await server.query(`ALTER TABLE vehicles ADD CONSTRAINT reject_vrm CHECK (vrm <> 'AB001199')`);
  context.after(() => server.query('ALTER TABLE vehicles DROP CONSTRAINT reject_vrm'));

  const response = await uploadStockFile(admin, Papa.unparse(createStockRows(1200)), {
    commit: 'true',
  });

  assert.equal(response.ok, false);
  assert.deepEqual(await listVehicles(admin), []);
});

test('a key that a stored car has is left out', async () => {
  const admin = await createAdmin();
  await checkIn(admin, { vrm: 'AB12CDE', keyNumber: '14' });

  const { rows } = await commitStockFile(admin, 'Reg,Key,Miles\nCD34EFG,14,10');

  assert.deepEqual(rows[0].problems, ['Key 14 is on AB12CDE']);
  assert.equal(rows[0].vehicle.keyNumber, null);
});

test('a stored VIN blocks a row with another registration', async () => {
  const admin = await createAdmin();
  await checkIn(admin, { vrm: 'AB12CDE', vin: 'WF0AXXGCHAKK47291' });

  const report = await commitStockFile(admin, 'Reg,VIN\nJ55ABC,WF0AXXGCHAKK47291');

  assert.deepEqual(listProblems(report), ['WF0AXXGCHAKK47291 is already in stock, as AB12CDE.']);
});

test('within a file, a shared last six only warns, unless the rows are the same', async () => {
  const content = 'Last six,Make,Miles\nK47291,Kia,5\nK47291,Ford,5\nK47291,Kia,5';

  const report = await commitStockFile(await createAdmin(), content);

  assert.deepEqual(listActions(report), ['create', 'create', 'skip']);
  assert.deepEqual(report.rows[1].problems, ['The car on line 2 has the same last six, K47291.']);
});

test('a car that has been archived comes in again, with a warning', async () => {
  const admin = await createAdmin();
  await updateVehicle(admin, await checkIn(admin, { vrm: 'AB12CDE' }), { stage: 'archived' });

  const { rows } = await commitStockFile(admin, 'Reg,Miles\nAB12CDE,50000');

  assert.equal(rows[0].action, 'create');
  assert.match(rows[0].problems[0], /in the archive/);
});

test('a location that the dealership does not have is left out', async () => {
  const content = 'Reg,Miles,Location\nAB12CDE,1,showroom\nCD34EFG,1,Roof';

  const report = await commitStockFile(await createAdmin(), content);

  assert.deepEqual(
    report.rows.map(({ vehicle }) => vehicle.location),
    ['Showroom', null],
  );
  assert.deepEqual(listProblems(report), ['Roof is not one of this dealership’s locations.']);
});

test('the file of skipped rows imports once it is corrected', async () => {
  const admin = await createAdmin();
  const { skippedRowsCsv } = await commitStockFile(admin, readSample('new-cars.xlsx'));

  const { rows } = await commitStockFile(admin, skippedRowsCsv.replace(',4729,', ',004729,'));

  assertIncludes(rows[0].vehicle, { lastSix: '004729', model: 'Picanto', conditionNotes: '' });
});

test('a mapping overrides the detected columns', async () => {
  const mapping = JSON.stringify({ keyNumber: 'Stock Number', colour: null });

  const report = await commitStockFile(
    await createAdmin(),
    'Reg,Stock Number,Colour\nAB12CDE,U12,Red',
    { mapping },
  );

  assert.deepEqual(report.mapping, { vrm: 'Reg', keyNumber: 'Stock Number' });
  assertIncludes(report.rows[0].vehicle, { keyNumber: 'U12', colour: null });
});

for (const [fields, expectedMessage] of [
  [{ mapping: '{' }, /mapping must be JSON/],
  [{ mapping: '{"price": "Reg"}' }, /must be one of: vrm/],
  [{ mapping: '{"vrm": "Plate"}' }, /no column headed “Plate”/],
  [{ stage: 'lost' }, /stage must be one of/],
  [{ sheet: 'Used' }, /no sheet named “Used”/],
  [{ headerLine: '99' }, /Line 99 has no headings/],
]) {
  test(`the fields ${JSON.stringify(fields)} are refused with their cause`, async () => {
    const { body } = await uploadStockFile(await createAdmin(), CLEAN_FILE, fields).expect(400);

    assert.match(body.message, expectedMessage);
  });
}

test('a file over 20 MB is refused with the limit', async () => {
  const content = Buffer.alloc(SPREADSHEET_LIMITS.fileBytes + 1);

  const { body } = await uploadStockFile(await createAdmin(), content).expect(413);

  assert.match(body.message, /20 MB/);
});
