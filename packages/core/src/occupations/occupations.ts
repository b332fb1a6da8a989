import retiredCodes from './retired-codes.json' with { type: 'json' };
import titles from './titles.json' with { type: 'json' };

// ANZSCO 2022 and 2013, from the Australian Bureau of Statistics (CC BY 4.0).
const TITLE_BY_CODE = new Map<string, string>(Object.entries(titles));
// Codes of the 2013 edition only. The value is the 2022 code of a renumbered occupation.
const SUCCESSOR_BY_RETIRED_CODE = new Map<string, string | null>(Object.entries(retiredCodes));

export interface Occupation {
  code: string;
  title: string;
  /** False for a code that the 2022 edition no longer has. */
  isCurrent: boolean;
}

export function listOccupations(): Occupation[] {
  return Array.from(TITLE_BY_CODE, ([code, title]) => ({
    code,
    title,
    isCurrent: !SUCCESSOR_BY_RETIRED_CODE.has(code),
  }));
}

export function isOccupationCode(code: string): boolean {
  return TITLE_BY_CODE.has(code);
}

export function getOccupationTitle(code: string | null): string | null {
  return code === null ? null : (TITLE_BY_CODE.get(code) ?? null);
}

/** Maps both codes of a renumbered occupation to the 2022 code, so that they compare equal. */
export function getCanonicalOccupationCode(code: string): string {
  return SUCCESSOR_BY_RETIRED_CODE.get(code) ?? code;
}
