import { removeInvisibleCharacters } from './invisible-characters';

/** Digits, symbols, small capitals, and Cyrillic, Greek, Armenian and Cherokee letters. */
const LOOK_ALIKES: Record<string, string> = {
  a: '4@ᴀɑаАαΑᎪ',
  c: 'ᴄсСϲϹςᏟ',
  d: 'ᴅđĐÐԁԀᎠ',
  e: '3ᴇеЕεΕᎬ',
  f: 'ꜰƒϜ',
  g: '9ɢɡԌցᏀ',
  h: 'ʜһҺнНΗհᎻ',
  // "l" folds into "i", because "I", "l" and "1" can each stand for either.
  i: 'lL1!|ıɪʟłŁіІӏӀιΙᏞ',
  m: 'ᴍмМΜᎷ',
  n: 'ɴпηΝո',
  o: '0ᴏøØоОοΟσօՕ',
  p: 'ᴘрРρΡᏢ',
  r: 'ʀгᎡᏒ',
  s: '5$ꜱѕЅᏚ',
  t: '7ᴛтТτΤᎢ',
  u: 'ᴜυսՍ',
  v: 'ᴠνᏙ',
  w: 'ᴡԝԜωᎳ',
  y: 'ʏуУүҮγΥ',
};

const LETTER_BY_LOOK_ALIKE = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([letter, characters]) =>
    Array.from(characters, (character) => [character, letter] as const),
  ),
);

/** Returns the words of `text` in a form that is equal for words that look alike. */
export function listSkeletons(text: string): string[] {
  const unaccented = removeInvisibleCharacters(text).normalize('NFKD').replace(/\p{M}/gu, '');
  const folded = Array.from(
    unaccented,
    (character) => LETTER_BY_LOOK_ALIKE.get(character) ?? character,
  )
    .join('')
    .toLowerCase()
    .replace(/rn/g, 'm');
  return folded.match(/\p{L}+/gu) ?? [];
}
