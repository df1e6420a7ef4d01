import type { Schemas } from '../../api/types';
import { matchesSearch } from '../../lib/text';
import type { Option } from '../../ui';

type RosterPlayer = Schemas['RosterPlayer'];

export type RosterFilter = Option<string> & { includes: (player: RosterPlayer) => boolean };

export const ALL_PLAYERS_FILTER: RosterFilter = {
  value: 'all',
  label: 'All',
  includes: (player) => player.active,
};

const STATUS_FILTERS: RosterFilter[] = [
  {
    value: 'notJoined',
    label: 'Not joined',
    includes: (player) => player.active && !player.hasAccount,
  },
  { value: 'archived', label: 'Archived', includes: (player) => !player.active },
];

/** Returns "All", one filter for each tag, and each status filter that has a player. */
export function listRosterFilters({ players, tags }: Schemas['Roster']): RosterFilter[] {
  const tagFilters = tags.map<RosterFilter>(({ id, label }) => ({
    value: id,
    label,
    includes: (player) => player.active && player.tagIds.includes(id),
  }));
  const statusFilters = STATUS_FILTERS.filter(({ includes }) => players.some(includes));
  return [ALL_PLAYERS_FILTER, ...tagFilters, ...statusFilters];
}

export function matchesPlayerSearch({ name, position }: RosterPlayer, searchText: string): boolean {
  return matchesSearch(`${name} ${position ?? ''}`, searchText);
}
