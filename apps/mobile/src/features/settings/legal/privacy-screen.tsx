import { CODE_LIFETIME_MINUTES, SESSION_LIFETIME_DAYS } from '@visa-timeline/core/api/auth';
import type { ReactNode } from 'react';
import { LegalScreen, type LegalSection } from './legal-screen';

// A migration that stores something new about a person also changes this text.
const SECTIONS: LegalSection[] = [
  {
    heading: 'What we store',
    statements: [
      'Your e-mail address, when you joined, and when you accepted the disclaimer and the community rules. We never ask for your name, passport, employer or application number.',
      'If you use Google or Apple: their id and e-mail address for you. For Apple, also an encrypted token that disconnects us when you leave.',
      'Your case: stream, occupation, state, optional answers, nickname, visibility, milestones and notes, and when you entered them.',
      "Your comments, reports, blocks and claims on imported timelines, and moderators' decisions about what you post. A decision to hide your timeline's text outlasts that timeline.",
      'When each signed-in device was last used, and random ids for your devices, edits and comments, so that a repeated request applies once.',
      'Counters that limit abuse. They hold a keyed hash of your account id, e-mail address or network address, never the address itself.',
    ],
  },
  {
    heading: 'What others see',
    statements: [
      'Private: nothing of your case, and it counts in no statistic.',
      'Anonymous: your stream, occupation, state, milestone dates and when you last updated them, under a label like Applicant #4821. Someone who knows your dates, such as your employer, could still recognise them.',
      'Public: the same, with your nickname, notes and optional answers.',
      'Anyone can read Anonymous and Public timelines and their comments, without an account. Both count in the statistics.',
      "A comment on your own timeline carries that timeline's name. Elsewhere it carries your nickname only if your case was Public when you wrote it and still is. Otherwise it gets a label made for that thread.",
      'Other users, moderators included, never see your e-mail address or a Private case. The people who run the server can read its database.',
    ],
  },
  {
    heading: 'Who else is involved',
    statements: [
      'Our hosting provider holds the database, and our mail provider delivers your codes.',
      "Google or Apple learns that you use this app if you sign in with them. Where the website offers Google sign-in, its sign-in screen loads Google's script, so Google sees that visit.",
      "Some timelines are imported from community spreadsheets, with no names or notes. If one is yours, you can ask a moderator to remove it. We then keep only hashes of its row, so that it isn't imported again.",
    ],
  },
  {
    heading: 'On your device',
    statements: [
      'The app keeps your case and recent lists so that it works offline. Signing out clears them.',
      'The website sets one cookie of its own, which keeps you signed in.',
    ],
  },
  {
    heading: 'How long we keep it',
    statements: [
      'Your account and what it holds stay until you delete them.',
      `A code expires after ${CODE_LIFETIME_MINUTES} minutes, an abuse counter within a day, and a device's sign-in after ${SESSION_LIFETIME_DAYS} days without use. Each is then erased.`,
      "The server's own logs hold no addresses, and nothing that you typed.",
      'Database backups keep their copy of deleted data until they are replaced.',
    ],
  },
  {
    heading: 'Your choices',
    statements: [
      'In Settings you can change your visibility or e-mail address, export your data, and sign out everywhere.',
      'You can delete your case or your whole account at any time, in the app or on the website. It takes effect at once.',
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <LegalScreen
      title="Privacy"
      summary="Visa Timeline Tracker keeps only what it needs to work, and you choose what others see. It has no ads or tracking, and we don't sell your data."
      sections={SECTIONS}
    />
  );
}
