import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Leave it out for a chip that is an action rather than a choice. */
  selected?: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
};

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = selected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} scalesWithText />}
        <Text variant="bodyStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
