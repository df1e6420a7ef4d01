import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  type ColorName,
  type Colors,
  getOutlineColor,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'destructive';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
};

type ButtonColors = { fill: string; outline: string; content: ColorName };

function getButtonColors(colors: Colors, variant: Variant, disabled: boolean): ButtonColors {
  if (variant === 'text') {
    const content = disabled ? 'textMuted' : 'accent';
    return { fill: 'transparent', outline: 'transparent', content };
  }
  if (disabled) return { fill: colors.surfaceRaised, outline: 'transparent', content: 'textMuted' };
  if (variant === 'primary') {
    return { fill: colors.accent, outline: colors.accent, content: 'onAccent' };
  }
  const content = variant === 'destructive' ? 'error' : 'accent';
  return {
    fill: colors[`${content}Soft`],
    outline: getOutlineColor(colors[content]),
    content,
  };
}

/** Unlike Paper's button, whose label is one line, this one wraps at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, outline, content } = getButtonColors(colors, variant, disabled);

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: outline },
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={content} scalesWithText />
      )}
      <Text variant={compact ? 'bodyStrong' : 'subheading'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
});
