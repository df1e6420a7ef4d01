import { dehydrate, QueryClient } from '@tanstack/react-query';

import { createCachePersister } from '../cachePersister';

test('an oversized cache keeps the memberships and then the newest queries', async () => {
  const queryClient = new QueryClient();
  for (const [index, name] of ['me', 'older', 'newer'].entries()) {
    queryClient.setQueryData([name], 'x'.repeat(400_000), { updatedAt: index + 1 });
  }
  const persister = createCachePersister('user-1');

  await persister.persistClient({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) });

  const restoredClient = await persister.restoreClient();
  const keys = restoredClient?.clientState.queries.map(({ queryKey }) => queryKey);
  expect(keys).toEqual([['me'], ['newer']]);
});
