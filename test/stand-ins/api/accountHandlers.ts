import {AppError} from '@pumpsetu/domain';
import {randomUUID} from 'node:crypto';
import type {ApiState, Handlers, StandInUser} from './state';

export function assertActive(user: StandInUser | undefined): asserts user {
  if (!user?.active) {
    throw new AppError(user ? 'account_disabled' : 'not_signed_in');
  }
}

export function createAccountHandlers(state: ApiState): Handlers {
  function issueTokens(user: StandInUser | undefined) {
    assertActive(user);
    const accessToken = randomUUID();
    const refreshToken = randomUUID();
    state.accessTokens.set(accessToken, user);
    state.refreshTokens.set(refreshToken, user);
    return {accessToken, refreshToken, profile: user};
  }

  return {
    'POST /auth/login': ({body}) => {
      const user = state.users.find(({loginId}) => loginId === body.loginId);
      if (!user || user.password !== body.password) {
        throw new AppError('invalid_login');
      }
      user.language = body.language ?? user.language;
      return issueTokens(user);
    },
    'POST /auth/refresh': ({body}) =>
      issueTokens(state.refreshTokens.get(body.refreshToken)),
    'POST /auth/logout': ({body}) => ({
      ok: state.refreshTokens.delete(body.refreshToken),
    }),
    'GET /me': ({user}) => user,
    'PATCH /me': ({user, body}) => Object.assign(user, body),
  };
}
