import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {before, describe, test} from 'node:test';
import {fromRoot} from '../../server/src/paths';
import {hasNativeCode} from './support/nativePackages';
import {
  createOutputDirectory,
  listLinkedPackages,
  PLATFORMS,
  runReactNativeCli,
  type Platform,
} from './support/reactNativeCli';

const NON_RELEASE_SOURCE = /^(dev|test|bench|server)\//;
const BROWSER_SOURCE =
  /^src\/.*\.web\.tsx?$|^src\/services\/device\/browser\/|^node_modules\/react-(dom|native-web)\//;
const PACKAGE_NAME = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const HERMESC_BY_HOST: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
};
const host = `${process.platform}-${process.arch}`;
const hermesc = HERMESC_BY_HOST[host];

interface Bundle {
  path: string;
  /** Paths of the bundled modules, relative to the project root. */
  sources: string[];
}

function buildBundle(platform: Platform, entryFile: string): Bundle {
  const path = join(createOutputDirectory(), 'main.jsbundle');
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    // The native builds also pass Hermes unminified source.
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  ]);
  const {sources} = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  return {
    path,
    sources: sources.map((source: string) => relative(fromRoot(''), source)),
  };
}

function listBundledPackages({sources}: Bundle): string[] {
  const names = sources.flatMap(source => PACKAGE_NAME.exec(source)?.[1] ?? []);
  return [...new Set(names)];
}

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    let bundle: Bundle;
    before(() => {
      bundle = buildBundle(platform, 'index.js');
    });

    test('contains the lazily imported signed-in app', () => {
      assert.ok(bundle.sources.includes('src/app/SignedInApp.tsx'));
    });

    test('contains no dev, test, bench or server module', () => {
      assert.deepEqual(
        bundle.sources.filter(source => NON_RELEASE_SOURCE.test(source)),
        [],
      );
    });

    test('contains no browser-only module', () => {
      assert.deepEqual(
        bundle.sources.filter(source => BROWSER_SOURCE.test(source)),
        [],
      );
    });

    test('imports no native package that is unlinked', () => {
      const linkedPackages = listLinkedPackages(platform);
      const unlinkedPackages = listBundledPackages(bundle).filter(
        name => hasNativeCode(name, platform) && !linkedPackages.includes(name),
      );
      assert.deepEqual(unlinkedPackages, []);
    });

    const skip = !hermesc && `hermes-compiler has no binary for ${host}`;
    test('compiles to Hermes bytecode', {skip}, context => {
      const bytecodePath = `${bundle.path}.hbc`;
      execFileSync(
        fromRoot(`node_modules/hermes-compiler/hermesc/${hermesc}`),
        ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundle.path],
      );
      assert.equal(
        readFileSync(bytecodePath).toString('hex', 0, 8),
        HERMES_BYTECODE_MAGIC,
      );
      context.diagnostic(`Bytecode size: ${statSync(bytecodePath).size} bytes`);
    });
  });
}

test('the debug entry bundles, and NON_RELEASE_SOURCE detects its dev modules', () => {
  const {sources} = buildBundle('android', 'dev/index.js');
  assert.ok(sources.some(source => NON_RELEASE_SOURCE.test(source)));
});
