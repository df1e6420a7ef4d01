import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsStaff } from '../auth/currentTeam';
import { SyncStatusBanner } from '../features/outbox/SyncStatusBanner';
import { OwnRpeCard } from '../features/sessionRpe/OwnRpeCard';
import { getRpeActionLabel } from '../features/sessionRpe/rpeAction';
import { SessionResults } from '../features/sessionRpe/SessionResults';
import { SessionLoader } from '../features/sessions/SessionLoader';
import { SessionMenu } from '../features/sessions/SessionMenu';
import { SessionSummaryCard } from '../features/sessions/SessionSummaryCard';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import { useNow } from '../sync/useNow';
import { Banner, Button, Screen } from '../ui';

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const isWritable = useIsTeamWritable();
  const now = useNow();
  const openRpeForm = () => navigation.navigate(isStaff ? 'TeamRpe' : 'RpeForm', { sessionId });

  return (
    <SessionLoader sessionId={sessionId}>
      {(detail, refetch) => {
        const { session, isDeleted } = detail;
        const actionLabel = isWritable && getRpeActionLabel(session, isStaff, now);
        return (
          <Screen
            onRefresh={refetch}
            footer={actionLabel && <Button label={actionLabel} onPress={openRpeForm} />}
          >
            {isStaff && isWritable && !isDeleted && <SessionMenu session={session} />}
            <SyncStatusBanner />
            <ReadOnlyBanner />
            {isDeleted && (
              <Banner
                tone="neutral"
                icon="trash-outline"
                message="This session was deleted. Its logged load still counts."
              />
            )}
            <SessionSummaryCard session={session} />
            {isStaff ? <SessionResults detail={detail} /> : <OwnRpeCard session={session} />}
          </Screen>
        );
      }}
    </SessionLoader>
  );
}
