import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import type { Schemas } from '../../api/types';
import { matchesSearch } from '../../lib/text';
import { spacing } from '../../theme';
import {
  BottomSheet,
  Button,
  Chip,
  Divider,
  EmptyState,
  OptionRow,
  QueryContent,
  type QueryState,
  SearchField,
  SkeletonList,
  Stack,
} from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';

type SelectionProps = { selectedIds: string[]; onChange: (playerIds: string[]) => void };

type Props = SelectionProps & { rosterQuery: QueryState<Schemas['Roster']>; onClose: () => void };

export function PlayerSelectionSheet({ rosterQuery, onClose, ...selection }: Props): ReactNode {
  const { length } = selection.selectedIds;
  return (
    <BottomSheet
      visible
      fullHeight
      scrollable={false}
      title="Choose players"
      onClose={onClose}
      footer={<Button label={length > 0 ? `Done · ${length} chosen` : 'Done'} onPress={onClose} />}
    >
      <QueryContent query={rosterQuery} skeleton={<SkeletonList rowCount={5} />}>
        {(roster) => <PlayerSelection roster={roster} {...selection} />}
      </QueryContent>
    </BottomSheet>
  );
}

function PlayerSelection({
  roster,
  selectedIds,
  onChange,
}: SelectionProps & { roster: Schemas['Roster'] }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const players = roster.players.filter(({ id, active }) => active || selectedIds.includes(id));
  const tagGroups = roster.tags
    .map((tag) => ({
      ...tag,
      playerIds: players.filter(({ tagIds }) => tagIds.includes(tag.id)).map(({ id }) => id),
    }))
    .filter(({ playerIds }) => playerIds.length > 0);
  const areSelected = (playerIds: string[]) => playerIds.every((id) => selectedIds.includes(id));

  function togglePlayers(playerIds: string[]): void {
    const otherIds = selectedIds.filter((id) => !playerIds.includes(id));
    onChange(areSelected(playerIds) ? otherIds : [...otherIds, ...playerIds]);
  }

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search players" />
      <FlatList
        data={players.filter(({ name }) => matchesSearch(name, searchText))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack direction="row" gap="none" wrap style={{ columnGap: spacing.sm }}>
            {tagGroups.map(({ id, label, playerIds }) => (
              <Chip
                key={id}
                label={`${label} · ${playerIds.length}`}
                selected={areSelected(playerIds)}
                onPress={() => togglePlayers(playerIds)}
              />
            ))}
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="No players found"
            message={searchText ? 'Try a different spelling.' : 'Add players on the Players tab.'}
          />
        }
        renderItem={({ item: player }) => (
          <OptionRow
            role="checkbox"
            title={player.name}
            subtitle={player.active ? (player.position ?? undefined) : 'Archived'}
            leading={<PlayerAvatar player={player} />}
            selected={areSelected([player.id])}
            onPress={() => togglePlayers([player.id])}
          />
        )}
      />
    </>
  );
}
