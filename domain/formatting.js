import { MAKE_CATALOGUE } from './makeCatalogue.js';
import { capitalizeText, foldText, isMixedCase } from './text.js';

const indexSpellings = (names) => new Map(names.map((name) => [foldText(name), name]));

const MAKE_SPELLINGS = indexSpellings(MAKE_CATALOGUE.map(({ make }) => make));
const MODEL_SPELLINGS = indexSpellings(MAKE_CATALOGUE.flatMap(({ models }) => models));
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** Short words and words with digits are codes (GTI, 320D), and stay in upper case. */
const formatNameWord = (word) =>
  word.length <= 3 || /\d/.test(word) ? word.toUpperCase() : capitalizeText(word);

const formatName = (name, spellings) =>
  spellings.get(foldText(name)) ??
  (isMixedCase(name) ? name : name.replace(/[^\s-]+/g, formatNameWord));

/** FORD becomes Ford; BMW stays BMW. */
export const formatMake = (make) => formatName(make, MAKE_SPELLINGS);

export const formatModel = (model) => formatName(model, MODEL_SPELLINGS);

/** "Ford Fiesta", or an empty string when both are empty. */
export const formatMakeAndModel = ({ make, model }) =>
  `${formatMake(make)} ${formatModel(model)}`.trim();

const formatSentenceCase = (text) => (isMixedCase(text) ? text : capitalizeText(text));

export const formatColour = formatSentenceCase;

/** DVLA's value for an electric car is ELECTRICITY. */
export const formatFuelType = (fuelType) =>
  foldText(fuelType) === 'electricity' ? 'Electric' : formatSentenceCase(fuelType);

export const formatNumber = (value) => NUMBER_FORMAT.format(value);

/** "1 car", "2,000 cars". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatMileage = (mileage) =>
  mileage === null ? 'Mileage not recorded' : `${formatNumber(mileage)} mi`;

/** Joins the non-empty parts of a caption: "Blue · 2019". */
export const joinCaption = (parts) => parts.filter(Boolean).join(' · ');
