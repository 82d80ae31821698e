import {authEndpoints, type SignedIn} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {route} from '../../http/route';
import {endSignIn, refreshSignIn, signIn, type SignIn} from './auth.service';
import {openGrant, sealGrant} from './refreshTokens';

const COOKIE = 'pumpsetu_refresh';
const COOKIE_OPTIONS = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;
const COOKIE_SECONDS = 90 * 86_400;

export function authRoutes(app: FastifyInstance): void {
  const secret = app.dependencies.config.TOKEN_SECRET;

  function issueTokens(
    {grant, profile}: SignIn,
    reply: FastifyReply,
    asCookie: boolean,
  ): SignedIn {
    const accessToken = app.jwt.sign({sid: grant.sessionId});
    const refreshToken = sealGrant(grant, secret);
    if (!asCookie) {
      return {accessToken, refreshToken, profile};
    }
    reply.setCookie(COOKIE, refreshToken, {
      ...COOKIE_OPTIONS,
      maxAge: COOKIE_SECONDS,
    });
    return {accessToken, profile};
  }

  route(
    app,
    authEndpoints.signIn,
    async (context, {body, reply}) =>
      issueTokens(await signIn(context, body), reply, body.cookie === true),
    {ownTransaction: true},
  );

  route(
    app,
    authEndpoints.refresh,
    async (context, {body, request, reply}) => {
      const grant = openGrant(
        body.refreshToken ?? request.cookies[COOKIE] ?? '',
        secret,
      );
      return issueTokens(
        await refreshSignIn(context, grant),
        reply,
        !body.refreshToken,
      );
    },
    // Ending a copied token's sign-in must outlast the refusal.
    {ownTransaction: true},
  );

  route(app, authEndpoints.signOut, async ({db}, {body, request, reply}) => {
    const token = body.refreshToken ?? request.cookies[COOKIE];
    reply.clearCookie(COOKIE, COOKIE_OPTIONS);
    if (token) {
      await endSignIn(db, openGrant(token, secret).sessionId);
    }
    return {ok: true};
  });
}
