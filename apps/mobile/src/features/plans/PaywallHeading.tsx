import type { ReactNode } from 'react';

import { IconTile, Stack, Text } from '../../ui';
import type { LimitDescription } from './planText';

export function PaywallHeading({ icon, title, message }: LimitDescription): ReactNode {
  return (
    <Stack direction="row" align="flex-start">
      <IconTile icon={icon} size={48} />
      <Stack gap="none" flex>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Stack>
    </Stack>
  );
}
