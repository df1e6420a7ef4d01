import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, QueryContent, Screen, Skeleton, SkeletonList } from '../../ui';
import { type LocalSessionDetail, useSessionDetail } from './useSessionDetail';

type Props = {
  sessionId: string;
  /** Returns a whole screen. */
  children: (detail: LocalSessionDetail, refetch: () => Promise<unknown>) => ReactNode;
  /** For a form: its input stays on screen when the session is deleted meanwhile. */
  keepsContent?: boolean;
};

/** Draws a screen of one session, or its loading, offline, error or deleted state. */
export function SessionLoader({ sessionId, children, keepsContent = false }: Props): ReactNode {
  const navigation = useNavigation();
  const state = useSessionDetail(sessionId);

  if (state.data && (keepsContent || !state.isUnavailable))
    return children(state.data, state.refetch);
  return (
    <Screen>
      {state.isUnavailable ? (
        <EmptyState
          icon="calendar-clear-outline"
          tone="neutral"
          title="This session is gone"
          message="It was cancelled, or is no longer yours."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryContent
          query={state}
          skeleton={
            <>
              <Skeleton height={140} />
              <SkeletonList rowCount={4} />
            </>
          }
        >
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}
