import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/app/queryClient';
import { refreshQueries } from '@/hooks/refreshQueries';

it('discards a first fetch that started before the write', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the write')
    .mockResolvedValue('after the write');
  new QueryObserver(queryClient, { queryKey: ['rows'], queryFn }).subscribe(jest.fn());

  await refreshQueries(queryClient);

  expect(queryClient.getQueryData(['rows'])).toBe('after the write');
});

it('does not refetch the query of a screen that is not focused', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn();
  new QueryObserver(queryClient, {
    queryKey: ['rows'],
    queryFn,
    initialData: [],
    enabled: false,
  }).subscribe(jest.fn());

  await refreshQueries(queryClient);

  expect(queryFn).not.toHaveBeenCalled();
});
