import { CODE_LIFETIME_MINUTES } from '@visa-timeline/core/api/auth';
import type { MailMessage } from './mailer';

export function buildSignInMessage(to: string, code: string, publicUrl: string): MailMessage {
  // Browsers do not send a fragment, so the code reaches no server or proxy log.
  const link = `${publicUrl}/verify#code=${code}`;
  return {
    to,
    subject: 'Your Visa Timeline Tracker sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `Or open this link on the device where you asked for it:\n${link}`,
      `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  };
}
