import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { formatCount } from '../../lib/format';
import { Field, type Option, PickerField, SegmentedControl } from '../../ui';
import { useRosterQuery } from '../players/playerQueries';
import { PlayerSelectionSheet } from './PlayerSelectionSheet';
import type { SessionFormControl } from './sessionForm';

const ASSIGNMENT_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Whole team' },
  { value: false, label: 'Selected players' },
];
const MAX_NAMED_PLAYER_COUNT = 3;

export function AssignmentField({ control }: { control: SessionFormControl }): ReactNode {
  const allPlayers = useController({ control, name: 'allPlayers' }).field;
  const { field: playerIds, fieldState } = useController({ control, name: 'playerIds' });
  const rosterQuery = useRosterQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeSelection(): string | undefined {
    const { length } = playerIds.value;
    if (length === 0) return undefined;
    const players = rosterQuery.data?.players.filter(({ id }) => playerIds.value.includes(id));
    return players?.length === length && length <= MAX_NAMED_PLAYER_COUNT
      ? players.map(({ name }) => name).join(', ')
      : formatCount(length, 'player');
  }

  return (
    <Field label="Who" hint={allPlayers.value ? 'Includes players who join later.' : undefined}>
      <SegmentedControl
        accessibilityLabel="Who"
        options={ASSIGNMENT_OPTIONS}
        value={allPlayers.value}
        onChange={(isWholeTeam) => {
          allPlayers.onChange(isWholeTeam);
          setIsSheetOpen(!isWholeTeam && playerIds.value.length === 0);
        }}
      />
      {!allPlayers.value && (
        <PickerField
          label="Players"
          hideLabel
          placeholder="Choose players"
          valueText={describeSelection()}
          error={fieldState.error?.message}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PlayerSelectionSheet
          rosterQuery={rosterQuery}
          selectedIds={playerIds.value}
          onChange={playerIds.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
