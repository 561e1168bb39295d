import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { waitUntilIdle, withCancellation, withLowPriority } from '@/hooks/readScheduling';
import { createTestStore } from '@/test/factories/store';

/** Runs `statementCount` statements in sequence, and appends `name` to `log` after each. */
async function runRead(database, name, statementCount, log) {
  for (let index = 0; index < statementCount; index += 1) {
    await database.selectFrom('projects').selectAll().execute();
    log.push(name);
  }
  return log;
}

describe('withCancellation', () => {
  it('completes a read whose signal has not aborted', async () => {
    const { database } = await createTestStore();
    const { signal } = new AbortController();

    expect(await runRead(withCancellation(database, signal), 'read', 2, [])).toHaveLength(2);
  });

  it('rejects a read whose signal aborts', async () => {
    const { database } = await createTestStore();
    const controller = new AbortController();
    const read = runRead(withCancellation(database, controller.signal), 'read', 2, []);

    controller.abort();

    await expect(read).rejects.toThrow('aborted');
  });
});

describe('withLowPriority', () => {
  it('lets a pending foreground query finish first', async () => {
    const { database } = await createTestStore();
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
    const { signal } = new AbortController();
    const read = { client: queryClient, queryKey: ['deferred'], signal };
    const log: string[] = [];

    await Promise.all([
      runRead(withLowPriority(database, read), 'deferred', 2, log),
      queryClient.fetchQuery({
        queryKey: ['foreground'],
        queryFn: () => runRead(database, 'foreground', 2, log),
      }),
    ]);

    expect(log).toEqual(['foreground', 'foreground', 'deferred', 'deferred']);
  });
});

describe('waitUntilIdle', () => {
  it('resolves after a foreground observer joins the waiting query', async () => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
    const queryKey = ['comparison'];
    const result = queryClient.fetchQuery({
      queryKey,
      meta: { isDeferred: true },
      queryFn: (read) => waitUntilIdle(read).then(() => 'read'),
    });

    new QueryObserver(queryClient, { queryKey, meta: { isDeferred: false } });

    await expect(result).resolves.toBe('read');
  });
});
