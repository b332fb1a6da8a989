import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type EmailCodeRequest,
} from '@visa-timeline/core/api/auth';
import { ApiError } from '@visa-timeline/core/api/errors';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import type { RateLimit } from '../http/rate-limiter';
import { computeHmac } from './hashing';

const MAX_TRY_COUNT = 5;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;

const SENDS_PER_EMAIL_AND_IP: RateLimit = {
  name: 'send-email-ip',
  maxCount: 5,
  windowSeconds: 3600,
};
const SENDS_PER_IP: RateLimit = { name: 'send-ip', maxCount: 60, windowSeconds: 3600 };
const SENDS_PER_EMAIL: RateLimit = { name: 'send-email', maxCount: 40, windowSeconds: 86_400 };

/** A client cannot choose its attempt id: only one issued for the same address is kept. */
async function resolveAttemptId(
  db: Database,
  { email, attemptId }: EmailCodeRequest,
): Promise<string> {
  if (!attemptId) return randomUUID();
  const attempt = await db
    .selectFrom('signInCodes')
    .select('attemptId')
    .where('attemptId', '=', attemptId)
    .where('email', '=', email)
    .executeTakeFirst();
  return attempt?.attemptId ?? randomUUID();
}

export async function issueCode(
  { db, settings, rateLimiter, getNow }: ServerContext,
  request: EmailCodeRequest,
  ipAddress: string,
): Promise<{ attemptId: string; code: string }> {
  // The daily limit is last, so that requests refused for their IP address cannot exhaust it.
  await rateLimiter.consume(SENDS_PER_EMAIL_AND_IP, `${request.email} ${ipAddress}`);
  await rateLimiter.consume(SENDS_PER_IP, ipAddress);
  await rateLimiter.consume(SENDS_PER_EMAIL, request.email);

  const attemptId = await resolveAttemptId(db, request);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db
    .insertInto('signInCodes')
    .values({
      attemptId,
      email: request.email,
      codeHmac: computeHmac(settings.SECRET, `${attemptId} ${code}`),
      expiresAt: new Date(getNow().getTime() + CODE_LIFETIME_MS).toISOString(),
    })
    .execute();
  return { attemptId, code };
}

/** Consumes a valid code and returns the address that it was sent to. */
export async function redeemCode(
  { db, settings, getNow }: ServerContext,
  attemptId: string,
  code: string,
): Promise<string> {
  // The try is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const liveCodes = await db
    .updateTable('signInCodes')
    .set((builder) => ({ tryCount: builder('tryCount', '+', 1) }))
    .where('attemptId', '=', attemptId)
    .where('tryCount', '<', MAX_TRY_COUNT)
    .where('expiresAt', '>', getNow().toISOString())
    .returning('codeHmac')
    .execute();

  const submittedHmac = computeHmac(settings.SECRET, `${attemptId} ${code}`);
  if (liveCodes.some(({ codeHmac }) => codeHmac === submittedHmac)) {
    const deleted = await db
      .deleteFrom('signInCodes')
      .where('attemptId', '=', attemptId)
      .returning('email')
      .executeTakeFirst();
    if (deleted) return deleted.email;
  }
  throw new ApiError(400, {
    code: 'invalid_code',
    field: 'code',
    message:
      liveCodes.length > 0
        ? "That code isn't right. Check the e-mail and try again."
        : 'That code no longer works. Ask for a new one.',
  });
}
