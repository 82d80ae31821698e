import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fromRoot} from '../../../server/src/paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface AutolinkedPackage {
  name: string;
  platforms: Record<Platform, object | null>;
}

/** Returns the command's standard output; throws with its standard error on failure. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    [fromRoot('node_modules/react-native/cli.js'), ...args],
    {cwd: fromRoot(''), encoding: 'utf8', stdio: 'pipe'},
  );
}

export function listLinkedPackages(platform: Platform): string[] {
  const {dependencies} = JSON.parse(runReactNativeCli(['config']));
  return Object.values<AutolinkedPackage>(dependencies)
    .filter(({platforms}) => platforms[platform])
    .map(({name}) => name)
    .sort();
}

/** The directory is deleted when the process exits. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'pumpsetu-phone-'));
  process.on('exit', () => rmSync(directory, {recursive: true}));
  return directory;
}
