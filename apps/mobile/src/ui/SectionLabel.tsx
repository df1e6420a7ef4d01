import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

type Props = { title: string; action?: Action };

export function SectionLabel({ title, action }: Props): ReactNode {
  return (
    <Stack direction="row" justify="space-between" gap="none" wrap style={styles.row}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as its touch target and overlaps the gaps around it.
  row: { minHeight: MIN_TOUCH_TARGET, marginTop: -spacing.sm, marginBottom: -spacing.lg },
  title: { paddingVertical: spacing.md, paddingRight: spacing.md },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
