import {LANGUAGES} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';
import {fromRoot} from '../../server/src/paths';
import {readProjectFile} from './support/nativePackages';

const infoPlist = readProjectFile('ios/PumpSetu/Info.plist');
const fontFiles = readdirSync(fromRoot('src/assets/fonts'))
  .filter(name => name.endsWith('.ttf'))
  .sort();

/** The distinct matches of the global `pattern`, sorted. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

test('Info.plist registers every bundled font and Ionicons', () => {
  assert.deepEqual(
    listMatches(infoPlist, /[\w-]+\.ttf/g),
    ['Ionicons.ttf', ...fontFiles].sort(),
  );
});

test('the Xcode project copies every bundled font', () => {
  const project = readProjectFile('ios/PumpSetu.xcodeproj/project.pbxproj');
  assert.deepEqual(
    listMatches(project, /[\w-]+\.ttf(?= in Resources)/g),
    fontFiles,
  );
});

for (const language of LANGUAGES) {
  test(`every usage description in Info.plist is localized for ${language}`, () => {
    const usageKey = /NS\w+UsageDescription/g;
    const strings = readProjectFile(
      `ios/PumpSetu/${language}.lproj/InfoPlist.strings`,
    );
    assert.deepEqual(
      listMatches(strings, usageKey),
      listMatches(infoPlist, usageKey),
    );
  });
}
