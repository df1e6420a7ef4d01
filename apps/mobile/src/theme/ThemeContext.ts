import { createContext, use } from 'react';

import { type Appearance, DEFAULT_APPEARANCE } from './appearance';
import { type Colors, type ColorScheme, createColors } from './colors';

export type Theme = {
  colors: Colors;
  scheme: ColorScheme;
  isDark: boolean;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

/** The default value lets a part of the UI kit render without the provider. */
export const ThemeContext = createContext<Theme>({
  colors: createColors('dark', DEFAULT_APPEARANCE.accent),
  scheme: 'dark',
  isDark: true,
  appearance: DEFAULT_APPEARANCE,
  setAppearance: () => {
    throw new Error('setAppearance requires a ThemeProvider ancestor');
  },
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
