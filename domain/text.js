/** Lower-cases `text`, strips its accents and splits it at every non-alphanumeric character. */
export const splitFoldedWords = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);

/** A comparison key that ignores case, accents, spaces and punctuation. */
export const foldText = (text) => splitFoldedWords(text).join('');

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();

export const isMixedCase = (text) => text !== text.toUpperCase() && text !== text.toLowerCase();
