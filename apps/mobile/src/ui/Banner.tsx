import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutlineColor, getToneColorName, radius, spacing, type Tone, useTheme } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './types';
import { useIsTextLarge } from './useIsTextLarge';

type Props = { message: string; title?: string; tone?: Tone; icon?: IconName; action?: Action };

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle-outline',
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const colorName = getToneColorName(tone);

  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: colors[`${tone}Soft`],
          borderColor: getOutlineColor(colors[colorName]),
        },
      ]}
    >
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.content, isTextLarge && styles.fullWidth]}
      >
        <Icon name={icon} color={colorName} scalesWithText />
        <View style={styles.text}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </View>
      {action && <Button variant="text" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long action label wraps below the message.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    gap: spacing.sm,
    padding: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
