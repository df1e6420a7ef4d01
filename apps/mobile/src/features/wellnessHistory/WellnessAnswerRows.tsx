import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { radius, useTheme } from '../../theme';
import { Card, Icon, Stack, Text } from '../../ui';
import { WELLNESS_ITEMS, type WellnessAnswers } from '../wellness/wellnessItems';

type Props = { answers: WellnessAnswers; baseline?: Schemas['Baseline'] | null };

/** The five answers in words and as meters, each beside the player's usual value. */
export function WellnessAnswerRows({ answers, baseline }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Card>
      {WELLNESS_ITEMS.map((item) => {
        const value = answers[item.key];
        const color = value === 1 ? 'lowWellness' : 'accent';
        return (
          <Stack key={item.key} direction="row" accessible>
            <Icon name={item.icon} />
            <Stack gap="none" flex>
              <Text variant="caption" color="textMuted">
                {item.label}
              </Text>
              <Text variant="subheading" color={value === 1 ? 'lowWellness' : 'text'}>
                {item.answers[value - 1]}
              </Text>
            </Stack>
            <Stack gap="xs" align="flex-end">
              <Stack direction="row" gap="xs">
                {item.answers.map((answer, index) => (
                  <View
                    key={answer}
                    style={[
                      styles.segment,
                      { backgroundColor: colors[index < value ? color : 'border'] },
                    ]}
                  />
                ))}
              </Stack>
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
                {value} of 5{baseline && ` · usual ${formatNumber(baseline[item.key], 1)}`}
              </Text>
            </Stack>
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { width: 17, height: 6, borderRadius: radius.full } });
