import type { Session, User } from '@mohar/domain/accounts/fields';
import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  useIsFocused,
} from '@react-navigation/native';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { DeskSidebar, DeskTopBar } from '@/components/desk/DeskShell';
import {
  createBottomTabNavigator,
  Overlays,
  QueryClientProvider,
  retryFailedQueries,
  stayConnected,
} from '@/components/desk/kit';
import { deskQueries } from '@/components/desk/requests';
import { type DeskScreen, sectionsFor } from '@/components/desk/sections';
import { SheetHost } from '@/components/desk/sheets';
import { NavigationRoot } from '../navigators/NavigationRoot';
import { AccountsScreen } from './AccountsScreen';
import { AssignmentsScreen } from './AssignmentsScreen';
import { ConflictsScreen } from './ConflictsScreen';
import { FailuresScreen } from './FailuresScreen';
import { HeldChargesScreen } from './HeldChargesScreen';
import { ImportsScreen } from './ImportsScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { LogScreen } from './LogScreen';
import { NewsScreen } from './NewsScreen';
import { OrdersScreen } from './OrdersScreen';
import { PackagesScreen } from './PackagesScreen';
import { PapersScreen } from './PapersScreen';
import { RefundsScreen } from './RefundsScreen';
import { SetUpScreen } from './SetUpScreen';
import { StaffScreen } from './StaffScreen';
import { TodayScreen } from './TodayScreen';
import { TransfersScreen } from './TransfersScreen';

const SCREENS: Record<DeskScreen, ComponentType> = {
  today: TodayScreen,
  assignments: AssignmentsScreen,
  conflicts: ConflictsScreen,
  transfers: TransfersScreen,
  orders: OrdersScreen,
  refunds: RefundsScreen,
  held: HeldChargesScreen,
  invoices: InvoicesScreen,
  staff: StaffScreen,
  accounts: AccountsScreen,
  packages: PackagesScreen,
  news: NewsScreen,
  papers: PapersScreen,
  imports: ImportsScreen,
  failures: FailuresScreen,
  log: LogScreen,
  'set-up': SetUpScreen,
};

const Sections = createBottomTabNavigator();

/** Any address that is not one of this person's screens opens Today. */
function linkingFor(user: User): LinkingOptions<ParamListBase> {
  const config = { screens: Object.fromEntries(sectionsFor(user).map(({ screen, path }) => [screen, path])) };
  return {
    prefixes: [],
    config,
    getStateFromPath: (path) => getStateFromPath(path, config) ?? { routes: [{ name: 'today' }] },
  };
}

/** A screen is built afresh at each visit, so it never shows what a colleague has since settled. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    useIsFocused() && (
      <>
        <DeskTopBar />
        {children}
      </>
    )
  );
}

export default function DeskApp({ session: { token, user } }: { session: Session }): ReactNode {
  useEffect(() => stayConnected(token, () => retryFailedQueries(deskQueries)), [token]);
  useEffect(() => () => deskQueries.clear(), []);
  return (
    <QueryClientProvider client={deskQueries}>
      <NavigationRoot role={user.role} linking={linkingFor(user)}>
        <Overlays>
          <Sections.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
            screenLayout={({ children }) => <Scene>{children}</Scene>}
            tabBar={({ state }) => <DeskSidebar active={state.routes[state.index]?.name} />}
          >
            {sectionsFor(user).map(({ screen, label }) => (
              <Sections.Screen
                key={screen}
                name={screen}
                component={SCREENS[screen]}
                options={{ title: label }}
              />
            ))}
          </Sections.Navigator>
          <SheetHost />
        </Overlays>
      </NavigationRoot>
    </QueryClientProvider>
  );
}
