import {expect, jest, test} from '@jest/globals';
import {QueryObserver} from '@tanstack/react-query';
import {queryClient, refreshQueries} from '../../src/services/api/queryClient';

test.each(['record', 'pages'])(
  'a write during the first fetch of a %s query causes a second fetch',
  async kind => {
    const queryFn = jest
      .fn()
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(resolve, 100, 'stale')),
      )
      .mockResolvedValue('current');
    const observer = new QueryObserver(queryClient, {
      queryKey: [kind, '/rewards'],
      queryFn,
    });
    const unsubscribe = observer.subscribe(() => {});

    refreshQueries();
    await jest.advanceTimersByTimeAsync(200);

    expect(observer.getCurrentResult().data).toBe('current');
    unsubscribe();
  },
);
