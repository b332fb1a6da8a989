import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import { getCanonicalOccupationCode } from '@visa-timeline/core/occupations/occupations';
import { computeHmac, computeSha256 } from '../auth/hashing';
import type { SheetCase } from './sheet-types';

// 96 bits in base64url.
const KEY_LENGTH = 16;
const SECRET_TAG_LENGTH = 6;

/** The hashes by which a later import recognises a row. */
export interface RowKeys {
  /** Keyed by `SECRET`, because a reference can be a name. It starts with the secret's tag. */
  referenceKey: string | null;
  /** Every detail and milestone. */
  contentKey: string;
  /** Stream, occupation, state and visa lodgement date. */
  visaKey: string | null;
  /** Stream, occupation, state and nomination lodgement date. */
  nominationKey: string | null;
  /** Stream and first lodgement date. Too weak to pair rows, it only recognises removed ones. */
  lodgementKey: string;
}

/** Identifies `secret`, so that a key made under an earlier one is not read as another person's. */
export function computeSecretTag(secret: string): string {
  return computeHmac(secret, 'import-secret-tag').slice(0, SECRET_TAG_LENGTH);
}

function hashValues(values: (string | boolean | null)[]): string {
  return computeSha256(JSON.stringify(values)).slice(0, KEY_LENGTH);
}

function computeReferenceKey(reference: string, secret: string): string {
  const normalized = reference.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const hmac = computeHmac(secret, `import-reference:${normalized}`);
  return computeSecretTag(secret) + hmac.slice(0, KEY_LENGTH);
}

export function computeRowKeys(sheetCase: SheetCase, secret: string): RowKeys {
  const { reference, stream, occupationCode, state, milestones } = sheetCase;
  const { visaLodgedAt, nominationLodgedAt } = deriveProgress(milestones);
  const details = [stream, occupationCode && getCanonicalOccupationCode(occupationCode), state];
  return {
    referenceKey: reference && computeReferenceKey(reference, secret),
    contentKey: hashValues([
      ...details,
      ...OPTIONAL_ANSWERS.map((answer) => sheetCase[answer]),
      ...milestones.flatMap(({ stage, date }) => [stage, date]),
    ]),
    visaKey: visaLodgedAt && hashValues([...details, visaLodgedAt]),
    nominationKey: nominationLodgedAt && hashValues([...details, nominationLodgedAt]),
    lodgementKey: hashValues([stream, nominationLodgedAt ?? visaLodgedAt]),
  };
}
