import {ERRORS} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {test} from 'node:test';

const groups = {
  ...createRequire(import.meta.url)('../../src/i18n/messages'),
  errors: ERRORS,
};
const strings = new Map<string, any>(
  Object.entries<object>(groups).flatMap(([group, messages]) =>
    Object.entries(messages).map(([key, text]) => [`${group}.${key}`, text]),
  ),
);

const keysWhere = isWrong =>
  [...strings].filter(([key, text]) => isWrong(text, key)).map(([key]) => key);
const placeholders = (text: string) =>
  [...new Set(text.match(/{{.*?}}/g))].sort().join();

test('every string has the same placeholders in all three languages', () => {
  assert.deepEqual(
    keysWhere(
      ({en, hi, gu}) =>
        !hi ||
        !gu ||
        placeholders(hi) !== placeholders(en) ||
        placeholders(gu) !== placeholders(en),
    ),
    [],
  );
});

test('Hindi and Gujarati strings are in their own scripts', () => {
  const hasWords = (text: string) =>
    /[a-z]{3}/.test(text.replace(/{{.*?}}|Excel/g, ''));
  assert.deepEqual(
    keysWhere(
      ({en, hi, gu}) => hasWords(en) && !(/[अ-ह]/.test(hi) && /[અ-હ]/.test(gu)),
    ),
    [],
  );
  assert.deepEqual(
    keysWhere(
      ({hi, gu}) =>
        /\p{Script=Gujarati}/u.test(hi) || /\p{Script=Devanagari}/u.test(gu),
    ),
    [],
  );
});

test('every plural has both forms', () => {
  assert.deepEqual(
    keysWhere((_, key) => !strings.has(key.replace(/_one$/, '_other'))),
    [],
  );
});

const listNestedKeys = (text: string) =>
  Array.from(text.matchAll(/\$t\((.+?)\)/g), ([, key]) => key);

test('every $t(key) reference names an existing message', () => {
  const nestedKeys = [...strings.values()].flatMap(({en, hi, gu}) =>
    listNestedKeys(en + hi + gu),
  );
  assert.deepEqual(
    nestedKeys.filter(key => !strings.has(key)),
    [],
  );
});

/** Maps each preferred term to the synonyms and spellings that must not replace it. */
const GLOSSARY = {
  कमीशन: /पेआउट/,
  કમિશન: /પેઆઉટ/,
  एस्टीमेट: /अनुमान|एस्टिमेट/,
  એસ્ટિમેટ: /અંદાજ/,
  पॉइंट: /प्वाइंट|पोइंट/,
  પોઇન્ટ: /પૉઇન્ટ/,
  સ્ટોક: /સ્ટૉક/,
  मंज़ूरी: /स्वीकृत|अनुमोदन/,
  रकम: /राशि/,
  'लिस्ट भाव': /सूची भाव/,
  'લિસ્ટ ભાવ': /યાદી(ના)? ભાવ/,
  'જોબ કાર્ડ': /જૉબ/,
};

test('no string uses a synonym of a glossary term', () => {
  const violations = Object.entries(GLOSSARY).flatMap(([term, synonyms]) =>
    keysWhere(({hi, gu}) => synonyms.test(hi + gu)).map(
      key => `${key}: expected ${term}`,
    ),
  );
  assert.deepEqual(violations, []);
});
