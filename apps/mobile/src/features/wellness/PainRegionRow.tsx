import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useController, useWatch } from 'react-hook-form';

import { capitalize } from '../../lib/text';
import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { BodyMapSheet } from '../bodyMap/BodyMapSheet';
import { describeRegions, toggleRegion } from '../bodyMap/bodyRegions';
import { allowsPainRegions, type WellnessFormState } from './wellnessFormSchema';

/** Opens the body map. It is present only while the pain answer allows regions. */
export function PainRegionRow({ control }: Pick<WellnessFormState, 'control'>): ReactNode {
  const { colors } = useTheme();
  const pain = useWatch({ control, name: 'pain' });
  const { field } = useController({ control, name: 'painRegions' });
  const [isMapOpen, setIsMapOpen] = useState(false);
  if (!allowsPainRegions(pain)) return null;

  const regionText = capitalize(describeRegions(field.value, 1));
  return (
    <>
      <Touchable
        aria-label={`Where does it hurt? ${regionText || 'Optional'}`}
        onPress={() => setIsMapOpen(true)}
        style={[styles.row, { backgroundColor: colors.accentSoft }]}
      >
        <Icon name="body-outline" size={18} color="accent" />
        <Text variant="bodyStrong" color="accent" style={styles.label}>
          {regionText || 'Where does it hurt?'}
        </Text>
        <Text variant="caption" color="textMuted">
          {regionText ? 'Change' : 'Optional'}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      {isMapOpen && (
        <BodyMapSheet
          regions={field.value}
          onToggle={(region) => field.onChange(toggleRegion(field.value, region))}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  label: { flexGrow: 1 },
});
