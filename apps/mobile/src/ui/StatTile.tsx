import type { ReactNode } from 'react';

import { getToneColorName, spacing, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  value: string;
  /** What the value means: its unit, its period or a comparison. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
};

/** One figure in a card. Tiles in a `Stack` row with `align="stretch"` share its width. */
export function StatTile({ label, value, caption, icon, tone, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={{ flex: 1, gap: spacing.xs }}>
      <Stack direction="row" justify="space-between" gap="xs">
        <Text variant="label">{label}</Text>
        {icon && <IconTile icon={icon} tone={tone} size={28} />}
      </Stack>
      <Text
        variant="title"
        color={tone ? getToneColorName(tone) : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
