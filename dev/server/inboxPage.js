import { format } from 'date-fns/format';
import escapeHtml from 'escape-html';

const MAX_MESSAGE_COUNT = 20;
const REFRESH_INTERVAL_SECONDS = 5;

const renderMessage = ({ to, subject, code, receivedAt }) => `
  <article>
    <h2>${escapeHtml(code ?? subject)}</h2>
    <p>To ${escapeHtml(to.join(', '))} at ${format(receivedAt, 'HH:mm:ss')}</p>
  </article>`;

/** The HTML page that shows the sign-in codes in `messages`, newest first. */
export const renderInboxPage = (messages) => {
  const articles = messages.slice(-MAX_MESSAGE_COUNT).reverse().map(renderMessage);
  return `<!doctype html>
    <html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}">
    <title>Keyrail development inbox</title>
    <style>
      body { max-width: 32rem; margin: 2rem auto; padding: 0 1rem; background: #f8fafc;
        color: #111827; font-family: system-ui, sans-serif; overflow-wrap: anywhere; }
      article { margin-bottom: 0.5rem; padding: 1rem; border: 1px solid #e5e7eb;
        border-radius: 12px; background: #fff; }
      h2 { margin: 0; font-size: 2rem; letter-spacing: 0.1em; user-select: all; }
      p { margin: 0.25rem 0 0; color: #4b5563; }
    </style>
    <h1>Development inbox</h1>
    ${articles.join('') || '<p>No mail yet. Ask for a sign-in code and it appears here.</p>'}`;
};
