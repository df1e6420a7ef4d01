import type { ReactNode } from 'react';

import type { ColorName } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export type CardHeaderProps = {
  title: string;
  value?: string;
  valueColor?: ColorName;
  /** Follows `value`: its unit or a comparison. */
  valueCaption?: string;
};

/** The title of a chart's card, with its main figure. */
export function CardHeader({ title, value, valueColor, valueCaption }: CardHeaderProps): ReactNode {
  return (
    <Stack direction="row" justify="space-between" align="baseline" gap="xs" wrap>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {value !== undefined && (
        <Text color="textMuted">
          <Text variant="heading" color={valueColor}>
            {value}
          </Text>{' '}
          {valueCaption}
        </Text>
      )}
    </Stack>
  );
}
