import type { ReactElement } from 'react';

import { spacing } from '../../theme';
import { type IconName, IconTile, Stack, Text } from '../../ui';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
  return (
    <Stack gap="lg" style={{ paddingVertical: spacing.md }}>
      <IconTile icon={icon} size={52} />
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Stack>
    </Stack>
  );
}
