import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeSubmission,
  type EmailCodeRequest,
  type EmailCodeResponse,
} from '@visa-timeline/core/api/auth';
import { createExpiredCodeError, createWrongCodeError } from '@visa-timeline/core/api/auth-errors';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { deleteRateLimits } from '../http/rate-limiter';
import { buildEmailChangeMessage } from '../mail/email-change-message';
import { buildSignInMessage } from '../mail/sign-in-message';
import { computeHmac } from './hashing';
import { sendWithinLimits } from './send-limits';

const MAX_TRY_COUNT = 5;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;

interface CodeScope {
  /** The user whose change of address the code confirms, or null for a sign-in code. */
  userId: string | null;
}

/** A client cannot choose its attempt id: only one issued for the same address is kept. */
async function resolveAttemptId(
  db: Database,
  { email, attemptId, userId }: EmailCodeRequest & CodeScope,
): Promise<string> {
  if (!attemptId) return randomUUID();
  const attempt = await db
    .selectFrom('signInCodes')
    .select('attemptId')
    .where('attemptId', '=', attemptId)
    .where('email', '=', email)
    .where('userId', 'is not distinct from', userId)
    .executeTakeFirst();
  return attempt?.attemptId ?? randomUUID();
}

export async function sendCode(
  context: ServerContext,
  request: EmailCodeRequest & CodeScope,
  ipAddress: string,
): Promise<EmailCodeResponse> {
  const { db, settings, getNow } = context;
  const { email, userId } = request;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const message = userId
    ? buildEmailChangeMessage(email, code)
    : buildSignInMessage(email, code, settings.PUBLIC_URL);
  // A failed send is refunded, so it must not leave a code to guess.
  await sendWithinLimits(context, message, ipAddress);

  const attemptId = await resolveAttemptId(db, request);
  await db
    .insertInto('signInCodes')
    .values({
      attemptId,
      email,
      userId,
      codeHmac: computeHmac(settings.SECRET, `${attemptId} ${code}`),
      expiresAt: new Date(getNow().getTime() + CODE_LIFETIME_MS).toISOString(),
    })
    .execute();
  return { attemptId };
}

/** Consumes a valid code and returns the address that it was sent to. */
export async function redeemCode(
  { db, settings, getNow }: ServerContext,
  { attemptId, code, userId }: CodeSubmission & CodeScope,
): Promise<string> {
  // The try is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const liveCodes = await db
    .updateTable('signInCodes')
    .set((builder) => ({ tryCount: builder('tryCount', '+', 1) }))
    .where('attemptId', '=', attemptId)
    .where('userId', 'is not distinct from', userId)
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
  throw liveCodes.length > 0 ? createWrongCodeError() : createExpiredCodeError();
}

/** Deletes the codes and send counters of an address that its account gives up. */
export async function deleteAddressRecords(
  db: Database,
  secret: string,
  email: string,
): Promise<void> {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await deleteRateLimits(db, secret, email);
}
