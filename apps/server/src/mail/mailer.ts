import { ApiError } from '@visa-timeline/core/api/errors';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a 503 `ApiError` if the mail server does not accept `message`. */
  send: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (cause) {
        const detail = {
          code: 'mail_failed',
          message: "We couldn't send the e-mail. Try again in a minute.",
        };
        throw new ApiError(503, detail, { cause });
      }
    },
  };
}
