export * from './colors';
export { useTheme } from './ThemeContext';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useNavigationTheme } from './useNavigationTheme';
export { usePaperTheme } from './usePaperTheme';
