import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';
import { useIsTextLarge } from './useIsTextLarge';

const TRACK_PADDING = 2;

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isTextLarge ? styles.textWidth : styles.equalWidth,
              isSelected && {
                backgroundColor: colors.accentSoft,
                borderColor: colors.accentBorder,
              },
            ]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'accent' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.md + TRACK_PADDING,
    borderWidth: 1,
  },
  equalWidth: { flex: 1 },
  textWidth: { flexGrow: 1, paddingHorizontal: spacing.sm },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
