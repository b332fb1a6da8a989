import type { CaseSource } from '@visa-timeline/core/case/enums';
import { drawLabelNumber } from '@visa-timeline/core/case/label-numbers';
import { sql } from 'kysely';
import type { Database } from '../db/connection';

// The sources share no number and no lock, so a long import never delays a user's first save.
const PARITY_BY_SOURCE: Record<CaseSource, number> = { user: 1, imported: 0 };

/** Returns `count` unused label numbers. They stay reserved until `transaction` ends. */
export async function allocateLabelNumbers(
  transaction: Database,
  source: CaseSource,
  count: number,
): Promise<number[]> {
  const parity = PARITY_BY_SOURCE[source];
  await sql`select pg_advisory_xact_lock(hashtext('label_numbers'), ${parity})`.execute(
    transaction,
  );
  const { maxSerial } = await transaction
    .selectFrom('cases')
    .select(({ fn }) => fn.max<number | null>('serial').as('maxSerial'))
    .executeTakeFirstOrThrow();
  const maxCaseCount = (maxSerial ?? 0) + count;

  const labelNumbers = new Set<number>();
  while (labelNumbers.size < count) {
    const candidates = Array.from(
      { length: count - labelNumbers.size },
      () => 2 * Math.floor(drawLabelNumber(maxCaseCount, Math.random) / 2) + parity,
    );
    const takenRows = await transaction
      .selectFrom('cases')
      .select('labelNumber')
      .where('labelNumber', '=', sql<number>`any(${candidates})`)
      .execute();
    for (const candidate of candidates) labelNumbers.add(candidate);
    for (const { labelNumber } of takenRows) labelNumbers.delete(labelNumber);
  }
  return [...labelNumbers];
}
