import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsive } from '@/hooks/useResponsive';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

/** The children keep their place in the tree at every width, so turning a tablet loses nothing. */
export function SidebarShell({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
  const shown = useResponsive().isWide && !hidden;
  return (
    <View style={styles.shell}>
      {shown && <Sidebar />}
      <View style={styles.content}>
        {shown && <TopBar />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' }, content: { flex: 1 } });
