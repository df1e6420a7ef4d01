import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { Icon, Stack, Text, Touchable, useIsTextLarge } from '../../ui';
import { AlertBadge } from '../alerts/AlertBadge';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { describeRatioCaveats, PLAYER_COLUMNS, type PlayerColumn } from './playerColumns';
import { RosterStatusBadge } from './RosterStatusBadge';

type Props = { row: Schemas['ReportRow']; sortedColumn?: PlayerColumn; onPress: () => void };

/**
 * The name has a line of its own, so that all six figures fit a narrow phone. At large text sizes
 * the figures wrap, each with its column's name.
 */
export function PlayerTableRow({ row, sortedColumn, onPress }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isHighLoad = row.loadMetrics.status === 'high';
  const ratioCaveats = describeRatioCaveats(row);
  const cells = Object.values(PLAYER_COLUMNS).map((column: PlayerColumn) => ({
    column,
    text: column.formatValue(column.getValue(row)),
  }));
  const spokenCells = cells.map(({ column, text }) => `${column.label} ${text}`);

  return (
    <Touchable
      aria-label={[row.name, ...spokenCells, isHighLoad && 'High load', ratioCaveats]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Stack direction="row" gap="sm" wrap={isTextLarge} style={styles.nameLine}>
        <PlayerAvatar player={row} size={32} />
        <Stack gap="none" flex style={isTextLarge && styles.largeName}>
          <Text variant="bodyStrong" numberOfLines={isTextLarge ? 3 : 1}>
            {row.name}
          </Text>
          {ratioCaveats && (
            <Text variant="caption" color="textMuted">
              {ratioCaveats}
            </Text>
          )}
        </Stack>
        <RosterStatusBadge row={row} />
        {isHighLoad && <AlertBadge kind="highLoad" />}
        <Icon name="chevron-forward" size={16} />
      </Stack>
      <Stack direction="row" gap="none" wrap={isTextLarge}>
        {cells.map(({ column, text }) => (
          <Text
            key={column.label}
            variant={column === sortedColumn ? 'bodyStrong' : 'body'}
            color={isHighLoad && column === PLAYER_COLUMNS.ratio ? 'highLoad' : 'text'}
            align="center"
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.6}
            style={isTextLarge ? styles.largeCell : { flex: column.flex }}
          >
            {isTextLarge ? `${column.label} ${text}` : text}
          </Text>
        ))}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  largeName: { minWidth: '60%' },
  largeCell: { width: '50%', paddingLeft: spacing.sm, textAlign: 'left' },
  nameLine: { paddingHorizontal: spacing.sm },
});
