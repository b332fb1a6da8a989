import type { CaseRecord } from '@visa-timeline/core/case/types';

export const MODERATOR_EMAIL = 'moderator@example.com';

/** Returns the address that signs in as the owner of a seeded case. */
export function getOwnerEmail({ labelNumber }: Pick<CaseRecord, 'labelNumber'>): string {
  return `applicant-${labelNumber}@example.com`;
}
