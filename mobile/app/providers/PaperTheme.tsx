import { type ReactNode } from 'react';
import {
  configureFonts,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

const paperFonts = configureFonts({ config: { fontFamily: fonts.regular } });

/** Gives Paper's components our colours and font. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const { dark, colors } = useTheme();
  // Paper's Babel plugin does not know MD3LightTheme, and importing that would bundle all of Paper.
  const base = usePaperTheme();
  const paperTheme = {
    ...base,
    dark,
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
  return <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>;
}
