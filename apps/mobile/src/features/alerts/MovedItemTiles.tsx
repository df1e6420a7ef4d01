import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { radius, spacing, useTheme } from '../../theme';
import { Stack, Text } from '../../ui';
import { listDroppedItems } from '../wellnessHistory/wellnessText';

const MAX_TILE_COUNT = 3;

/** The items that are furthest below the player's baseline, each beside its usual value. */
export function MovedItemTiles({ trigger }: { trigger: Schemas['AlertTrigger'] }): ReactNode {
  const { colors } = useTheme();
  if (trigger.type !== 'wellness' || trigger.baseline === null) return null;
  const { items, baseline } = trigger;
  const droppedItems = listDroppedItems(items, baseline).slice(0, MAX_TILE_COUNT);
  if (droppedItems.length === 0) return null;

  return (
    <Stack gap="sm">
      <Text variant="label" role="heading">
        Moved most
      </Text>
      <Stack direction="row" gap="sm" align="stretch" wrap>
        {droppedItems.map(({ key, label }) => (
          <View
            key={key}
            accessible
            style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}
          >
            <Text variant="bodyStrong" color={items[key] === 1 ? 'lowWellness' : 'text'}>
              {label} {items[key]}
            </Text>
            <Text variant="caption" color="textMuted">
              usually {formatNumber(baseline[key], 1)}
            </Text>
          </View>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
