import * as v from 'valibot';
import {Done, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {LANGUAGES} from '../../values/language';
import {toLatinDigits} from '../../values/typed';
import {Profile, TypedPassword} from '../profile';

export const TypedLoginId = v.pipe(
  field.text(60),
  v.transform(toLatinDigits),
  v.toLowerCase(),
);

export const Credentials = v.object({
  loginId: TypedLoginId,
  password: TypedPassword,
});
export type Credentials = v.InferOutput<typeof Credentials>;

export const SignInInput = v.object({
  ...Credentials.entries,
  /** A language picked on the sign-in screen, which is saved to the profile. */
  language: v.optional(v.picklist(LANGUAGES)),
  /** Keep the refresh token in an HttpOnly cookie, out of a page's reach. */
  cookie: v.optional(v.boolean()),
});
export type SignInInput = v.InferOutput<typeof SignInInput>;

export const SignedIn = v.object({
  accessToken: v.string(),
  refreshToken: v.optional(v.string()),
  profile: Profile,
});
export type SignedIn = v.InferOutput<typeof SignedIn>;

const RefreshInput = v.object({refreshToken: v.optional(field.text(200))});

export const authEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: SignInInput,
    response: SignedIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: RefreshInput,
    response: SignedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in',
    access: 'public',
    body: RefreshInput,
    response: Done,
  },
} as const satisfies Endpoints;
