import { drawLabelNumber } from '@visa-timeline/core/case/label-numbers';
import { sql } from 'kysely';
import type { Database } from '../db/connection';

/** Returns `count` unused label numbers. They stay reserved until `transaction` ends. */
export async function allocateLabelNumbers(
  transaction: Database,
  count: number,
): Promise<number[]> {
  await sql`select pg_advisory_xact_lock(hashtext('label_numbers'))`.execute(transaction);
  const { maxSerial } = await transaction
    .selectFrom('cases')
    .select(({ fn }) => fn.max<number | null>('serial').as('maxSerial'))
    .executeTakeFirstOrThrow();
  const maxCaseCount = (maxSerial ?? 0) + count;

  const labelNumbers = new Set<number>();
  while (labelNumbers.size < count) {
    const candidates = Array.from({ length: count - labelNumbers.size }, () =>
      drawLabelNumber(maxCaseCount, Math.random),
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
