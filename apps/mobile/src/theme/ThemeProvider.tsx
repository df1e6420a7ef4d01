import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { type Appearance, loadAppearance, saveAppearance } from './appearance';
import { createColors } from './colors';
import { type Theme, ThemeContext } from './ThemeContext';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

/** Renders nothing until the fonts and the stored appearance are loaded, so no theme flashes. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [appearance, setAppearance] = useState<Appearance | null>(null);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    void loadAppearance().then(setAppearance);
  }, []);

  const theme = useMemo<Theme | null>(() => {
    if (!appearance) return null;
    const scheme = appearance.mode === 'system' ? systemScheme : appearance.mode;
    return {
      colors: createColors(scheme, appearance.accent),
      scheme,
      isDark: scheme === 'dark',
      appearance,
      setAppearance: (nextAppearance) => {
        setAppearance(nextAppearance);
        void saveAppearance(nextAppearance);
      },
    };
  }, [appearance, systemScheme]);

  if (!theme || !(areFontsLoaded || fontError)) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
