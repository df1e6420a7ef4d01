import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { Stack, Text } from '../../ui';
import { formatChange } from './loadText';

export function LoadFigures({ metrics }: { metrics: Schemas['LoadMetrics'] }): ReactNode {
  const { weeklyChange, monotony, strain } = metrics;
  const figures = [
    {
      label: 'Week on week',
      explanation: 'The last 7 days against the 7 before.',
      value: weeklyChange === null ? '–' : formatChange(weeklyChange),
    },
    {
      label: 'Monotony',
      explanation: 'How alike the days are. Over 2 is very alike.',
      value: monotony === null ? '–' : formatNumber(monotony, 1),
    },
    {
      label: 'Strain',
      explanation: '7-day load times monotony.',
      value: strain === null ? '–' : formatNumber(strain),
    },
  ];

  return figures.map(({ label, explanation, value }) => (
    <Stack key={label} gap="none" accessible>
      <Stack direction="row" justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="subheading" tabular>
          {value}
        </Text>
      </Stack>
      <Text variant="caption" color="textMuted">
        {explanation}
      </Text>
    </Stack>
  ));
}
