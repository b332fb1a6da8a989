import { waitUntil } from './cluster';

/** Each statement takes a lock that an edit's transaction needs at the named point. */
export const PAUSE_POINTS = {
  beforeCommit: 'lock table edit_outcomes in share mode',
  duringCommit: 'select from change_counter for update',
};

async function isBlockingAnotherSession(pool, { processID }) {
  const query = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  return (await pool.query(query, [processID])).rowCount > 0;
}

/**
 * Starts a write, and calls `whilePaused` once it waits at `pausePoint`. Resolves to the write's
 * response, or to its network error.
 */
export async function pauseWrite({ pool }, pausePoint, { startWrite, whilePaused }) {
  const client = await pool.connect();
  try {
    await client.query(`begin; ${PAUSE_POINTS[pausePoint]}`);
    const result = startWrite().catch((error) => error);
    await waitUntil(() => isBlockingAnotherSession(pool, client));
    await whilePaused(result);
    await client.query('rollback');
    return await result;
  } finally {
    client.release(true);
  }
}
