import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertIncludes } from '../support/assertIncludes.js';
import { createWorkbook, readContent } from '../support/spreadsheets.js';

const readLayout = async (content, options) => (await readContent(content, options)).layout;

const LAYOUTS = [
  {
    name: 'an auction purchase list',
    lines: [
      'Lot,Reg No.,Vehicle Description,Date of Reg,Odometer (km),Keys,Grade,Purchase Date',
      '12,AB12CDE,FORD FIESTA 1.25,01/03/2012,42310,2,3,14/12/2026',
    ],
    mapping: {
      vrm: 'Reg No.',
      description: 'Vehicle Description',
      year: 'Date of Reg',
      mileage: 'Odometer (km)',
      arrivedAt: 'Purchase Date',
    },
  },
  {
    name: 'a dealer management system’s stock book',
    lines: [
      'Stock No,Regn,Chassis No,Manufacturer,Model Code,Model Description,Ext. Colour,Trim Colour,Key Ref,DIS',
      'U1234,AB12CDE,WF0AXXGCHAKK47291,Ford,B299,Fiesta,Blue,Black,14,31',
    ],
    mapping: {
      vrm: 'Regn',
      vin: 'Chassis No',
      make: 'Manufacturer',
      model: 'Model Description',
      colour: 'Ext. Colour',
      keyNumber: 'Key Ref',
      daysInStock: 'DIS',
    },
  },
  {
    name: 'a portal feed whose Plate is the age identifier',
    lines: [
      'plate,vehicle.registration,yearOfManufacture,mileage.value,mileage.unit,lifecycleState',
      '69,OY69HNA,2019,51200,MI,FORECOURT',
    ],
    mapping: {
      vrm: 'vehicle.registration',
      year: 'yearOfManufacture',
      mileage: 'mileage.value',
      mileageUnit: 'mileage.unit',
      stage: 'lifecycleState',
    },
  },
  {
    name: 'a list whose Registration is a date and whose Range is in miles',
    lines: ['Registration,Number plate,Range,Model', '01/10/2019,OY69HNA,280,Leaf'],
    mapping: { vrm: 'Number plate', year: 'Registration', model: 'Model' },
  },
  {
    name: 'a list of look-alikes',
    lines: [
      'Vehicle_ID,Stock Number,Model Number,RegistrationYear,Spare Key,Key (spare),Interior Colour,Previous Reg',
      'WF0AXXGCHAKK47291,A123BCD,B299,2019,14,15,Black,AB12CDE',
    ],
    mapping: { year: 'RegistrationYear' },
  },
  {
    name: 'a list with unfamiliar headings',
    lines: ['Dave’s list', 'Motor,What,Paid', 'AB12 CDE,Ford Fiesta,3000'],
    mapping: { vrm: 'Motor', description: 'What' },
  },
  {
    name: 'a list with no headings',
    lines: ['14,AB12 CDE,Ford', '15,CD34 EFG,Kia'],
    mapping: { vrm: 'Column B', make: 'Column C' },
  },
];

for (const { name, lines, mapping } of LAYOUTS) {
  test(`finds the columns of ${name}`, async () => {
    assert.deepEqual((await readLayout(lines.join('\n'))).mapping, mapping);
  });
}

test('a list with no headings keeps its first car', async () => {
  const { rows } = await readContent('AB12 CDE\nCD34 EFG');

  assert.deepEqual(
    rows.map(({ fields }) => fields.vrm),
    ['AB12CDE', 'CD34EFG'],
  );
});

test('one column can hold both marks and chassis numbers', async () => {
  const { rows } = await readContent('Hook,Reg / Chassis\n1,AB12 CDE\n2,K47291');

  assertIncludes(rows[0].fields, { vrm: 'AB12CDE', lastSix: null, keyNumber: '1' });
  assertIncludes(rows[1].fields, { vrm: null, lastSix: 'K47291', keyNumber: '2' });
});

test('a section title is not a registration', async () => {
  const { rows } = await readContent('Reg,Make\nNEW CARS,\nAB12CDE,Ford');

  assertIncludes(rows[0], {
    fields: null,
    problems: ['“NEW CARS” is not a car: it has no reg, VIN or last six.'],
  });
});

test('a row that an unquoted comma has shifted is skipped', async () => {
  const { rows } = await readContent('Reg,Mileage,Key\nAB12CDE,42,310,14');

  assert.equal(rows[0].fields, null);
  assert.match(rows[0].problems[0], /more values than there are headings/);
});

test('a second list beside the first is pointed out, and can be chosen', async () => {
  const content = 'Key,Reg,Key,Reg\n1,AB12CDE,51,CD34EFG';
  const mapping = { keyNumber: 'Key (column C)', vrm: 'Reg (column D)' };

  assert.match((await readContent(content)).notices[0], /“Reg \(column D\)” is another list/);
  assertIncludes((await readContent(content, { mapping })).rows[0].fields, {
    vrm: 'CD34EFG',
    keyNumber: '51',
  });
});

test('the header line can be chosen', async () => {
  const content = 'Reg,Make,Model\nAB12CDE,Ford,Ka\n\nLast six,Key\nK47291,3';

  assertIncludes(await readLayout(content, { headerLine: 4 }), {
    headerLine: 4,
    columns: ['Last six', 'Key'],
  });
});

const WORKBOOK = await createWorkbook({
  Sold: [['Reg'], ['AB12CDE'], ['CD34EFG']],
  Blank: [],
  Current: [['Reg'], ['EF56GHJ']],
});

test('a sheet of current stock is preferred to a longer one of sold cars', async () => {
  const { layout, notices } = await readContent(WORKBOOK);

  assertIncludes(layout, { sheets: ['Sold', 'Current'], sheet: 'Current' });
  assert.match(notices[0], /“Sold” also lists cars/);
});

test('the sheet can be chosen', async () => {
  assert.equal((await readContent(WORKBOOK, { sheet: 'Sold' })).rows.length, 2);
});
