import {AppError} from '@pumpsetu/domain';
import type {Actor} from './context';

/** Whose records a request is about. Head office may name anyone, or nobody; others get their own. */
export function ownScope(
  user: Actor,
  askedFor: string | undefined,
): string | undefined {
  if (user.role === 'ho') {
    return askedFor;
  }
  if (askedFor && askedFor !== user.id) {
    throw new AppError('not_allowed');
  }
  return user.id;
}
