import type { Role } from '@mohar/domain/accounts/roles';

/** Every screen and its parameters. They travel in links, so they are all strings. */
export type ScreenParams = {
  SignIn: { next?: string } | undefined;
  SignUp: undefined;
  ResetPassword: undefined;

  Home: undefined;
  Matters: { search?: string; type?: string; status?: string } | undefined;
  Vault: { folder?: string } | undefined;
  Chat: { threadId?: string; at?: string } | undefined;
  More: undefined;

  Packages: { service: string; draftId?: string };
  Intake: { draftId: string };
  Checkout: { draftId: string; orderId?: string };

  Matter: { matterId: string };
  AmendParticulars: { matterId: string };
  FilingSheet: { matterId: string };

  Document: { documentId: string };

  Thread: { threadId: string; at?: string };

  Calls: undefined;
  BookCall: { matterId?: string } | undefined;
  Call: { consultationId: string };

  Renewals: undefined;
  AddRegistration: undefined;
  ImportPortfolio: undefined;
  Renew: { matterId: string };
  Maintain: { matterId: string };
  Deadlines: undefined;

  Watches: { show?: 'unread' } | undefined;
  Watch: { watchId: string };
  Oppose: { alertId: string };
  AddWatch: { matterId?: string } | undefined;
  Alert: { alertId: string };

  NameCheck: { niceClass?: string } | undefined;
  Classes: undefined;

  Notifications: undefined;
  News: undefined;
  Spending: undefined;

  Profile: undefined;
  Password: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
  Help: undefined;
  Legal: { document: string };
  MyData: undefined;

  Console: { search?: string; view?: string } | undefined;
  Availability: undefined;
  AssignedWatches: undefined;
  LogAlert: { watchId?: string; matterId?: string } | undefined;
  LogoReview: undefined;

  NotFound: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
  navigation: { setParams: (params: Partial<ScreenParams[Name]>) => void };
}

export type RoutedScreen = Exclude<ScreenName, 'SignIn' | 'SignUp' | 'ResetPassword'>;

export interface AppRoute {
  name: RoutedScreen;
  /** The deep link, with `:name` for each required parameter. */
  path: string;
  /** The browser tab's title. */
  title: string;
  roles: readonly Role[] | 'public';
  /** Hides the sidebar and top bar. */
  fullScreen?: true;
}
