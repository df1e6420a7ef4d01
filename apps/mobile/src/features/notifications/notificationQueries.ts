import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { PAGING_OPTIONS, selectPageItems } from '../../api/paging';
import { notificationsKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

type InboxItem = Schemas['InboxItem'];

const inboxKey = [...notificationsKey, 'inbox'];

export function useInboxQuery(): UseInfiniteQueryResult<InboxItem[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: inboxKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/notifications', { params: { query: { cursor } }, signal })),
    select: selectPageItems,
  });
}

export function listCachedInboxItems(queryClient: QueryClient): InboxItem[] {
  const data = queryClient.getQueryData<InfiniteData<{ items: InboxItem[] }>>(inboxKey);
  return data ? selectPageItems(data) : [];
}

export function useRemindersQuery(): UseQueryResult<Schemas['Reminder'][]> {
  const api = useApi();
  return useQuery({
    queryKey: [...notificationsKey, 'reminders'],
    queryFn: async ({ signal }) => (await unwrap(api.GET('/reminders', { signal }))).items,
  });
}

/** Returns a stable function that marks notifications as read, in the cache at once. */
export function useMarkAsRead(): (ids: string[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (ids: string[]) => unwrap(api.POST('/notifications/read', { body: { ids } })),
    onMutate: (ids) => {
      const markItem = (item: InboxItem) =>
        ids.includes(item.message.id) ? { ...item, isRead: true } : item;
      queryClient.setQueryData<InfiniteData<{ items: InboxItem[] }>>(
        inboxKey,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })),
          },
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: inboxKey }),
  });
  return mutate;
}
