import { VIN_PATTERN } from '../identifiers.js';
import {
  DIGITS,
  getLiteralText,
  getNoiseLikelihood,
  LETTERS,
  listSpans,
  matchAlphabets,
} from './glyphs.js';
import { getManufacturerLikelihood } from './manufacturers.js';

export const VIN_LENGTH = 17;
const VIN_CHARACTERS = DIGITS + LETTERS.replace(/[IOQ]/g, '');

/** ISO 3779 requires the last four characters to be digits. */
const VIN_ALPHABETS = [...Array(VIN_LENGTH - 4).fill(VIN_CHARACTERS), ...Array(4).fill(DIGITS)];

const CHECK_DIGIT_INDEX = 8;
const CHECK_DIGIT_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's value is its index here, modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
/** North America and China require a check digit. Most UK cars have none. */
const CHECK_DIGIT_REGION_PATTERN = /^[1-5L]/;

const CAPTION_PATTERN = /(V[I1L]N|N[O0R])$/;
const SPACE_LIKELIHOOD = 0.5;
const MIN_SPACING_LIKELIHOOD = 0.1;

export const hasValidCheckDigit = (vin) => {
  const total = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin[index]) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === `${DIGITS}X`[total % 11];
};

const getCheckDigitLikelihood = (vin) => {
  if (hasValidCheckDigit(vin)) return 1;
  return CHECK_DIGIT_REGION_PATTERN.test(vin) ? 0.03 : 0.7;
};

/** How much 17 valid characters look like a real VIN, from 0 to 1. */
export const getVinLikelihood = (vin) =>
  getManufacturerLikelihood(vin) * getCheckDigitLikelihood(vin);

const getSpanLikelihood = ({ before, trimmed, spaceIndexes }) => {
  const hasCaption = CAPTION_PATTERN.test(getLiteralText(before));
  const noise = hasCaption ? trimmed.filter((glyph) => !before.includes(glyph)) : trimmed;
  const spacing = Math.max(MIN_SPACING_LIKELIHOOD, SPACE_LIKELIHOOD ** spaceIndexes.length);
  return spacing * getNoiseLikelihood(noise);
};

/** The VINs that a line of `words` may contain, as `{ text, confidence }`. */
export const findVinMatches = (words) =>
  listSpans(words, VIN_LENGTH).flatMap((span) =>
    matchAlphabets(span.glyphs, VIN_ALPHABETS).map(({ text, likelihood }) => ({
      text,
      confidence: likelihood * getSpanLikelihood(span) * getVinLikelihood(text),
    })),
  );

/** Whether a word is nearly a VIN, so that another crop may recover its missing characters. */
export const resemblesVin = (words) =>
  words.map(getLiteralText).some((text) => text.length >= VIN_LENGTH - 4 && /(\d.*){5}/.test(text));

/** The VIN in a barcode's `payload`, or null. It may follow an import flag, `I`, or other fields. */
export const parseBarcodeVin = (payload) =>
  payload
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .map((field) => field.replace(/^I/, ''))
    .find((field) => VIN_PATTERN.test(field) && /[A-Z].*\d{4}$/.test(field)) ?? null;
