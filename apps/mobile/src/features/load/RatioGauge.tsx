import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/format';
import { clamp } from '../../lib/numbers';
import { radius, spacing, useTheme } from '../../theme';
import { Stack, Text } from '../../ui';
import { HIGH_LOAD_RATIO, UNDERLOAD_RATIO } from './loadText';

const MAX_RATIO = 2.5;
const MARKER_SIZE = 16;

/** The three zones of the acute:chronic ratio. The text beside it says the same in words. */
export function RatioGauge({ ratio }: { ratio: number }): ReactNode {
  const { colors } = useTheme();
  const zones = [
    { label: 'Underload', span: UNDERLOAD_RATIO, color: colors.borderStrong, align: 'left' },
    {
      label: `${formatNumber(UNDERLOAD_RATIO, 1)} to ${formatNumber(HIGH_LOAD_RATIO, 1)}`,
      span: HIGH_LOAD_RATIO - UNDERLOAD_RATIO,
      color: colors.scoreNormal,
      align: 'center',
    },
    { label: 'High', span: MAX_RATIO - HIGH_LOAD_RATIO, color: colors.highLoad, align: 'right' },
  ] as const;

  return (
    <View aria-hidden style={styles.gauge}>
      {zones.map(({ label, span, color, align }) => (
        <Stack key={label} gap="xs" style={{ flex: span }}>
          <View style={[styles.zone, { backgroundColor: color }]} />
          <Text variant="caption" color="textMuted" align={align} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Stack>
      ))}
      <View
        style={[
          styles.marker,
          {
            left: `${clamp(ratio / MAX_RATIO, 0.02, 0.98) * 100}%`,
            backgroundColor: colors.text,
            borderColor: colors.surface,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 2, paddingTop: spacing.xs },
  zone: { height: MARKER_SIZE - 2 * spacing.xs, borderRadius: radius.full },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 3,
  },
});
