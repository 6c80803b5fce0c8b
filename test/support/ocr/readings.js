import { DIGITS, LETTERS, createGlyphWords } from '@keyrail/domain/readings/glyphs';
import fc from 'fast-check';

/** The words of `text`, with `glyph` in place of its question mark. */
export const toWordsWithGlyph = (text, glyph) =>
  createGlyphWords(text).map((word) =>
    word.map((original) => ('?' in original ? glyph : original)),
  );

const characterArbitrary = fc.constantFrom(...DIGITS, ...LETTERS);

const glyphArbitrary = fc
  .tuple(characterArbitrary, characterArbitrary, fc.integer({ min: 20, max: 99 }))
  .map(([best, other, percent]) => ({ [other]: (100 - percent) / 500, [best]: percent / 100 }));

const wordsArbitrary = fc.array(fc.array(glyphArbitrary, { minLength: 1, maxLength: 7 }), {
  maxLength: 3,
});

export const readingsArbitrary = fc.array(fc.record({ words: wordsArbitrary }), { maxLength: 4 });
