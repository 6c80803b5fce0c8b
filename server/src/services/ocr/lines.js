import { rankCandidates } from '@keyrail/domain/readings/candidates';

import { isContinuation } from './regions.js';

const MAX_REREAD_COUNT = 2;
const MIN_REREAD_SHARE = 0.01;

const joinReadings = (first, second) =>
  isContinuation(first.regions[0], second.regions[0])
    ? [{ regions: [...first.regions, ...second.regions], words: [...first.words, ...second.words] }]
    : [];

/**
 * Yields readings, `{ regions, words }`: one for each region, and one for each adjacent pair, since
 * the detector splits two-line plates and widely spaced text.
 */
export async function* readLines(engine, image, regions, variant) {
  const previousReadings = [];
  for (const region of regions) {
    const words = await engine.recognizeWords(image, region, variant);
    if (words.length === 0) continue;
    const reading = { regions: [region], words };
    yield reading;
    for (const previous of previousReadings) {
      yield* joinReadings(previous, reading);
      yield* joinReadings(reading, previous);
    }
    previousReadings.push(reading);
  }
}

/** The few `readings` that hold the best matches. */
export const selectBestReadings = (readings, findMatches) =>
  readings
    .map((reading) => ({ reading, score: rankCandidates([reading], findMatches)[0]?.score ?? 0 }))
    .sort((first, second) => second.score - first.score)
    .filter(({ score }, _index, [best]) => score > best.score * MIN_REREAD_SHARE)
    .slice(0, MAX_REREAD_COUNT)
    .map(({ reading }) => reading);

/** Recognises each of `readings` again with each crop of `variants`, so that misreads are outvoted. */
export const rereadLines = async (engine, image, readings, variants) => {
  const rereadings = [];
  for (const reading of readings) {
    for (const variant of variants) {
      const words = [];
      for (const region of reading.regions) {
        words.push(...(await engine.recognizeWords(image, region, variant)));
      }
      rereadings.push({ ...reading, words });
    }
  }
  return rereadings;
};
