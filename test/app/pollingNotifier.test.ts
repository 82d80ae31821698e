import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {
  createPollingNotifier,
  POLL_INTERVAL_MS,
} from '../../dev/app/pollingNotifier';
import '../../src/i18n';
import {inboxApi} from '../../src/services/api/endpoints/inbox.api';
import {newsApi} from '../../src/services/api/endpoints/news.api';

const listNotices = jest.spyOn(inboxApi, 'list');
const listPosts = jest.spyOn(newsApi, 'list');
const OLD_POST = {id: 'old', title: {en: 'Old bulletin'}};
const NEW_POST = {id: 'new', title: {en: 'New bulletin'}};

let emittedTexts: string[];
let unsubscribe: () => void;

const advancePolls = (pollCount: number) =>
  jest.advanceTimersByTimeAsync(pollCount * POLL_INTERVAL_MS);

beforeEach(async () => {
  listNotices.mockResolvedValue({items: []});
  listPosts.mockResolvedValue({items: [OLD_POST]});
  emittedTexts = [];
  const notifier = createPollingNotifier();
  unsubscribe = notifier.onMessage(({text}) => emittedTexts.push(text));
  await notifier.register();
});
afterEach(() => unsubscribe());

test('a new post is emitted once, and an older one never', async () => {
  listPosts.mockResolvedValue({items: [NEW_POST, OLD_POST]});
  await advancePolls(2);
  expect(emittedTexts).toEqual(['New bulletin']);
});

test('a complaint notice is emitted with its number', async () => {
  listNotices.mockResolvedValue({
    items: [{id: 'notice', kind: 'complaint_assigned', label: 'C-10001'}],
  });
  await advancePolls(1);
  expect(emittedTexts).toEqual([expect.stringMatching(/^C-10001.*assigned/i)]);
});

test('polling continues after a failed request', async () => {
  listPosts
    .mockRejectedValueOnce(new Error('Network Error'))
    .mockResolvedValue({items: [NEW_POST]});
  await advancePolls(2);
  expect(emittedTexts).toEqual(['New bulletin']);
});

test('polling stops when the last listener unsubscribes', async () => {
  unsubscribe();
  listPosts.mockClear();
  await advancePolls(2);
  expect(listPosts).not.toHaveBeenCalled();
});
