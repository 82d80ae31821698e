import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hasNativeCode, readProjectFile} from './support/nativePackages';
import {listLinkedPackages, type Platform} from './support/reactNativeCli';

const ML_KIT_SCANNER = 'react-native-vision-camera-barcode-scanner';

function listNativeDependencies(platform: Platform): string[] {
  const {dependencies} = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies)
    .filter(name => hasNativeCode(name, platform))
    .sort();
}

test('Android links every native dependency', () => {
  assert.deepEqual(
    listLinkedPackages('android'),
    listNativeDependencies('android'),
  );
});

test('iOS links every native dependency except the ML Kit scanner', () => {
  assert.deepEqual(
    listLinkedPackages('ios'),
    listNativeDependencies('ios').filter(name => name !== ML_KIT_SCANNER),
  );
});

test('the image-resizer podspec is patched to need no removed pod or framework', () => {
  const podspec = readProjectFile(
    'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
  );
  assert.doesNotMatch(podspec, /RCT-Folly|React-Codegen|AssetsLibrary/);
});
