import { KeyrailError } from '@keyrail/domain/errors';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** `sendMail({ to, subject, text, html? })` resolves once the SMTP server accepts the message. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );

  const sendMail = async (message) => {
    try {
      await transport.sendMail(message);
    } catch (cause) {
      const text = 'The email couldn’t be sent. Try again in a moment.';
      throw new KeyrailError(502, 'mail_unavailable', text, {}, { cause });
    }
  };

  return { sendMail };
};
