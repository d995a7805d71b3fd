/* eslint-disable @typescript-eslint/no-require-imports -- each part runs only when it is first shown */
import type { ComponentType } from 'react';
import type { RoutedScreen } from '@/lib/navigation/screens';

// All that signing in does not need. This must stay the only target of an `import()` in the app:
// Metro moves whatever two such targets share into a script that browsers load before anything shows.

export const signedInApp = (): typeof import('./SignedInApp') => require('./SignedInApp');

export const screens: Record<RoutedScreen, () => { default: ComponentType }> = {
  AddRegistration: () => require('./(main)/AddRegistrationScreen'),
  AddWatch: () => require('./(main)/AddWatchScreen'),
  Alert: () => require('./(main)/AlertScreen'),
  AmendParticulars: () => require('./(expert)/AmendParticularsScreen'),
  AssignedWatches: () => require('./(expert)/AssignedWatchesScreen'),
  Availability: () => require('./(expert)/AvailabilityScreen'),
  BookCall: () => require('./(main)/BookCallScreen'),
  Call: () => require('./(main)/CallScreen'),
  Calls: () => require('./(main)/CallsScreen'),
  Chat: () => require('./(main)/ChatScreen'),
  Checkout: () => require('./(main)/CheckoutScreen'),
  Classes: () => require('./(main)/ClassesScreen'),
  Console: () => require('./(expert)/ConsoleScreen'),
  Deadlines: () => require('./(main)/DeadlinesScreen'),
  Devices: () => require('./(main)/DevicesScreen'),
  Document: () => require('./(main)/DocumentScreen'),
  FilingSheet: () => require('./(expert)/FilingSheetScreen'),
  Help: () => require('./(main)/HelpScreen'),
  Home: () => require('./(main)/HomeScreen'),
  ImportPortfolio: () => require('./(main)/ImportPortfolioScreen'),
  Intake: () => require('./(main)/IntakeScreen'),
  Legal: () => require('./(main)/LegalScreen'),
  LogAlert: () => require('./(expert)/LogAlertScreen'),
  LogoReview: () => require('./(expert)/LogoReviewScreen'),
  Maintain: () => require('./(main)/MaintainScreen'),
  Matter: () => require('./(main)/MatterScreen'),
  Matters: () => require('./(main)/MattersScreen'),
  More: () => require('./(main)/MoreScreen'),
  MyData: () => require('./(main)/MyDataScreen'),
  NameCheck: () => require('./(main)/NameCheckScreen'),
  News: () => require('./(main)/NewsScreen'),
  NotFound: () => require('./(main)/NotFoundScreen'),
  NotificationSettings: () => require('./(main)/NotificationSettingsScreen'),
  Notifications: () => require('./(main)/NotificationsScreen'),
  Oppose: () => require('./(main)/OpposeScreen'),
  Packages: () => require('./(main)/PackagesScreen'),
  Password: () => require('./(main)/PasswordScreen'),
  Profile: () => require('./(main)/ProfileScreen'),
  Renew: () => require('./(main)/RenewScreen'),
  Renewals: () => require('./(main)/RenewalsScreen'),
  Spending: () => require('./(main)/SpendingScreen'),
  Thread: () => require('./(main)/ThreadScreen'),
  Vault: () => require('./(main)/VaultScreen'),
  Watch: () => require('./(main)/WatchScreen'),
  Watches: () => require('./(main)/WatchesScreen'),
};
