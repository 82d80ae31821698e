import {fileURLToPath} from 'node:url';

// This file and its bundle in dist/server both lie two folders below the root.
export function fromRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
