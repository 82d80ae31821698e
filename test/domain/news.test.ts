import {getNewsStatus, getNewsText} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {test} from 'node:test';

const TITLE = {en: 'Rabi bonus', hi: 'रबी बोनस'};
const NOW = '2027-03-01T06:30:00.000Z';
const LATER = '2027-03-01T06:30:00.001Z';

test('getNewsText returns the translation when there is one', () => {
  assert.equal(getNewsText(TITLE, 'hi'), 'रबी बोनस');
});

test('getNewsText falls back to English', () => {
  assert.equal(getNewsText(TITLE, 'gu'), 'Rabi bonus');
});

test('a post is scheduled until publishedAt', () => {
  const post = {withdrawn: false, publishedAt: LATER};
  assert.equal(getNewsStatus(post, NOW), 'scheduled');
  assert.equal(getNewsStatus(post, LATER), 'published');
});

test('withdrawn takes precedence over scheduled', () => {
  assert.equal(
    getNewsStatus({withdrawn: true, publishedAt: LATER}, NOW),
    'withdrawn',
  );
});
