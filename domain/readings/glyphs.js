/**
 * A glyph maps each character that one printed symbol may be to its probability, such as
 * `{ B: 0.7, 8: 0.2 }`. The remainder is the probability that no symbol is there.
 * A word is an array of glyphs, and a line of text is an array of words.
 */

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const BEAM_WIDTH = 12;
const MIN_UNCERTAINTY = 0.08;
const MAX_UNCERTAIN_GLYPH_COUNT = 3;

/** Number plates print O and 0, and I and 1, alike. A VIN has only the digits. */
const IDENTICAL_PAIRS = ['O0', 'I1'];
const SIMILAR_PAIRS = 'Q0 QO D0 DO U0 C0 B8 S5 Z2 Z7 G6 A4 T7 T1 L1 J1 IT IL IJ'.split(' ');

const listConfusions = (pairs, similarity) =>
  pairs.flatMap(([first, second]) => [
    { recognized: first, printed: second, similarity },
    { recognized: second, printed: first, similarity },
  ]);

const CONFUSIONS = [
  ...listConfusions(IDENTICAL_PAIRS, 0.9),
  ...listConfusions(SIMILAR_PAIRS, 0.02),
];

/** The `[character, likelihood]` entries of `glyph` and of the characters that resemble them. */
const listLikelihoods = (glyph) => {
  const likelihoods = new Map(Object.entries(glyph));
  for (const { recognized, printed, similarity } of CONFUSIONS) {
    if (!glyph[recognized]) continue;
    likelihoods.set(printed, (likelihoods.get(printed) ?? 0) + glyph[recognized] * similarity);
  }
  return [...likelihoods];
};

/** The words of a `text` whose characters are certain. */
export const createGlyphWords = (text) =>
  text.split(' ').map((word) => [...word].map((character) => ({ [character]: 1 })));

export const getGlyphConfidence = (glyph) => Math.max(...Object.values(glyph));

/** The most probable character of each glyph. */
export const getLiteralText = (glyphs) =>
  glyphs
    .map((glyph) => Object.keys(glyph).find((key) => glyph[key] === getGlyphConfidence(glyph)))
    .join('');

/** The likeliest `{ text, likelihood }` whose character at each index is in `alphabets[index]`. */
export const matchAlphabets = (glyphs, alphabets) => {
  let matches = [{ text: '', likelihood: 1 }];
  for (const [index, glyph] of glyphs.entries()) {
    const options = listLikelihoods(glyph).filter(([character]) =>
      alphabets[index].includes(character),
    );
    if (options.length === 0) return [];
    matches = matches
      .flatMap((match) =>
        options.map(([character, likelihood]) => ({
          text: match.text + character,
          likelihood: match.likelihood * likelihood,
        })),
      )
      .sort((first, second) => second.likelihood - first.likelihood)
      .slice(0, BEAM_WIDTH);
  }
  return matches;
};

const getAbsenceProbability = (glyph) =>
  Object.values(glyph).reduce((remainder, probability) => remainder - probability, 1);

const isLikelyAbsent = (glyph) => getAbsenceProbability(glyph) > 0.5;

const getUncertainty = (glyph) => 0.5 - Math.abs(getAbsenceProbability(glyph) - 0.5);

/**
 * The likely `{ words, likelihood }` of a line whose glyphs may not all be real. The first omits
 * each glyph that is likely absent, and each of the others restores or removes one uncertain glyph.
 */
export const listLineVariants = (words) => {
  const uncertainGlyphs = words
    .flat()
    .filter((glyph) => getUncertainty(glyph) >= MIN_UNCERTAINTY)
    .sort((first, second) => getUncertainty(second) - getUncertainty(first))
    .slice(0, MAX_UNCERTAIN_GLYPH_COUNT);

  return [null, ...uncertainGlyphs].map((toggledGlyph) => {
    const isKept = (glyph) =>
      glyph === toggledGlyph ? isLikelyAbsent(glyph) : !isLikelyAbsent(glyph);
    return {
      words: words.map((word) => word.filter(isKept)).filter((word) => word.length > 0),
      likelihood: uncertainGlyphs
        .filter((glyph) => !isKept(glyph))
        .reduce((product, glyph) => product * getAbsenceProbability(glyph), 1),
    };
  });
};

/**
 * Every run of `length` glyphs in a line. `spaceIndexes` are the indexes in the run that follow a
 * space, `before` and `after` are the rest of the line, and `trimmed` are the glyphs that the run
 * omits from its first and last words.
 */
export const listSpans = (words, length) => {
  const glyphs = words.flat();
  const boundaries = [0];
  for (const word of words) boundaries.push(boundaries.at(-1) + word.length);

  return Array.from({ length: Math.max(0, glyphs.length - length + 1) }, (_, start) => {
    const end = start + length;
    const wordStart = boundaries.findLast((index) => index <= start);
    const wordEnd = boundaries.find((index) => index >= end);
    return {
      glyphs: glyphs.slice(start, end),
      spaceIndexes: boundaries
        .filter((index) => index > start && index < end)
        .map((index) => index - start),
      before: glyphs.slice(0, start),
      after: glyphs.slice(end),
      trimmed: [...glyphs.slice(wordStart, start), ...glyphs.slice(end, wordEnd)],
    };
  });
};

/** The likelihood that all of `glyphs` are noise, such as a bolt, a border or an asterisk. */
export const getNoiseLikelihood = (glyphs) =>
  glyphs.reduce((product, glyph) => product * Math.max(0.03, 1 - getGlyphConfidence(glyph)), 1);
