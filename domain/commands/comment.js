import { filterActiveMentions, recordEvent } from './change.js';

export const addComment = (change) => {
  const { text, mentions } = change.command.fields;
  recordEvent(change, {
    type: 'comment',
    summary: text,
    details: { mentions: filterActiveMentions(change, mentions) },
  });
};
