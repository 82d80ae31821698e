import {withWarrantySpec, type Part} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildCatalog, buildModel, buildPart} from '../support/catalogRecords';
import {holds} from '../support/seeded';

const ALL_ROWS = {q: '', page: 1, size: 200};

// Shared prefixes, surrogate pairs and long texts exercise the prefix compression.
const storableText = fc
  .tuple(
    fc.constantFrom('', 'Impeller ', '🔧', '🔩', 'ઇમ્પેલર', 'x'.repeat(40)),
    fc.string({unit: 'grapheme', minLength: 1}),
  )
  .map(segments => segments.join(''));

const modelLists = fc.uniqueArray(
  fc
    .tuple(
      storableText,
      fc.record({
        id: fc.uuid(),
        name: storableText,
        hp: fc.integer({min: 1, max: 9999}).map(value => value / 100),
        specs: fc.dictionary(storableText, storableText, {maxKeys: 3}),
        imageUrl: fc.option(fc.uuid()),
      }),
    )
    .map(([code, overrides]) => buildModel(code, overrides)),
  {selector: model => model.id, maxLength: 60, size: 'max'},
);

const catalogRows = modelLists.chain(models =>
  fc.record({
    models: fc.constant(models),
    parts: fc.array(
      fc
        .tuple(
          storableText,
          storableText,
          fc.record({
            price: fc.nat().map(paise => paise / 100),
            active: fc.boolean(),
            modelIds: fc.subarray(models.map(model => model.id)),
          }),
        )
        .map(([code, name, overrides]) => buildPart(code, name, overrides)),
    ),
  }),
);

const WORDS = [
  'impeller',
  'bearing',
  'ring',
  'seal',
  'bronze',
  'v6',
  '25mm',
  'बेयरिंग',
  'વાલ્વ',
];
const wordLists = fc.shuffledSubarray(WORDS, {minLength: 1, maxLength: 3});
const partLists = fc
  .array(wordLists, {minLength: 1, maxLength: 40, size: 'max'})
  .map(names =>
    names.map((words, index) =>
      buildPart(`PT-${names.length - index}`, words.join(' ')),
    ),
  );

function searchParts(parts: Part[], q: string) {
  return buildCatalog({parts}).findParts({...ALL_ROWS, q}).items;
}

test('packing preserves every model', () => {
  holds(
    fc.property(modelLists, models => {
      assert.deepEqual(
        buildCatalog({models}).findModels(ALL_ROWS).items,
        models.map(withWarrantySpec),
      );
    }),
    100,
  );
});

test('packing preserves every part and its fitted models', () => {
  holds(
    fc.property(catalogRows, rows => {
      assert.deepEqual(
        buildCatalog(rows).findParts(ALL_ROWS).items,
        rows.parts,
      );
    }),
    100,
  );
});

test("searching a part's name returns exactly the parts that contain all its words", () => {
  holds(
    fc.property(partLists, parts => {
      const words = parts[0].name.split(' ');
      const expected = parts.filter(part =>
        words.every(word => part.name.includes(word)),
      );
      assert.deepEqual(
        new Set(searchParts(parts, parts[0].name)),
        new Set(expected),
      );
    }),
  );
});

test('word order does not affect the results', () => {
  holds(
    fc.property(partLists, wordLists, (parts, words) => {
      assert.deepEqual(
        searchParts(parts, words.join(' ')),
        searchParts(parts, words.toReversed().join(' ')),
      );
    }),
  );
});

test('an exact code ranks first with any separator', () => {
  holds(
    fc.property(
      partLists,
      fc.nat(),
      fc.constantFrom('-', '', ' ', '–'),
      (parts, index, separator) => {
        const part = parts[index % parts.length];
        assert.deepEqual(
          searchParts(parts, part.code.replace('-', separator))[0],
          part,
        );
      },
    ),
  );
});

test('consecutive pages concatenate to the full result', () => {
  holds(
    fc.property(
      partLists,
      fc.constantFrom(...WORDS, '', 'pt-1'),
      fc.integer({min: 1, max: 7}),
      (parts, q, size) => {
        const catalog = buildCatalog({parts});
        const pages = [catalog.findParts({q, size, page: 1})];
        while (pages.at(-1)!.hasMore) {
          pages.push(catalog.findParts({q, size, page: pages.length + 1}));
        }
        assert.deepEqual(
          pages.flatMap(page => page.items),
          searchParts(parts, q),
        );
      },
    ),
  );
});

test('a word is found after any one letter is deleted or replaced', () => {
  holds(
    fc.property(
      fc.constantFrom('impeller', 'bearing', 'shaft', 'diffuser'),
      fc.nat(),
      fc.constantFrom('', 'q', 'z'),
      (word, offset, replacement) => {
        const part = buildPart('PT-1', word);
        const typo = [...word].with(offset % word.length, replacement).join('');
        assert.deepEqual(searchParts([part], typo), [part]);
      },
    ),
  );
});

test('a part with any name is found by that name', () => {
  holds(
    fc.property(storableText, name => {
      const part = buildPart('PT-1', name);
      assert.deepEqual(searchParts([part], name), [part]);
    }),
  );
});
