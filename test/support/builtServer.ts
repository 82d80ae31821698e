import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {fromRoot} from '../../server/src/paths';

/** The production build as its own process, on a free port. Run `npm run build` first. */
export async function startBuiltServer(
  databaseUrl: string,
  settings: Record<string, string> = {},
) {
  const child = spawn(process.execPath, [fromRoot('dist/server/main.mjs')], {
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
