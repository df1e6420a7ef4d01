import type { ReactElement } from 'react';

import { Icon, Stack, Text } from '../../ui';

export function PrivacyNote({ children }: { children: string }): ReactElement {
  return (
    <Stack direction="row" gap="sm">
      <Icon name="lock-closed-outline" size={14} />
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </Stack>
  );
}
