// U+2800, the blank Braille pattern, draws nothing but is not "default ignorable".
const INVISIBLE_PATTERN = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function hasVisibleCharacters(text: string): boolean {
  return /[\p{L}\p{N}\p{P}\p{S}]/u.test(removeInvisibleCharacters(text));
}
