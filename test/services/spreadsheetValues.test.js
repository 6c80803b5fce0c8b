import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';
import fc from 'fast-check';
import Papa from 'papaparse';
import { assertIncludes } from '../support/assertIncludes.js';
import { readContent, SAMPLE_TIME } from '../support/spreadsheets.js';

/** Reads a valid row that also has `cells`, which map headings to values. */
const readCells = async (cells) => {
  const { rows } = await readContent(Papa.unparse([{ Reg: 'AB12CDE', Mileage: '1', ...cells }]));
  const { fields, arrivedAt, problems } = rows[0];
  return { fields, values: { ...fields, arrivedAt }, problems };
};

const ACCEPTED_VALUES = [
  ['Mileage', '42.5k', { mileage: 42500 }],
  ['Mileage', '0', { mileage: 0 }],
  ['Year', '2019 (69)', { year: 2019 }],
  ['First registered', '01/10/19', { year: 2019 }],
  ['Fuel', 'D', { fuelType: 'Diesel' }],
  ['Key', 'no key', { keyNumber: undefined }],
  ['Colour', '#N/A', { colour: undefined }],
  ['N/U', 'N', { isNew: true }],
  ['New', 'N', { isNew: false }],
  ['Condition', 'Kerbed alloy', { conditionNotes: 'Kerbed alloy' }],
  ['MOT due', '30 Sept 2027', { motExpiryDate: '2027-09-30' }],
  ['Status', 'Awaiting prep', { stage: 'arrived' }],
  ['Status', 'At the bodyshop', { stage: 'in_prep' }],
  ['Status', 'Not ready', { stage: 'in_prep' }],
  ['Status', 'FOR_SALE', { stage: 'ready' }],
  ['Status', 'Sold - awaiting valet', { stage: 'sold' }],
  ['Status', 'Unsold', { stage: 'arrived' }],
  ['Date sold', '14/12/2026', { stage: 'sold' }],
  ['Sold?', 'No', { stage: 'arrived' }],
  ['Model #', 'B299', { model: undefined }],
  ['Frame', 'WF0AXXGCHAKK47291', { lastSix: 'K47291' }],
  ['Date in', '46359', { arrivedAt: '2026-12-03T12:00:00.000Z' }],
  ['Date in', '14/07/2026 2:30 PM', { arrivedAt: '2026-07-14T13:30:00.000Z' }],
  ['Date in', '2026-07-14T09:00:00Z', { arrivedAt: '2026-07-14T09:00:00.000Z' }],
  [
    'Vehicle',
    '2019 (69) MERCEDES BENZ A CLASS A180',
    { year: 2019, make: 'MERCEDES BENZ', model: 'A CLASS' },
  ],
  ['Vehicle', 'Range Rover Evoque 2.0 TD4', { make: 'Land Rover', model: 'Range Rover Evoque' }],
  ['Vehicle', 'Peugeot 2008 GT', { year: undefined, make: 'Peugeot', model: '2008' }],
  ['Vehicle', 'Maserati Ghibli 3.0', { make: 'Maserati', model: 'Ghibli' }],
  ['Vehicle', 'Fiesta Zetec', { make: undefined, model: 'Fiesta' }],
  ['Model', 'VW Golf GTI', { make: 'VW', model: 'Golf GTI' }],
];

for (const [heading, text, expected] of ACCEPTED_VALUES) {
  test(`reads ${heading} "${text}"`, async () => {
    const { values, problems } = await readCells({ [heading]: text });

    assertIncludes(values, expected);
    assert.deepEqual(problems, []);
  });
}

const FLAGGED_VALUES = [
  ['Mileage', '42.310', { mileage: 42310 }, /read as 42,310 miles/],
  ['Mileage', 'approx 40k', { mileage: 40000 }, /read as 40,000 miles/],
  ['Mileage', '10,000km', { mileage: 6214 }, /10,000 km is stored as 6,214 miles/],
  ['Mileage', '-5', { mileage: undefined }, /“-5” is not a number/],
  ['Mileage', '1000000', { mileage: undefined }, /0 to 999,999/],
  ['Year', '69', { year: undefined }, /Year “69” is left out/],
  ['Key', 'With Dave in the workshop', { keyNumber: undefined }, /up to 10 characters/],
  ['Chassis', 'KK47291', { vin: null, lastSix: 'K47291' }, /only its last six/],
  ['Status', 'Due in', { stage: 'arrived' }, /“Due in” is not a Keyrail stage/],
  ['Date in', '31/02/2026', { arrivedAt: SAMPLE_TIME }, /not a day, month and year/],
  ['Date in', '03-Dec', { arrivedAt: '2026-12-03T12:00:00.000Z' }, /no year/],
  ['Date in', '14/01/2027', { arrivedAt: SAMPLE_TIME }, /in the future/],
  ['Date in', '01/01/1900', { arrivedAt: SAMPLE_TIME }, /too long ago/],
];

for (const [heading, text, expected, expectedProblem] of FLAGGED_VALUES) {
  test(`flags ${heading} "${text}"`, async () => {
    const { values, problems } = await readCells({ [heading]: text });

    assertIncludes(values, expected);
    assert.match(problems.join(), expectedProblem);
  });
}

test('notes past the limit are cut, and flagged', async () => {
  const { fields, problems } = await readCells({ Notes: 'x'.repeat(2001) });

  assert.equal(fields.conditionNotes.length, 2000);
  assert.match(problems[0], /first 2,000 characters/);
});

for (const [name, content] of [
  ['heading', 'Reg,Odometer (km)\nAB12CDE,7560'],
  ['unit column', 'Reg,Odometer,Odometer unit\nAB12CDE,7560,K'],
  ['unit row', 'Reg,Odometer\n,km\nAB12CDE,7560'],
]) {
  test(`kilometres named in the ${name} become miles`, async () => {
    assert.equal((await readContent(content)).rows.at(-1).fields.mileage, 4698);
  });
}

const AMBIGUOUS_DATES = 'Reg,Date in\nAB12CDE,03/12/2026';

test('dates that could be read either way are read day first, with a notice', async () => {
  const { notices } = await readContent(AMBIGUOUS_DATES);

  assert.deepEqual(notices, [
    'Dates under “Date in” are read day first: 03/12/2026 is 3 Dec 2026.',
  ]);
});

test('the order of day and month can be chosen', async () => {
  const { rows } = await readContent(AMBIGUOUS_DATES, { dateOrder: 'monthFirst' });

  assert.equal(rows[0].arrivedAt, '2026-03-12T12:00:00.000Z');
});

test('whatever the cells hold, the fields of a row are valid for an importVehicle command', async () => {
  const headings = [
    'VIN',
    'Vehicle',
    'Colour',
    'Year',
    'Fuel',
    'Mileage',
    'Key',
    'Status',
    'Date in',
    'Days',
    'MOT due',
    'Notes',
  ];
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: 'binary-ascii' }),
    fc.stringMatching(/^[\d/.,:k -]{0,16}$/),
  );
  const row = fc.record(Object.fromEntries(headings.map((heading) => [heading, cell])));

  await fc.assert(
    fc.asyncProperty(row, async (cells) => {
      const { fields } = await readCells(cells);
      assertIncludes(parseCommandFields('importVehicle', fields), fields);
    }),
    { seed: 7, numRuns: 100 },
  );
});
