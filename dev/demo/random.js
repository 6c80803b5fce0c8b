import seedrandom from 'seedrandom';

/** A generator that gives the same sequence for the same `seed`. */
export const createRandom = (seed) => {
  const getFraction = seedrandom(seed);
  const getNumber = (min, max) => min + getFraction() * (max - min);
  const getInteger = (min, max) => Math.floor(getNumber(min, max + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];
  const getString = (alphabet, length) => Array.from({ length }, () => pickItem(alphabet)).join('');
  const getBoolean = (probability) => getFraction() < probability;
  return { getNumber, getInteger, pickItem, getString, getBoolean };
};
