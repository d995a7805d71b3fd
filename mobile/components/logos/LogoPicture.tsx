import type { Logo } from '@mohar/domain/journal/logos-contract';
import type { ReactNode } from 'react';
import { EntryPicture } from '@/components/register/EntryPicture';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

export function LogoPicture({ logo, height }: { logo: Logo; height: number }): ReactNode {
  const styles = useStyles();
  return (
    <EntryPicture entry={logo} label={`Logo of ${logo.proprietor}`} style={[styles.paper, { height }]} />
  );
}

// The Journal prints on white, whatever the theme.
const useStyles = makeStyles(({ colors }) => ({
  paper: { backgroundColor: colors.onHeader, borderRadius: radius.control },
}));
