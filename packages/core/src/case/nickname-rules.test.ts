import { expect, test } from 'vitest';
import { findNicknameError } from './nickname-rules';

test.each([
  'saltbush17',
  'currawong64',
  'badminton',
  'Padmini',
  'Jimmie',
  'Nimmi',
  'Dhaka chef',
  'Modi',
  'Harshit_186',
  'C# developer',
  'Дмитрий',
  '小明',
  'علی\u200cرضا',
  '👩\u200d🍳',
])('%j is accepted', (nickname) => {
  expect(findNicknameError(nickname)).toBeNull();
});

test.each([
  'Applicant #4821',
  '#4821',
  '＃ ４８２１',
  'AppIicant 12',
  'Commenter 7',
  'm0d3rat0r',
  'rnoderator',
  'Моdеrаtоr',
  'ᴍᴏᴅᴇʀᴀᴛᴏʀ',
  'mode\u200brator',
  'M.O.D.',
  'admin1',
  'SiteAdmin',
  'ΑDΜΙΝ',
  'DoHA',
  'DoHA team',
  'immi',
  '1mm1',
  'іммі',
  'Home Affairs',
])('%j is reserved', (nickname) => {
  expect(findNicknameError(nickname)?.code).toBe('reserved_nickname');
});

test.each(['\u200b\u200d', '\u3164', '\u2800', '\u0301', '\u202erotaredom', 'two\nlines'])(
  '%j has hidden characters',
  (nickname) => {
    expect(findNicknameError(nickname)?.code).toBe('invalid_input');
  },
);

test('an abusive nickname is refused', () => {
  expect(findNicknameError('wanker86')?.code).toBe('abusive_text');
});
