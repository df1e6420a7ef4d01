import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import {
  Card,
  Divider,
  Icon,
  playSelectionHaptic,
  SectionLabel,
  Stack,
  Text,
  Touchable,
  useIsTextLarge,
} from '../../ui';
import { PLAYER_COLUMNS, type PlayerColumn, type PlayerSort, sortRows } from './playerColumns';
import { PlayerTableRow } from './PlayerTableRow';
import { useRowLimit } from './useRowLimit';

const INITIAL_ROW_COUNT = 25;

type Props = { rows: readonly Schemas['ReportRow'][]; onOpenPlayer: (playerId: string) => void };

export function PlayerTable({ rows, onOpenPlayer }: Props): ReactNode {
  const [sort, setSort] = useState<PlayerSort | null>(null);
  const { visibleRows, showAllButton } = useRowLimit(sortRows(rows, sort), INITIAL_ROW_COUNT);

  function sortByColumn(column: PlayerColumn): void {
    playSelectionHaptic();
    const isDescending = sort?.column === column ? !sort.isDescending : column.isDescendingFirst;
    setSort({ column, isDescending });
  }

  return (
    <>
      <SectionLabel
        title={`Players · ${rows.length}`}
        action={sort ? { label: 'Sort by name', onPress: () => setSort(null) } : undefined}
      />
      <Card style={styles.card}>
        <Stack direction="row" gap="none" wrap>
          {Object.values(PLAYER_COLUMNS).map((column) => (
            <ColumnHeader
              key={column.label}
              column={column}
              sort={sort?.column === column ? sort : null}
              onPress={() => sortByColumn(column)}
            />
          ))}
        </Stack>
        {visibleRows.map((row) => (
          <Fragment key={row.id}>
            <Divider />
            <PlayerTableRow
              row={row}
              sortedColumn={sort?.column}
              onPress={() => onOpenPlayer(row.id)}
            />
          </Fragment>
        ))}
        {showAllButton}
      </Card>
      <Text variant="caption" color="textMuted">
        Score is mean wellness, and Change compares it with the period before. Load is in AU. Ratio
        is acute:chronic on the last day. Forms are wellness forms.
      </Text>
    </>
  );
}

type HeaderProps = { column: PlayerColumn; sort: PlayerSort | null; onPress: () => void };

function ColumnHeader({ column, sort, onPress }: HeaderProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const direction = sort?.isDescending ? 'highest first' : 'lowest first';

  return (
    <Touchable
      aria-label={sort ? `Sorted by ${column.label}, ${direction}` : `Sort by ${column.label}`}
      onPress={onPress}
      style={[styles.header, isTextLarge ? styles.largeHeader : { flex: column.flex }]}
    >
      <Text
        variant="captionStrong"
        color={sort ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {column.label}
      </Text>
      <Icon
        name={sort ? (sort.isDescending ? 'arrow-down' : 'arrow-up') : 'swap-vertical'}
        size={12}
        color={sort ? 'accent' : 'borderStrong'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  largeHeader: { width: '33%', paddingVertical: spacing.xs },
  header: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
