import type { ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '../theme';

type InputState = { isFocused?: boolean; hasError?: boolean };

/** Returns the box that text inputs and picker fields share. */
export function useInputFrameStyle({ isFocused, hasError }: InputState): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor: colors.surface,
  };
}
