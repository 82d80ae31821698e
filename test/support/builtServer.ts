import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {fromRoot} from '../../server/src/paths';

const {scripts} = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
const NODE_ARGUMENTS: string[] = scripts.serve
  .replace('exec node ', '')
  .split(' ');

/** The production build as its own process, on a free port. Run `npm run build` first. */
export async function startBuiltServer(
  databaseUrl: string,
  settings: Record<string, string> = {},
) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: fromRoot(''),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '0',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', output => {
      const address = /listening at (http\S+)/.exec(String(output))?.[1];
      if (address) {
        resolve(address);
      }
    });
    exited.then(() => reject(new Error('The server ended before it listened')));
  });

  return {
    url,
    pid: child.pid as number,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
