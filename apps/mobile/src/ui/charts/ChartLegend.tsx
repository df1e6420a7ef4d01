import type { ReactNode } from 'react';

import { spacing, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { Stack } from '../Stack';
import type { ChartProps } from './types';

export function ChartLegend({ series }: Pick<ChartProps, 'series'>): ReactNode {
  const { colors } = useTheme();

  return (
    <Stack direction="row" gap="xs" wrap style={{ marginTop: spacing.xs }}>
      {series.map(({ name, color = colors.accent }) => (
        <Badge key={name} label={name} color={color} />
      ))}
    </Stack>
  );
}
