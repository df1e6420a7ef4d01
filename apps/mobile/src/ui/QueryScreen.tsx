import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { QueryContent, type QueryContentProps } from './QueryContent';
import { Screen, type ScreenProps } from './Screen';

type Props<Data> = QueryContentProps<Data> &
  Omit<ScreenProps, 'children' | 'footer'> & {
    /** Drawn above the content in every state. */
    header?: ReactNode;
    footer?: (data: Data) => ReactNode;
  };

/** A `Screen` for one query, with pull to refresh and the states of `QueryContent`. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  header,
  footer,
  onRefresh = query.refetch,
  ...screenProps
}: Props<Data>): ReactNode {
  const { data } = query;

  return (
    <Screen
      {...screenProps}
      onRefresh={onRefresh}
      footer={data === undefined ? undefined : footer?.(data)}
    >
      {header}
      {data !== undefined && query.isError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message="Couldn't refresh. This is the last saved copy."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </Screen>
  );
}
