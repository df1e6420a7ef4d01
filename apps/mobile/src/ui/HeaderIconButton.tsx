import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { type ColorName, MIN_TOUCH_TARGET, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 18;

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  color?: ColorName;
  disabled?: boolean;
};

/** An icon-only button, for a navigation header or the end of a row. */
export function HeaderIconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color = 'accent',
  disabled = false,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={disabled ? 'borderStrong' : color} />
      {badgeCount > 0 && (
        <Badge
          size={BADGE_SIZE}
          maxFontSizeMultiplier={1}
          style={[styles.badge, { backgroundColor: colors.accent, color: colors.onAccent }]}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 2, right: 2, lineHeight: BADGE_SIZE },
});
