import * as v from 'valibot';
import {Done, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {cleanCode} from '../../values/typed';
import {NewPassword} from '../profile';
import {TypedLoginId} from './auth.contract';

const CodeChannel = v.picklist(['email', 'sms']);
export type CodeChannel = v.InferOutput<typeof CodeChannel>;

export const CodeRequest = v.object({loginId: TypedLoginId});

export const PasswordReset = v.object({
  loginId: TypedLoginId,
  code: v.pipe(
    field.text(20),
    v.transform(cleanCode),
    v.regex(/^\d{6}$/, packProblem('invalid_reset_code')),
  ),
  newPassword: NewPassword,
});
export type PasswordReset = v.InferOutput<typeof PasswordReset>;

export const recoveryEndpoints = {
  getChannel: {
    method: 'GET',
    path: '/auth/forgot-password',
    summary:
      'Get the delivery channel for reset codes; null if none is configured',
    access: 'public',
    response: v.object({channel: v.nullable(CodeChannel)}),
  },
  sendCode: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Request a reset code; the response is identical for any login ID',
    access: 'public',
    body: CodeRequest,
    response: Done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with a code, and revoke every session',
    access: 'public',
    body: PasswordReset,
    response: Done,
  },
} as const satisfies Endpoints;
