import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../lib/format';
import { radius, spacing, useTheme } from '../../theme';
import { Sparkline, Text, Touchable } from '../../ui';

type Props = {
  label: string;
  value: number;
  /** What `value` is of `values`. */
  statistic: 'latest' | 'mean';
  values: readonly (number | null)[];
  selected: boolean;
  onPress: () => void;
};

export function WellnessItemTrend({
  label,
  value,
  statistic,
  values,
  selected,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isLowest = value === 1;
  const valueText = formatNumber(value, statistic === 'mean' ? 1 : 0);

  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={`Chart ${label}, ${statistic} ${valueText} of 5`}
      onPress={onPress}
      style={[
        styles.item,
        selected && { backgroundColor: colors.accentSoft, borderColor: colors.accentBorder },
      ]}
    >
      <Text variant="caption" color={selected ? 'accent' : 'textMuted'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Sparkline
        values={values}
        min={1}
        max={5}
        width={44}
        tone={isLowest ? 'lowWellness' : 'accent'}
      />
      <Text variant="bodyStrong" color={isLowest ? 'lowWellness' : 'text'}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: 'center',
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
