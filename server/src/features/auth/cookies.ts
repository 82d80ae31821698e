import type {FastifyReply, FastifyRequest} from 'fastify';
import {isSameSecret, signClaim} from './digests';

export const REFRESH_COOKIE = 'pumpsetu_refresh';
const DEVICE_COOKIE = 'pumpsetu_device';

export const COOKIE_OPTIONS = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;

const DEVICE_COOKIE_SECONDS = 400 * 86_400;

function signDeviceToken({server}: FastifyRequest, loginId: string): string {
  return signClaim(
    `device:${loginId}`,
    server.dependencies.config.TOKEN_SECRET,
  );
}

/** The cookie grants no access. It selects a separate failure counter, which other clients cannot increment. */
export function setDeviceCookie(reply: FastifyReply, loginId: string): void {
  reply.setCookie(DEVICE_COOKIE, signDeviceToken(reply.request, loginId), {
    ...COOKIE_OPTIONS,
    maxAge: DEVICE_COOKIE_SECONDS,
  });
}

export function isKnownDevice(
  request: FastifyRequest,
  loginId: string,
): boolean {
  return isSameSecret(
    request.cookies[DEVICE_COOKIE] ?? '',
    signDeviceToken(request, loginId),
  );
}
