import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { getVehicleIdentifier } from '@keyrail/domain/identifiers';
import { DAY_MS, getElapsedMs } from '@keyrail/domain/time';

import { assertIncludes } from '../support/assertIncludes.js';
import { commitStockFile, readSample, SAMPLE_TIME } from '../support/spreadsheets.js';
import { listVehicles } from '../support/stock.js';
import { createWorkspace } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ services: { clock: createTestClock(SAMPLE_TIME) } });
after(server.stop);

/** Imports a sample into a new workspace. `stock` maps each stored vehicle's identifier to it. */
const importSample = async (fileName) => {
  const { admin } = await createWorkspace(server);
  const report = await commitStockFile(admin, readSample(fileName));
  const vehicles = await listVehicles(admin);
  return {
    report,
    stock: Object.fromEntries(vehicles.map((vehicle) => [getVehicleIdentifier(vehicle), vehicle])),
    getRow: (line) => report.rows.find((row) => row.line === line),
  };
};

const assertIdentifiers = (stock, expected) =>
  assert.deepEqual(Object.keys(stock).sort(), expected);

test('clean.csv gives three cars, as written', async () => {
  const { report, stock } = await importSample('clean.csv');

  assertIdentifiers(stock, ['AB12CDE', 'LM20XHD', 'YK71RZT']);
  assert.deepEqual(
    report.rows.flatMap(({ problems }) => problems),
    [],
  );
  assertIncludes(stock.AB12CDE, {
    vin: 'WF0AXXGCHAKK47291',
    lastSix: 'K47291',
    make: 'Ford',
    model: 'Fiesta',
    colour: 'Blue',
    year: 2019,
    mileage: 42310,
    keyNumber: '14',
    createdAt: '2026-12-03T12:00:00.000Z',
    conditionNotes: 'Scuff on rear arch',
    stage: 'arrived',
  });
  assertIncludes(stock.LM20XHD, { vin: null, lastSix: null });
});

describe('office-key-list.csv', () => {
  let result;
  before(async () => {
    result = await importSample('office-key-list.csv');
  });

  test('gives six cars', () => {
    assertIdentifiers(result.stock, [
      '004729',
      '1E0042',
      'CK19TRE',
      'OIG1001',
      'PE19TGU',
      'SN68KVO',
    ]);
  });

  test('numbers rows by their line in the file, and omits the titles and the total', () => {
    assert.deepEqual(
      result.report.rows.map(({ line }) => line),
      [5, 6, 7, 9, 11, 12, 13, 14],
    );
  });

  test('keeps Windows-1252 characters and the zeros of a key', () => {
    assertIncludes(result.stock.SN68KVO, {
      make: 'Škoda',
      keyNumber: '007',
      mileage: 67480,
      createdAt: '2026-12-03T12:00:00.000Z',
      stage: 'ready',
      conditionNotes: 'Driver’s mat missing – £25',
    });
  });

  test('reads a six-character chassis as a new car', () => {
    const expected = { isNew: true, vin: null, createdAt: '2027-01-04T12:00:00.000Z' };
    assertIncludes(result.stock['004729'], expected);
    assertIncludes(result.stock['1E0042'], { ...expected, stage: 'in_prep' });
  });

  test('reads shorthand and a note of two lines', () => {
    assertIncludes(result.stock.CK19TRE, {
      make: 'Citroën',
      keyNumber: '12A',
      mileage: 31000,
      stage: 'sold',
      conditionNotes: 'Dent in tailgate\nQuote asked for',
    });
  });

  test('reads placeholders as empty', () => {
    assertIncludes(result.stock.OIG1001, { keyNumber: null, vin: null, mileage: 58200 });
  });

  test('leaves out a key that an earlier row has', () => {
    assert.equal(result.stock.PE19TGU.keyNumber, null);
    assert.deepEqual(result.getRow(12).problems, ['Key 8 is on 004729']);
  });

  test('skips a repeated car', () => {
    assertIncludes(result.getRow(13), {
      action: 'skip',
      problems: ['SN68KVO is already on line 5.'],
    });
  });

  test('skips a last six that Excel has turned into a number', () => {
    assert.equal(result.getRow(14).action, 'skip');
    assert.match(result.getRow(14).problems[0], /Excel .* “1\.00E\+42”/);
  });

  test('reports each car exactly as it is stored', () => {
    for (const { vehicle } of result.report.rows.filter(({ action }) => action === 'create')) {
      assertIncludes(result.stock[getVehicleIdentifier(vehicle)], vehicle);
    }
  });
});

test('portal-export.csv takes make and model from the description', async () => {
  const { stock } = await importSample('portal-export.csv');

  assertIncludes(stock.OY69HNA, {
    make: 'Land Rover',
    model: 'Discovery Sport',
    year: 2019,
    stage: 'ready',
  });
  assert.equal(getElapsedMs(stock.OY69HNA.createdAt, SAMPLE_TIME), 34 * DAY_MS);
  assertIncludes(stock.J55ABC, { make: 'Peugeot', model: '208', year: 2021, stage: 'sold' });
});

test('dms-feed.txt ignores Vehicle_ID, and flags a short VIN', async () => {
  const { stock, getRow } = await importSample('dms-feed.txt');

  assertIdentifiers(stock, ['AO59ABC', 'CFZ1234']);
  assertIncludes(stock.AO59ABC, { vin: null, lastSix: null, isNew: false });
  assertIncludes(stock.CFZ1234, { vin: null, lastSix: null });
  assert.deepEqual(getRow(3).problems, [
    'VIN “SJNFAAN16U012345” is left out. A VIN is exactly 17 characters.',
  ]);
});

test('group-range-model.csv takes the model from RANGE, and skips a car with no identifier', async () => {
  const { stock, getRow } = await importSample('group-range-model.csv');

  assertIdentifiers(stock, ['NF18ABC']);
  assertIncludes(stock.NF18ABC, { make: 'Ford', model: 'Kuga' });
  assertIncludes(getRow(4), { action: 'skip', problems: ['No reg, VIN or last six.'] });
});

test('kilometres.tsv converts to miles, and ignores the interior colour', async () => {
  const { stock } = await importSample('kilometres.tsv');

  assertIdentifiers(stock, ['000448']);
  assertIncludes(stock['000448'], {
    make: 'Hyundai',
    model: 'Elantra',
    colour: 'White',
    mileage: 4698,
    conditionNotes: '',
    isNew: false,
  });
});

test('new-cars.xlsx is read from its second sheet, without the last six that lost its zeros', async () => {
  const { report, stock, getRow } = await importSample('new-cars.xlsx');

  assertIncludes(report, { sheets: ['Read me', 'New cars'], sheet: 'New cars', headerLine: 3 });
  assertIdentifiers(stock, ['583120', 'K47291']);
  assertIncludes(stock['583120'], {
    model: '2008',
    keyNumber: '32',
    createdAt: '2026-12-02T12:00:00.000Z',
  });
  assert.match(getRow(6).problems[0], /“4729” .* leading zeros/);
});
