import assert from 'node:assert/strict';
import { test } from 'node:test';

import { completeMention, listMentionedMemberIds, suggestMentions } from '@keyrail/domain/mentions';

const MEMBERS = [
  { id: 'zoe', displayName: 'Zoë Hart' },
  { id: 'samLee', displayName: 'Sam Lee' },
  { id: 'samLeeJones', displayName: 'Sam Lee-Jones' },
];

for (const [text, expectedIds] of [
  ['@Zoë Hart please valet', ['zoe']],
  ['Thanks @zoë, and again @Zoë', ['zoe']],
  ['@Sam Lee-Jones and @Sam Lee.', ['samLeeJones', 'samLee']],
  ['@Sam is ambiguous', []],
  ['Mail parts@Zoë Hart', []],
]) {
  test(`"${text}" mentions [${expectedIds}]`, () => {
    assert.deepEqual(listMentionedMemberIds(text, MEMBERS), expectedIds);
  });
}

test('suggestions ignore case and accents', () => {
  assert.deepEqual(suggestMentions('Ask @ZOE', MEMBERS), [MEMBERS[0]]);
});

test('completing a mention replaces the partial name', () => {
  assert.equal(completeMention('Ask @ha', MEMBERS[0]), 'Ask @Zoë Hart ');
});

test('suggestions match the start of a name, not its middle', () => {
  assert.deepEqual(suggestMentions('Ask @art', MEMBERS), []);
});

test('suggestions match a surname', () => {
  assert.deepEqual(suggestMentions('Ask @jon', MEMBERS), [MEMBERS[2]]);
});
