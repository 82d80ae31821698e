import {authEndpoints, type SignedIn} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {registerRoute} from '../../http/route';
import {endSignIn, refreshSignIn, signIn, type SignIn} from './auth.service';
import {
  COOKIE_OPTIONS,
  isKnownDevice,
  REFRESH_COOKIE,
  setDeviceCookie,
} from './cookies';
import {registerRecoveryRoutes} from './recovery.routes';
import {openGrant, sealGrant} from './refreshTokens';

const COOKIE_SECONDS = 90 * 86_400;

export function registerAuthRoutes(app: FastifyInstance): void {
  const {config, database} = app.dependencies;
  const secret = config.TOKEN_SECRET;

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
    reply.setCookie(REFRESH_COOKIE, refreshToken, {
      ...COOKIE_OPTIONS,
      maxAge: COOKIE_SECONDS,
    });
    return {accessToken, profile};
  }

  registerRoute(
    app,
    authEndpoints.signIn,
    async (context, {body, request, reply}) => {
      const knownDevice = isKnownDevice(request, body.loginId);
      const signedIn = await signIn(context, database, {...body, knownDevice});
      const tokens = issueTokens(signedIn, reply, body.cookie === true);
      setDeviceCookie(reply, body.loginId);
      return tokens;
    },
    {ownTransaction: true},
  );

  registerRoute(
    app,
    authEndpoints.refresh,
    async (context, {body, request, reply}) => {
      const grant = openGrant(
        body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '',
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

  registerRoute(
    app,
    authEndpoints.signOut,
    async ({db}, {body, request, reply}) => {
      const token = body.refreshToken ?? request.cookies[REFRESH_COOKIE];
      reply.clearCookie(REFRESH_COOKIE, COOKIE_OPTIONS);
      if (token) {
        await endSignIn(db, openGrant(token, secret).sessionId);
      }
      return {ok: true};
    },
  );

  registerRecoveryRoutes(app);
}
