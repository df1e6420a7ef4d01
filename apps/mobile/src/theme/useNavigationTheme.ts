import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './ThemeContext';
import { fontFamilies } from './tokens';

const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
