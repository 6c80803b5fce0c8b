import { listLineVariants } from './glyphs.js';

const MAX_CANDIDATES = 3;
const MIN_CONFIDENCE = 0.002;
const MIN_SHARE_OF_BEST_SCORE = 0.002;

const listMatches = (words, findMatches) =>
  listLineVariants(words).flatMap((variant) =>
    findMatches(variant.words).map(({ text, confidence }) => ({
      text,
      confidence: confidence * variant.likelihood,
    })),
  );

/**
 * Ranks the `{ text, confidence }` matches that `findMatches(words)` finds in `readings`, best
 * first. A candidate's `score` is the weighted sum over all readings, so readings that agree win.
 * Its `confidence` is that of its best match.
 */
export const rankCandidates = (readings, findMatches) => {
  const candidates = new Map();
  for (const { words, weight = 1 } of readings) {
    for (const { text, confidence } of listMatches(words, findMatches)) {
      const previous = candidates.get(text) ?? { score: 0, confidence: 0 };
      candidates.set(text, {
        text,
        score: previous.score + confidence * weight,
        confidence: Math.max(previous.confidence, confidence),
      });
    }
  }
  return [...candidates.values()].sort((first, second) => second.score - first.score);
};

/** The response of `POST /ocr`: the best text or null, and up to three texts, best first. */
export const selectCandidates = (rankedCandidates) => {
  const plausible = rankedCandidates.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const candidates = plausible
    .filter(({ score }) => score >= plausible[0].score * MIN_SHARE_OF_BEST_SCORE)
    .slice(0, MAX_CANDIDATES)
    .map(({ text }) => text);
  return { text: candidates[0] ?? null, candidates };
};
