import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../../theme';
import { Card, playSelectionHaptic, Text, Touchable } from '../../ui';
import { MAX_RPE, RPE_LABELS, RPE_VALUES } from './rpeAnswer';

const BAR_HEIGHT = 7;
const BAR_WIDTH_PER_POINT = 8;

type Props = { value: number | null; onChange: (rpe: number) => void };

/** The CR-10 scale. Its bars grow with the effort, and colour no answer as good or bad. */
export function RpeScale({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="How hard was it?">
        {RPE_VALUES.map((rpe) => {
          const isSelected = rpe === value;
          const label = RPE_LABELS[rpe];
          return (
            <Touchable
              key={rpe}
              role="radio"
              aria-checked={isSelected}
              aria-label={label ? `${rpe}, ${label}` : String(rpe)}
              onPress={() => {
                playSelectionHaptic();
                onChange(rpe);
              }}
              style={[
                styles.row,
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
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textMuted'}
                style={styles.label}
              >
                {label}
              </Text>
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
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  number: { minWidth: spacing.xl, flexShrink: 0 },
  label: { flex: 1 },
  bar: { height: BAR_HEIGHT, borderRadius: radius.full },
});
