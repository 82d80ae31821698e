import {AppError} from '@pumpsetu/domain';
import {createHmac, timingSafeEqual} from 'node:crypto';

export interface Grant {
  sessionId: string;
  generation: number;
}

/** The same grant always gives the same token, so a lost reply can be repeated. */
export function sealGrant(
  {sessionId, generation}: Grant,
  secret: string,
): string {
  const claim = `${sessionId}.${generation}`;
  return `${claim}.${createHmac('sha256', secret).update(`refresh:${claim}`).digest('base64url')}`;
}

export function openGrant(token: string, secret: string): Grant {
  const [sessionId = '', generation] = token.split('.');
  const grant = {sessionId, generation: Number(generation)};
  const given = Buffer.from(token);
  const expected = Buffer.from(sealGrant(grant, secret));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new AppError('not_signed_in');
  }
  return grant;
}
