import { foldText, splitFoldedWords } from './text.js';

/** An "@" that starts a word, so that an e-mail address is no mention. */
const MENTION_START_PATTERN = /(?:^|[\s(])@/;
const PARTIAL_MENTION_PATTERN = /(^|[\s(])@([^\s@]*)$/;

const startsWithName = (text, name) =>
  text.toLowerCase().startsWith(name.toLowerCase()) && foldText(text.charAt(name.length)) === '';

/** The longest full name that `text` starts with, or else a first name that only one member has. */
const findMentionedMember = (text, members) => {
  const [fullNameMatch] = members
    .filter(({ displayName }) => startsWithName(text, displayName))
    .sort((first, second) => second.displayName.length - first.displayName.length);
  if (fullNameMatch) return fullNameMatch;

  const firstNameMatches = members.filter(({ displayName }) =>
    startsWithName(text, displayName.split(' ')[0]),
  );
  return firstNameMatches.length === 1 ? firstNameMatches[0] : null;
};

export const listMentionedMemberIds = (text, members) => {
  const memberIds = text
    .split(MENTION_START_PATTERN)
    .slice(1)
    .map((textAfterSign) => findMentionedMember(textAfterSign, members)?.id);
  return [...new Set(memberIds.filter(Boolean))];
};

/** The members who match the unfinished mention at the end of `text`. */
export const suggestMentions = (text, members) => {
  const match = PARTIAL_MENTION_PATTERN.exec(text);
  if (!match) return [];
  const prefix = foldText(match[2]);
  return members.filter(({ displayName }) =>
    [foldText(displayName), ...splitFoldedWords(displayName)].some((name) =>
      name.startsWith(prefix),
    ),
  );
};

export const completeMention = (text, { displayName }) =>
  text.replace(PARTIAL_MENTION_PATTERN, (_match, prefix) => `${prefix}@${displayName} `);
