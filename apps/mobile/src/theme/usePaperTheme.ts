import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { createColors } from './colors';
import { useTheme } from './ThemeContext';
import { fontFamilies } from './tokens';

const FONTS = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function usePaperTheme(): MD3Theme {
  const { colors, isDark, appearance } = useTheme();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    // The snackbar takes the inverse colours, and is dark in both schemes.
    const darkColors = createColors('dark', appearance.accent);
    return {
      ...baseTheme,
      fonts: FONTS,
      animation: { scale: isMotionReduced ? 0 : 1 },
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        primaryContainer: colors.accent,
        onPrimaryContainer: colors.onAccent,
        secondaryContainer: colors.accentSoft,
        onSecondaryContainer: colors.accent,
        tertiaryContainer: colors.accentSoft,
        onTertiaryContainer: colors.accent,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.surfaceRaised,
        onSurfaceVariant: colors.textMuted,
        surfaceDisabled: colors.surfaceRaised,
        onSurfaceDisabled: colors.textMuted,
        inverseSurface: darkColors.surfaceRaised,
        inverseOnSurface: darkColors.text,
        inversePrimary: darkColors.accent,
        outline: colors.borderStrong,
        outlineVariant: colors.border,
        error: colors.error,
        backdrop: colors.scrim,
        elevation: {
          level0: 'transparent',
          level1: colors.surface,
          level2: colors.surface,
          level3: colors.surface,
          level4: colors.surfaceRaised,
          level5: colors.surfaceRaised,
        },
      },
    };
  }, [appearance.accent, colors, isDark, isMotionReduced]);
}
