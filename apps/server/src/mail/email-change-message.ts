import { CODE_LIFETIME_MINUTES } from '@visa-timeline/core/api/auth';
import type { MailMessage } from './mailer';

export function buildEmailChangeMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Confirm your new address for Visa Timeline Tracker',
    text: [
      `Your confirmation code is ${code}`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to move your account to this address.`,
      "If you didn't ask for it, ignore this e-mail and don't give the code to anyone.",
    ].join('\n\n'),
  };
}
