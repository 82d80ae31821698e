import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {databaseNameOf, withDatabaseName} from '../../dev/server/localDatabase';
import {addHeadOfficeLogin} from '../../dev/server/testLogins';
import {connectClient} from '../../server/src/db/connect';
import {fromRoot} from '../../server/src/paths';
import {createApiClient, ok} from '../support/caller';
import {createCluster} from './support/cluster';

const ADMIN_ARGS = [
  '--login-id',
  'Admin',
  '--name',
  'Service Desk',
  '--mobile',
  '+91 90000 00001',
];

function runScript(name, settings, args = [], input = '') {
  return spawnSync(
    process.execPath,
    [fromRoot(`dist/server/${name}.mjs`), ...args],
    {
      env: {
        ...process.env,
        TOKEN_SECRET: randomBytes(32).toString('hex'),
        HOST: '127.0.0.1',
        PORT: '0',
        ...settings,
      },
      input,
      encoding: 'utf8',
      timeout: 60_000,
    },
  );
}

const runServe = settings => runScript('main', settings);
const runCreateAdmin = (DATABASE_URL, password, args = ADMIN_ARGS) =>
  runScript('createAdmin', {DATABASE_URL}, args, `${password}\n`);

function assertOneLineError({status, stderr}, expected: RegExp) {
  assert.match(stderr, expected);
  assert.equal(stderr.trim().split('\n').length, 1, stderr);
  assert.equal(status, 1);
}

test('admin:create makes a working head office login in an empty database', async context => {
  const cluster = await createCluster(context);
  assert.equal(runCreateAdmin(cluster.databaseUrl, 'first password').status, 0);
  const {url} = await cluster.startServer();
  const {profile} = await ok(
    createApiClient(url).post('/auth/login', {
      loginId: 'admin',
      password: 'first password',
    }),
  );
  assert.deepEqual(
    [profile.role, profile.mobile, profile.branch.name],
    ['ho', '9000000001', 'Head office'],
  );
});

test('admin:create reports in one line', async context => {
  const {databaseUrl} = await createCluster(context);

  await context.test('a short password', () =>
    assertOneLineError(runCreateAdmin(databaseUrl, 'short'), /^Password: /),
  );
  await context.test('a missing option', () =>
    assertOneLineError(
      runCreateAdmin(databaseUrl, 'first password', ADMIN_ARGS.slice(2)),
      /^--login-id: /,
    ),
  );
  await context.test('an unknown option', () =>
    assertOneLineError(
      runCreateAdmin(databaseUrl, 'first password', ['--role']),
      /^Usage: /,
    ),
  );
  await context.test('a duplicate login ID', () => {
    runCreateAdmin(databaseUrl, 'first password');
    assertOneLineError(
      runCreateAdmin(databaseUrl, 'second password'),
      /^--login-id: Someone else/,
    );
  });
});

test('serve reports in one line', async context => {
  const cluster = await createCluster(context);
  const DATABASE_URL = cluster.databaseUrl;
  const {url} = await cluster.startServer();
  const cases = [
    ['a short TOKEN_SECRET', {TOKEN_SECRET: 'short'}, /^TOKEN_SECRET must/],
    [
      'a malformed DATABASE_URL',
      {DATABASE_URL: 'pumpsetu'},
      /^DATABASE_URL must/,
    ],
    [
      'a TRUST_PROXY without addresses',
      {TRUST_PROXY: 'true'},
      /^TRUST_PROXY must/,
    ],
    ['a PORT in use', {PORT: new URL(url).port}, /EADDRINUSE/],
    [
      'a missing database',
      {
        DATABASE_URL: withDatabaseName(
          DATABASE_URL,
          `${databaseNameOf(DATABASE_URL)}_missing`,
        ),
      },
      /does not exist; run `createdb/,
    ],
    [
      'a socket directory without a server',
      {DATABASE_URL: `postgres:///pumpsetu?host=${fromRoot('dist')}`},
      /^No PostgreSQL server/,
    ],
  ];
  for (const [title, settings, expected] of cases) {
    await context.test(title, () =>
      assertOneLineError(runServe({DATABASE_URL, ...settings}), expected),
    );
  }
});

test('serve reports a failed migration in one line', async context => {
  const {databaseUrl} = await createCluster(context);
  const client = await connectClient(databaseUrl);
  await client.query('create table users ()');
  await client.end();
  assertOneLineError(
    runServe({DATABASE_URL: databaseUrl}),
    /^Migrating .*"users" already exists/,
  );
});

test('serve rejects a database that contains test logins', async context => {
  const cluster = await createCluster(context);
  const {db} = await cluster.openBackend((await cluster.startServer()).url);
  await addHeadOfficeLogin(db, new Date().toISOString());
  assertOneLineError(
    runServe({DATABASE_URL: cluster.databaseUrl}),
    /test logins/,
  );
});
