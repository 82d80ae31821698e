import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import {Done, type Endpoints} from '../../http/endpoint';
import {LANGUAGES} from '../../values/language';
import {Branch} from '../branches';

export const Profile = v.object({
  id: v.string(),
  loginId: v.string(),
  name: v.string(),
  mobile: v.string(),
  role: v.picklist(ROLES),
  branchId: v.string(),
  branch: Branch,
  language: v.picklist(LANGUAGES),
  active: v.boolean(),
  email: v.nullable(v.string()),
  gstin: v.nullable(v.string()),
  address: v.nullable(v.string()),
  /** The dealer that a mechanic is attached to. */
  dealerId: v.nullable(v.string()),
  /** The password is still the one that head office issued. */
  passwordIssued: v.boolean(),
  createdAt: v.string(),
});
export type Profile = v.InferOutput<typeof Profile>;

export const TypedPassword = v.pipe(
  v.string(),
  v.minLength(1),
  v.maxLength(200),
);
export const NewPassword = v.pipe(TypedPassword, v.minLength(8));

export const PasswordChange = v.object({
  currentPassword: TypedPassword,
  newPassword: NewPassword,
});
export type PasswordChange = v.InferOutput<typeof PasswordChange>;

export const profileEndpoints = {
  get: {
    method: 'GET',
    path: '/me',
    summary: 'Read your profile',
    access: 'signedIn',
    response: Profile,
  },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your language',
    access: 'signedIn',
    body: v.object({language: v.picklist(LANGUAGES)}),
    response: Profile,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and end your other sign-ins',
    access: 'signedIn',
    body: PasswordChange,
    response: Done,
  },
} as const satisfies Endpoints;
