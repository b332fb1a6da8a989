import { createHash, createHmac } from 'node:crypto';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** For low-entropy values, which a plain hash would not protect from a dictionary search. */
export function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
