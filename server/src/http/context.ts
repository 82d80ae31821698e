import type {Day, Instant, Language, Role} from '@pumpsetu/domain';
import type {ServerConfig} from '../config';
import type {Database, Db} from '../db/database';
import type {CodeSender} from '../features/auth/codeSenders';

/** What an entry point hands the server. */
export interface Dependencies {
  database: Database;
  config: ServerConfig;
  clock: () => Date;
  /** Delivers password reset codes; without it users are told to contact their branch. */
  codeSender?: CodeSender;
  /** The log destination; defaults to standard output. */
  logStream?: {write(line: string): void};
  /** The folder of the built web app; without it only the API is served. */
  webRoot?: string;
}

export interface Actor {
  id: string;
  name: string;
  mobile: string;
  role: Role;
  branchId: string;
  dealerId: string | null;
  language: Language;
  sessionId: string;
}

export interface PublicContext {
  db: Db;
  now: Instant;
  today: Day;
}

/** What every service takes first: who acts, when, and in which transaction. */
export interface Context extends PublicContext {
  user: Actor;
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
  interface FastifyRequest {
    actor: Actor | null;
  }
}
