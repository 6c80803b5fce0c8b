import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildMakeIndex, listSuggestions } from '../../app/src/forms/suggestions.js';

const getSuggestions = (values, vehicles = []) =>
  listSuggestions(buildMakeIndex(vehicles), { make: '', model: '', ...values });

test('a partial make suggests makes, ignoring accents', () => {
  assert.deepEqual(getSuggestions({ make: 'sko' }), { field: 'make', names: ['Škoda'] });
});

test('a known make suggests its models', () => {
  assert.deepEqual(getSuggestions({ make: 'FORD', model: 'f' }), {
    field: 'model',
    names: ['Fiesta', 'Focus'],
  });
});

test('a chosen model keeps the other models on offer', () => {
  const { names } = getSuggestions({ make: 'Ford', model: 'Focus' });
  assert.deepEqual(names.slice(0, 3), ['Fiesta', 'Focus', 'Puma']);
});

test('the model that the dealer stocks most comes first', () => {
  const vehicles = ['PUMA', 'KUGA', 'Kuga', ''].map((model) => ({ make: 'FORD', model }));
  const { names } = getSuggestions({ make: 'Ford' }, vehicles);
  assert.deepEqual(names.slice(0, 3), ['Kuga', 'Puma', 'Fiesta']);
});

test('a make that is only in the dealer’s stock suggests its models', () => {
  const vehicles = [{ make: 'Ginetta', model: 'G40' }];
  assert.deepEqual(getSuggestions({ make: 'ginetta' }, vehicles).names, ['G40']);
});
