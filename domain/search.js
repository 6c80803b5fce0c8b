import { normalizeIdentifier, normalizeKeyNumber } from './identifiers.js';
import { foldText, splitFoldedWords } from './text.js';
import { isLive } from './vehicle.js';

/** Lower ranks are listed first. */
export const SEARCH_RANKS = { exactKey: 0, exactIdentifier: 1, prefix: 2, substring: 3, words: 4 };

const MAKE_ALIASES = new Map([
  ['volkswagen', 'vw'],
  ['vw', 'volkswagen'],
]);

export const buildSearchTokens = ({ keyNumber, vrm, lastSix, vin, make, model }) => {
  const values = [keyNumber, vrm, lastSix, vin, make, MAKE_ALIASES.get(foldText(make)), model];
  const tokens = values.map((value) => foldText(value ?? '')).filter(Boolean);
  return [...new Set(tokens)];
};

/** The three forms in which a query is compared. "key 14" is read as "14". */
export const parseSearchQuery = (text) => {
  const query = text.trim().replace(/^key\s+/i, '');
  return {
    keyNumber: normalizeKeyNumber(query),
    identifier: normalizeIdentifier(query),
    words: splitFoldedWords(query),
  };
};

const matchesEveryWord = ({ searchTokens }, words) =>
  words.length > 0 && words.every((word) => searchTokens.some((token) => token.includes(word)));

/** One of SEARCH_RANKS, or null when `vehicle` does not match the parsed query. */
const getSearchRank = (vehicle, { keyNumber, identifier, words }) => {
  if (vehicle.keyNumber === keyNumber && isLive(vehicle)) return SEARCH_RANKS.exactKey;

  const { vrm, lastSix, vin } = vehicle;
  const values = [vehicle.keyNumber, vrm, lastSix, vin];
  // Most vehicles leave here, after one pass over their identifiers.
  if (!values.some((value) => value?.includes(identifier))) {
    return matchesEveryWord(vehicle, words) ? SEARCH_RANKS.words : null;
  }

  if ([vrm, lastSix, vin].includes(identifier)) return SEARCH_RANKS.exactIdentifier;
  const isPrefix = values.some((value) => value?.startsWith(identifier));
  return isPrefix ? SEARCH_RANKS.prefix : SEARCH_RANKS.substring;
};

/** The vehicles that match `text`, best first. Equal ranks keep their input order. */
export const rankVehicles = (vehicles, text) => {
  const query = parseSearchQuery(text);
  if (query.identifier === '') return vehicles;

  const vehiclesByRank = Object.values(SEARCH_RANKS).map(() => []);
  for (const vehicle of vehicles) {
    const rank = getSearchRank(vehicle, query);
    if (rank !== null) vehiclesByRank[rank].push(vehicle);
  }
  return vehiclesByRank.flat();
};
