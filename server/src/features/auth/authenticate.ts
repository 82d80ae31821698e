import {AppError} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {batchReads, matchKeys} from '../../db/batchReads';
import {prepared} from '../../db/prepared';
import type {Actor} from '../../http/context';
import {users} from '../users/users.tables';
import {sessions} from './auth.tables';

const selectActors = prepared('select_actors', db =>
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
    .where(matchKeys(sessions.id)),
);

const findActor = batchReads(async (db, sessionIds: readonly string[]) => {
  const actors = await selectActors(db).execute({keys: sessionIds});
  return sessionIds.map(id => actors.find(actor => actor.sessionId === id));
});

function getSessionId(request: FastifyRequest): string {
  try {
    const token = request.server.jwt.lookupToken(request);
    return request.server.jwt.verify<{sid: string}>(token).sid;
  } catch {
    throw new AppError('not_signed_in');
  }
}

/** Reads the user afresh, so that sign-out and deactivation hold from the next request. */
export async function authenticateRequest(
  request: FastifyRequest,
): Promise<Actor> {
  const {db} = request.server.dependencies.database;
  const actor = await findActor(db, getSessionId(request));
  if (!actor?.active) {
    throw new AppError(actor ? 'account_disabled' : 'not_signed_in');
  }
  return actor;
}
