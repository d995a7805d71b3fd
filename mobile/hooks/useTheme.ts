import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Theme, THEMES } from '@/constants/colors';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create<Styles>(build(THEMES.light));
  const dark = StyleSheet.create<Styles>(build(THEMES.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
