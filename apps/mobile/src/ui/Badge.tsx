import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, radius, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A user-chosen colour. It is drawn as a dot, because its contrast as text is unknown. */
  color?: string;
};

export function Badge({ label, tone = 'neutral', icon, color }: Props): ReactNode {
  const { colors } = useTheme();
  const colorName = getToneColorName(tone);

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={12} color={colorName} scalesWithText />}
      {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
      <Text variant="captionStrong" color={colorName} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.lg,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
