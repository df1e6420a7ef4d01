import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/text';
import { spacing } from '../../theme';
import { BottomSheet, ListRow, SectionLabel, Text, Touchable } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useLocalWellnessEntries } from '../wellness/wellnessOverlay';

type Props = { dashboard: Schemas['Dashboard']; updatedAt: number };

export function MissingPlayerSection({ dashboard, updatedAt }: Props): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsTeamWritable();
  const localEntries = useLocalWellnessEntries(updatedAt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { missingPlayers, date } = dashboard;
  if (missingPlayers.length === 0) return null;

  function hasLocalEntry(playerId: string): boolean {
    return localEntries.some((entry) => entry.playerId === playerId && entry.date >= date);
  }

  return (
    <>
      <SectionLabel
        title={`Not checked in · ${missingPlayers.length}`}
        action={
          isWritable ? { label: 'Enter for them', onPress: () => setIsSheetOpen(true) } : undefined
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {missingPlayers.map((player) => (
          <Touchable
            key={player.id}
            aria-label={`${player.name}, ${hasLocalEntry(player.id) ? 'pending sync' : 'not checked in'}`}
            onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
            style={styles.player}
          >
            <PlayerAvatar player={player} size={48} />
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {getFirstName(player.name)}
            </Text>
            {hasLocalEntry(player.id) && <PendingSyncBadge />}
          </Touchable>
        ))}
      </ScrollView>
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Enter a form for"
      >
        <View>
          {missingPlayers.map((player) => (
            <ListRow
              key={player.id}
              title={player.name}
              leading={<PlayerAvatar player={player} />}
              trailing={hasLocalEntry(player.id) && <PendingSyncBadge />}
              onPress={() => {
                setIsSheetOpen(false);
                navigation.navigate('WellnessForm', {
                  playerId: player.id,
                  playerName: player.name,
                });
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.xs, paddingHorizontal: spacing.md },
  player: { alignItems: 'center', gap: spacing.xs, minWidth: 56, maxWidth: 140 },
});
