import type {ModelsQuery, PartsQuery} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildCatalog, buildModel, buildPart} from '../support/catalogRecords';

const catalog = buildCatalog({
  models: [
    buildModel('V4-010', {name: 'V4 Borewell', hp: 1, phase: 1, stage: 10}),
    buildModel('V6-075', {hp: 7.5, phase: 3, stage: 10}),
    buildModel('OW-050', {
      name: 'Horizontal',
      category: 'Openwell',
      hp: 5,
      phase: 3,
      stage: 1,
    }),
  ],
  parts: [
    buildPart('BRG-10', 'Bearing for IMP-60', {modelIds: ['V4-010', 'OW-050']}),
    buildPart('IMP-601', 'Impeller, V4 radial', {modelIds: ['V4-010']}),
    buildPart('IMP-60', 'Impeller, V6 radial', {modelIds: ['V6-075']}),
    buildPart('ORG25', 'O-ring 25 mm'),
    buildPart('WIR_1', 'Wire, 100% copper'),
    buildPart('SHF-1', 'Shaft', {active: false}),
    buildPart('HI-1', 'तांबे की वाइंडिंग'),
    buildPart('GU-1', 'પિત્તળનું બુશિંગ'),
  ],
});
const FIRST_PAGE = {q: '', page: 1, size: 50};

function findPartCodes(query: Partial<PartsQuery>) {
  return catalog
    .findParts({...FIRST_PAGE, ...query})
    .items.map(part => part.code);
}

function findModelCodes(query: Partial<ModelsQuery>) {
  return catalog
    .findModels({...FIRST_PAGE, ...query})
    .items.map(model => model.code);
}

const PART_SEARCHES: [behavior: string, q: string, expected: string[]][] = [
  ['matches words in any order', 'RADIAL v6 impeller', ['IMP-60']],
  ['matches the start of a word', 'impe', ['IMP-601', 'IMP-60']],
  ['matches a code typed without its dash', 'imp601', ['IMP-601']],
  ['matches a code typed with an extra dash', 'org-25', ['ORG25']],
  ['matches a code typed with Gujarati digits', 'IMP-૬૦૧', ['IMP-601']],
  ['ranks an exact code first', 'imp-60', ['IMP-60', 'BRG-10', 'IMP-601']],
  [
    'ranks a word start above a match inside a word',
    'ring',
    ['ORG25', 'BRG-10'],
  ],
  ['treats % as text', '0%', ['WIR_1']],
  ['treats _ as text', 'r_', ['WIR_1']],
  ['does not treat %% as a wildcard', '%%', []],
  ['corrects a missing letter', 'impeler', ['IMP-601', 'IMP-60']],
  ['corrects transposed letters', 'baering', ['BRG-10']],
  ['corrects one word and still requires the others', 'impeler v6', ['IMP-60']],
  ['corrects a Hindi spelling variant', 'वाइन्डींग', ['HI-1']],
  ['corrects a Gujarati typo', 'બુસિંગ', ['GU-1']],
  ['matches an English name typed in Hindi', 'बेयरिंग', ['BRG-10']],
  ['matches an English name typed in Gujarati', 'ઇમ્પેલર', ['IMP-601', 'IMP-60']],
  ['does not correct a wrong digit in a code', 'imp-602', []],
  ['returns nothing for an unrelated word', 'tractor', []],
];

for (const [behavior, q, expected] of PART_SEARCHES) {
  test(`part search ${behavior}`, () => {
    assert.deepEqual(findPartCodes({q}), expected);
  });
}

test('a one-character query browses all parts', () => {
  assert.deepEqual(findPartCodes({q: 'z'}), findPartCodes({q: ''}));
});

test('typo correction is skipped when the query has a match', () => {
  const parts = [buildPart('A1', 'Seat'), buildPart('A2', 'Seal')];
  const {items} = buildCatalog({parts}).findParts({...FIRST_PAGE, q: 'seal'});
  assert.deepEqual(items, [parts[1]]);
});

test('model search matches the category and horsepower', () => {
  assert.deepEqual(findModelCodes({q: '5hp openwell'}), ['OW-050']);
});

test('model filters are combined', () => {
  assert.deepEqual(findModelCodes({phase: 3, stage: 10}), ['V6-075']);
});

test('partId lists the models that the part fits', () => {
  assert.deepEqual(findModelCodes({partId: 'BRG-10'}), ['V4-010', 'OW-050']);
});

test('parts are filtered through the models that they fit', () => {
  assert.deepEqual(findPartCodes({phase: 3}), ['BRG-10', 'IMP-60']);
});

test('a single fitted model must satisfy every filter', () => {
  assert.deepEqual(findPartCodes({phase: 3, stage: 10}), ['IMP-60']);
});

test("firstForModelId ranks that model's parts first", () => {
  assert.deepEqual(findPartCodes({q: 'impeller', firstForModelId: 'V6-075'}), [
    'IMP-60',
    'IMP-601',
  ]);
});

test('active: true excludes a retired part even for its exact code', () => {
  assert.deepEqual(findPartCodes({q: 'SHF-1', active: true}), []);
});

test('filter choices are narrowed by the other filters', () => {
  assert.deepEqual(catalog.choices('hp', {hp: 1, phase: 3}), [5, 7.5]);
});
