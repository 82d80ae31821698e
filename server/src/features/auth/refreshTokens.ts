import {AppError} from '@pumpsetu/domain';
import {isSameSecret, signClaim} from './digests';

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
  return `${claim}.${signClaim(`refresh:${claim}`, secret)}`;
}

export function openGrant(token: string, secret: string): Grant {
  const [sessionId = '', generation] = token.split('.');
  const grant = {sessionId, generation: Number(generation)};
  if (!isSameSecret(token, sealGrant(grant, secret))) {
    throw new AppError('not_signed_in');
  }
  return grant;
}
