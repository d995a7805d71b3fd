import type { Role } from '@mohar/domain/accounts/roles';

/** Every screen and its parameters. They travel in links, so they are all strings. */
export type ScreenParams = {
  SignIn: { next?: string; to?: 'file' } | undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Prices: { feeTier?: string } | undefined;
  Contact: undefined;
  Guide: { answers?: string; at?: string } | undefined;

  Home: undefined;
  Matters: { search?: string; type?: string; status?: string } | undefined;
  Vault: { folder?: string } | undefined;
  Chat: { threadId?: string; at?: string } | undefined;
  More: undefined;

  Packages: { service: string; draftId?: string; feeTier?: string };
  Brand: { matterId: string };
  BrandCheckout: { draftId: string };
  Intake: { draftId: string };
  Checkout: { draftId: string; orderId?: string };

  Matter: { matterId: string };
  AmendParticulars: { matterId: string };
  Abroad: { matterId: string };
  Disclosure: { matterId: string };
  Drafting: { matterId: string };
  Version: { matterId: string; versionId: string };
  FilingSheet: { matterId: string };

  Document: { documentId: string };

  Thread: { threadId: string; at?: string };

  Calls: undefined;
  BookCall: { matterId?: string } | undefined;
  Call: { consultationId: string };

  Renewals: undefined;
  AddRegistration: undefined;
  TrackApplication: undefined;
  ImportPortfolio: undefined;
  ImportClients: undefined;
  Clients: undefined;
  Client: { clientId: string };
  Renew: { matterId: string };
  Maintain: { matterId: string };
  Hearings: undefined;
  Deadlines: undefined;

  Watches: { show?: 'unread' } | undefined;
  Watch: { watchId: string };
  Copies: undefined;
  ReportCopy: { matterId?: string; watchId?: string; alertId?: string } | undefined;
  Copy: { copyId: string };
  OrderNotice: { copyId: string; kind?: string };
  OpposeByNumber: undefined;
  Oppose: { alertId: string };
  AddWatch: { matterId?: string } | undefined;
  Alert: { alertId: string };

  NameCheck: { niceClass?: string } | undefined;
  Classes: undefined;

  Notifications: { open?: string } | undefined;
  News: { postId?: string } | undefined;
  Spending: { year?: string; orderId?: string } | undefined;

  Profile: undefined;
  Password: undefined;
  Devices: undefined;
  People: undefined;
  Accounts: undefined;
  NotificationSettings: undefined;
  Help: undefined;
  Legal: { document: string };
  MyData: undefined;
  DeleteAccount: undefined;

  Console: { search?: string; view?: string } | undefined;
  Availability: undefined;
  Tasks: undefined;
  Team: undefined;
  AssignedWatches: undefined;
  LogAlert: { watchId?: string; matterId?: string; alertId?: string } | undefined;
  Inbox: undefined;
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
  /** Its title is the message `screens.<name>`. */
  name: RoutedScreen;
  /** The deep link, with `:name` for each required parameter. */
  path: string;
  roles: readonly Role[] | 'public';
  /** Opens before signing in as well. */
  forVisitors?: true;
  /** Hides the sidebar and top bar. */
  fullScreen?: true;
}
