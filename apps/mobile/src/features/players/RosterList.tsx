import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { CardList, EmptyState, FilterChips, SearchField } from '../../ui';
import { NotJoinedBanner } from '../invites/NotJoinedBanner';
import { ALL_PLAYERS_FILTER, listRosterFilters, matchesPlayerSearch } from './rosterFilter';
import { RosterRow } from './RosterRow';

type Props = { roster: Schemas['Roster']; onRefresh: () => Promise<unknown> };

export function RosterList({ roster, onRefresh }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [filterValue, setFilterValue] = useState(ALL_PLAYERS_FILTER.value);

  const filters = listRosterFilters(roster);
  // The selected filter can disappear, as "Archived" does when its last player is restored.
  const filter = filters.find(({ value }) => value === filterValue) ?? ALL_PLAYERS_FILTER;
  const filteredPlayers = roster.players.filter(filter.includes);
  const isNarrowed = searchText !== '' || filter !== ALL_PLAYERS_FILTER;
  const pendingCount = roster.players.filter(
    ({ active, hasAccount }) => active && !hasAccount,
  ).length;

  function showAllPlayers(): void {
    setSearchText('');
    setFilterValue(ALL_PLAYERS_FILTER.value);
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={`Search ${formatCount(filteredPlayers.length, 'player')}`}
      />
      {filters.length > 1 && (
        <FilterChips options={filters} value={filter.value} onChange={setFilterValue} />
      )}
      <CardList
        // A new filter starts at the top of its list.
        key={filter.value}
        items={filteredPlayers.filter((player) => matchesPlayerSearch(player, searchText))}
        getKey={(player) => player.id}
        renderRow={(player) => <RosterRow player={player} teamTags={roster.tags} />}
        onRefresh={onRefresh}
        ListHeaderComponent={isNarrowed ? null : <NotJoinedBanner pendingCount={pendingCount} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No players found"
            message={isNarrowed ? 'Try another name or filter.' : 'Every player is archived.'}
            action={isNarrowed ? { label: 'Show all players', onPress: showAllPlayers } : undefined}
          />
        }
      />
    </>
  );
}
