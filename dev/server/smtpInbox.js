import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const DEFAULT_TIMEOUT_MS = 15_000;

/** Turns a raw mail into `{ to, from, subject, text, html, code, receivedAt }`. */
const parseMessage = async (stream, envelope) => {
  const { from, subject = '', text = '', html } = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
    from: from?.text ?? '',
    subject,
    text,
    html: html || '',
    code: subject.match(/\b\d{6}\b/)?.[0] ?? null,
    receivedAt: new Date(),
  };
};

/** An SMTP server on a free loopback port that keeps every message in memory. */
export const startSmtpInbox = async ({ onMessage } = {}) => {
  const messages = [];
  const deliveries = new EventEmitter().setMaxListeners(0);
  let server = null;
  let port = 0;

  const storeMessage = (message) => {
    messages.push(message);
    onMessage?.(message);
    message.to.forEach((address) => deliveries.emit(address, message));
  };

  const start = async () => {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, session, callback) => {
        parseMessage(stream, session.envelope).then(storeMessage).then(callback, callback);
      },
    });
    // A client that disconnects mid-session is reported here, and is no fault of the inbox.
    server.on('error', () => {});
    const listener = server.listen(port, HOST);
    await once(listener, 'listening');
    port = listener.address().port;
  };

  const stop = async () => {
    const runningServer = server;
    server = null;
    if (runningServer) await new Promise((resolve) => runningServer.close(resolve));
  };

  await start();

  return {
    url: `smtp://${HOST}:${port}`,
    /** Messages oldest first: all of them, or those to `address`. */
    listMessages: (address) =>
      messages.filter((message) => !address || message.to.includes(address.toLowerCase())),
    /** The next message to `address`. Call it before the action that sends the message. */
    waitForMessage: async (address, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
      const signal = AbortSignal.timeout(timeoutMs);
      const [message] = await once(deliveries, address.toLowerCase(), { signal }).catch(() => {
        throw new Error(`No message to ${address} arrived within ${timeoutMs} ms`);
      });
      return message;
    },
    /** Listens again on the same port after `stop`. Messages are kept. */
    start,
    stop,
  };
};
