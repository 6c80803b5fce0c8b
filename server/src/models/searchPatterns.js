/**
 * A LIKE pattern for each distinct word, longest first, since longer words are more selective.
 * `words` come from splitFoldedWords, so they hold no wildcard.
 */
export const buildLikePatterns = (words) =>
  [...new Set(words)]
    .sort((first, second) => second.length - first.length)
    .map((word) => `%${word}%`);
