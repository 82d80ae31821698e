import {createHash, createHmac, timingSafeEqual} from 'node:crypto';

/** Submitted login IDs are stored hashed, because users sometimes type a password there. */
export function hashLoginId(loginId: string): string {
  return createHash('sha256').update(loginId).digest('base64url');
}

export function signClaim(claim: string, secret: string): string {
  return createHmac('sha256', secret).update(claim).digest('base64url');
}

/** Constant-time comparison. */
export function isSameSecret(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}
