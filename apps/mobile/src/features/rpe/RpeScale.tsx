import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../../theme';
import { Card, playSelectionHaptic, Text, Touchable, useIsTextLarge } from '../../ui';
import { MAX_RPE, RPE_LABELS, RPE_VALUES } from './rpeAnswer';

const BAR_HEIGHT = 7;
const BAR_WIDTH_PER_POINT = 8;
/** Fits eleven rows between the header and the action bar, with a phone's safe areas. */
const MIN_SINGLE_COLUMN_WINDOW_HEIGHT = 800;
const FIRST_COLUMN_LENGTH = 6;
const TWO_COLUMNS = [
  RPE_VALUES.slice(0, FIRST_COLUMN_LENGTH),
  RPE_VALUES.slice(FIRST_COLUMN_LENGTH),
];

type Props = {
  value: number | null;
  onChange: (rpe: number) => void;
  /** Uses two columns in a tall window too, for a form with other fields. */
  compact?: boolean;
};

/**
 * The CR-10 scale. Its bars grow with the effort, and colour no answer as good or bad. A short
 * window gets two columns, because ratings that need a scroll would be chosen less often.
 */
export function RpeScale({ value, onChange, compact = false }: Props): ReactNode {
  const isWindowShort = useWindowDimensions().height < MIN_SINGLE_COLUMN_WINDOW_HEIGHT;
  const isCompact = !useIsTextLarge() && (compact || isWindowShort);
  const columns = isCompact ? TWO_COLUMNS : [RPE_VALUES];

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="How hard was it?" style={styles.columns}>
        {columns.map((values, index) => (
          <View key={index} style={styles.column}>
            {values.map((rpe) => (
              <RpeOption
                key={rpe}
                rpe={rpe}
                isSelected={rpe === value}
                isCompact={isCompact}
                onSelect={onChange}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

type OptionProps = {
  rpe: number;
  isSelected: boolean;
  /** Draws the bar below the label instead of beside it. */
  isCompact: boolean;
  onSelect: (rpe: number) => void;
};

function RpeOption({ rpe, isSelected, isCompact, onSelect }: OptionProps): ReactNode {
  const { colors } = useTheme();
  const label = RPE_LABELS[rpe];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label ? `${rpe}, ${label}` : String(rpe)}
      onPress={() => {
        playSelectionHaptic();
        onSelect(rpe);
      }}
      style={[
        styles.option,
        isCompact && styles.compactOption,
        isSelected && { backgroundColor: colors.accentSoft, borderColor: colors.accent },
      ]}
    >
      <Text
        variant="subheading"
        color={isSelected ? 'accent' : 'text'}
        align="center"
        tabular
        style={styles.number}
      >
        {rpe}
      </Text>
      <View style={isCompact ? styles.compactDescription : styles.description}>
        {label ? (
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'text' : 'textMuted'}
            style={!isCompact && styles.label}
          >
            {label}
          </Text>
        ) : null}
        <View
          style={[
            styles.bar,
            {
              width: BAR_HEIGHT + rpe * BAR_WIDTH_PER_POINT,
              backgroundColor: colors.accent,
              opacity: isSelected ? 1 : 0.25 + (0.4 * rpe) / MAX_RPE,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compactOption: { gap: spacing.sm, minHeight: 48, paddingHorizontal: spacing.sm },
  number: { minWidth: spacing.xl, flexShrink: 0 },
  description: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  compactDescription: { flex: 1, gap: 2 },
  label: { flex: 1 },
  bar: { height: BAR_HEIGHT, borderRadius: radius.full },
});
