import {existsSync} from 'node:fs';
import * as v from 'valibot';
import {fromRoot} from './paths';
import {SetupError} from './setupError';

function count(fallback: number): v.GenericSchema<string | undefined, number> {
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.digits('must be a whole number'),
    v.transform(Number),
  );
}

export const DatabaseConfig = v.object(
  {DATABASE_URL: v.string()},
  'is not set',
);

export const ServerConfig = v.object(
  {
    TOKEN_SECRET: v.pipe(
      v.string(),
      v.minLength(
        32,
        'needs at least 32 characters; `openssl rand -hex 32` makes one',
      ),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: count(3000),
    RATE_LIMIT_PER_MINUTE: count(600),
    ACCESS_TOKEN_SECONDS: count(900),
    LOG_LEVEL: v.optional(
      v.picklist(
        ['silent', 'error', 'warn', 'info'],
        'must be silent, error, warn or info',
      ),
      'warn',
    ),
  },
  'is not set',
);
export type ServerConfig = v.InferOutput<typeof ServerConfig>;

/** The environment, completed from `.env` where there is one. */
export function environment(): NodeJS.ProcessEnv {
  const file = fromRoot('.env');
  if (existsSync(file)) {
    process.loadEnvFile(file);
  }
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value),
  );
}

export function readConfig<S extends v.GenericSchema>(
  schema: S,
  values: NodeJS.ProcessEnv,
): v.InferOutput<S> {
  const result = v.safeParse(schema, values);
  if (!result.success) {
    throw new SetupError(
      result.issues
        .map(issue => `${v.getDotPath(issue)} ${issue.message}.`)
        .join('\n'),
    );
  }
  return result.output;
}
