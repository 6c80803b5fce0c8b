import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildExcerpt } from '../../app/src/utils/excerpt.js';

test('an excerpt starts a few words before a late match', () => {
  const text = `${'Scratch. '.repeat(100)}The wheel nut is in the glovebox today.`;

  assert.deepEqual(buildExcerpt(text, 'glove'), {
    before: '…The wheel nut is in the ',
    match: 'glovebox',
    after: ' today.',
  });
});

test('the match ignores case and accents', () => {
  assert.equal(buildExcerpt('Make set to Škoda', 'SKODA').match, 'Škoda');
});

test('the longest word of the query selects the match', () => {
  assert.equal(buildExcerpt('A mark and a scuff', 'a scuff').match, 'scuff');
});

test('a text without a match is kept whole', () => {
  assert.deepEqual(buildExcerpt('Two keys', 'valet'), { before: 'Two keys', match: '', after: '' });
});
