import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import type { Tone } from '../../theme';
import { Avatar, Badge, ListRow } from '../../ui';
import { ExpandableSection } from './ExpandableSection';
import { choosePlayer, type PreviewPartProps } from './importOptions';
import { PlayerMatchSheet } from './PlayerMatchSheet';

type ImportPlayer = Schemas['ImportPlayer'];

/** A lower `rank` is listed first, because it more likely needs a correction. */
const STATUSES: Record<ImportPlayer['status'], { label: string; tone: Tone; rank: number }> = {
  ambiguous: { label: 'Choose', tone: 'error', rank: 0 },
  new: { label: 'New', tone: 'accent', rank: 1 },
  skipped: { label: 'Left out', tone: 'neutral', rank: 1 },
  matched: { label: 'Matched', tone: 'scoreNormal', rank: 2 },
};

type Props = PreviewPartProps & { kind: Schemas['ImportKind'] };

export function PlayerSection({ kind, preview, onChangeOptions }: Props): ReactNode {
  const [openPlayer, setOpenPlayer] = useState<ImportPlayer | null>(null);
  const players = [...preview.players].sort(
    (left, right) => STATUSES[left.status].rank - STATUSES[right.status].rank,
  );
  const matchedCount = players.filter(({ status }) => status === 'matched').length;

  return (
    <>
      <ExpandableSection
        title={`Players · ${preview.summary.newPlayerCount} new, ${matchedCount} matched`}
        items={players}
        collapsedRowCount={5}
        renderRow={(player) => {
          const { label, tone } = STATUSES[player.status];
          return (
            <ListRow
              key={player.name}
              leading={<Avatar name={player.matchedPlayerName ?? player.name} />}
              title={player.name}
              subtitle={describePlayer(kind, player)}
              trailing={<Badge label={label} tone={tone} />}
              accessibilityLabel={`${player.name}: ${label}`}
              showChevron
              onPress={() => setOpenPlayer(player)}
            />
          );
        }}
      />
      {openPlayer !== null && (
        <PlayerMatchSheet
          player={openPlayer}
          onClose={() => setOpenPlayer(null)}
          onChoose={(target) =>
            onChangeOptions((options) => choosePlayer(options, { name: openPlayer.name, target }))
          }
        />
      )}
    </>
  );
}

function describePlayer(kind: Schemas['ImportKind'], player: ImportPlayer): string {
  const { name, matchedPlayerName, rowCount } = player;
  const hasOtherName = matchedPlayerName !== null && matchedPlayerName !== name;
  const parts = [
    hasOtherName && `As ${matchedPlayerName}`,
    kind !== 'roster' && formatCount(rowCount, 'row'),
  ];
  return parts.filter(Boolean).join('\n');
}
