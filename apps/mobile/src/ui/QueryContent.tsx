import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { spacing } from '../theme';
import { EmptyState } from './EmptyState';

/** The part of a TanStack Query result that decides what to draw. Infinite queries have it too. */
export type QueryState<Data> = Pick<UseQueryResult, 'isError' | 'fetchStatus'> & {
  data: Data | undefined;
  error?: unknown;
  refetch: () => Promise<unknown>;
};

export type QueryContentProps<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Draws a query's data, or its loading, offline or error state. Cached data wins over an error. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load as soon as you reconnect."
      />
    );
  }

  if (query.isError && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: spacing.md }}>
      {skeleton}
    </View>
  );
}
