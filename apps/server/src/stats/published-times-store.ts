import type { PublishedTimes, PublishedTimesInput } from '@visa-timeline/core/api/published-times';
import { type Stream, STREAMS } from '@visa-timeline/core/case/enums';
import { sortBy } from 'es-toolkit';
import type { Database } from '../db/connection';

export async function listPublishedTimes(db: Database): Promise<PublishedTimes[]> {
  const rows = await db.selectFrom('publishedTimes').selectAll().execute();
  return sortBy(rows, [({ stream }) => STREAMS.indexOf(stream)]);
}

/** Replaces the times of `stream`, or deletes them if `times` is null. */
export async function writePublishedTimes(
  transaction: Database,
  stream: Stream,
  times: PublishedTimesInput | null,
): Promise<void> {
  if (times === null) {
    await transaction.deleteFrom('publishedTimes').where('stream', '=', stream).execute();
    return;
  }
  await transaction
    .insertInto('publishedTimes')
    .values({ ...times, stream })
    .onConflict((conflict) => conflict.column('stream').doUpdateSet(times))
    .execute();
}
