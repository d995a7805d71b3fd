import type { Role } from '@mohar/domain/accounts/roles';
import type { ReactNode } from 'react';
import { SidebarShell } from '@/components/web/SidebarShell';
import { TABS_ROUTE } from '@/lib/navigation/linking';
import { isTab } from '@/lib/navigation/menu';
import { openScreens } from '@/lib/navigation/position';
import { useStore } from '@/lib/store';
import { routesFor } from '@/lib/navigation/routes';
import { RootStack, screenFor } from './stack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator({ role }: { role: Role }): ReactNode {
  const shown = useStore(openScreens).at(-1);
  const stacked = routesFor(role).filter(({ name }) => !isTab(name, role));

  return (
    <SidebarShell hidden={stacked.some(({ name, fullScreen }) => fullScreen && name === shown)}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name={TABS_ROUTE} component={TabNavigator} />
        {stacked.map((route) => (
          <RootStack.Screen key={route.name} {...screenFor(route)} />
        ))}
      </RootStack.Navigator>
    </SidebarShell>
  );
}
