import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Theme, THEMES } from '@/constants/colors';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A hook that gives the style sheet for the theme being shown, built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<'light' | 'dark', Styles>> = {};
  const sheetFor = (theme: Theme): Styles =>
    (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create<Styles>(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
