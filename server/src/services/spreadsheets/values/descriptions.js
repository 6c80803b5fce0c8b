import { MAKE_CATALOGUE } from '@keyrail/domain/makeCatalogue';
import { foldText } from '@keyrail/domain/text';

const MAX_NAME_WORD_COUNT = 3;

/** Short forms, and makes of several words that are too rare for the catalogue. */
const OTHER_MAKES = [
  'VW',
  'Mercedes',
  'Merc',
  'Aston Martin',
  'Rolls-Royce',
  'Great Wall',
  'DS Automobiles',
  'MG Motor UK',
];
const MAKE_KEYS = new Set(
  [...MAKE_CATALOGUE.map(({ make }) => make), ...OTHER_MAKES].map(foldText),
);
const MODEL_KEYS = new Set(MAKE_CATALOGUE.flatMap(({ models }) => models).map(foldText));

/** "2019", "2019 (69)" or "2019/69 reg" before the make. */
const YEAR_PREFIX_PATTERN = /^((?:19|20)\d\d)(?:[ /]\(?\d\d(?: (?:reg|plate))?\)?)? /i;
const ENGINE_SIZE_PATTERN = / \d\.\d.*/;

/** Returns the length of the longest run of leading `words` that is in `nameKeys`, or 0. */
const countNameWords = (words, nameKeys) => {
  let count = Math.min(words.length, MAX_NAME_WORD_COUNT);
  while (count > 0 && !nameKeys.has(foldText(words.slice(0, count).join(' ')))) count -= 1;
  return count;
};

const splitWords = (text) => text.split(/[\s,]+/).filter((word) => foldText(word) !== '');

/** Returns `{ make, remainder }` when `text` starts with a known make, otherwise null. */
export const splitKnownMake = (text) => {
  if (/^range rover\b/i.test(text)) return { make: 'Land Rover', remainder: text };
  const words = splitWords(text);
  const count = countNameWords(words, MAKE_KEYS);
  if (count === 0) return null;
  return { make: words.slice(0, count).join(' '), remainder: words.slice(count).join(' ') };
};

/** Returns the model at the start of `text`, without the engine and trim that follow it. */
const extractModel = (text) => {
  const words = splitWords(text.replace(ENGINE_SIZE_PATTERN, ''));
  const defaultCount = /^grande?$/i.test(words[0]) ? 2 : 1;
  return words.slice(0, countNameWords(words, MODEL_KEYS) || defaultCount).join(' ');
};

/** A description that starts with a known model ("Fiesta Zetec") has no make. */
const splitUnknownMake = (text) => {
  const words = splitWords(text);
  if (countNameWords(words, MODEL_KEYS) > 0) return { make: '', remainder: text };
  return { make: words[0] ?? '', remainder: words.slice(1).join(' ') };
};

/** Reads "2019 (69) Land Rover Discovery Sport 2.0 D180 SE" as a year, a make and a model. */
export const parseDescription = (text) => {
  const name = text.replace(YEAR_PREFIX_PATTERN, '');
  const { make, remainder } = splitKnownMake(name) ?? splitUnknownMake(name);
  return { year: YEAR_PREFIX_PATTERN.exec(text)?.[1] ?? '', make, model: extractModel(remainder) };
};
