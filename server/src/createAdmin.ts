import {
  AppError,
  describeProblem,
  parseInput,
  UserInput,
} from '@pumpsetu/domain';
import {parseArgs} from 'node:util';
import * as v from 'valibot';
import {createHeadOfficeUser} from './features/users/headOffice.service';
import {openProductionDatabase} from './productionDatabase';
import {readPassword} from './readPassword';
import {runCommand, SetupError} from './setupError';

const USAGE =
  'Usage: `npm run admin:create -- --login-id ID --name "NAME" --mobile NUMBER`.';

const OPTION_LABELS: Record<string, string> = {
  loginId: '--login-id',
  name: '--name',
  mobile: '--mobile',
  password: 'Password',
};

function readOptions(): object {
  const text = {type: 'string'} as const;
  try {
    const {values} = parseArgs({
      options: {'login-id': text, name: text, mobile: text},
    });
    return {...values, loginId: values['login-id']};
  } catch (error) {
    throw new SetupError(USAGE, {cause: error});
  }
}

function rethrowAsSetupError(error: unknown): never {
  if (!(error instanceof AppError) || !error.fields) {
    throw error;
  }
  const lines = Object.entries(error.fields).map(
    ([name, problem]) =>
      `${OPTION_LABELS[name]}: ${describeProblem(problem, 'en')}`,
  );
  throw new SetupError(lines.join('\n'));
}

async function createAdmin(): Promise<void> {
  const details = parseInput(
    v.pick(UserInput, ['loginId', 'name', 'mobile']),
    readOptions(),
  );
  const database = await openProductionDatabase();
  const {password} = parseInput(v.pick(UserInput, ['password']), {
    password: await readPassword(),
  });
  await database.transaction(db =>
    createHeadOfficeUser(db, {...details, password}, new Date().toISOString()),
  );
  await database.close();
  console.log(`The head office login "${details.loginId}" is ready.`);
}

await runCommand(() => createAdmin().catch(rethrowAsSetupError));
