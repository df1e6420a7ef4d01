import type { ReactNode } from 'react';

import { Card, Icon, Stack, Text } from '../../ui';

type Props = { label: string; comment: string; highlighted?: boolean };

export function CommentCard({ label, comment, highlighted }: Props): ReactNode {
  return (
    <Card highlighted={highlighted}>
      <Stack gap="xs">
        <Stack direction="row" gap="sm">
          <Icon name="chatbubble-outline" size={14} />
          <Text variant="label">{label}</Text>
        </Stack>
        <Text selectable>{comment}</Text>
      </Stack>
    </Card>
  );
}
