import assert from 'node:assert/strict';

/** Asserts that `actual` has each property of `expected`, and ignores its others. */
export const assertIncludes = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])),
    expected,
  );
