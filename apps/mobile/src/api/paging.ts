import type { InfiniteData } from '@tanstack/react-query';

/** The `useInfiniteQuery` options for a route that answers `{items, nextCursor}`. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function selectPageItems<Item>(data: InfiniteData<{ items: Item[] }, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
