import {AppError, field, parseInput, type Instant} from '@pumpsetu/domain';
import {and, eq, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {createHash} from 'node:crypto';
import * as v from 'valibot';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import {idempotencyKeys} from './idempotency.tables';

const KeyHeader = v.object({'idempotency-key': v.optional(field.text(200))});

const storeKey = prepared('store_idempotency_key', db =>
  db.insert(idempotencyKeys).values({
    userId: sql.placeholder('userId'),
    key: sql.placeholder('key'),
    requestHash: sql.placeholder('requestHash'),
    reply: sql.placeholder('reply'),
    createdAt: sql.placeholder('now'),
  }),
);

interface KeyedWrite {
  request: FastifyRequest;
  input: object;
  now: Instant;
}

/**
 * Commits a write together with its key. A repeat always fails, on a rule or
 * at last on the key itself, so it rolls back and gets the first reply again.
 */
export async function writeOnce(
  {request, input, now}: KeyedWrite,
  write: (db: Db) => Promise<unknown>,
): Promise<unknown> {
  const {database} = request.server.dependencies;
  const key = parseInput(KeyHeader, request.headers)['idempotency-key'];
  if (!key || !request.actor) {
    return database.transaction(write);
  }
  const userId = request.actor.id;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.routeOptions.url, input]))
    .digest('base64');

  try {
    return await database.transaction(async db => {
      const reply = await write(db);
      await storeKey(db).execute({userId, key, requestHash, reply, now});
      return reply;
    });
  } catch (error) {
    const [first] = await database.db
      .select()
      .from(idempotencyKeys)
      .where(
        and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)),
      );
    if (!first) {
      throw error;
    }
    if (first.requestHash !== requestHash) {
      throw new AppError('key_reused');
    }
    return first.reply;
  }
}
