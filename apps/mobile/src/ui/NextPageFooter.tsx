import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';

export type PagingState = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'isPaused'
> & { fetchNextPage: () => Promise<unknown> };

/** The end of a paged list: the progress of the next page, or a button that requests it. */
export function NextPageFooter({ paging }: { paging: PagingState }): ReactNode {
  if (!paging.hasNextPage) return null;
  const onlineLabel = paging.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show more';

  return (
    <View style={{ paddingTop: spacing.sm }}>
      <Button
        variant="text"
        label={paging.isPaused ? 'Reconnect to see more' : onlineLabel}
        disabled={paging.isPaused}
        loading={paging.isFetchingNextPage}
        onPress={paging.fetchNextPage}
      />
    </View>
  );
}
