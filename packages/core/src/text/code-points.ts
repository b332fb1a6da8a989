// With the u flag, a surrogate pair is one code point, so \p{Cs} matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}
