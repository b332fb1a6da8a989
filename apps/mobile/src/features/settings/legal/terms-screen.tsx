import type { ReactNode } from 'react';
import {
  ADVICE_DISCLAIMER,
  INDEPENDENCE_DISCLAIMER,
  OFFICIAL_INFORMATION_NOTE,
} from '../../../ui/disclaimer-text';
import { LegalScreen, type LegalSection } from './legal-screen';

const SECTIONS: LegalSection[] = [
  {
    heading: 'What this is',
    statements: [INDEPENDENCE_DISCLAIMER, ADVICE_DISCLAIMER, OFFICIAL_INFORMATION_NOTE],
  },
  {
    heading: 'Your account',
    statements: [
      "An account holds one case. Enter only your own application, with its real dates: other people's estimates rest on them.",
      'Anyone who can read your e-mail can sign in as you, so use an address that only you control.',
      'You can delete your account at any time.',
    ],
  },
  {
    heading: 'What you share',
    statements: [
      'What you write stays yours. You let us store it, show it as your visibility allows, and count a shared timeline in the statistics, until you delete it.',
      "We can't take back a copy that someone made while it was visible.",
    ],
  },
  {
    heading: 'Being part of the community',
    statements: [
      "Share your experience, not migration advice. Don't advertise, harass anyone or pose as someone else.",
      "Don't try to identify another applicant, or post anyone's personal details.",
      'Moderators can hide text that breaks the community rules, and stop an account from posting.',
    ],
  },
  {
    heading: 'What we can promise',
    statements: [
      'The service is free and comes as it is. It can be wrong or unavailable, and it may change or close.',
      "As far as the law allows, we aren't liable for decisions made from its figures or comments. Nothing here limits your rights under the Australian Consumer Law.",
    ],
  },
];

export function TermsScreen(): ReactNode {
  return (
    <LegalScreen
      title="Terms of use"
      summary="These terms apply whenever you use Visa Timeline Tracker, with or without an account."
      sections={SECTIONS}
    />
  );
}
