import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { spacing, useTheme } from '../../theme';
import { Stack, Text } from '../../ui';
import { THRESHOLD_RANGE } from '../teams/teamSchemas';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;

type Props = { preview: Schemas['ThresholdPreview']; threshold: number };

export function ThresholdPreview({ preview, threshold }: Props): ReactNode {
  const { entryCount, options } = preview;
  if (entryCount === 0) {
    return (
      <Text color="textMuted">
        Once players send wellness forms, this shows how many the threshold would have flagged.
      </Text>
    );
  }

  const flaggedCount = options.find((option) => option.threshold === threshold)?.flaggedCount ?? 0;
  return (
    <>
      <View accessible aria-live="polite">
        <Text variant="heading" tabular>
          {formatNumber(flaggedCount)} of {formatCount(entryCount, 'form')}
        </Text>
        <Text color="textMuted">would have been flagged at {threshold}</Text>
      </View>
      <FlaggedCountBars options={options} threshold={threshold} />
    </>
  );
}

type BarsProps = { options: Schemas['ThresholdOption'][]; threshold: number };

/** Hidden from screen readers, which get the selected bar's value as text. */
function FlaggedCountBars({ options, threshold }: BarsProps): ReactNode {
  const { colors } = useTheme();
  const { step } = THRESHOLD_RANGE;
  const bars = options.filter((option) => option.threshold % step === 0);
  const maxCount = Math.max(1, ...bars.map((bar) => bar.flaggedCount));
  const selectedThreshold = Math.ceil(threshold / step) * step;

  return (
    <Stack direction="row" gap="xs" align="flex-end" aria-hidden>
      {bars.map((bar) => {
        const isSelected = bar.threshold === selectedThreshold;
        const height = Math.max(MIN_BAR_HEIGHT, (bar.flaggedCount / maxCount) * MAX_BAR_HEIGHT);
        const backgroundColor = isSelected ? colors.accent : colors.border;
        return (
          <Stack key={bar.threshold} gap="xs" flex>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'accent' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {bar.threshold}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: spacing.xs } });
