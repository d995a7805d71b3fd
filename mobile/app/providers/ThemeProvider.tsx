import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '@/constants/colors';
import { ThemeContext } from '@/hooks/useTheme';

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
