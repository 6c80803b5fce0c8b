import { rankCandidates, selectCandidates } from '@keyrail/domain/readings/candidates';
import { findVrmMatches } from '@keyrail/domain/readings/plates';

import { readLines, rereadLines } from './lines.js';
import { alignRegion } from './regions.js';

const MAX_REGION_COUNT = 6;
const MAX_TILT = Math.PI / 3;
const MAX_REREAD_COUNT = 2;
const MIN_REREAD_CONFIDENCE = 0.00001;
const MIN_REREAD_SCORE_RATIO = 0.01;
const SUFFICIENT_CONFIDENCE = 0.06;

/** The detector finds a limited range of text heights: a small size suits a close plate. */
const DETECTION_PASSES = [
  { sizes: [512, 224], angle: 0 },
  { sizes: [960], angle: 0 },
  { sizes: [448], angle: Math.PI / 2 },
  { sizes: [448], angle: -Math.PI / 2 },
  { sizes: [448], angle: Math.PI },
];

/** Plate characters are narrow: without `stretch`, the recognition model merges `11` into `1`. */
const FIRST_CROP = { stretch: 1.3, padding: 0 };
const CROP_VARIANTS = [
  { heightScale: 0.9, stretch: 2 },
  { shear: 0.2, stretch: 1.5 },
  { shear: -0.2, stretch: 1.5 },
];

/** Favours large, central text, because other cars' plates may be in the background. */
const getRegionWeight = (image, { x, y, height }) => {
  const distance = Math.hypot(x / image.width - 0.5, y / image.height - 0.5);
  return (height * (1 - distance)) ** 2;
};

/** The few `readings` that hold the best matches. */
const selectBestReadings = (readings) =>
  readings
    .map((reading) => ({ reading, ...rankCandidates([reading], findVrmMatches)[0] }))
    .filter(({ confidence = 0 }) => confidence >= MIN_REREAD_CONFIDENCE)
    .sort((first, second) => second.score - first.score)
    .filter(({ score }, _index, [best]) => score > best.score * MIN_REREAD_SCORE_RATIO)
    .slice(0, MAX_REREAD_COUNT)
    .map(({ reading }) => reading);

const readPass = async (engine, photo, { sizes, angle }) => {
  const readings = [];
  for (const size of sizes) {
    const regions = (await engine.detectRegions(photo, { size, angle }))
      .map((region) => alignRegion(region, angle))
      .filter((region) => Math.cos(region.angle - angle) > Math.cos(MAX_TILT))
      .sort((first, second) => getRegionWeight(photo, second) - getRegionWeight(photo, first))
      .slice(0, MAX_REGION_COUNT);
    for await (const reading of readLines(engine, photo, regions, FIRST_CROP)) {
      readings.push({ ...reading, weight: getRegionWeight(photo, reading.regions[0]) });
    }
  }
  const bestReadings = selectBestReadings(readings);
  return [...readings, ...(await rereadLines(engine, photo, bestReadings, CROP_VARIANTS))];
};

export const readPlate = async (engine, photo) => {
  const readings = [];
  let candidates = [];
  for (const pass of DETECTION_PASSES) {
    readings.push(...(await readPass(engine, photo, pass)));
    candidates = rankCandidates(readings, findVrmMatches);
    if (candidates[0]?.confidence >= SUFFICIENT_CONFIDENCE) break;
  }
  return selectCandidates(candidates);
};
