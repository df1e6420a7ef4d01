import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../lib/numbers';
import { getToneColorName, radius, type Tone, useTheme } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  valueText: string;
  /** From 0 to 1. `NaN`, the result of 0/0, draws an empty bar. */
  progress: number;
  tone?: Tone;
};

export function ProgressBar({ label, valueText, progress, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(progress || 0, 0, 1) * 100;

  return (
    <Stack gap="xs" accessible role="progressbar" aria-label={label} aria-valuetext={valueText}>
      <Stack direction="row" justify="space-between" gap="xs" wrap>
        <Text color="textMuted">{label}</Text>
        <Text variant="bodyStrong">{valueText}</Text>
      </Stack>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: colors[getToneColorName(tone)] },
          ]}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.full } });
