import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Action } from './types';

type Props = { icon: IconName; title: string; message?: string; tone?: Tone; action?: Action };

export function EmptyState({ icon, title, message, tone, action }: Props): ReactNode {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: 300 },
});
