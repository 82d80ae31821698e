import {AppError} from '@pumpsetu/domain';
import {eq, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {prepared} from '../../db/prepared';
import type {Actor} from '../../http/context';
import {users} from '../users/users.tables';
import {sessions} from './auth.tables';

const actorOfSession = prepared('actor_of_session', db =>
  db
    .select({
      id: users.id,
      name: users.name,
      mobile: users.mobile,
      role: users.role,
      branchId: users.branchId,
      dealerId: users.dealerId,
      language: users.language,
      active: users.active,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

function sessionIdOf(request: FastifyRequest): string {
  try {
    const token = request.server.jwt.lookupToken(request);
    return request.server.jwt.verify<{sid: string}>(token).sid;
  } catch {
    throw new AppError('not_signed_in');
  }
}

/** Reads the user afresh, so that sign-out and deactivation hold from the next request. */
export async function authenticate(request: FastifyRequest): Promise<Actor> {
  const {db} = request.server.dependencies.database;
  const [actor] = await actorOfSession(db).execute({
    sessionId: sessionIdOf(request),
  });
  if (!actor?.active) {
    throw new AppError(actor ? 'account_disabled' : 'not_signed_in');
  }
  return actor;
}
