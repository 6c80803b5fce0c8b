/** Lower-cases `text`, strips its accents and splits it at every non-alphanumeric character. */
export const splitFoldedWords = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^\p{L}0-9]+/u)
    .filter(Boolean);

/** A comparison key that ignores case, accents, spaces and punctuation. */
export const foldText = (text) => splitFoldedWords(text).join('');

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();

export const isMixedCase = (text) => text !== text.toUpperCase() && text !== text.toLowerCase();

// E-mail addresses contain "@". Marks, VINs, codes and tokens contain digits. A mark that is
// written with a space also has a group of up to three capitals on either side.
const SENSITIVE_TEXT = /(\b[A-Z]{1,3} )?(?<!\S)(?=\S*[\d@])\S+( [A-Z]{1,3}\b)?/g;

/** Makes an error message safe for a log or a crash report. */
export const redactText = (text) => text.replace(SENSITIVE_TEXT, '[redacted]');
