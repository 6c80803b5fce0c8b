import { isContinuation } from './regions.js';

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
