import type { ReactElement } from 'react';

import { useCurrentPlayerId } from '../auth/currentTeam';
import { OwnAvailabilityBanner } from '../features/availability/OwnAvailabilityBanner';
import { WeekLoadCard } from '../features/load/WeekLoadCard';
import { PermissionBanner } from '../features/notifications/PermissionBanner';
import { SyncStatusBanner } from '../features/outbox/SyncStatusBanner';
import { PasskeyOffer } from '../features/passkeys/PasskeyOffer';
import { Greeting } from '../features/playerHome/Greeting';
import {
  isAwaitingFirstResponse,
  usePlayerHomeQuery,
} from '../features/playerHome/usePlayerHomeQuery';
import { LogExternalTrainingCard } from '../features/rpe/LogExternalTrainingCard';
import { OpenRpeForms } from '../features/sessionRpe/OpenRpeForms';
import { UpcomingSessions } from '../features/sessions/UpcomingSessions';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { TodayWellnessCard } from '../features/wellness/TodayWellnessCard';
import { WellnessWeekCard } from '../features/wellness/WellnessWeekCard';
import { Banner, LastSyncedLabel, QueryContent, Screen, SectionLabel, Skeleton } from '../ui';

export function PlayerHomeScreen(): ReactElement {
  const playerId = useCurrentPlayerId();
  const homeQuery = usePlayerHomeQuery(playerId);
  const updatedAt = homeQuery.dataUpdatedAt;

  return (
    <Screen onRefresh={homeQuery.refetch}>
      <Greeting playerName={homeQuery.data?.player.name} />
      <ReadOnlyBanner />
      {homeQuery.data?.active === false && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message="Your coach has archived you, so there are no forms to fill in for now."
        />
      )}
      <SyncStatusBanner />
      {/* The form needs no server data, so its card also shows when the query fails. */}
      {isAwaitingFirstResponse(homeQuery) ? (
        <Skeleton height={140} />
      ) : (
        <TodayWellnessCard playerId={playerId} />
      )}
      {homeQuery.data?.active && (
        <>
          <OwnAvailabilityBanner availability={homeQuery.data.availability} />
          <OpenRpeForms sessions={homeQuery.data.sessions} updatedAt={updatedAt} />
        </>
      )}
      <PermissionBanner />
      <QueryContent query={homeQuery} skeleton={<Skeleton height={160} />}>
        {({ active, sessions, load }) => (
          <>
            <SectionLabel title="Your week" />
            <WellnessWeekCard playerId={playerId} />
            <WeekLoadCard playerId={playerId} trend={load} updatedAt={updatedAt} />
            {active && <LogExternalTrainingCard playerId={playerId} />}
            <UpcomingSessions
              title="Coming up"
              sessions={sessions}
              updatedAt={updatedAt}
              maxCount={3}
            />
            <PasskeyOffer />
            <LastSyncedLabel updatedAt={updatedAt} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
