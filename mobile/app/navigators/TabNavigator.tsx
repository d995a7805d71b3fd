import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { tabsFor } from '@/lib/navigation/menu';
import { routesFor } from '@/lib/navigation/routes';
import { screenFor } from './stack';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactNode {
  const { role } = useUser();
  const { isWide } = useResponsive();
  const tabs = tabsFor(role);
  const routes = tabs.flatMap(({ screen }) => routesFor(role).filter(({ name }) => name === screen));
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state }) => !isWide && <TabBar tabs={tabs} active={state.routes[state.index]?.name} />}
    >
      {routes.map((route) => (
        <Tabs.Screen key={route.name} {...screenFor(route)} />
      ))}
    </Tabs.Navigator>
  );
}

/** In a browser the other tabs are only covered, and the keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={isCovered ? styles.covered : styles.scene}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { display: 'none' } });
