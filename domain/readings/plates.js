import { formatVrm, VRM_PATTERN } from '../identifiers.js';
import {
  DIGITS,
  getGlyphConfidence,
  getLiteralText,
  getNoiseLikelihood,
  LETTERS,
  listSpans,
  matchAlphabets,
} from './glyphs.js';

const omitLetters = (omitted) => [...LETTERS].filter((letter) => !omitted.includes(letter));

/** The characters that each symbol of a layout mask stands for. */
const ALPHABETS = {
  A: omitLetters('IQZ'), // area code
  R: omitLetters('IQ'), // serial letter
  Y: omitLetters('IOQUZ'), // year letter
  L: omitLetters('Q'),
  I: 'IZ', // Northern Ireland
  Q: 'Q',
  D: 'DX', // diplomatic
  0: DIGITS,
  1: DIGITS.slice(1),
};

const combineMasks = (starts, ends) => starts.flatMap((start) => ends.map((end) => start + end));

const SERIAL_NUMBERS = ['1', '10', '100'];
const DATELESS_NUMBERS = [...SERIAL_NUMBERS, '1000'];
const DATELESS_LETTERS = ['L', 'LL', 'LLL'];
const DATELESS_MASKS = [
  ...combineMasks(DATELESS_LETTERS, DATELESS_NUMBERS),
  ...combineMasks(DATELESS_NUMBERS, DATELESS_LETTERS),
];

/** `prior` is how likely such text is to be the mark: `A4` or `320 D` is usually a model badge. */
const LAYOUTS = [
  { prior: 1, masks: ['AA00RRR'] },
  { prior: 0.6, masks: combineMasks(combineMasks(['Y'], SERIAL_NUMBERS), ['RRR']) },
  { prior: 0.4, masks: combineMasks(['RRR'], combineMasks(SERIAL_NUMBERS, ['Y'])) },
  { prior: 0.3, masks: combineMasks(['LIL', 'LLI'], ['100', '1000']) },
  { prior: 0.1, masks: DATELESS_MASKS.filter((mask) => mask.length > 4) },
  { prior: 0.03, masks: DATELESS_MASKS.filter((mask) => mask.length <= 4) },
  { prior: 0.05, masks: ['100D000', ...combineMasks(['Q1', 'Q10', 'Q100'], ['RRR'])] },
].flatMap(({ prior, masks }) =>
  masks.map((mask) => ({ prior, alphabets: [...mask].map((symbol) => ALPHABETS[symbol]) })),
);

const LAYOUT_LENGTHS = [...new Set(LAYOUTS.map(({ alphabets }) => alphabets.length))];

const COMMON_LAYOUT_PRIOR = 0.5;
const UNKNOWN_LAYOUT_PRIOR = 0.015;
const MISSING_SPACE_LIKELIHOOD = 0.8;
const MISPLACED_SPACE_LIKELIHOOD = 0.08;
const EXTRA_GLYPH_LIKELIHOOD = 0.15;
const MIN_CONTEXT_LIKELIHOOD = 0.001;
const NATIONAL_IDENTIFIER_PATTERN = /^(GB|UK|NI|ENG|SCO|CYM)$/;

const getSpacingLikelihood = (vrm, spaceIndexes) => {
  if (spaceIndexes.length === 0) return MISSING_SPACE_LIKELIHOOD;
  return spaceIndexes.includes(formatVrm(vrm).indexOf(' ')) ? 1 : MISPLACED_SPACE_LIKELIHOOD;
};

/** A mark is alone on its line, except for a national identifier on its left. */
const getContextLikelihood = ({ before, after, trimmed }) => {
  if (after.length === 0 && NATIONAL_IDENTIFIER_PATTERN.test(getLiteralText(before))) return 0.5;
  const extraGlyphCount = before.length + after.length - trimmed.length;
  return getNoiseLikelihood(trimmed) * EXTRA_GLYPH_LIKELIHOOD ** extraGlyphCount;
};

/** A word with no digit, such as MINI or AUDI, can only be a whole mark in a common layout. */
const listLayouts = ({ glyphs, spaceIndexes, trimmed }) => {
  const layouts = LAYOUTS.filter(({ alphabets }) => alphabets.length === glyphs.length);
  if (spaceIndexes.length > 0 || /\d/.test(getLiteralText(glyphs))) return layouts;
  return trimmed.length > 0 ? [] : layouts.filter(({ prior }) => prior >= COMMON_LAYOUT_PRIOR);
};

const matchSpan = (span) => {
  const contextLikelihood = getContextLikelihood(span);
  if (contextLikelihood < MIN_CONTEXT_LIKELIHOOD) return [];
  return listLayouts(span).flatMap(({ prior, alphabets }) =>
    matchAlphabets(span.glyphs, alphabets).map(({ text, likelihood }) => ({
      text,
      confidence:
        prior * likelihood * contextLikelihood * getSpacingLikelihood(text, span.spaceIndexes),
    })),
  );
};

/** Stock also holds imported, military and island marks, which are offered as they were read. */
const matchUnknownLayout = (words) => {
  const glyphs = words.flat();
  const text = getLiteralText(glyphs);
  if (!VRM_PATTERN.test(text) || !/[A-Z]/.test(text) || !/[2-9]/.test(text)) return [];
  const likelihood = glyphs.reduce((product, glyph) => product * getGlyphConfidence(glyph), 1);
  return [{ text, confidence: UNKNOWN_LAYOUT_PRIOR * likelihood }];
};

/** The registration marks that a line of `words` may show, as `{ text, confidence }`. */
export const findVrmMatches = (words) => [
  ...LAYOUT_LENGTHS.flatMap((length) => listSpans(words, length)).flatMap(matchSpan),
  ...matchUnknownLayout(words),
];
