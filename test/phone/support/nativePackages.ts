import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {fromRoot} from '../../../server/src/paths';
import type {Platform} from './reactNativeCli';

export function readProjectFile(path: string): string {
  return readFileSync(fromRoot(path), 'utf8');
}

export function hasNativeCode(
  packageName: string,
  platform: Platform,
): boolean {
  // The native projects link React Native itself without autolinking.
  if (packageName === 'react-native') {
    return false;
  }
  const directory = fromRoot(`node_modules/${packageName}`);
  return platform === 'android'
    ? existsSync(`${directory}/android`)
    : readdirSync(directory).some(name => name.endsWith('.podspec'));
}
