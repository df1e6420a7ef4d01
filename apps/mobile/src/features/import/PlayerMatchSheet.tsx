import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { OptionSheet } from '../../ui';
import { useRosterQuery } from '../players/playerQueries';

type Props = {
  player: Schemas['ImportPlayer'];
  onChoose: (target: Schemas['PlayerTarget']) => void;
  onClose: () => void;
};

/** Asks which of the team's players a name in the file belongs to. */
export function PlayerMatchSheet({ player, onChoose, onClose }: Props): ReactNode {
  const rosterPlayers = useRosterQuery().data?.players ?? [];

  function chooseValue(value: string): void {
    if (value === 'new') onChoose({ type: 'new' });
    else if (value === 'skipped') onChoose({ type: 'skip' });
    else onChoose({ type: 'existing', id: value });
  }

  return (
    <OptionSheet
      visible
      onClose={onClose}
      title={`Who is ${player.name}?`}
      options={[
        { value: 'new', label: 'A new player' },
        { value: 'skipped', label: 'Leave out' },
        ...rosterPlayers.map(({ id, name, position, active }) => ({
          value: id,
          label: name,
          description: [position, !active && 'Archived'].filter(Boolean).join(' · '),
        })),
      ]}
      value={player.matchedPlayerId ?? player.status}
      onChange={chooseValue}
    />
  );
}
