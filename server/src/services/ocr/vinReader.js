import { rankCandidates, selectCandidates } from '@keyrail/domain/readings/candidates';
import { getGlyphConfidence, createGlyphWords } from '@keyrail/domain/readings/glyphs';
import {
  findVinMatches,
  getVinLikelihood,
  resemblesVin,
  VIN_LENGTH,
} from '@keyrail/domain/readings/vins';

import { deskewImage } from './images.js';
import { readLines, rereadLines } from './lines.js';
import { alignRegion, getAspectRatio, isSameLine, reverseRegion } from './regions.js';

const MIN_ASPECT_RATIO = 2.5;
const TYPICAL_ASPECT_RATIO = 9;
const ORIENTATION_SAMPLE_COUNT = 3;
const SUFFICIENT_LEGIBILITY_MARGIN = 8;
const MIN_LEGIBLE_FRACTION = 0.85;
const SUFFICIENT_SCORE = 0.25;
const MIN_REREAD_SCORE = 0.002;
const MAX_REREAD_COUNT = 3;
const MAX_BARCODE_SKEW = 0.05;
const BARCODE_WEIGHT = 5;

/** `defaultAngle` applies until text is found: the detector merges dense lines that are sideways. */
const DETECTION_PASSES = [
  { size: 800, maxRegionCount: 20, defaultAngle: 0 },
  { size: 1088, maxRegionCount: 12, defaultAngle: Math.PI / 2 },
  { size: 480, maxRegionCount: 6, defaultAngle: 0, blur: 1 },
];

/** Blur joins the dots of punched characters and the edges of embossed ones. */
const CROP_VARIANTS = [
  { heightScale: 0.8, padding: 0.6 },
  { stretch: 1.4, padding: 0.3 },
  { blur: 1.2, padding: 0.6 },
  { blur: 1.8, heightScale: 0.85, stretch: 0.8, padding: 1.5 },
];

/** Approximates the number of glyphs that were recognised with high confidence. */
const getLegibility = (words) =>
  words.flat().reduce((total, glyph) => total + getGlyphConfidence(glyph) ** 8, 0);

/** The detector gives the axis of a line but not its direction, so a few are read both ways. */
const findTextAngle = async (engine, image, regions) => {
  const { angle } = regions[0];
  let margin = 0;
  for (const sample of regions.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    const region = alignRegion(sample, angle);
    margin += getLegibility(await engine.recognizeWords(image, region));
    margin -= getLegibility(await engine.recognizeWords(image, reverseRegion(region)));
    if (Math.abs(margin) >= SUFFICIENT_LEGIBILITY_MARGIN) break;
  }
  return margin >= 0 ? angle : angle + Math.PI;
};

const getShapeError = (region) => Math.abs(Math.log(getAspectRatio(region) / TYPICAL_ASPECT_RATIO));

const getBestScore = (readings) => rankCandidates(readings, findVinMatches)[0]?.score ?? 0;

const hasVin = (readings) => getBestScore(readings) >= SUFFICIENT_SCORE;

const isRereadCandidate = (reading) =>
  (reading.regions.length === 1 && resemblesVin(reading.words)) ||
  getBestScore([reading]) >= MIN_REREAD_SCORE;

/** Whether a reading is clearly a label's other wording, which later passes can skip. */
const isLegiblePhrase = ({ regions, words }) =>
  regions.length === 1 &&
  words.length > 1 &&
  !resemblesVin(words) &&
  getLegibility(words) >= words.flat().length * MIN_LEGIBLE_FRACTION;

const detectUnreadRegions = async (engine, photo, pass, previousReadings) => {
  const phraseRegions = previousReadings.filter(isLegiblePhrase).flatMap(({ regions }) => regions);
  return (await engine.detectRegions(photo, pass))
    .filter((region) => getAspectRatio(region) >= MIN_ASPECT_RATIO)
    .filter((region) => !phraseRegions.some((phraseRegion) => isSameLine(phraseRegion, region)))
    .sort((first, second) => getShapeError(first) - getShapeError(second))
    .slice(0, pass.maxRegionCount);
};

const readRegions = async (engine, photo, regions, { blur }) => {
  const readings = [];
  let rereadCount = 0;
  for await (const reading of readLines(engine, photo, regions, { blur })) {
    // A VIN that fits one region would otherwise vote again with each neighbouring line.
    if (reading.regions.length > 1 && reading.words.some((word) => word.length >= VIN_LENGTH))
      continue;
    readings.push(reading);
    if (rereadCount === MAX_REREAD_COUNT || !isRereadCandidate(reading)) continue;
    rereadCount += 1;
    readings.push(...(await rereadLines(engine, photo, [reading], CROP_VARIANTS)));
    if (hasVin(readings)) break;
  }
  return readings;
};

/** Returns the readings of the text in `photo`, and the `angle` of that text if there is any. */
const readPrintedText = async (engine, photo) => {
  const readings = [];
  let angle;
  for (const pass of DETECTION_PASSES) {
    const detectionPass = { ...pass, angle: angle ?? pass.defaultAngle };
    const regions = await detectUnreadRegions(engine, photo, detectionPass, readings);
    if (regions.length === 0) continue;
    if (!readings.some(isLegiblePhrase)) angle = await findTextAngle(engine, photo, regions);
    const alignedRegions = regions.map((region) => alignRegion(region, angle));
    readings.push(...(await readRegions(engine, photo, alignedRegions, pass)));
    if (hasVin(readings)) break;
  }
  return { readings, angle };
};

/** The barcode reader scans only rows and columns. */
const isSkewed = (angle = 0) => Math.abs(Math.sin(angle) * Math.cos(angle)) > MAX_BARCODE_SKEW;

export const readVin = async (engine, photo) => {
  const barcodeVins = await engine.readBarcodeVins(photo);
  // A part number can have the shape of a VIN, so an unlikely one competes with the printed text.
  const likelyVin = barcodeVins.find((vin) => getVinLikelihood(vin) >= SUFFICIENT_SCORE);
  if (likelyVin) return { text: likelyVin, candidates: [likelyVin] };

  const { readings, angle } = await readPrintedText(engine, photo);
  if (barcodeVins.length === 0 && isSkewed(angle)) {
    barcodeVins.push(...(await engine.readBarcodeVins(await deskewImage(photo, angle))));
  }
  const barcodeReadings = barcodeVins.map((vin) => ({
    words: createGlyphWords(vin),
    weight: BARCODE_WEIGHT,
  }));
  return selectCandidates(rankCandidates([...barcodeReadings, ...readings], findVinMatches));
};
