import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function chromiumLaunchOptions(extraArgs: string[] = []) {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found; install it or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-sync', ...extraArgs],
  };
}
