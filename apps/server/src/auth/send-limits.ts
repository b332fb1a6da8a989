import type { ServerContext } from '../context';
import type { RateLimit } from '../http/rate-limiter';
import type { MailMessage } from '../mail/mailer';
import { getNetworkAddress } from './network-address';

const SENDS_PER_NETWORK: RateLimit = { name: 'send-ip', maxCount: 60, windowSeconds: 3600 };
const SENDS_PER_EMAIL: RateLimit = { name: 'send-email', maxCount: 40, windowSeconds: 86_400 };
const SENDS_PER_PAIR: RateLimit = { name: 'send-email-ip', maxCount: 5, windowSeconds: 3600 };

/** Sends `message` unless its recipient or `ipAddress` is past a limit. */
export async function sendWithinLimits(
  { mailer, rateLimiter }: ServerContext,
  message: MailMessage,
  ipAddress: string,
): Promise<void> {
  const network = getNetworkAddress(ipAddress);
  // The daily limit is last, so that requests refused for their network cannot exhaust it.
  await rateLimiter.consume(SENDS_PER_PAIR, message.to, network);
  await rateLimiter.consume(SENDS_PER_NETWORK, network);
  await rateLimiter.consume(SENDS_PER_EMAIL, message.to);
  try {
    await mailer.send(message);
  } catch (error) {
    // The network's count stays, because it also bounds the load on a failing mail server.
    await rateLimiter.refund(SENDS_PER_PAIR, message.to, network);
    await rateLimiter.refund(SENDS_PER_EMAIL, message.to);
    throw error;
  }
}
