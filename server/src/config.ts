import {existsSync} from 'node:fs';
import {isIP} from 'node:net';
import * as v from 'valibot';
import {fromRoot} from './paths';
import {SetupError} from './setupError';

type Setting<Value> = v.GenericSchema<string | undefined, Value>;

function defineIntegerSetting(
  defaultValue: number,
  min: number,
  max: number,
): Setting<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function defineUrlSetting(
  protocols: RegExp,
  example: string,
): Setting<string | undefined> {
  const message = `must look like ${example}`;
  return v.optional(
    v.pipe(v.string(), v.url(message), v.regex(protocols, message)),
  );
}

function isSubnet(text: string): boolean {
  const [, host = '', prefixLength = '1'] =
    /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(host);
  return (
    version > 0 &&
    Number(prefixLength) >= 1 &&
    Number(prefixLength) <= (version === 4 ? 32 : 128)
  );
}

export const DatabaseConfig = v.object({
  DATABASE_URL: v.pipe(
    v.optional(v.string(), ''),
    v.regex(
      /^postgres(ql)?:\/\//,
      'must be set to an address like postgres://user:password@host:5432/database',
    ),
  ),
});

export const ServerConfig = v.object({
  TOKEN_SECRET: v.pipe(
    v.optional(v.string(), ''),
    v.minLength(
      32,
      'must be set to at least 32 characters; `openssl rand -hex 32` makes one',
    ),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: defineIntegerSetting(3000, 0, 65_535),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.transform(list => list.split(',').map(entry => entry.trim())),
      v.everyItem(
        isSubnet,
        "must list the proxies' addresses, such as 127.0.0.1,10.0.0.0/24",
      ),
    ),
  ),
  // Covers a stock scan every 2 seconds, each followed by a prefetch of up to 25 requests.
  RATE_LIMIT_PER_MINUTE: defineIntegerSetting(1200, 0, 1_000_000_000),
  ACCESS_TOKEN_SECONDS: defineIntegerSetting(900, 1, 86_400),
  LOG_LEVEL: v.optional(
    v.picklist(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    ),
    'warn',
  ),
  SMTP_URL: defineUrlSetting(/^smtps?:/, 'smtps://user:password@host:465'),
  MAIL_FROM: v.optional(v.string()),
  SMS_GATEWAY_URL: defineUrlSetting(/^https?:/, 'https://host/path'),
  SMS_GATEWAY_TOKEN: v.optional(v.string()),
});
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
  const result = v.safeParse(schema, values, {abortPipeEarly: true});
  if (!result.success) {
    throw new SetupError(
      result.issues
        .map(issue => `${v.getDotPath(issue)} ${issue.message}.`)
        .join('\n'),
    );
  }
  return result.output;
}
