import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalize } from '../../lib/text';
import { spacing } from '../../theme';
import { Chip } from '../../ui';
import { BODY_REGION_NAMES, BODY_REGIONS, type RegionSelectionProps } from './bodyRegions';

/** Every region of the body map by name, with each left one beside its right one. */
export function BodyRegionList({ regions, onToggle }: RegionSelectionProps): ReactNode {
  return (
    <View style={styles.list}>
      {BODY_REGIONS.map((region) => (
        <View key={region} style={styles.cell}>
          <Chip
            label={capitalize(BODY_REGION_NAMES[region])}
            selected={regions.includes(region)}
            onPress={() => onToggle(region)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  // A cell grows to a row of its own when large text needs it.
  cell: { flexGrow: 1, minWidth: '50%', paddingHorizontal: spacing.xs },
});
