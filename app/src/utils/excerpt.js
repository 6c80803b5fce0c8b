import { foldText, splitFoldedWords } from '@keyrail/domain/text';

const MAX_LEADING_WORD_COUNT = 6;

const findLongestWord = (words) =>
  words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');

/**
 * Splits `text` around its first word that contains the longest word of `query`. `before` keeps
 * only the last few words, so that `match` stays visible when the result is cut to a few lines.
 */
export const buildExcerpt = (text, query) => {
  const words = text.split(/\s+/);
  const queryWord = findLongestWord(splitFoldedWords(query));
  const matchIndex = words.findIndex((word) => foldText(word).includes(queryWord));
  if (matchIndex === -1) return { before: words.join(' '), match: '', after: '' };

  const startIndex = Math.max(0, matchIndex - MAX_LEADING_WORD_COUNT);
  const leadingText = [...words.slice(startIndex, matchIndex), ''].join(' ');
  return {
    before: startIndex > 0 ? `…${leadingText}` : leadingText,
    match: words[matchIndex],
    after: ['', ...words.slice(matchIndex + 1)].join(' '),
  };
};
