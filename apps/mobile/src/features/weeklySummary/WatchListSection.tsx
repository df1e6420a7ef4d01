import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { ListRow, RowGroup, SectionLabel } from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { listWatchReasons } from './summaryText';

const MAX_PLAYER_COUNT = 8;

export function WatchListSection({ players }: { players: Schemas['ReportRow'][] }): ReactNode {
  const navigation = useNavigation();
  const watchedPlayers = players
    .filter((player) => player.active && listWatchReasons(player).length > 0)
    .sort(
      (left, right) =>
        right.alertCount - left.alertCount || (left.scoreChange ?? 0) - (right.scoreChange ?? 0),
    );
  const countText =
    watchedPlayers.length > MAX_PLAYER_COUNT
      ? `${MAX_PLAYER_COUNT} of ${watchedPlayers.length}`
      : watchedPlayers.length;

  return (
    <>
      <SectionLabel title={`Worth a conversation · ${countText}`} />
      <RowGroup>
        {watchedPlayers.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="scoreNormal"
            title="Nobody stood out"
            subtitle="No alerts and no big drops."
          />
        )}
        {watchedPlayers.slice(0, MAX_PLAYER_COUNT).map((player) => (
          <ListRow
            key={player.id}
            leading={<PlayerAvatar player={player} />}
            title={player.name}
            subtitle={listWatchReasons(player).join(' · ')}
            value={
              player.figures.wellness
                ? `avg ${formatNumber(player.figures.wellness.score)}`
                : undefined
            }
            onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
