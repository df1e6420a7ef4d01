import type { ReactElement } from 'react';

import { useCurrentPlayerId } from '../auth/currentTeam';
import { SyncStatusBanner } from '../features/outbox/SyncStatusBanner';
import { PasskeyOffer } from '../features/passkeys/PasskeyOffer';
import { Greeting } from '../features/playerHome/Greeting';
import {
  isAwaitingFirstResponse,
  usePlayerHomeQuery,
} from '../features/playerHome/usePlayerHomeQuery';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { TodayWellnessCard } from '../features/wellness/TodayWellnessCard';
import { WellnessWeekCard } from '../features/wellness/WellnessWeekCard';
import { Banner, LastSyncedLabel, QueryContent, Screen, SectionLabel, Skeleton } from '../ui';

export function PlayerHomeScreen(): ReactElement {
  const playerId = useCurrentPlayerId();
  const homeQuery = usePlayerHomeQuery(playerId);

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
      <PasskeyOffer />
      <QueryContent query={homeQuery} skeleton={<Skeleton height={160} />}>
        {() => (
          <>
            <SectionLabel title="Your week" />
            <WellnessWeekCard playerId={playerId} />
            <LastSyncedLabel updatedAt={homeQuery.dataUpdatedAt} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
