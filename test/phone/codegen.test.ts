import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {basename} from 'node:path';
import {test} from 'node:test';
import {readProjectFile} from './support/nativePackages';
import {
  createOutputDirectory,
  listLinkedPackages,
  PLATFORMS,
  runReactNativeCli,
  type Platform,
} from './support/reactNativeCli';

function listExpectedHeaders(platform: Platform): string[] {
  return listLinkedPackages(platform)
    .map(name =>
      JSON.parse(readProjectFile(`node_modules/${name}/package.json`)),
    )
    .filter(manifest => manifest.codegenConfig)
    .map(manifest => `${manifest.codegenConfig.name}.h`);
}

/** Returns the names of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = createOutputDirectory();
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'}).map(
    path => basename(path),
  );
}

for (const platform of PLATFORMS) {
  test(`${platform}: codegen generates a header for every linked spec`, () => {
    const expectedHeaders = listExpectedHeaders(platform);
    const generatedFiles = runCodegen(platform);

    assert.notEqual(expectedHeaders.length, 0);
    assert.deepEqual(
      expectedHeaders.filter(header => !generatedFiles.includes(header)),
      [],
    );
  });
}
