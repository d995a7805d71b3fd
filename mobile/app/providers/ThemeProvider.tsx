import { type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper';
import { THEMES } from '@/constants/colors';
import { fonts } from '@/constants/fonts';
import { ThemeContext } from '@/hooks/useTheme';

const paperFonts = configureFonts({ config: { fontFamily: fonts.regular } });

/** Follows the system's light or dark setting, in our components and in Paper's. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const { colors } = theme;
  // Paper's Babel plugin does not know MD3LightTheme, and importing that would bundle all of Paper.
  const base = usePaperTheme();
  const paperTheme = {
    ...base,
    dark: theme.dark,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.link,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      outline: colors.fieldOutline,
      outlineVariant: colors.divider,
      error: colors.danger,
    },
  };
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
