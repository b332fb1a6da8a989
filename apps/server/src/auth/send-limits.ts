import type { ServerContext } from '../context';
import { createRateLimiter, type RateLimit } from '../http/rate-limiter';
import type { MailMessage } from '../mail/mailer';
import { computeHmac } from './hashing';
import { getNetworkAddress } from './network-address';
import { refundRateLimit } from './rate-limit-store';

const SENDS_PER_NETWORK: RateLimit = { name: 'send-ip', maxCount: 60, windowSeconds: 3600 };
const SENDS_PER_EMAIL: RateLimit = { name: 'send-email', maxCount: 40, windowSeconds: 86_400 };

/** The name has the HMAC of `email`, so account deletion finds the counter of every network. */
function createPairLimit(secret: string, email: string): RateLimit {
  return { name: `send-email-ip:${computeHmac(secret, email)}`, maxCount: 5, windowSeconds: 3600 };
}

/** Sends `message` unless its recipient or `ipAddress` is past a limit. */
export async function sendWithinLimits(
  { db, pool, mailer, settings: { SECRET } }: ServerContext,
  message: MailMessage,
  ipAddress: string,
): Promise<void> {
  const network = getNetworkAddress(ipAddress);
  const pairLimit = createPairLimit(SECRET, message.to);
  // The context's limiter would cache every `pairLimit` for the life of the process.
  const rateLimiter = createRateLimiter(pool, SECRET);

  // The daily limit is last, so that requests refused for their network cannot exhaust it.
  await rateLimiter.consume(pairLimit, network);
  await rateLimiter.consume(SENDS_PER_NETWORK, network);
  await rateLimiter.consume(SENDS_PER_EMAIL, message.to);
  try {
    await mailer.send(message);
  } catch (error) {
    // The network's count stays, because it also bounds the load on a failing mail server.
    await refundRateLimit(db, SECRET, pairLimit, network);
    await refundRateLimit(db, SECRET, SENDS_PER_EMAIL, message.to);
    throw error;
  }
}
