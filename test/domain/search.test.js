import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rankVehicles } from '@keyrail/domain/search';

import { buildVehicle, moveToStage } from '../support/vehicleCommands.js';

const VEHICLES = [
  buildVehicle({ vrm: 'LM20XHD', make: 'Fiat', model: '145' }),
  buildVehicle({ vrm: 'YK14RZT', make: 'Volkswagen', model: 'Golf' }),
  buildVehicle({ vrm: 'SN68KVO', make: 'Škoda', model: 'Octavia', keyNumber: '141' }),
  buildVehicle({
    vrm: 'AB12CDE',
    vin: 'WF0AXXGCHAKK47291',
    make: 'FORD',
    model: 'Fiesta',
    keyNumber: '14',
  }),
  buildVehicle({ vrm: 'DG73WPA', make: 'Ford', model: 'C-Max' }),
];

const searchMarks = (query, vehicles = VEHICLES) =>
  rankVehicles(vehicles, query).map(({ vrm }) => vrm);

test('results rank an exact key, then a prefix, then a substring, then make and model', () => {
  assert.deepEqual(searchMarks('14'), ['AB12CDE', 'SN68KVO', 'YK14RZT', 'LM20XHD']);
});

test('the old key of an archived vehicle ranks below the live vehicle that has it', () => {
  const archived = moveToStage(buildVehicle({ vrm: 'A1', keyNumber: '14' }), 'archived');
  assert.equal(searchMarks('14', [archived, ...VEHICLES])[0], 'AB12CDE');
});

for (const [query, expected] of [
  ['ab12 cde', ['AB12CDE']],
  ['k47291', ['AB12CDE']],
  ['WF0AXXGCHAKK47291', ['AB12CDE']],
  ['ford fie', ['AB12CDE']],
  ['key 141', ['SN68KVO']],
  ['skoda', ['SN68KVO']],
  ['vw golf', ['YK14RZT']],
  ['cmax', ['DG73WPA']],
  ['ford golf', []],
  ['%', []],
]) {
  test(`the query "${query}" finds [${expected}]`, () => {
    assert.deepEqual(searchMarks(query), expected);
  });
}

test('a blank query keeps every vehicle', () => {
  assert.equal(rankVehicles(VEHICLES, '  '), VEHICLES);
});
