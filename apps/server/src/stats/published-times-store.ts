import type { PublishedTimes, PublishedTimesInput } from '@visa-timeline/core/api/published-times';
import { type Stream, STREAMS } from '@visa-timeline/core/case/enums';
import { sortBy } from 'es-toolkit';
import type pg from 'pg';
import type { Database } from '../db/connection';
import { definePreparedQuery, formatColumns } from '../db/prepared-query';

const selectPublishedTimes = definePreparedQuery<PublishedTimes>(
  'select-published-times',
  `select ${formatColumns(['stream', 'publishedAt', 'url'])},
     p50_months as "p50Months", p90_months as "p90Months"
   from published_times`,
);

export async function listPublishedTimes(pool: pg.Pool): Promise<PublishedTimes[]> {
  const rows = await selectPublishedTimes(pool);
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
